import { eras, FRIDAY, MAX_50_BEGINS, MAX_52_BEGINS, TUESDAY_FRIDAY } from './eras.ts';
import { cash, DOUBTFUL, divided, FREE_PLAY, numberTiers, UNCONFIRMED } from './tiers.ts';
import type { MainEra, MainGame, SetDraw } from './types.ts';

const UNCOUNTED_SETS: SetDraw[] = [{ name: 'extraSets', prize: UNCONFIRMED, required: true }];
const UNCONFIRMED_MIDDLE = {
  '6+B': UNCONFIRMED,
  6: UNCONFIRMED,
  5: UNCONFIRMED,
  4: UNCONFIRMED,
  '3+B': UNCONFIRMED,
};

const SEVEN_OF_49: Omit<MainEra, 'from'> = {
  pick: 7,
  max: 49,
  priceCents: 200,
  linesPerPlay: 3,
  drawDays: FRIDAY,
  tiers: numberTiers({ 7: divided(2_000_000), ...UNCONFIRMED_MIDDLE, 3: FREE_PLAY }),
  setDraws: UNCOUNTED_SETS,
};

const SEVEN_OF_50 = {
  from: MAX_50_BEGINS,
  max: 50,
  drawDays: TUESDAY_FRIDAY,
  setDraws: [{ name: 'extraSets', prize: divided(1_000_000), required: true, count: 14 }],
} satisfies Partial<MainEra>;

const SHARED_2019_TIERS = { 7: divided(2_000_000), '5+B': cash(200), '4+B': cash(20), 3: FREE_PLAY };

export const WMAX: MainGame = {
  kind: 'main',
  code: 'WMAX',
  name: { en: 'Western Max', fr: 'Western Max' },
  regions: ['WEST'],
  startKnown: false,
  eras: eras<MainEra>(
    { ...SEVEN_OF_49, from: '2013-03-01' },
    { ...SEVEN_OF_50, tiers: numberTiers({ ...UNCONFIRMED_MIDDLE, ...SHARED_2019_TIERS }) },
  ),
};

const QUEBEC_2019_TIERS = numberTiers({
  ...SHARED_2019_TIERS,
  '6+B': cash(100_000),
  6: cash(1_000),
  5: cash(100),
  4: cash(10),
  '3+B': cash(10),
});

export const QCMAX: MainGame = {
  kind: 'main',
  code: 'QCMAX',
  name: { en: 'Québec Max', fr: 'Québec Max' },
  regions: ['QC'],
  startKnown: false,
  eras: eras<MainEra>(
    { ...SEVEN_OF_49, from: '2012-10-19' },
    { ...SEVEN_OF_50, tiers: QUEBEC_2019_TIERS },
    {
      from: MAX_52_BEGINS,
      max: 52,
      priceCents: 300,
      linesPerPlay: 4,
      tiers: QUEBEC_2019_TIERS.map((tier) => ({
        ...tier,
        prize: tier.matches === 7 ? UNCONFIRMED : DOUBTFUL,
      })),
      tiersUnknown: true,
      setDraws: UNCOUNTED_SETS,
    },
  ),
};
