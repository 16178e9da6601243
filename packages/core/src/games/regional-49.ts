import type { Day } from '../model/index.ts';
import { eras, GUARANTEED_PRIZES_BEGIN, WEDNESDAY_DRAWS_BEGIN, WEDNESDAY_SATURDAY } from './eras.ts';
import {
  cash,
  DOUBTFUL,
  divided,
  FREE_PLAY,
  numberTiers,
  toCents,
  UNCONFIRMED,
  withUnconfirmedAmounts,
} from './tiers.ts';
import type { MainEra, MainGame, NumberTier } from './types.ts';

const SIX_OF_49 = {
  pick: 6,
  max: 49,
  priceCents: 100,
  linesPerPlay: 1,
  drawDays: WEDNESDAY_SATURDAY,
  setDraws: [],
};

/** These games' amounts changed at some point before the tables on record. */
function revisedOnce(from: Day, revisedOn: Day, tiers: NumberTier[]): MainGame['eras'] {
  return eras<MainEra>(
    { ...SIX_OF_49, from, tiers: withUnconfirmedAmounts(tiers) },
    { from: revisedOn, tiers },
  );
}

const UNCONFIRMED_MIDDLE = { '5+B': UNCONFIRMED, 5: UNCONFIRMED, 4: UNCONFIRMED, 3: UNCONFIRMED };

const WESTERN_AND_ONTARIO_TIERS = numberTiers({
  6: divided(2_000_000),
  '5+B': cash(50_000),
  5: cash(500),
  4: cash(50),
  3: cash(10),
  '2+B': cash(3),
  2: FREE_PLAY,
});

export const BC49: MainGame = {
  kind: 'main',
  code: 'BC49',
  name: { en: 'BC/49', fr: 'BC/49' },
  regions: ['BC'],
  startKnown: true,
  eras: revisedOnce(
    '1992-01-29',
    '2010-07-03',
    numberTiers({ 6: divided(2_000_000), ...UNCONFIRMED_MIDDLE, '2+B': UNCONFIRMED, 2: DOUBTFUL }),
  ),
};

export const W649: MainGame = {
  kind: 'main',
  code: 'W649',
  name: { en: 'Western 649', fr: 'Western 649' },
  regions: ['WEST'],
  startKnown: true,
  eras: revisedOnce('1999-02-10', GUARANTEED_PRIZES_BEGIN, WESTERN_AND_ONTARIO_TIERS),
};

export const ON49: MainGame = {
  kind: 'main',
  code: 'ON49',
  name: { en: 'Ontario 49', fr: 'Ontario 49' },
  regions: ['ON'],
  startKnown: true,
  eras: revisedOnce('1997-10-01', GUARANTEED_PRIZES_BEGIN, WESTERN_AND_ONTARIO_TIERS),
};

export const QC49: MainGame = {
  kind: 'main',
  code: 'QC49',
  name: { en: 'Québec 49', fr: 'Québec 49' },
  regions: ['QC'],
  startKnown: false,
  eras: revisedOnce(
    WEDNESDAY_DRAWS_BEGIN,
    GUARANTEED_PRIZES_BEGIN,
    numberTiers({
      6: divided(2_000_000),
      '5+B': cash(75_000),
      5: cash(750),
      4: cash(75),
      3: cash(10),
      '2+B': cash(5),
    }),
  ),
};

export const ATL49: MainGame = {
  kind: 'main',
  code: 'ATL49',
  name: { en: 'Atlantic 49', fr: 'Atlantique 49' },
  regions: ['ATL'],
  startKnown: false,
  eras: eras<MainEra>(
    {
      ...SIX_OF_49,
      from: WEDNESDAY_DRAWS_BEGIN,
      linesPerPlay: 2,
      tiers: numberTiers({ 6: UNCONFIRMED, ...UNCONFIRMED_MIDDLE }),
    },
    {
      from: GUARANTEED_PRIZES_BEGIN,
      linesPerPlay: 1,
      tiers: numberTiers({ 6: divided(1_000_000), ...UNCONFIRMED_MIDDLE, '2+B': cash(4), 2: DOUBTFUL }),
      raffle: { kind: 'guaranteed', prefix: 'A', prizeCents: toCents(25_649) },
    },
  ),
};
