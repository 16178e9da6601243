import { type Day, eraOf, type GameCode, type PrizeValue, parseTierKey, type Unchecked } from '@lotto/core';
import { toCardinal } from 'n2words/en-CA';

/** From here up, a dropped group of zeros is easy to miss. */
const SPELLED_OUT_FROM_CENTS = 10_000_00;

export const PART_NAMES: Record<Unchecked['part'], string> = {
  ticket: 'the ticket',
  main: 'the main draw',
  addOn: 'the add-on',
  maxmillions: 'Maxmillions',
  maxplus: 'MAXPLUS',
  unlabelledSets: 'Maxmillions or MAXPLUS',
  bonusDraws: 'Bonus draw',
  extraSets: 'Extra $1 million draw',
  goldBall: 'Gold Ball',
  superDraw: 'Super Draw',
  guaranteed: 'Guaranteed prize',
};

export function counted(count: number, noun: string): string {
  return `${count.toLocaleString('en-CA')} ${noun}${count === 1 ? '' : 's'}`;
}

export function describeMoney(cents: number): string {
  const minimumFractionDigits = cents % 100 === 0 ? 0 : 2;
  const figures = `$${(cents / 100).toLocaleString('en-CA', { minimumFractionDigits })}`;
  if (cents < SPELLED_OUT_FROM_CENTS) return figures;
  const rest = cents % 100 === 0 ? '' : ` and ${counted(cents % 100, 'cent')}`;
  return `${figures} (${toCardinal(Math.floor(cents / 100))} dollars${rest})`;
}

export function describeValue(value: PrizeValue): string {
  switch (value.kind) {
    case 'cash':
      return describeMoney(value.cents);
    case 'dividedCash':
      return `${describeMoney(value.cents)}, divided if there are other winners`;
    case 'poolShare':
    case 'unconfirmed':
      return 'amount to be confirmed';
    case 'freePlay':
      return 'a free play';
    case 'annuity':
      return `${describeMoney(value.cents)} a ${value.per} for life, or ${describeMoney(value.lumpSumCents)} at once`;
  }
}

export function describeTier(gameCode: GameCode, tierKey: string, day: Day): string {
  const era = eraOf(gameCode, day);
  if ('digitCount' in era) {
    const { leading = 0, trailing = 0 } = era.tiers.find(({ key }) => key === tierKey) ?? {};
    if (trailing === era.digitCount) return `all ${trailing} digits`;
    const ends = [leading > 0 && `first ${leading}`, trailing > 0 && `last ${trailing}`].filter(Boolean);
    return `${ends.join(' and ')} digit${leading + trailing > 1 ? 's' : ''}`;
  }
  const tier = parseTierKey(tierKey);
  if (!tier) return PART_NAMES[tierKey as Unchecked['part']];
  const bonus = tierKey.endsWith('G') ? ' + Grand Number' : ' + bonus';
  return `${tier.matches}/${era.pick}${tier.needsBonus ? bonus : ''}`;
}
