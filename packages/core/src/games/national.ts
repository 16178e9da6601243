import { REGIONS } from '../model/index.ts';
import {
  eras,
  FRIDAY,
  GUARANTEED_PRIZES_BEGIN,
  MAX_50_BEGINS,
  MAX_52_BEGINS,
  MONDAY_THURSDAY,
  SATURDAY,
  TUESDAY_FRIDAY,
  WEDNESDAY_DRAWS_BEGIN,
  WEDNESDAY_SATURDAY,
} from './eras.ts';
import { cash, divided, FREE_PLAY, numberTiers, POOL, toCents, UNCONFIRMED } from './tiers.ts';
import type { MainEra, MainGame, SetDraw } from './types.ts';

const MAX_FIRST_TIERS = {
  7: POOL,
  '6+B': POOL,
  6: POOL,
  5: POOL,
  4: cash(20),
  '3+B': cash(20),
  3: FREE_PLAY,
};
const MAXMILLIONS: SetDraw = { name: 'maxmillions', prize: divided(1_000_000), required: true };

export const LMAX: MainGame = {
  kind: 'main',
  code: 'LMAX',
  name: { en: 'Lotto Max', fr: 'Lotto Max' },
  regions: [...REGIONS],
  startKnown: true,
  recordPeak: { cents: toCents(90_000_000), date: '2026-10-20' },
  eras: eras<MainEra>(
    {
      from: '2009-09-25',
      pick: 7,
      max: 49,
      priceCents: 500,
      linesPerPlay: 3,
      drawDays: FRIDAY,
      jackpotCapCents: toCents(50_000_000),
      tiers: numberTiers(MAX_FIRST_TIERS),
      setDraws: [MAXMILLIONS],
    },
    { from: '2015-07-17', jackpotCapCents: toCents(60_000_000) },
    {
      from: MAX_50_BEGINS,
      max: 50,
      drawDays: TUESDAY_FRIDAY,
      jackpotCapCents: toCents(70_000_000),
      tiers: numberTiers({ ...MAX_FIRST_TIERS, '5+B': POOL, '4+B': POOL }),
    },
    { from: '2024-09-10', jackpotCapCents: toCents(80_000_000) },
    {
      from: MAX_52_BEGINS,
      max: 52,
      priceCents: 600,
      linesPerPlay: 4,
      jackpotCapCents: toCents(90_000_000),
      setDraws: [MAXMILLIONS, { name: 'maxplus', prize: divided(100_000), required: true }],
    },
  ),
};

const TIERS_1982 = { 6: POOL, '5+B': POOL, 5: POOL, 4: POOL, 3: cash(10) };
const TIERS_2004 = { ...TIERS_1982, '2+B': cash(5) };
const TIERS_2013 = { ...TIERS_2004, 2: FREE_PLAY };

export const L649: MainGame = {
  kind: 'main',
  code: 'L649',
  name: { en: 'Lotto 6/49', fr: 'Lotto 6/49' },
  regions: [...REGIONS],
  startKnown: true,
  recordPeak: { cents: toCents(68_000_000), date: '2023-09-27' },
  eras: eras<MainEra>(
    {
      from: '1982-06-12',
      pick: 6,
      max: 49,
      priceCents: 100,
      linesPerPlay: 1,
      drawDays: SATURDAY,
      tiers: numberTiers(TIERS_1982),
      setDraws: [{ name: 'bonusDraws', prize: UNCONFIRMED, required: false }],
    },
    { from: WEDNESDAY_DRAWS_BEGIN, drawDays: WEDNESDAY_SATURDAY },
    { from: '2004-06-02', priceCents: 200, tiers: numberTiers(TIERS_2004) },
    {
      from: GUARANTEED_PRIZES_BEGIN,
      priceCents: 300,
      tiers: numberTiers(TIERS_2013),
      raffle: { kind: 'guaranteed', prefix: '', prizeCents: toCents(1_000_000) },
    },
    {
      from: '2022-09-14',
      jackpotCapCents: toCents(68_000_000),
      tiers: numberTiers({ ...TIERS_2013, 6: divided(5_000_000) }),
      raffle: { kind: 'goldBall', prefix: '', prizeCents: toCents(1_000_000) },
    },
  ),
};

export const DGRAND: MainGame = {
  kind: 'main',
  code: 'DGRAND',
  name: { en: 'Daily Grand', fr: 'Grande Vie' },
  regions: [...REGIONS],
  startKnown: true,
  eras: [
    {
      from: '2016-10-20',
      pick: 5,
      max: 49,
      grandMax: 7,
      priceCents: 300,
      linesPerPlay: 1,
      drawDays: MONDAY_THURSDAY,
      tiers: numberTiers({
        '5+G': { kind: 'annuity', cents: toCents(1_000), per: 'day', lumpSumCents: toCents(7_000_000) },
        5: { kind: 'annuity', cents: toCents(25_000), per: 'year', lumpSumCents: toCents(500_000) },
        '4+G': cash(1_000),
        4: cash(500),
        '3+G': cash(100),
        3: cash(20),
        '2+G': cash(10),
        '1+G': cash(4),
        '0+G': FREE_PLAY,
      }),
      setDraws: [{ name: 'bonusDraws', prize: UNCONFIRMED, required: true }],
    },
  ],
};
