import { type Draw, type DrawKey, eraOf, type PublishedPrize, type TierPrize } from '@lotto/core';
import { FormatError } from './findings.ts';
import { dollars, quote } from './values.ts';

export interface PrizeRow {
  label: string;
  winners?: number;
  /** Dollars, or the operator's words. */
  prize?: number | string;
}

function digitTierKey(label: string, digitCount: number): string | undefined {
  if (/^[\d_]{7}$/.test(label)) return label.replace(/\d/g, 'X');
  if (/all|complete/i.test(label)) return `last${digitCount}`;
  const end = /first|last/i.exec(label)?.[0].toLowerCase();
  return end && `${end}${/\d/.exec(label)?.[0] ?? 1}`;
}

/** `5 of 6 + Bonus`, `5+/6`, `5of6Bonus`, `4/5 + GN`, `4/5 + 1/1` and the like. */
function numberTierKey(label: string, bonusMark: string): string | undefined {
  const text = label.replace(/\s/g, '').replace(/^GrandNumber$/i, '0/5+GN');
  const [, matches, plus, bonus] =
    /^(\d)(\+)?(?:\/|of)\d(?:\+0\/1|\+?(B|Bonus|GN|GrandNumber|1\/1))?$/i.exec(text) ?? [];
  return matches && (plus || bonus ? `${matches}+${bonusMark}` : matches);
}

function tierKeyOf({ gameCode, date }: DrawKey, label: string): string {
  const era = eraOf(gameCode, date);
  const key =
    'digitCount' in era
      ? digitTierKey(label, era.digitCount)
      : numberTierKey(label, gameCode === 'DGRAND' ? 'G' : 'B');
  if (!key) throw new FormatError(`${quote(label)} is not a known prize category`);
  return key;
}

function payout({ prize, winners = 0 }: PrizeRow, usual?: TierPrize): Omit<PublishedPrize, 'tierKey'> {
  const words = typeof prize === 'string' ? prize : '';
  // Some feeds give a free play as its price, and an annuity as its lump sum.
  if (usual?.kind === 'freePlay' || /free/i.test(words)) return { freePlay: true };
  if (/for life/i.test(words)) return { shareText: words.slice(0, 200) };
  if (usual?.kind === 'annuity' && winners < 2) return {};
  const amount = typeof prize === 'number' ? prize : dollars(words);
  return amount ? { amount } : {};
}

/**
 * A table is taken whole or not at all, since a tier left out would read as a tier that pays nothing.
 * One with no winner in any row has not been filled in yet.
 */
export function prizeTable(key: DrawKey, rows: PrizeRow[]): PublishedPrize[] | undefined {
  if (!rows.some((row) => row.winners)) return undefined;
  const tiers: { key: string; prize: TierPrize }[] = eraOf(key.gameCode, key.date).tiers;
  const table = new Map<string, PublishedPrize>();
  for (const row of rows) {
    const tierKey = tierKeyOf(key, row.label);
    const usual = tiers.find((tier) => tier.key === tierKey)?.prize;
    const winners = row.winners === undefined ? {} : { winners: row.winners };
    // BCLC repeats a tier for each place that had a winner.
    if (!table.has(tierKey)) table.set(tierKey, { tierKey, ...winners, ...payout(row, usual) });
  }
  return [...table.values()];
}

/** The table, with what its top row says of the jackpot. */
export function mainPrizes(key: DrawKey, rows: PrizeRow[]): Partial<Draw> {
  const prizes = prizeTable(key, rows);
  const topKey = eraOf(key.gameCode, key.date).tiers[0]?.key;
  const { winners, amount } = prizes?.find((row) => row.tierKey === topKey) ?? {};
  if (winners === undefined) return { prizes };
  const jackpot = key.gameCode === 'LMAX' && amount ? Math.round(amount * Math.max(winners, 1)) : undefined;
  return { prizes, jackpotWon: winners > 0, jackpotEstimate: jackpot };
}
