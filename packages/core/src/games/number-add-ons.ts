import { eras, MAX_50_BEGINS, MAX_52_BEGINS } from './eras.ts';
import { cash, DOUBTFUL, numberTiers, UNCONFIRMED, withUnconfirmedAmounts } from './tiers.ts';
import type { AddOnGame, NumbersEra } from './types.ts';

export const BCEXTRA: AddOnGame = {
  kind: 'addOn',
  code: 'BCEXTRA',
  name: { en: 'BC Extra', fr: 'Extra de la C.-B.' },
  regions: ['BC'],
  hosts: ['LMAX', 'L649', 'DGRAND', 'BC49'],
  startKnown: true,
  eras: [
    {
      entry: 'numbers',
      from: '1988-08-24',
      priceCents: 100,
      pick: 4,
      max: 99,
      usesHostDraw: false,
      tiers: numberTiers({ 4: cash(500_000), 3: UNCONFIRMED, 2: UNCONFIRMED, 1: UNCONFIRMED }),
    },
  ],
};

const TWIST_TIERS = numberTiers({
  7: cash(100_000),
  6: cash(1_000),
  5: cash(100),
  4: cash(5),
  3: DOUBTFUL,
  2: DOUBTFUL,
});

export const TWIST: AddOnGame = {
  kind: 'addOn',
  code: 'TWIST',
  name: { en: 'Twist', fr: 'Twist' },
  regions: ['ATL'],
  hosts: ['LMAX'],
  startKnown: true,
  eras: eras<NumbersEra>(
    {
      entry: 'numbers',
      from: '2009-09-25',
      priceCents: 100,
      pick: 7,
      max: 49,
      usesHostDraw: true,
      tiers: withUnconfirmedAmounts(TWIST_TIERS),
    },
    { from: MAX_50_BEGINS, max: 50, tiers: TWIST_TIERS },
    { from: MAX_52_BEGINS, max: 52, tiers: withUnconfirmedAmounts(TWIST_TIERS) },
  ),
};
