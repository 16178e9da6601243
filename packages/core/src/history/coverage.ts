import { dayFromNumber, dayNumber, weekdayOfNumber } from '../calendar/index.ts';
import { firstDrawDay, GAMES } from '../games/index.ts';
import type { Day, MainGameCode } from '../model/index.ts';

/** A run of draws that were held but are not stored. */
export interface HistoryGap {
  from: Day;
  to: Day;
  count: number;
}

export interface HistoryCoverage {
  /** The span searched. Absent when no draw is stored. */
  from?: Day;
  to?: Day;
  drawsSearched: number;
  /** Draws inside the span that could not be searched. */
  missingDraws: number;
  /** Newest first. */
  gaps: HistoryGap[];
  /** Draws searched without their bonus or some side draw. */
  partialDraws: number;
  /** The span begins with the game's very first draw. */
  fromFirstDraw: boolean;
}

type Schedule = { from: number; drawDays: number[] }[];

/** In day numbers, since this runs for every day of forty years. `schedule` is newest first. */
function gapBetween(schedule: Schedule, older: number, newer: number): HistoryGap | undefined {
  let first: number | undefined;
  let last = 0;
  let count = 0;
  for (let day = older + 1; day < newer; day++) {
    if (!schedule.find(({ from }) => from <= day)?.drawDays.includes(weekdayOfNumber(day))) continue;
    first ??= day;
    last = day;
    count++;
  }
  return first === undefined ? undefined : { from: dayFromNumber(first), to: dayFromNumber(last), count };
}

/** `dates` are newest first. */
export function coverageOf(gameCode: MainGameCode, dates: Day[], partialDraws: number): HistoryCoverage {
  const schedule = GAMES[gameCode].eras
    .map(({ from, drawDays }) => ({ from: dayNumber(from), drawDays }))
    .reverse();
  const gaps: HistoryGap[] = [];
  let newer: number | undefined;
  for (const date of dates) {
    const day = dayNumber(date);
    const gap = newer === undefined ? undefined : gapBetween(schedule, day, newer);
    if (gap) gaps.push(gap);
    newer = day;
  }
  const from = dates.at(-1);
  return {
    from,
    to: dates[0],
    drawsSearched: dates.length,
    missingDraws: gaps.reduce((sum, { count }) => sum + count, 0),
    gaps,
    partialDraws,
    fromFirstDraw: GAMES[gameCode].startKnown && from === firstDrawDay(gameCode),
  };
}
