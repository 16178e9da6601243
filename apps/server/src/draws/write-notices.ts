import { isDeepStrictEqual } from 'node:util';
import type { JackpotNotice } from '@lotto/core';
import { drawId } from '@lotto/core/draw-feed';
import { type Imported, withoutStamp } from '@lotto/feeds/store';
import type { Database } from '../database/index.ts';
import type { Effect } from './revisions.ts';
import { jackpotNotices } from './schema.ts';

type Row = typeof jackpotNotices.$inferSelect;

/** A game's later notices make its earlier ones useless. A few are kept for the draw-night display. */
const KEPT_FOR_EACH_GAME = 4;

/** Replaces the notices with those on file, but for later ones that another instance imported. */
export async function writeNotices(tx: Database, onFile: Imported<JackpotNotice>[]): Promise<Effect> {
  const stored = await tx.select().from(jackpotNotices);
  const rows = new Map(onFile.map((notice) => [drawId(notice), toRow(notice)]));
  for (const row of stored) {
    if ((row.importedAt ?? '') > (rows.get(drawId(row))?.importedAt ?? '')) rows.set(drawId(row), row);
  }
  const kept = latestOfEachGame([...rows.values()]);
  const contentOf = (all: Row[]): Set<JackpotNotice> => new Set(all.map((row) => row.notice));

  await tx.delete(jackpotNotices);
  if (kept.length > 0) await tx.insert(jackpotNotices).values(kept);
  return isDeepStrictEqual(contentOf(kept), contentOf(stored)) ? 'none' : 'update';
}

function toRow(notice: Imported<JackpotNotice>): Row {
  const { gameCode, date, importedAt = null } = notice;
  return { gameCode, date, importedAt, notice: withoutStamp(notice) };
}

function latestOfEachGame(rows: Row[]): Row[] {
  const seen = new Map<string, number>();
  return rows
    .toSorted((a, b) => b.date.localeCompare(a.date))
    .filter(({ gameCode }) => {
      const count = (seen.get(gameCode) ?? 0) + 1;
      seen.set(gameCode, count);
      return count <= KEPT_FOR_EACH_GAME;
    });
}
