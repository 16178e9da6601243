import { atom, getDefaultStore } from 'jotai';
import type { ApiClient } from '../api/client';
import type { Account, Sessions } from '../api/sessions';
import type { Database } from '../database/database';
import type { RecordStore } from '../records/record-store';
import { SYNC_OFF, type Syncer } from '../sync/syncer';

/** The app has no jotai Provider, so code outside React shares this store with the hooks. */
export const atoms = getDefaultStore();

export interface Data {
  db: Database;
  records: RecordStore;
  sessions: Sessions;
  api: ApiClient;
  syncer: Syncer;
  hasBackend: boolean;
}

export const dataAtom = atom<Data | undefined>(undefined);
export const accountAtom = atom<Account | null>(null);
export const syncStateAtom = atom(SYNC_OFF);
export const deviceValuesAtom = atom<Record<string, unknown>>({});

export function getData(): Data {
  const data = atoms.get(dataAtom);
  if (!data) throw new Error('openData() has not finished');
  return data;
}
