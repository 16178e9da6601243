import { ticketDrawDays } from '../calendar/index.ts';
import { eraOf } from '../games/index.ts';
import type { Ticket } from '../model/index.ts';
import { lineCount, type TicketLines } from './combinations.ts';

/** Plays bought for each draw. Part of a play counts as a whole one. */
export function playCount(ticket: TicketLines): number {
  const { linesPerPlay } = eraOf(ticket.gameCode, ticket.firstDrawDate);
  return Math.ceil(lineCount(ticket) / linesPerPlay);
}

/** Rows that the paper must hold beyond those entered, where a play has several lines. */
export function missingLineCount(ticket: TicketLines): number {
  const { linesPerPlay } = eraOf(ticket.gameCode, ticket.firstDrawDate);
  return (linesPerPlay - (ticket.lines.length % linesPerPlay)) % linesPerPlay;
}

/** Gold Ball or Atlantic 49 numbers that the paper holds: one for each play. */
export function expectedRaffleCount(ticket: TicketLines): number {
  return eraOf(ticket.gameCode, ticket.firstDrawDate).raffle ? lineCount(ticket) : 0;
}

/** What the ticket cost over all its draws, played add-ons included. */
export function ticketCostCents(ticket: Ticket): number {
  const paidPlays = ticket.freePlay ? 0 : playCount(ticket);
  const played = ticket.addOns?.filter((addOn) => addOn.played) ?? [];
  let cents = 0;
  for (const day of ticketDrawDays(ticket)) {
    cents += paidPlays * eraOf(ticket.gameCode, day).priceCents;
    for (const addOn of played) cents += eraOf(addOn.gameCode, day).priceCents;
  }
  return cents;
}
