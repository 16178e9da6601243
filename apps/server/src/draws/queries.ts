import type { Day, Draw, GameCode } from '@lotto/core';
import {
  type DrawChanges,
  groupBySlice,
  type Slice,
  type SlicePage,
  type SliceSummary,
  sliceSpan,
} from '@lotto/core/draw-feed';
import { publicDraw } from '@lotto/feeds/reconcile';
import { drawDigest, sliceDigest } from '@lotto/feeds/store';
import { and, desc, eq, gt, gte, lte, min, sql } from 'drizzle-orm';
import type { Database } from '../database/index.ts';
import { latestRevision, revisionOf } from './revisions.ts';
import { draws, jackpotNotices } from './schema.ts';

/** About two months of every game. A device that is further behind is paged through slices. */
export const MOST_CHANGES_IN_A_REPLY = 300;

const ONE_MOMENT = { isolationLevel: 'repeatable read', accessMode: 'read only' } as const;

/** Oldest first. */
export async function readDraws(
  db: Database,
  gameCode: GameCode,
  { from, to }: { from?: Day; to?: Day } = {},
): Promise<Draw[]> {
  const inSpan = and(from ? gte(draws.date, from) : undefined, to ? lte(draws.date, to) : undefined);
  const rows = await db
    .select({ draw: draws.draw })
    .from(draws)
    .where(and(eq(draws.gameCode, gameCode), inSpan))
    .orderBy(draws.date);
  return rows.map((row) => publicDraw(row.draw));
}

export async function readSlice(db: Database, slice: Slice): Promise<SlicePage> {
  const found = await readDraws(db, slice.gameCode, sliceSpan(slice));
  return { digest: sliceDigest(found.map(drawDigest)), draws: found };
}

/** Undefined when the cursor is not this database's, or is too far behind. */
export function readChanges(db: Database, since: string): Promise<DrawChanges | undefined> {
  return db.transaction(async (tx) => {
    const { cursor } = await latestRevision(tx);
    if (cursor === since) return { cursor, draws: [] };
    const revision = await revisionOf(tx, since);
    if (revision === undefined) return undefined;
    const rows = await tx
      .select({ draw: draws.draw })
      .from(draws)
      .where(gt(draws.revision, revision))
      .orderBy(desc(draws.date))
      .limit(MOST_CHANGES_IN_A_REPLY + 1);
    if (rows.length > MOST_CHANGES_IN_A_REPLY) return undefined;
    return { cursor, draws: rows.map((row) => publicDraw(row.draw)), notices: await readAllNotices(tx) };
  }, ONE_MOMENT);
}

/** Where a device with no usable cursor starts from. */
export function readBaseline(db: Database): Promise<DrawChanges> {
  return db.transaction(async (tx) => {
    const { cursor } = await latestRevision(tx);
    return { cursor, draws: [], notices: await readAllNotices(tx), slices: await summariseSlices(tx) };
  }, ONE_MOMENT);
}

async function readAllNotices(db: Database): Promise<DrawChanges['notices']> {
  const rows = await db.select().from(jackpotNotices).orderBy(jackpotNotices.date, jackpotNotices.gameCode);
  return rows.map((row) => row.notice);
}

async function summariseSlices(db: Database): Promise<SliceSummary[]> {
  const years = await db
    .select({
      gameCode: draws.gameCode,
      date: sql<Day>`${min(draws.date)}::text`,
      digests: sql<string>`string_agg(${draws.digest}, '' order by ${draws.date})`,
    })
    .from(draws)
    .groupBy(draws.gameCode, sql`extract(year from ${draws.date})`)
    .orderBy(min(draws.date), draws.gameCode);
  return groupBySlice(years)
    .map(({ slice, items }) => ({ ...slice, digest: sliceDigest(items.map((year) => year.digests)) }))
    .sort((a, b) => b.firstYear - a.firstYear);
}
