import type { PrizeValue } from '../games/index.ts';
import type { DrawCheck, Prize, TicketCheck, Unchecked, Verdict } from './types.ts';

/** The first that applies wins, so a loss is only ever what is left. */
export function verdictOf(hasWon: boolean, hasUnchecked: boolean, isAwaiting: boolean): Verdict {
  if (hasWon) return 'won';
  if (hasUnchecked) return 'unverified';
  return isAwaiting ? 'awaitingDraw' : 'noPrize';
}

export function isAmountPending({ kind }: PrizeValue): boolean {
  return kind === 'poolShare' || kind === 'unconfirmed';
}

export type PrizeTotals = Pick<TicketCheck, 'cashCents' | 'freePlays' | 'amountPending'>;

export function prizeTotals(prizes: Prize[]): PrizeTotals {
  const totals: PrizeTotals = { cashCents: 0, freePlays: 0, amountPending: false };
  for (const { value, atLeast } of prizes) {
    if (value.kind === 'cash' || value.kind === 'dividedCash') totals.cashCents += value.cents;
    if (value.kind === 'freePlay') totals.freePlays++;
    if (atLeast || isAmountPending(value)) totals.amountPending = true;
  }
  return totals;
}

/** A whole ticket's result from its draws', and from the gaps that belong to no draw. */
export function summarise(draws: DrawCheck[], undated: Unchecked[] = []): TicketCheck {
  const prizes: Prize[] = [];
  const unchecked = [...undated];
  let awaiting: TicketCheck['awaiting'];
  for (const draw of draws) {
    for (const prize of draw.prizes) prizes.push(prize);
    unchecked.push(...draw.unchecked);
    if (draw.awaiting) awaiting ??= { date: draw.date, what: draw.awaiting };
  }
  const { cashCents, freePlays, amountPending } = prizeTotals(prizes);
  const claimable = prizes.find((prize) => !prize.expired);
  return {
    verdict: verdictOf(prizes.length > 0, unchecked.length > 0, awaiting !== undefined),
    cashCents,
    freePlays,
    amountPending,
    prizes,
    unchecked,
    draws,
    awaiting,
    claimBy: (claimable ?? prizes.at(-1))?.claimBy,
    expired: prizes.length > 0 && !claimable,
  };
}
