import { randomBytes } from 'node:crypto';
import { desc, eq, lt, sql } from 'drizzle-orm';
import type { Database } from '../database/index.ts';
import { drawRevisions } from './schema.ts';

/** A `withdrawal` removed rows. Devices learn of that by comparing slices, not from the list of changes. */
export type Effect = 'none' | 'update' | 'withdrawal';

const BEFORE_ANY_WRITE = { revision: 0, cursor: 'empty' };

export async function latestRevision(db: Database): Promise<{ revision: number; cursor: string }> {
  const [latest] = await db.select().from(drawRevisions).orderBy(desc(drawRevisions.revision)).limit(1);
  return latest ?? BEFORE_ANY_WRITE;
}

export async function revisionOf(db: Database, cursor: string): Promise<number | undefined> {
  const [known] = await db.select().from(drawRevisions).where(eq(drawRevisions.cursor, cursor));
  return known?.revision;
}

/** Writers take turns until they commit, so revisions appear in order and a cursor never passes a slow one. */
export function revise(
  db: Database,
  write: (tx: Database, revision: number) => Promise<Effect>,
): Promise<void> {
  return db.transaction(async (tx) => {
    await tx.execute(sql`select pg_advisory_xact_lock(hashtext('draw revisions'))`);
    const revision = (await latestRevision(tx)).revision + 1;
    const effect = await write(tx, revision);
    if (effect === 'none') return;
    await tx.insert(drawRevisions).values({ revision, cursor: randomBytes(12).toString('base64url') });
    if (effect === 'withdrawal') await tx.delete(drawRevisions).where(lt(drawRevisions.revision, revision));
  });
}
