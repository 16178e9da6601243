import type { Sql } from '../database/database';
import { readValue, writeValue } from '../database/device-values';
import type { Row } from './rows';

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
