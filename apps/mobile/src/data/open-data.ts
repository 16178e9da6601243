import { fetch as streamingFetch } from 'expo/fetch';
import { randomUUID } from 'expo-crypto';
import { openDatabaseAsync } from 'expo-sqlite';
import { ApiClient } from './api/client';
import { secrets } from './api/secrets';
import { SERVER_URL } from './api/server-url';
import { type SecretStore, Sessions } from './api/sessions';
import { Database, type Driver } from './database/database';
import { readAllValues } from './database/device-values';
import { throwAsStorageError } from './database/errors';
import { migrate } from './database/migrate';
import { MIGRATIONS } from './database/migrations';
import { now, setClock } from './live/clock';
import { preferenceRecords } from './live/collection';
import { isOnline, watchNetwork } from './live/online';
import { accountAtom, atoms, dataAtom, deviceValuesAtom, syncStateAtom } from './live/state';
import { setAccount } from './records/owners';
import { RecordStore } from './records/record-store';
import { STORAGE_NAME } from './storage-name';
import { SYNC_OFF, Syncer } from './sync/syncer';

/** Everything that the data layer takes from the device. */
export interface DataPlatform {
  openDriver(): Promise<Driver>;
  secrets: SecretStore;
  baseUrl: string | undefined;
  fetch: typeof fetch;
  now(): number;
  newId(): string;
  watchNetwork(): Promise<void>;
}

const device: DataPlatform = {
  openDriver: () => openDatabaseAsync(`${STORAGE_NAME}.db`),
  secrets,
  baseUrl: SERVER_URL,
  fetch: streamingFetch as typeof fetch,
  now: () => Date.now(),
  newId: () => randomUUID(),
  watchNetwork,
};

async function open(platform: DataPlatform): Promise<void> {
  setClock(platform.now);
  const [driver, sessions] = await Promise.all([
    platform.openDriver().catch(throwAsStorageError),
    Sessions.open(platform.secrets, (account) => atoms.set(accountAtom, account)),
    platform.watchNetwork(),
  ]);
  const db = new Database(driver);
  await migrate(db, MIGRATIONS);
  const records = await RecordStore.open({ db, now, newId: platform.newId });
  await setAccount(records, sessions.account?.id);
  const api = new ApiClient({ baseUrl: platform.baseUrl, fetch: platform.fetch, sessions, isOnline });
  const syncer = new Syncer({ records, api }, (state) => atoms.set(syncStateAtom, state));

  atoms.set(deviceValuesAtom, await readAllValues(db));
  atoms.set(syncStateAtom, SYNC_OFF);
  atoms.set(accountAtom, sessions.account);
  atoms.set(dataAtom, { db, records, sessions, api, syncer, hasBackend: platform.baseUrl !== undefined });
  await preferenceRecords.list();
}

let opening: Promise<void> | undefined;

/** Opens once, or rejects with a StorageError. Given a platform, as in tests, it opens afresh. */
export function openData(platform?: DataPlatform): Promise<void> {
  if (platform || !opening) {
    opening = open(platform ?? device).catch((error) => {
      opening = undefined;
      throw error;
    });
  }
  return opening;
}
