import { bestTier, type DigitsEra, type DigitTier, eraOf, type NumbersEra } from '../games/index.ts';
import type { AddOnEntry, Draw } from '../model/index.ts';
import { entryProblem } from '../validation/index.ts';
import type { Findings, Night } from './findings.ts';
import { judge } from './judge.ts';
import { digitTierValue, drawTiers } from './prize-table.ts';
import type { AddOnCheck, UncheckedCause } from './types.ts';

type Which = Pick<AddOnCheck, 'addOnIndex' | 'gameCode'>;

function runLength(count: number, agrees: (position: number) => boolean): number {
  let length = 0;
  while (length < count && agrees(length)) length++;
  return length;
}

/** The tiers that a string of digits wins: one for both ends where the game lists it, else one for each end. */
export function digitTiersWon({ digitCount, tiers }: DigitsEra, digits: string, drawn: string): DigitTier[] {
  const trailing = runLength(
    digitCount,
    (back) => digits[digitCount - 1 - back] === drawn[digitCount - 1 - back],
  );
  const leading = trailing === digitCount ? 0 : runLength(digitCount, (at) => digits[at] === drawn[at]);
  const withRuns = (first: number, last: number): DigitTier[] =>
    tiers.filter((tier) => tier.leading === first && tier.trailing === last);
  const both = withRuns(leading, trailing);
  return both.length > 0 ? both : [...withRuns(0, trailing), ...withRuns(leading, 0)];
}

function checkDigits(
  findings: Findings,
  which: Which,
  era: DigitsEra,
  digits: string,
  result: Draw & { digits: string },
): AddOnCheck {
  let leading = 0;
  let trailing = 0;
  for (const tier of digitTiersWon(era, digits, result.digits)) {
    findings.win({ ...which, part: 'addOn', tierKey: tier.key, value: digitTierValue(tier, result.prizes) });
    leading += tier.leading;
    trailing += tier.trailing;
  }
  return { ...which, status: 'checked', drawn: { digits: result.digits }, leading, trailing };
}

function checkNumbers(
  findings: Findings,
  which: Which,
  era: NumbersEra,
  numbers: number[],
  source: Draw,
  own: Draw | undefined,
): AddOnCheck {
  const { bonus, numbers: main = [] } = source;
  const drawn = era.usesHostDraw && bonus !== undefined ? [...main, bonus] : main;
  const matched = numbers.filter((number) => drawn.includes(number));
  const { tiers, open } = drawTiers(era, own?.prizes);
  const tier = bestTier(tiers, matched.length, false);
  const lacksBonus = era.usesHostDraw && bonus === undefined && matched.length < era.pick;
  const possibleTier = lacksBonus ? bestTier(tiers, matched.length + 1, false) : tier;
  judge(findings, { ...which, part: 'addOn' }, { tier, possibleTier, open });
  const isSettled = possibleTier === tier && tier?.prize.kind !== 'doubtful';
  return { ...which, status: isSettled ? 'checked' : 'unchecked', drawn: { numbers: drawn }, matched };
}

/** `host` is the main game's stored draw, disputed or not. */
export function checkAddOn(
  findings: Findings,
  addOn: AddOnEntry,
  addOnIndex: number,
  { date, lookup }: Night,
  host: Draw | undefined,
): AddOnCheck {
  const { gameCode, digits = '', numbers = [] } = addOn;
  const which = { addOnIndex, gameCode };
  if (!addOn.played) return { ...which, status: 'notPlayed' };
  const unchecked = (cause: UncheckedCause, isField = false): AddOnCheck => {
    findings.gap({
      gameCode,
      part: 'addOn',
      cause,
      ...(isField && { field: { field: 'addOns', index: addOnIndex } }),
    });
    return { ...which, status: 'unchecked' };
  };

  const era = eraOf(gameCode, date);
  if (entryProblem(era, addOn))
    return unchecked(digits || numbers.length > 0 ? 'fieldInvalid' : 'fieldMissing', true);
  const own = lookup(gameCode, date);
  const source = era.entry === 'numbers' && era.usesHostDraw ? host : own;
  if (source?.disputed || own?.disputed) return unchecked('disputed');
  if (era.entry === 'digits') {
    return source?.digits
      ? checkDigits(findings, which, era, digits, { ...source, digits: source.digits })
      : unchecked('drawMissing');
  }
  return source?.numbers?.length
    ? checkNumbers(findings, which, era, numbers, source, own)
    : unchecked('drawMissing');
}
