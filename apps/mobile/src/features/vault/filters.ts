import type { MainGameCode } from '@lotto/core';
import { atom } from 'jotai';
import { type CheckedTicket, type TicketStatus, unclaimedWins } from '@/tickets';

const UNSETTLED: TicketStatus[] = ['unverified', 'needsReview', 'couldNotCheck'];

export const VERDICT_FILTERS = {
  all: () => true,
  toClaim: (ticket) => unclaimedWins(ticket).length > 0,
  attention: ({ status, check, correction }) =>
    UNSETTLED.includes(status) || Boolean(correction) || Boolean(check?.unchecked.length),
  awaiting: ({ check }) => Boolean(check?.awaiting),
  won: ({ status }) => status === 'won',
  noPrize: ({ status }) => status === 'noPrize',
} satisfies Record<string, (ticket: CheckedTicket) => boolean>;

export type VerdictFilter = keyof typeof VERDICT_FILTERS;

export interface Filter {
  verdict: VerdictFilter;
  game: MainGameCode | 'all';
}

export const NO_FILTER: Filter = { verdict: 'all', game: 'all' };

export const filterAtom = atom(NO_FILTER);

export function applyFilter(tickets: CheckedTicket[], { verdict, game }: Filter): CheckedTicket[] {
  const fits: (ticket: CheckedTicket) => boolean = VERDICT_FILTERS[verdict];
  return tickets.filter((ticket) => (game === 'all' || ticket.body.draft.gameCode === game) && fits(ticket));
}
