import { type Day, eraOf, type GameCode, type PrizeValue, parseTierKey, type TicketPart } from '@lotto/core';
import type { Winnings } from '../types';
import { capitalize, type Voice } from './voice';

const SIDE_PARTS: readonly string[] = [
  'maxmillions',
  'maxplus',
  'unlabelledSets',
  'bonusDraws',
  'extraSets',
  'goldBall',
  'superDraw',
  'guaranteed',
] satisfies TicketPart[];

export function tierName({ t }: Voice, gameCode: GameCode, tierKey: string, day?: Day): string {
  if (SIDE_PARTS.includes(tierKey)) return t(tierKey as TicketPart);
  const era = eraOf(gameCode, day);
  if ('digitCount' in era) {
    const tier = era.tiers.find(({ key }) => key === tierKey);
    if (!tier) return tierKey;
    const { leading, trailing } = tier;
    if (trailing === era.digitCount) return t('allDigits', { count: trailing });
    if (trailing === 0) return t('firstDigits', { count: leading });
    return t(leading === 0 ? 'lastDigits' : 'bothEnds', { leading, count: trailing });
  }
  const needs = parseTierKey(tierKey);
  if (!needs) return tierKey;
  const tier = `${needs.matches}/${era.pick}`;
  if (!needs.needsBonus) return tier;
  if (needs.matches === 0) return t('grandOnly');
  return t(tierKey.endsWith('G') ? 'tierGrand' : 'tierBonus', { tier });
}

export function prizeName({ t, format }: Voice, value: PrizeValue): string {
  switch (value.kind) {
    case 'cash':
      return format.money(value.cents);
    case 'dividedCash':
      return capitalize(t('upTo', { amount: format.money(value.cents) }));
    case 'poolShare':
    case 'unconfirmed':
      return t('toBeConfirmed');
    case 'freePlay':
      return t('freePlay');
    case 'annuity':
      return t(`${value.per}ForLife`, { amount: format.money(value.cents) });
  }
}

/** `$20 + 1 free play`. Undefined when no amount is known yet. */
export function winningsName(voice: Voice, winnings: Winnings): string | undefined {
  const { t, format } = voice;
  const { cashCents, freePlays, annuities, mayBeDivided } = winnings;
  const amount = format.money(cashCents);
  const parts = annuities.map((annuity) => prizeName(voice, annuity));
  if (cashCents > 0) parts.push(mayBeDivided ? t('upTo', { amount }) : amount);
  if (freePlays > 0) parts.push(t('freePlays', { count: freePlays }));
  return parts.join(' + ') || undefined;
}
