import { eraOf, firstDrawDay, GAMES, isMainGameCode } from '../games/index.ts';
import type { Day, GameCode, Ticket } from '../model/index.ts';
import { addDays, weekdayOf } from './days.ts';
import { easternDay, isDrawHeld } from './eastern.ts';

/** An add-on's draw days are those of its hosts. */
export function isDrawDay(code: GameCode, day: Day): boolean {
  if (day < firstDrawDay(code)) return false;
  return isMainGameCode(code)
    ? eraOf(code, day).drawDays.includes(weekdayOf(day))
    : GAMES[code].hosts.some((host) => isDrawDay(host, day));
}

export function drawDayOnOrAfter(code: GameCode, day: Day): Day {
  const first = firstDrawDay(code);
  let candidate = day < first ? first : day;
  while (!isDrawDay(code, candidate)) candidate = addDays(candidate, 1);
  return candidate;
}

/** Undefined before the game's first draw. */
export function drawDayOnOrBefore(code: GameCode, day: Day): Day | undefined {
  for (let candidate = day; candidate >= firstDrawDay(code); candidate = addDays(candidate, -1)) {
    if (isDrawDay(code, candidate)) return candidate;
  }
  return undefined;
}

export const nextDrawDay = (code: GameCode, after: Day): Day => drawDayOnOrAfter(code, addDays(after, 1));

export const previousDrawDay = (code: GameCode, before: Day): Day | undefined =>
  drawDayOnOrBefore(code, addDays(before, -1));

/** The draw that is on sale now. */
export function upcomingDrawDay(code: GameCode, now: Date): Day {
  const day = drawDayOnOrAfter(code, easternDay(now));
  return isDrawHeld(day, now) ? nextDrawDay(code, day) : day;
}

/** The newest draw whose time has come. */
export function latestDrawDay(code: GameCode, now: Date): Day | undefined {
  return previousDrawDay(code, upcomingDrawDay(code, now));
}

/** Oldest first, both ends included. */
export function drawDaysBetween(code: GameCode, from: Day, to: Day): Day[] {
  const days: Day[] = [];
  for (let day = drawDayOnOrAfter(code, from); day <= to; day = nextDrawDay(code, day)) days.push(day);
  return days;
}

export function ticketDrawDays(ticket: Pick<Ticket, 'gameCode' | 'firstDrawDate' | 'drawCount'>): Day[] {
  let day = drawDayOnOrAfter(ticket.gameCode, ticket.firstDrawDate);
  const days = [day];
  while (days.length < ticket.drawCount) {
    day = nextDrawDay(ticket.gameCode, day);
    days.push(day);
  }
  return days;
}
