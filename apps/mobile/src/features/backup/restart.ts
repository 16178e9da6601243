import { reloadAppAsync } from 'expo';

export const restartApp = (): Promise<void> => reloadAppAsync('Local data was deleted');
