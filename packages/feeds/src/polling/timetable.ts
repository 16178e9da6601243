import { type Day, type Draw, drawInstant, isDrawComplete } from '@lotto/core';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;

/** Draws this recent are watched. Older ones are asked for once, if they lack something. */
export const WATCHED_DAYS = 14;

/** While a draw is younger than the first figure, an unsettled one is asked for at the second's pace. */
const PACES: [age: number, every: number][] = [
  [3 * HOUR, 2 * MINUTE],
  [14 * HOUR, 15 * MINUTE],
  [3 * DAY, 2 * HOUR],
  [Infinity, DAY],
];

/** The ages at which a settled draw is read again, in case it was corrected. */
const SECOND_LOOKS = [HOUR, 3 * HOUR, 14 * HOUR, 2 * DAY, 7 * DAY];

// Rounds start a minute apart but not to the second, and a turn should not be missed by a hair.
const SLACK = 20_000;

export function isSettled(draw: Draw | undefined): boolean {
  return Boolean(draw && isDrawComplete(draw) && !draw.disputed);
}

export function isDue(date: Day, settled: boolean, askedAt: string | undefined, now: Date): boolean {
  if (!askedAt) return true;
  const drawnAt = drawInstant(date).getTime();
  const age = now.getTime() - drawnAt;
  const ageWhenAsked = Date.parse(askedAt) - drawnAt;
  if (settled) return SECOND_LOOKS.some((look) => ageWhenAsked < look && look <= age);
  const every = PACES.find(([until]) => age < until)?.[1] ?? DAY;
  return age - ageWhenAsked >= every - SLACK;
}

/** Doubles from a minute. */
export function backoffMs(failures: number, longest: number): number {
  return Math.min(MINUTE * 2 ** (failures - 1), longest) - SLACK;
}
