import { randomUUID } from 'node:crypto';
import { atoms, onlineAtom, openData } from '@/data';
import { openDatabaseAsync } from './expo-sqlite';
import { memorySecrets } from './secrets';

/**
 * Opens the data layer on an empty database. With `fetch`, which is given a Request, the app has a
 * backend. Pass the result back in to restart the app on the same storage.
 */
export async function openTestData(overrides = {}) {
  const driver = await openDatabaseAsync();
  const platform = {
    openDriver: async () => driver,
    secrets: memorySecrets(),
    baseUrl: overrides.fetch ? 'http://127.0.0.1' : undefined,
    now: () => Date.now(),
    newId: randomUUID,
    watchNetwork: async () => setOnline(true),
    ...overrides,
  };
  await openData(platform);
  return platform;
}

export function setOnline(online) {
  atoms.set(onlineAtom, online);
}
