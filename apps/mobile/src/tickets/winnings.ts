import {
  claimByDay,
  type Day,
  isAmountPending,
  isClaimExpired,
  type Prize,
  type TicketCheck,
} from '@lotto/core';
import type { CheckedTicket, DrawWin, Winnings } from './types';

export function sumWinnings(parts: readonly Winnings[]): Winnings {
  return {
    cashCents: parts.reduce((sum, part) => sum + part.cashCents, 0),
    freePlays: parts.reduce((sum, part) => sum + part.freePlays, 0),
    annuities: parts.flatMap((part) => part.annuities),
    amountPending: parts.some((part) => part.amountPending),
    mayBeDivided: parts.some((part) => part.mayBeDivided),
  };
}

/** Some amounts are known, and others are still to be confirmed. */
export function isPartlyKnown({ amountPending, cashCents, freePlays, annuities }: Winnings): boolean {
  return amountPending && cashCents + freePlays + annuities.length > 0;
}

function winningsOf({ value, atLeast }: Prize): Winnings {
  return {
    cashCents: value.kind === 'cash' || value.kind === 'dividedCash' ? value.cents : 0,
    freePlays: Number(value.kind === 'freePlay'),
    annuities: value.kind === 'annuity' ? [value] : [],
    amountPending: isAmountPending(value) || Boolean(atLeast),
    mayBeDivided: value.kind === 'dividedCash',
  };
}

type Win = Omit<DrawWin, 'claimed'>;

/** A retailer gives one answer for all the draws held by then. It takes the soonest of their deadlines. */
function withRetailerWin(wins: Win[], { retailer, draws }: TicketCheck, now: Date): Win[] {
  if (retailer?.outcome !== 'won') return wins;
  const { checkedOn, cashCents, freePlays } = retailer;
  const isStated = cashCents !== undefined || freePlays !== undefined;
  const covered = wins.filter(({ date }) => date < checkedOn);
  if (covered.length > 0 && !isStated) return wins;
  const date =
    [...covered, ...draws].find(({ claimBy }) => claimBy >= checkedOn)?.date ??
    draws.at(-1)?.date ??
    checkedOn;
  const stated: Win = {
    cashCents: cashCents ?? 0,
    freePlays: freePlays ?? 0,
    annuities: [],
    amountPending: !isStated,
    mayBeDivided: false,
    date,
    claimBy: claimByDay(date),
    expired: isClaimExpired(date, now),
  };
  return [stated, ...wins.filter((win) => !covered.includes(win))];
}

export function drawWins(check: TicketCheck, now: Date, isClaimed: (date: Day) => boolean): DrawWin[] {
  if (check.verdict !== 'won') return [];
  const wins = check.draws.flatMap(({ date, claimBy, prizes }): Win[] => {
    const expired = prizes.every((prize) => prize.expired);
    return prizes.length > 0 ? [{ ...sumWinnings(prizes.map(winningsOf)), date, claimBy, expired }] : [];
  });
  return withRetailerWin(wins, check, now).map((win) => ({ ...win, claimed: isClaimed(win.date) }));
}

/** Wins that can still be collected, soonest deadline first. */
export function unclaimedWins({ wins, body }: CheckedTicket): DrawWin[] {
  return body.sample ? [] : wins.filter((win) => !win.claimed && !win.expired);
}
