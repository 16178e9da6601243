export const bundledManifest = (): undefined => undefined;

export const readBundledFile = (name: string): Promise<string> => Promise.reject(new Error(`No ${name}`));
