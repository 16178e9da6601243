import type { Day } from '../model/index.ts';

export const DAY_MS = 86_400_000;

// A Day has no zone, so UTC serves as a plain calendar with no clock changes.

/** Days since 1970-01-01. */
export function dayNumber(day: Day): number {
  return Date.parse(day) / DAY_MS;
}

export function dayFromNumber(days: number): Day {
  return new Date(days * DAY_MS).toISOString().slice(0, 10);
}

/** True for a real date written `YYYY-MM-DD`. */
export function isDay(text: unknown): text is Day {
  if (typeof text !== 'string' || !/^[12]\d{3}-\d\d-\d\d$/.test(text)) return false;
  const days = dayNumber(text);
  return !Number.isNaN(days) && dayFromNumber(days) === text;
}

export function addDays(day: Day, count: number): Day {
  return dayFromNumber(dayNumber(day) + count);
}

export function daysBetween(from: Day, to: Day): number {
  return dayNumber(to) - dayNumber(from);
}

/** 0 is Sunday. */
export function weekdayOf(day: Day): number {
  return weekdayOfNumber(dayNumber(day));
}

/** Day 0 was a Thursday. */
export function weekdayOfNumber(days: number): number {
  return (days + 4) % 7;
}
