import type { Day } from '../model/index.ts';
import { DAY_MS, dayFromNumber } from './days.ts';

const HOUR_MS = 3_600_000;

/** Hours after the Eastern midnight that begins a draw day. */
const SALES_CLOSE = 22.5;
const RESULTS_DUE = 24 + 12;
const CLAIMS_CLOSE = 24;

let easternHour: Intl.DateTimeFormat | undefined;

/** From the clock hour, because Hermes lacks the `longOffset` zone names that date libraries read. */
function offsetMs(instant: number): number {
  easternHour ??= new Intl.DateTimeFormat('en-US', { timeZone: 'America/Toronto', hour: 'numeric' });
  const hour = Number.parseInt(easternHour.format(instant), 10);
  return ((hour - new Date(instant).getUTCHours() - 24) % 12) * HOUR_MS;
}

/** The instant of an Eastern clock time, which must not be within an hour of a clock change. */
function easternInstant(day: Day, hours: number): Date {
  const clockTime = Date.parse(day) + hours * HOUR_MS;
  return new Date(clockTime - offsetMs(clockTime + 5 * HOUR_MS));
}

/** Zone look-ups are slow on phones, and matter only in the hour between daylight and standard time. */
function hasReached(now: Date, day: Day, hours: number): boolean {
  const sinceClockTime = now.getTime() - Date.parse(day) - hours * HOUR_MS;
  if (sinceClockTime < 4 * HOUR_MS) return false;
  return sinceClockTime >= 5 * HOUR_MS || now >= easternInstant(day, hours);
}

/** The draw day that an instant belongs to. */
export function easternDay(instant: Date): Day {
  const time = instant.getTime();
  return dayFromNumber(Math.floor((time + offsetMs(time)) / DAY_MS));
}

/** 22:30 Eastern on the day, when sales close everywhere and the draw follows. */
export const drawInstant = (day: Day): Date => easternInstant(day, SALES_CLOSE);

/** Noon Eastern the next day. Results still incomplete then are late. */
export const resultsDueInstant = (day: Day): Date => easternInstant(day, RESULTS_DUE);

export const isDrawHeld = (day: Day, now: Date): boolean => hasReached(now, day, SALES_CLOSE);

export const areResultsDue = (day: Day, now: Date): boolean => hasReached(now, day, RESULTS_DUE);

/** Prizes lapse a year after their draw. */
export function claimByDay(drawDay: Day): Day {
  return `${Number(drawDay.slice(0, 4)) + 1}${drawDay.slice(4)}`.replace('-02-29', '-02-28');
}

export const isClaimExpired = (drawDay: Day, now: Date): boolean =>
  hasReached(now, claimByDay(drawDay), CLAIMS_CLOSE);
