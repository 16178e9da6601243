import { eras, WEDNESDAY_DRAWS_BEGIN } from './eras.ts';
import { cash, divided, withUnconfirmedAmounts } from './tiers.ts';
import type { AddOnGame, DigitsEra, DigitTier } from './types.ts';

/** Dollars by the length of the run. */
type RunTable = Record<number, number>;

function runs(table: RunTable): [length: number, dollars: number][] {
  return Object.entries(table)
    .map(([length, dollars]): [number, number] => [Number(length), dollars])
    .reverse();
}

const last = (table: RunTable): DigitTier[] =>
  runs(table).map(([trailing, dollars]) => ({
    key: `last${trailing}`,
    leading: 0,
    trailing,
    prize: cash(dollars),
  }));

const first = (table: RunTable): DigitTier[] =>
  runs(table).map(([leading, dollars]) => ({
    key: `first${leading}`,
    leading,
    trailing: 0,
    prize: cash(dollars),
  }));

/** Encore lists each pair of runs as a tier of its own, worth the sum of its two ends. */
function encoreTiers(firstRuns: RunTable, lastRuns: RunTable): DigitTier[] {
  const tier = (leading: number, trailing: number): DigitTier => ({
    key: 'X'
      .repeat(leading)
      .padEnd(7 - trailing, '_')
      .padEnd(7, 'X'),
    leading,
    trailing,
    prize: cash((firstRuns[leading] ?? 0) + (lastRuns[trailing] ?? 0)),
  });
  const leads = runs(firstRuns).map(([length]) => length);
  const trails = runs(lastRuns).map(([length]) => length);
  return [
    ...trails.map((trailing) => tier(0, trailing)),
    ...leads.map((leading) => tier(leading, 0)),
    ...leads.flatMap((leading) =>
      trails.filter((trailing) => leading + trailing < 7).map((trailing) => tier(leading, trailing)),
    ),
  ];
}

const SEVEN_DIGITS = {
  entry: 'digits',
  from: WEDNESDAY_DRAWS_BEGIN,
  priceCents: 100,
  digitCount: 7,
} as const;

export const ENCORE: AddOnGame = {
  kind: 'addOn',
  code: 'ENCORE',
  name: { en: 'Encore', fr: 'Encore' },
  regions: ['ON'],
  hosts: ['LMAX', 'L649', 'DGRAND', 'ON49'],
  startKnown: false,
  eras: [
    {
      ...SEVEN_DIGITS,
      tiers: encoreTiers(
        { 6: 10_000, 5: 500, 4: 50, 3: 10, 2: 5 },
        { 7: 1_000_000, 6: 100_000, 5: 1_000, 4: 100, 3: 10, 2: 5, 1: 2 },
      ),
    },
  ],
};

const WESTERN_TIERS = last({ 7: 250_000, 6: 100_000, 5: 1_000, 4: 100, 3: 50, 2: 10, 1: 2 });

export const WEXTRA: AddOnGame = {
  kind: 'addOn',
  code: 'WEXTRA',
  name: { en: 'Western Extra', fr: 'Extra de l’Ouest' },
  regions: ['WEST'],
  hosts: ['LMAX', 'L649', 'DGRAND', 'W649', 'WMAX'],
  startKnown: true,
  eras: eras<DigitsEra>(
    // Its six-digit forerunner was called The Plus.
    {
      ...SEVEN_DIGITS,
      from: '1988-08-03',
      digitCount: 6,
      tiers: withUnconfirmedAmounts(WESTERN_TIERS.slice(1)),
    },
    { from: '2004-06-02', digitCount: 7, tiers: WESTERN_TIERS },
  ),
};

export const QCEXTRA: AddOnGame = {
  kind: 'addOn',
  code: 'QCEXTRA',
  name: { en: 'Québec Extra', fr: 'Extra' },
  regions: ['QC'],
  hosts: ['LMAX', 'L649', 'DGRAND', 'QC49', 'QCMAX'],
  startKnown: false,
  eras: [
    {
      ...SEVEN_DIGITS,
      tiers: [
        { key: 'last7', leading: 0, trailing: 7, prize: divided(1_000_000) },
        ...last({ 6: 25_000, 5: 500, 4: 50, 3: 20, 2: 5, 1: 2 }),
        ...first({ 6: 10_000, 5: 500, 4: 50, 3: 20, 2: 5 }),
      ],
    },
  ],
};

export const TAG: AddOnGame = {
  kind: 'addOn',
  code: 'TAG',
  name: { en: 'TAG', fr: 'TAG' },
  regions: ['ATL'],
  hosts: ['LMAX', 'L649', 'DGRAND', 'ATL49'],
  startKnown: false,
  eras: [
    { ...SEVEN_DIGITS, digitCount: 6, tiers: last({ 6: 100_000, 5: 1_000, 4: 100, 3: 20, 2: 10, 1: 2 }) },
  ],
};
