import type { Draw, DrawLookup } from '../model/index.ts';
import { missingDrawParts } from '../validation/index.ts';
import type { DrawCheck, RetailerCheck, TicketCheck } from './types.ts';
import { prizeTotals, summarise, verdictOf } from './verdict.ts';

/**
 * An official result completed by what the player typed from the operator's page. Official parts
 * always win; a disputed result gives way whole.
 */
export function withOwnDraw(official: Draw | undefined, own: Draw | undefined): Draw | undefined {
  if (!own) return official;
  if (!official || official.disputed) return { ...own, enteredByPlayer: true };
  const filled = missingDrawParts(official).filter((part) => own[part] !== undefined);
  if (filled.length === 0) return official;
  return {
    ...own,
    ...official,
    ...Object.fromEntries(filled.map((part) => [part, own[part]])),
    enteredByPlayer: true,
  };
}

export function withOwnDraws(lookup: DrawLookup, ownDraws: Draw[]): DrawLookup {
  return (gameCode, date) =>
    withOwnDraw(
      lookup(gameCode, date),
      ownDraws.find((own) => own.gameCode === gameCode && own.date === date),
    );
}

function settleDraw({ awaiting: _, ...draw }: DrawCheck): DrawCheck {
  return { ...draw, unchecked: [], verdict: verdictOf(draw.prizes.length > 0, false, false) };
}

/**
 * A retailer's answer closes every gap in the draws held before it, and its amounts replace ours.
 * It never takes away a win that the numbers show: a slip of the finger must not cost a prize.
 */
export function settleAtRetailer(check: TicketCheck, retailer: RetailerCheck): TicketCheck {
  const isCovered = ({ date }: { date: string }): boolean => date < retailer.checkedOn;
  const settled = summarise(check.draws.map((draw) => (isCovered(draw) ? settleDraw(draw) : draw)));
  if (retailer.outcome === 'noPrize') return { ...settled, retailer };

  const covered = settled.prizes.filter(isCovered);
  const later = prizeTotals(settled.prizes.filter((prize) => !isCovered(prize)));
  const isStated = retailer.cashCents !== undefined || retailer.freePlays !== undefined;
  const totals = isStated
    ? {
        cashCents: (retailer.cashCents ?? 0) + later.cashCents,
        freePlays: (retailer.freePlays ?? 0) + later.freePlays,
        amountPending: later.amountPending,
      }
    : { amountPending: settled.amountPending || covered.length === 0 };
  return { ...settled, ...totals, verdict: 'won', retailer };
}
