import { isDeepStrictEqual } from 'node:util';
import { keyText, type PushReply, type PushRequest, type WriteResult } from '@lotto/core/records';
import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Database } from '../database/index.ts';
import { type StoredRecord, syncHeads, syncRecords } from './schema.ts';
import { checkWrite, settle } from './settle.ts';
import { formatCursor, toSyncRecord } from './wire.ts';

const ROW_OVERHEAD = 200;

function sizeOf(row: StoredRecord | undefined): number {
  return row ? ROW_OVERHEAD + (row.body?.length ?? 0) : 0;
}

// One JSON parameter for the batch costs far less than building and binding thousands.
async function storeRows(tx: Database, userId: string, rows: StoredRecord[]): Promise<void> {
  await tx.execute(sql`
    INSERT INTO sync_records (user_id, kind, id, version, stamp, device, schema_version, body, write_ids)
    SELECT ${userId}, * FROM json_to_recordset(${JSON.stringify(rows)}::text::json) AS (
      kind text, id text, version bigint, stamp bigint, device text, "schemaVersion" int, body text, "writeIds" jsonb)
    ON CONFLICT (user_id, kind, id) DO UPDATE SET
      version = excluded.version, stamp = excluded.stamp, device = excluded.device,
      schema_version = excluded.schema_version, body = excluded.body, write_ids = excluded.write_ids`);
}

export interface PushConditions {
  userId: string;
  now: number;
  maxAccountSize: number;
}

export function push(db: Database, request: PushRequest, conditions: PushConditions): Promise<PushReply> {
  const { userId, now, maxAccountSize } = conditions;
  const writes = request.writes.map(checkWrite);
  const records = writes.flatMap((write) => (typeof write === 'string' ? [] : write.record));

  return db.transaction(async (tx) => {
    // The lock on the head makes versions commit in order, so that no pull can step over one.
    const [head] = await tx
      .insert(syncHeads)
      .values({ userId })
      .onConflictDoUpdate({ target: syncHeads.userId, set: { userId } })
      .returning();
    if (!head) throw new Error('The upsert returned no row');
    const held = await tx
      .select()
      .from(syncRecords)
      .where(
        and(
          eq(syncRecords.userId, userId),
          inArray(syncRecords.kind, [...new Set(records.map(({ kind }) => kind))]),
          inArray(syncRecords.id, [...new Set(records.map(({ id }) => id))]),
        ),
      );
    const rows = new Map<string, StoredRecord>(held.map((row) => [keyText(row), row]));
    const changed = new Map<string, StoredRecord>();
    let { version, size } = head;

    const results = writes.map((write): WriteResult => {
      if (typeof write === 'string') return { rejection: write };
      const key = keyText(write.record);
      const before = changed.get(key) ?? rows.get(key);
      const { row, won } = settle(before, write, request.device, now);
      const growth = sizeOf(row) - sizeOf(before);
      if (growth > 0 && size + growth > maxAccountSize) return { rejection: 'accountFull' };
      size += growth;
      if (row !== before) changed.set(key, won ? { ...row, version: ++version } : row);
      const stored = toSyncRecord(row);
      return isDeepStrictEqual(stored, write.record) ? {} : { stored };
    });

    if (changed.size > 0) {
      await storeRows(tx, userId, [...changed.values()]);
      await tx.update(syncHeads).set({ version, size }).where(eq(syncHeads.userId, userId));
    }
    const wasCurrent = request.cursor ? request.cursor === formatCursor(head) : head.version === 0;
    return { results, cursor: wasCurrent ? formatCursor({ epoch: head.epoch, version }) : undefined };
  });
}
