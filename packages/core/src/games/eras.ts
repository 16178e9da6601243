import type { Day } from '../model/index.ts';

export const MONDAY_THURSDAY = [1, 4];
export const TUESDAY_FRIDAY = [2, 5];
export const WEDNESDAY_SATURDAY = [3, 6];
export const FRIDAY = [5];
export const SATURDAY = [6];

/** Days on which several games changed together. */
export const WEDNESDAY_DRAWS_BEGIN: Day = '1985-09-11';
export const GUARANTEED_PRIZES_BEGIN: Day = '2013-09-18';
export const MAX_50_BEGINS: Day = '2019-05-14';
export const MAX_52_BEGINS: Day = '2026-04-14';

/** A game's eras: its first rules, then only what each later era changed. */
export function eras<Era extends { from: Day }>(
  first: Era,
  ...changes: (Partial<Era> & { from: Day })[]
): [Era, ...Era[]] {
  const all: [Era, ...Era[]] = [first];
  let current = first;
  for (const change of changes) {
    current = { ...current, ...change };
    all.push(current);
  }
  return all;
}
