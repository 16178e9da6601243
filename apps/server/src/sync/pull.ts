import { BATCH_LIMITS, firstBatch, type PullReply } from '@lotto/core/records';
import { and, eq, gt, sql } from 'drizzle-orm';
import type { Database } from '../database/index.ts';
import { syncHeads, syncRecords } from './schema.ts';
import { formatCursor, toSyncRecord, versionAt } from './wire.ts';

type Page = Omit<PullReply, 'now'>;

const RESET: Page = { records: [], more: true, reset: true };

export function createPull(db: Database): (userId: string, cursor: string | undefined) => Promise<Page> {
  const findHead = db
    .select()
    .from(syncHeads)
    .where(eq(syncHeads.userId, sql.placeholder('userId')))
    .prepare('sync_head');

  return async (userId, cursor) => {
    const [head] = await findHead.execute({ userId });
    if (!head) return cursor ? RESET : { records: [], more: false };
    const after = cursor ? versionAt(cursor, head) : 0;
    if (after === undefined) return RESET;
    if (after === head.version) return { records: [], more: false, cursor };
    if (after > head.version) {
      // The device has seen writes that are gone, so the database was restored. Its peers must know too.
      await db.update(syncHeads).set({ epoch: crypto.randomUUID() }).where(eq(syncHeads.userId, userId));
      return RESET;
    }

    const rows = await db
      .select()
      .from(syncRecords)
      .where(and(eq(syncRecords.userId, userId), gt(syncRecords.version, after)))
      .orderBy(syncRecords.version)
      .limit(BATCH_LIMITS.records);
    const page = firstBatch(rows, ({ body }) => body?.length ?? 0);
    const version = page.at(-1)?.version ?? head.version;
    return {
      records: page.map(toSyncRecord),
      more: version < head.version,
      cursor: formatCursor({ epoch: head.epoch, version }),
    };
  };
}
