import { grandTicket, maxTicket, regionalTicket } from '../../test/tickets.ts';
import { anyPrizeOneIn, choose, ticketOdds, tierOdds } from '../index.ts';

/** Each figure as its operator publishes it: for one play, to the digits shown. */
const PUBLISHED = [
  [
    'L649',
    '2026-05-09',
    1,
    { 6: 13983816, '5+B': 2330636, 5: 55491, 4: 1032, 3: 56.7, '2+B': 81.2, 2: 8.3 },
    6.6,
  ],
  ['L649', '2005-01-01', 1, { 3: 56.7, '2+B': 81.2 }, 32.3],
  ['L649', '1990-01-06', 1, { 3: 56.7 }, 53.7],
  [
    'LMAX',
    '2010-01-01',
    3,
    { 7: 28633528, '6+B': 4090504, 6: 99768, 5: 1584, 4: 71.3, '3+B': 76.7, 3: 8.1 },
    6.6,
  ],
  [
    'LMAX',
    '2026-04-10',
    3,
    {
      7: 33294800,
      '6+B': 4756400,
      6: 113248,
      '5+B': 37749,
      5: 1841,
      '4+B': 1105,
      4: 82.9,
      '3+B': 82.9,
      3: 8.5,
    },
    7,
  ],
  ['LMAX', '2026-04-14', 4, { 7: 33446140 }, 5.8],
  ['WMAX', '2026-04-14', 3, { 7: 33294800, '5+B': 37749, 3: 8.5 }, 7],
  [
    'DGRAND',
    '2026-05-07',
    1,
    {
      '5+G': 13348188,
      5: 2224698,
      '4+G': 60674,
      4: 10112,
      '3+G': 1411,
      3: 235,
      '2+G': 101,
      '1+G': 19.7,
      '0+G': 12.3,
    },
    6.8,
  ],
  ['QC49', '2026-05-09', 1, { 6: 13983816 }, 32.3],
  ['ENCORE', '2026-05-09', 1, { XXXXXXX: 10000000, _XXXXXX: 1111111, XXXXX__: 123457 }, 9.2],
  ['TAG', '2026-05-09', 1, { last6: 1000000, last5: 111111, last1: 11.1 }, 10],
  ['BCEXTRA', '2026-05-09', 1, { 4: 3764376, 3: 9906, 2: 141, 1: 6.8 }, 6.5],
  ['TWIST', '2025-01-03', 1, { 7: 12485550, 6: 84936, 5: 2072, 4: 124 }, 117],
];

const rounded = (oneIn) => (oneIn < 100 ? Number(oneIn.toFixed(1)) : Math.round(oneIn));

it.each(PUBLISHED)(
  'the tiers of %s on %s give the published odds by counting',
  (code, day, lines, tiers, any) => {
    const counted = Object.fromEntries(
      tierOdds(code, day).map(({ tierKey, oneIn }) => [tierKey, rounded(oneIn / lines)]),
    );
    expect(counted).toMatchObject(tiers);
    expect(rounded(anyPrizeOneIn(code, day) / lines)).toBe(any);
  },
);

it("finds Encore's 22 ways to win", () => {
  expect(tierOdds('ENCORE').filter(({ oneIn }) => Number.isFinite(oneIn))).toHaveLength(22);
  expect(anyPrizeOneIn('ENCORE')).toBeCloseTo(9.17, 2);
});

describe('a ticket', () => {
  it("of one line has that line's odds, which a repeated line does not improve", () => {
    const line = [1, 2, 3, 4, 5, 6];
    const odds = ticketOdds(regionalTicket('QC49', 'QC', [line, [...line].reverse()], { drawCount: 2 }));
    expect(odds.distinctLines).toBe(1);
    expect(odds.topPrize.perDraw).toBeCloseTo(13983816, 3);
    expect(odds.anyPrize.perDraw).toBeCloseTo(anyPrizeOneIn('QC49'), 9);
    expect(1 / odds.anyPrize.overAllDraws).toBeCloseTo(1 - (1 - 1 / odds.anyPrize.perDraw) ** 2, 12);
  });

  it('has the odds found by trying every draw', () => {
    const lines = [
      [1, 2, 3, 4, 5],
      [3, 4, 5, 6, 7],
      [1, 7, 20, 30, 49],
    ];
    const holders = Array.from({ length: 50 }, (_, number) =>
      lines.reduce((sum, line, place) => sum + (line.includes(number) ? 8 ** place : 0), 0),
    );
    const countWins = (from, left, tally) => {
      if (left === 0) return (tally & 7) >= 3 || ((tally >> 3) & 7) >= 3 || tally >> 6 >= 3 ? 7 : 2;
      let wins = 0;
      for (let number = from; number <= 49; number++)
        wins += countWins(number + 1, left - 1, tally + holders[number]);
      return wins;
    };
    const odds = ticketOdds(grandTicket(lines[0], 1, { lines, grandNumbers: [1, 2, 2] }));
    expect(odds.anyPrize.perDraw).toBeCloseTo((choose(49, 5) * 7) / countWins(1, 5, 0), 9);
  });

  it('is counted for two Lotto Max plays, and left without a figure when too large to count', () => {
    const lines = (count) =>
      Array.from({ length: count }, (_, line) =>
        [0, 1, 2, 3, 4, 5, 6].map((step) => ((line * 11 + step * (1 + (line % 7))) % 52) + 1),
      );
    expect(ticketOdds(maxTicket(lines(4))).anyPrize.perDraw).toBeGreaterThan(5.8);
    expect(ticketOdds(maxTicket(lines(8))).anyPrize.perDraw).toBeGreaterThan(2.9);
    expect(ticketOdds(maxTicket(lines(40)))).toEqual({ distinctLines: 40, topPrize: expect.anything() });
  });
});
