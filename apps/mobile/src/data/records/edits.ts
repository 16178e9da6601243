import {
  type Bodies,
  KINDS,
  type RecordKind,
  successorId,
  TICKET_DRAW_KINDS,
  type TicketDraw,
  ticketDrawKey,
} from '@lotto/core/records';
import type { Sql, Transaction } from '../database/database';
import type { Edit, RecordStore } from './record-store';
import { selectRows } from './rows';

/** The first id, from this one on, that has not been deleted. */
export async function usableId(store: RecordStore, sql: Sql, kind: RecordKind, id: string): Promise<string> {
  const row = await store.findOne(sql, { kind, id });
  return row?.deleted ? usableId(store, sql, kind, successorId(id)) : id;
}

/** Resolves to the id used, which is a new one if the record was deleted in the meantime. */
export async function saveRecord<K extends RecordKind>(
  store: RecordStore,
  tx: Transaction,
  kind: K,
  body: Bodies[K],
  wantedId?: string,
): Promise<string> {
  const id =
    KINDS[kind].keyOf?.(body) ?? (wantedId ? await usableId(store, tx, kind, wantedId) : store.newId());
  await store.write(tx, [{ kind, id, body }]);
  return id;
}

async function ticketDrawRecords(store: RecordStore, sql: Sql, ticketId: string): Promise<Edit[]> {
  const rows = await selectRows(
    sql,
    `WHERE kind IN (SELECT value FROM json_each(?)) AND id > ? AND id < ? AND owner IN ('', ?) AND body IS NOT NULL`,
    // ';' is the character after ':'.
    [JSON.stringify(TICKET_DRAW_KINDS), `${ticketId}:`, `${ticketId};`, store.ownership.shown],
  );
  return rows.map(({ kind, id, body }) => ({ kind: kind as RecordKind, id, body }));
}

/** Restores what was deleted, under a new id, to which it resolves. */
export type Undo = () => Promise<string>;

/** A ticket takes its celebrations and claims with it, and brings them back on undo. */
export function removeRecord(store: RecordStore, kind: RecordKind, id: string): Promise<Undo> {
  return store.db.transaction(async (tx) => {
    const body = (await store.findOne(tx, { kind, id }))?.body ?? null;
    const dependants = kind === 'ticket' ? await ticketDrawRecords(store, tx, id) : [];
    await store.write(
      tx,
      [{ kind, id }, ...dependants].map((key) => ({ ...key, body: null })),
    );
    return () =>
      store.db.transaction(async (undoing) => {
        const restoredId = await usableId(store, undoing, kind, id);
        const restored = dependants.map((edit) => {
          const moved = { ...(edit.body as TicketDraw), ticketId: restoredId };
          return { kind: edit.kind, id: ticketDrawKey(moved), body: moved };
        });
        if (body) await store.write(undoing, [{ kind, id: restoredId, body }, ...restored]);
        return restoredId;
      });
  });
}
