// A plain reload would come back to Settings.
export const restartApp = async (): Promise<void> => location.replace('/');
