import { type Draw, eraOf, type GameCode, type PublishedPrize } from '@lotto/core';

/** Distinct sets of seven, in the ascending order in which operators publish them. */
export const setsFrom = (first: number, count: number) =>
  Array.from({ length: count }, (_, index) => [
    first,
    20,
    21,
    22,
    23,
    24 + Math.floor(index / 10),
    40 + (index % 10),
  ]);

export function prizesOf(gameCode: GameCode, date: string): PublishedPrize[] {
  return eraOf(gameCode, date).tiers.map(({ key: tierKey, prize }, index) => {
    const winners = index * 7;
    if (prize.kind === 'freePlay') return { tierKey, winners, freePlay: true };
    if (prize.kind === 'annuity') return { tierKey, winners: 0 };
    return { tierKey, winners, amount: 'cents' in prize ? prize.cents / 100 : 9000.5 - index * 1000 };
  });
}

/** A whole, valid result that no operator ever drew. */
export function madeUpDraw(gameCode: GameCode, date: string): Draw {
  const six = { numbers: [4, 9, 17, 23, 31, 45], bonus: 12 };
  const seven = { numbers: [4, 9, 17, 23, 31, 45, 50], bonus: 12 };
  const facts: Record<GameCode, Partial<Draw>> = {
    L649: {
      ...six,
      goldBall: 'white',
      goldBallNumber: '00123456-01',
      goldBallPrize: 1e6,
      guaranteedNumbers: [],
    },
    LMAX: { ...seven, maxmillions: setsFrom(5, 2), maxplus: setsFrom(1, 50), jackpotEstimate: 50e6 },
    DGRAND: { numbers: [4, 9, 17, 23, 31], bonus: 4, bonusDraws: [] },
    BC49: six,
    ON49: six,
    W649: six,
    QC49: six,
    ATL49: { ...six, guaranteedNumbers: ['A0123456-01'] },
    WMAX: { ...seven, extraSets: setsFrom(2, 14) },
    QCMAX: { ...seven, extraSets: setsFrom(3, 14) },
    ENCORE: { digits: '0068130' },
    WEXTRA: { digits: '5068131' },
    QCEXTRA: { digits: '0068132' },
    TAG: { digits: '068133' },
    BCEXTRA: { numbers: [18, 42, 67, 93] },
    TWIST: {},
  };
  const prizes = prizesOf(gameCode, date);
  if (gameCode === 'LMAX') prizes[0] = { tierKey: '7', winners: 0, amount: 50e6 };
  return { gameCode, date, ...facts[gameCode], prizes };
}
