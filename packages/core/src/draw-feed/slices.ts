import type { Day, DrawKey, GameCode } from '../model/index.ts';

/** Draws from this year on are sliced by year, as they still change. Older ones go five years at a time. */
const FIRST_SINGLE_YEAR = 2025;
const YEARS_IN_OLD_SLICE = 5;

/** One game's draws over a span of years: the unit in which the history is stored, compared and sent. */
export interface Slice {
  gameCode: GameCode;
  firstYear: number;
}

export interface SliceSummary extends Slice {
  /** Equal for two copies of a slice exactly when they hold the same results. */
  digest: string;
}

export function sliceOf({ gameCode, date }: DrawKey): Slice {
  const year = Number(date.slice(0, 4));
  return { gameCode, firstYear: year >= FIRST_SINGLE_YEAR ? year : year - (year % YEARS_IN_OLD_SLICE) };
}

export function sliceId({ gameCode, firstYear }: Slice): string {
  return `${gameCode}-${firstYear}`;
}

export function sliceSpan({ firstYear }: Slice): { from: Day; to: Day } {
  const lastYear = firstYear >= FIRST_SINGLE_YEAR ? firstYear : firstYear + YEARS_IN_OLD_SLICE - 1;
  return { from: `${firstYear}-01-01`, to: `${lastYear}-12-31` };
}

export function groupBySlice<T extends DrawKey>(items: Iterable<T>): { slice: Slice; items: T[] }[] {
  const groups = new Map<string, { slice: Slice; items: T[] }>();
  for (const item of items) {
    const slice = sliceOf(item);
    const group = groups.get(sliceId(slice)) ?? { slice, items: [] };
    group.items.push(item);
    groups.set(sliceId(slice), group);
  }
  return [...groups.values()];
}

export function drawId({ gameCode, date }: DrawKey): string {
  return `${gameCode}/${date}`;
}
