import {
  type DigitTier,
  eraOf,
  type NumberRules,
  type NumberTier,
  type PrizeValue,
  type TierPrize,
  toCents,
} from '../games/index.ts';
import { cash, FREE_PLAY, numberTiers, UNCONFIRMED } from '../games/tiers.ts';
import type { Day, Draw, GameCode, PublishedPrize } from '../model/index.ts';

type Published = Pick<PublishedPrize, 'winners' | 'amount' | 'freePlay'>;

/** What a prize pays in one draw: the published row where it says, else the game's rule. */
export function publishedValue(builtIn: PrizeValue, row: Published | undefined): PrizeValue {
  if (!row) return builtIn;
  if (row.freePlay) return FREE_PLAY;
  const { amount, winners } = row;
  if (builtIn.kind === 'annuity') {
    // Several winners divide the lump sum instead.
    if ((winners ?? 0) <= 1) return builtIn;
    return amount ? cash(amount) : UNCONFIRMED;
  }
  if (!amount) return builtIn;
  if (winners !== 0) return cash(amount);
  // With no winners the amount is the whole pool, which is nobody's share.
  if (builtIn.kind === 'poolShare') return builtIn;
  return builtIn.kind === 'dividedCash' ? { ...builtIn, cents: toCents(amount) } : cash(amount);
}

export interface DrawTiers {
  tiers: NumberTier[];
  /** A line that meets no tier may still have won. */
  open: boolean;
}

/** Seven-number games have always paid down to three matches. */
const LOWEST_USUAL_MATCH = 3;

/** A table that stops short of the lowest tier known to pay cannot show that lower ones do not. */
function isWholeTable(rules: NumberRules, listed: NumberTier[]): boolean {
  const sure = rules.tiers.filter(({ prize }) => prize.kind !== 'doubtful').map(({ matches }) => matches);
  const lowest = rules.tiersUnknown ? LOWEST_USUAL_MATCH : Math.min(...sure);
  return listed.some(({ matches }) => matches <= lowest);
}

function mergeTiers(rules: NumberRules, published: PublishedPrize[]): DrawTiers {
  const listed: Record<string, TierPrize> = {};
  for (const row of published) {
    const builtIn = rules.tiers.find(({ key }) => key === row.tierKey)?.prize;
    listed[row.tierKey] = publishedValue(
      !builtIn || builtIn.kind === 'doubtful' ? UNCONFIRMED : builtIn,
      row,
    );
  }
  const isWhole = isWholeTable(rules, numberTiers(listed));
  const kept = rules.tiers.filter(({ prize }) => !isWhole || prize.kind !== 'doubtful');
  return {
    tiers: numberTiers({ ...Object.fromEntries(kept.map(({ key, prize }) => [key, prize])), ...listed }),
    open: Boolean(rules.tiersUnknown) && !isWhole,
  };
}

const merged = new WeakMap<PublishedPrize[], { rules: NumberRules; tiers: DrawTiers }>();

/** The tiers of one draw. Many tickets share a draw, so each table is merged once. */
export function drawTiers(rules: NumberRules, published: PublishedPrize[] | undefined): DrawTiers {
  if (!published) return { tiers: rules.tiers, open: Boolean(rules.tiersUnknown) };
  let known = merged.get(published);
  if (known?.rules !== rules) {
    known = { rules, tiers: mergeTiers(rules, published) };
    merged.set(published, known);
  }
  return known.tiers;
}

export function digitTierValue(tier: DigitTier, published: PublishedPrize[] | undefined): PrizeValue {
  return publishedValue(
    tier.prize,
    published?.find(({ tierKey }) => tierKey === tier.key),
  );
}

export type PrizeRow = (NumberTier | DigitTier) & { winners?: number };

/** Every tier of a draw, best first, with the published table laid over the built-in one. */
export function prizeTable(gameCode: GameCode, date: Day, draw?: Draw): PrizeRow[] {
  const era = eraOf(gameCode, date);
  const published = draw?.prizes;
  const tiers =
    'digitCount' in era
      ? era.tiers.map((tier) => ({ ...tier, prize: digitTierValue(tier, published) }))
      : drawTiers(era, published).tiers;
  return tiers.map((tier) => ({
    ...tier,
    winners: published?.find(({ tierKey }) => tierKey === tier.key)?.winners,
  }));
}
