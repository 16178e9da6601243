import { keyText, type RecordKey, type Rejection } from '@lotto/core/records';
import type { Sql } from '../database/database';
import { readValue, writeValue } from '../database/device-values';
import { KEY_IN_LIST, keyList, type Row, selectRows } from './rows';

/**
 * Write ids only ever rise, which lets the server ignore a repeated or overtaken write. They follow
 * the clock so that they still rise after the phone is restored from an older backup.
 */
export async function nextWriteId(sql: Sql, now: number): Promise<number> {
  const writeId = Math.max(now, ((await readValue<number>(sql, 'lastWriteId')) ?? 0) + 1);
  await writeValue(sql, 'lastWriteId', writeId);
  return writeId;
}

/** A row has one entry, for its latest version. */
export async function enqueue(sql: Sql, rows: Row[], now: number): Promise<void> {
  await sql.run(
    'INSERT OR REPLACE INTO outbox SELECT value ->> 0, value ->> 1, value ->> 2, ?, NULL FROM json_each(?)',
    [await nextWriteId(sql, now), JSON.stringify(rows.map(({ owner, kind, id }) => [owner, kind, id]))],
  );
}

export type QueuedRow = Row & { writeId: number };

export function oldestQueued(sql: Sql, owner: string, limit: number): Promise<QueuedRow[]> {
  return selectRows<{ writeId: number }>(
    sql,
    `JOIN (SELECT * FROM outbox WHERE owner = ? AND rejection IS NULL ORDER BY write_id LIMIT ?)
     USING (owner, kind, id)`,
    [owner, limit],
    ', write_id AS writeId',
  );
}

/** Which of these records have a write that the server has not taken, by `keyText`. */
export async function findQueued(sql: Sql, owner: string, keys: RecordKey[]): Promise<Set<string>> {
  const queued = await sql.all<RecordKey>(`SELECT kind, id FROM outbox WHERE owner = ? AND ${KEY_IN_LIST}`, [
    owner,
    keyList(keys),
  ]);
  return new Set(queued.map(keyText));
}

export async function dequeue(sql: Sql, owner: string, keys: RecordKey[]): Promise<void> {
  if (keys.length > 0)
    await sql.run(`DELETE FROM outbox WHERE owner = ? AND ${KEY_IN_LIST}`, [owner, keyList(keys)]);
}

/** Clears the entries for these very versions, and leaves those of edits made since they were sent. */
export async function acknowledge(sql: Sql, owner: string, sent: QueuedRow[]): Promise<void> {
  await sql.run(
    `DELETE FROM outbox WHERE owner = ?
     AND (kind, id, write_id) IN (SELECT value ->> 0, value ->> 1, value ->> 2 FROM json_each(?))`,
    [owner, JSON.stringify(sent.map(({ kind, id, writeId }) => [kind, id, writeId]))],
  );
}

export async function setAside(
  sql: Sql,
  { owner, kind, id, writeId }: QueuedRow,
  rejection: Rejection,
): Promise<void> {
  await sql.run('UPDATE outbox SET rejection = ? WHERE owner = ? AND kind = ? AND id = ? AND write_id = ?', [
    rejection,
    owner,
    kind,
    id,
    writeId,
  ]);
}

export async function requeueSetAside(sql: Sql, owner: string): Promise<void> {
  await sql.run('UPDATE outbox SET rejection = NULL WHERE owner = ? AND rejection IS NOT NULL', [owner]);
}

export async function requeueAll(sql: Sql, owner: string, now: number): Promise<void> {
  await sql.run(
    'INSERT OR REPLACE INTO outbox SELECT owner, kind, id, ?, NULL FROM records WHERE owner = ?',
    [await nextWriteId(sql, now), owner],
  );
}

export interface Backlog {
  waiting: number;
  setAside: number;
  /** The first few of those set aside. */
  examples: (RecordKey & { rejection: Rejection })[];
}

export async function readBacklog(sql: Sql, owner: string): Promise<Backlog> {
  const counts = await sql.first<Omit<Backlog, 'examples'>>(
    'SELECT count(*) - count(rejection) AS waiting, count(rejection) AS setAside FROM outbox WHERE owner = ?',
    [owner],
  );
  const examples: Backlog['examples'] = counts?.setAside
    ? await sql.all(
        'SELECT kind, id, rejection FROM outbox WHERE owner = ? AND rejection IS NOT NULL LIMIT 5',
        [owner],
      )
    : [];
  return { waiting: 0, setAside: 0, ...counts, examples };
}
