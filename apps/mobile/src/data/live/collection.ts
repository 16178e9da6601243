import type { Bodies, RecordKind } from '@lotto/core/records';
import { type Atom, atom, useAtomValue } from 'jotai';
import { useMemo } from 'react';
import type { Transaction } from '../database/database';
import { removeRecord, saveRecord, type Undo } from '../records/edits';
import { type Item, toItem } from '../records/record-store';
import { LiveList } from './live-list';
import { atoms, dataAtom, getData } from './state';

export interface Collection<K extends RecordKind> {
  /** Newest first, and undefined until loaded. An item keeps its identity until it changes. */
  listAtom: Atom<Item<K>[] | undefined>;
  useList(): Item<K>[] | undefined;
  /** Undefined while loading, and null when there is none. It does not wait for the whole list. */
  useOne(id: string | undefined): Item<K> | null | undefined;
  list(): Promise<Item<K>[]>;
  get(id: string): Promise<Item<K> | null>;
  /** Resolves to the id. Pass `tx` to commit together with other work. */
  save(body: Bodies[K], options?: { id?: string; tx?: Transaction }): Promise<string>;
  /** Changes the stored body, so that fields edited elsewhere meanwhile are kept. */
  update(id: string, change: (body: Bodies[K]) => Bodies[K]): Promise<void>;
  remove(id: string): Promise<Undo>;
}

function collection<K extends RecordKind>(kind: K): Collection<K> {
  const liveAtom = atom((get) => {
    const data = get(dataAtom);
    return data && new LiveList(data.records, kind);
  });

  const listAtom = atom((get) => {
    const live = get(liveAtom);
    void live?.load();
    return live && get(live.sortedAtom);
  });

  async function get(id: string): Promise<Item<K> | null> {
    const { db, records } = getData();
    return toItem<K>(await records.findOne(db, { kind, id }));
  }

  function itemAtom(id: string | undefined): Atom<Item<K> | null | undefined> {
    if (id === undefined) return atom(null);
    const resultAtom = atom<{ item: Item<K> | null } | { error: unknown } | undefined>(undefined);
    resultAtom.onMount = (set) => {
      const read = (): void => {
        get(id).then(
          (item) => set({ item }),
          (error) => set({ error }),
        );
      };
      read();
      return getData().records.subscribe((event) => {
        if (event.type === 'ownerChanged') return read();
        const row = event.rows.filter((changed) => changed.kind === kind && changed.id === id).at(-1);
        if (row) set({ item: toItem<K>(row) });
      });
    };
    return atom((read) => {
      const result = read(resultAtom);
      if (result && 'error' in result) throw result.error;
      return result?.item;
    });
  }

  return {
    listAtom,
    get,
    useList: () => useAtomValue(listAtom),
    useOne: (id) => useAtomValue(useMemo(() => itemAtom(id), [id])),
    async list() {
      await atoms.get(liveAtom)?.load();
      return atoms.get(listAtom) ?? [];
    },
    save(body, { id, tx } = {}) {
      const { db, records } = getData();
      const work = (within: Transaction): Promise<string> => saveRecord(records, within, kind, body, id);
      return tx ? work(tx) : db.transaction(work);
    },
    update(id, change) {
      const { db, records } = getData();
      return db.transaction(async (tx) => {
        const item = toItem<K>(await records.findOne(tx, { kind, id }));
        if (item) await records.write(tx, [{ kind, id, body: change(item.body) }]);
      });
    },
    remove: (id) => removeRecord(getData().records, kind, id),
  };
}

export const tickets = collection('ticket');
export const favourites = collection('favourite');
export const aiSessions = collection('aiSession');
export const celebrations = collection('celebration');
export const claims = collection('claim');
export const preferenceRecords = collection('preference');
