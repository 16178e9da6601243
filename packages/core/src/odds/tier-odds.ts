import { digitTiersWon } from '../check/add-ons.ts';
import {
  type AddOnEra,
  bestTier,
  type DigitsEra,
  eraOf,
  type MainEra,
  type NumbersEra,
} from '../games/index.ts';
import type { Day, GameCode } from '../model/index.ts';
import { choose } from '../tickets/index.ts';

export interface TierOdds {
  tierKey: string;
  /** One line, or one add-on entry, wins this tier in one draw out of `oneIn`. */
  oneIn: number;
}

type Outcome = [tierKeys: string[], chance: number];

function numberOutcomes(era: MainEra | NumbersEra): Outcome[] {
  const { pick, max, tiers } = era;
  const drawn = 'usesHostDraw' in era && era.usesHostDraw ? pick + 1 : pick;
  const keysOf = (matches: number, hasBonus: boolean): string[] => {
    const tier = bestTier(tiers, matches, hasBonus);
    return tier && tier.prize.kind !== 'doubtful' ? [tier.key] : [];
  };
  return Array.from({ length: pick + 1 }).flatMap((_, matches): Outcome[] => {
    const chance = (choose(drawn, matches) * choose(max - drawn, pick - matches)) / choose(max, pick);
    const bonusChance =
      'grandMax' in era && era.grandMax ? 1 / era.grandMax : (pick - matches) / (max - pick);
    return [
      [keysOf(matches, true), chance * bonusChance],
      [keysOf(matches, false), chance * (1 - bonusChance)],
    ];
  });
}

/** Every pattern of right and wrong digits, against a drawn number of all ones. */
function digitOutcomes(era: DigitsEra): Outcome[] {
  const { digitCount } = era;
  return Array.from({ length: 2 ** digitCount }, (_, pattern): Outcome => {
    const digits = pattern.toString(2).padStart(digitCount, '0');
    const wrong = digits.replaceAll('1', '').length;
    const tiers = digitTiersWon(era, digits, '1'.repeat(digitCount));
    return [tiers.map(({ key }) => key), 9 ** wrong / 10 ** digitCount];
  });
}

const outcomes = (era: MainEra | AddOnEra): Outcome[] =>
  'digitCount' in era ? digitOutcomes(era) : numberOutcomes(era);

function oneIn(all: Outcome[], counts: (tierKeys: string[]) => boolean): number {
  return 1 / all.reduce((sum, [tierKeys, chance]) => (counts(tierKeys) ? sum + chance : sum), 0);
}

/** Each tier known to pay, best first, by today's rules unless a day is given. */
export function tierOdds(code: GameCode, day?: Day): TierOdds[] {
  const era = eraOf(code, day);
  const all = outcomes(era);
  return era.tiers
    .filter(({ prize }) => prize.kind !== 'doubtful')
    .map(({ key }) => ({ tierKey: key, oneIn: oneIn(all, (keys) => keys.includes(key)) }));
}

/** One line wins some main-draw prize in one draw out of this many. */
export function anyPrizeOneIn(code: GameCode, day?: Day): number {
  return oneIn(outcomes(eraOf(code, day)), (keys) => keys.length > 0);
}
