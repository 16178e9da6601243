import type { DigitTier, NumberTier, PrizeValue, TierPrize } from './types.ts';

export const toCents = (dollars: number): number => Math.round(dollars * 100);

export const cash = (dollars: number): PrizeValue => ({ kind: 'cash', cents: toCents(dollars) });
export const divided = (dollars: number): PrizeValue => ({ kind: 'dividedCash', cents: toCents(dollars) });
export const POOL: PrizeValue = { kind: 'poolShare' };
export const UNCONFIRMED: PrizeValue = { kind: 'unconfirmed' };
export const FREE_PLAY: PrizeValue = { kind: 'freePlay' };
export const DOUBTFUL: TierPrize = { kind: 'doubtful' };

/** What a key such as `5+B` asks of a line, or undefined for any other kind of key. */
export function parseTierKey(key: string): Omit<NumberTier, 'prize'> | undefined {
  const parts = /^(\d)(\+[BG])?$/.exec(key);
  return parts ? { key, matches: Number(parts[1]), needsBonus: parts[2] !== undefined } : undefined;
}

/** Tiers from a table of key to prize, best first. Keys of other kinds are left out. */
export function numberTiers(table: Record<string, TierPrize>): NumberTier[] {
  return Object.entries(table)
    .flatMap(([key, prize]) => {
      const needs = parseTierKey(key);
      return needs ? [{ ...needs, prize }] : [];
    })
    .sort((a, b) => b.matches - a.matches || Number(b.needsBonus) - Number(a.needsBonus));
}

export function bestTier(tiers: NumberTier[], matches: number, hasBonus: boolean): NumberTier | undefined {
  return tiers.find((tier) => tier.matches === matches && (hasBonus || !tier.needsBonus));
}

/** The same tiers for a time whose cash amounts are not on record. */
export function withUnconfirmedAmounts<T extends NumberTier | DigitTier>(tiers: T[]): T[] {
  return tiers.map((tier) => ('cents' in tier.prize ? { ...tier, prize: UNCONFIRMED } : tier));
}
