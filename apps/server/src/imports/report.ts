import type { GameCode } from '@lotto/core';
import type { Source } from '@lotto/feeds/operators';
import {
  type Coverage,
  coverageOf,
  type GameStatus,
  gameStatus,
  REPORTED_GAMES,
  recentFrom,
} from '@lotto/feeds/status';
import { eq, sql } from 'drizzle-orm';
import { HOUR_MS } from '../clock.ts';
import type { Context } from '../context.ts';
import type { Database } from '../database/index.ts';
import { readDraws } from '../draws/index.ts';
import { latestRevision } from '../draws/revisions.ts';
import { draws } from '../draws/schema.ts';
import { importSources } from './schema.ts';
import type { SourceStates } from './state-file.ts';

export async function readStates(db: Database): Promise<SourceStates> {
  const rows = await db.select().from(importSources);
  return Object.fromEntries(rows.map(({ operator, state }) => [operator, state]));
}

async function readCoverage(db: Database, gameCode: GameCode, now: Date): Promise<Coverage> {
  const [row] = await db
    .select({ dates: sql<string | null>`string_agg(${draws.date}::text, ',' order by ${draws.date})` })
    .from(draws)
    .where(eq(draws.gameCode, gameCode));
  const recent = await readDraws(db, gameCode, { from: recentFrom(now) });
  return coverageOf(gameCode, row?.dates?.split(',') ?? [], recent, now);
}

/** Monitors ask often, so coverage is worked out again only when a draw or the hour has changed. */
export function createReport({ db, clock }: Context, sources: Source[]): () => Promise<GameStatus[]> {
  const known = new Map<GameCode, Coverage>();
  let knownAt = '';
  return async () => {
    const now = clock.now();
    const moment = `${(await latestRevision(db)).cursor} ${Math.floor(now.getTime() / HOUR_MS)}`;
    if (moment !== knownAt) known.clear();
    knownAt = moment;
    const states = await readStates(db);
    const report: GameStatus[] = [];
    for (const gameCode of REPORTED_GAMES) {
      const coverage = known.get(gameCode) ?? (await readCoverage(db, gameCode, now));
      if (moment === knownAt) known.set(gameCode, coverage);
      report.push(gameStatus(gameCode, coverage, sources, states));
    }
    return report;
  };
}
