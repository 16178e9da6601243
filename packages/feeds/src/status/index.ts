import {
  addDays,
  areResultsDue,
  type Day,
  type Draw,
  drawDayOnOrBefore,
  drawDaysBetween,
  easternDay,
  GAME_CODES,
  GAMES,
  type GameCode,
  isClaimExpired,
  isMainGameCode,
} from '@lotto/core';
import type { Source } from '../operators/sources.ts';
import type { Lane, SourceState } from '../polling/state.ts';
import { isSettled } from '../polling/timetable.ts';

export interface SourceStatus {
  operator: string;
  /** Why this operator is not asked. */
  off?: string;
  failing: boolean;
  lastSuccessAt?: string;
  lastError?: Lane['lastError'];
}

export interface Coverage {
  draws: number;
  from?: Day;
  to?: Day;
  /** Scheduled draws between `from` and `to` that are not stored. */
  missing: number;
  /** Of the draws whose prizes can still be claimed. */
  incomplete: number;
  disputed: Day[];
  /** `late` when the newest draw whose results are due is absent or incomplete. */
  freshness: 'current' | 'late';
  due?: Day;
}

export interface GameStatus extends Coverage {
  gameCode: GameCode;
  sources: SourceStatus[];
}

/** Twist has no draw of its own. */
export const REPORTED_GAMES: GameCode[] = GAME_CODES.filter((code) => code !== 'TWIST');

/** Draws older than this can no longer be claimed, so only their dates matter here. */
export const recentFrom = (now: Date): Day => addDays(easternDay(now), -366);

/** `dates` are those of every stored draw, oldest first, and `recent` the draws from `recentFrom` on. */
export function coverageOf(gameCode: GameCode, dates: Day[], recent: Draw[], now: Date): Coverage {
  const stored = new Set(dates);
  const [from, to] = [dates[0], dates.at(-1)];
  const claimable = recent.filter((draw) => !isClaimExpired(draw.date, now));
  const yesterday = addDays(easternDay(now), -1);
  const due = drawDayOnOrBefore(gameCode, areResultsDue(yesterday, now) ? yesterday : addDays(yesterday, -1));
  return {
    draws: dates.length,
    from,
    to,
    missing: from && to ? drawDaysBetween(gameCode, from, to).filter((day) => !stored.has(day)).length : 0,
    incomplete: claimable.filter((draw) => !draw.disputed && !isSettled(draw)).length,
    disputed: claimable.filter((draw) => draw.disputed).map((draw) => draw.date),
    freshness: !due || isSettled(recent.find((draw) => draw.date === due)) ? 'current' : 'late',
    due,
  };
}

function sourceStatus(gameCode: GameCode, { operator, off }: Source, state?: SourceState): SourceStatus[] {
  // An add-on comes in the replies for its hosts.
  const games = operator.games.filter((game) =>
    isMainGameCode(gameCode)
      ? game === gameCode
      : GAMES[gameCode].regions.includes(operator.region) && GAMES[gameCode].hosts.includes(game),
  );
  if (games.length === 0) return [];
  const watched = games.flatMap((game) => state?.games[game] ?? []);
  const lanes: Lane[] = [...watched, ...watched.map((game) => game.history)];
  if (state && operator.jackpots.some(([, game]) => game === gameCode)) lanes.push(state.jackpots);
  for (const [path, game] of operator.downloads ?? [])
    if (game === gameCode) lanes.push(state?.downloads[path] ?? {});
  const errors = lanes.flatMap((lane) => lane.lastError ?? []).sort((a, b) => b.at.localeCompare(a.at));
  const successes = watched.flatMap((lane) => lane.lastSuccessAt ?? []).sort();
  const failing = watched.some((lane) => lane.failures);
  return [{ operator: operator.name, off, failing, lastSuccessAt: successes.at(-1), lastError: errors[0] }];
}

export function gameStatus(
  gameCode: GameCode,
  coverage: Coverage,
  sources: Source[],
  states: Record<string, SourceState | undefined>,
): GameStatus {
  return {
    gameCode,
    ...coverage,
    sources: sources.flatMap((source) => sourceStatus(gameCode, source, states[source.operator.name])),
  };
}
