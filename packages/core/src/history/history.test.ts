import fc from 'fast-check';
import { mainDraw, setOf } from '../../test/arbitraries.ts';
import { describeWithRealDraws, realDraws } from '../../test/real-draws.ts';
import { check, LOSING_SEVEN, LOSING_SIX, maxDraw, regionalDraw, sixDraw } from '../../test/tickets.ts';
import { drawDaysBetween, eraOf, GAMES, MAIN_GAME_CODES, oneTo } from '../index.ts';
import { buildHistoryIndex, openHistory, updateHistoryIndex } from './index.ts';

const open = (gameCode, draws) => openHistory(JSON.parse(JSON.stringify(buildHistoryIndex(gameCode, draws))));
const named = (wins) => wins.map(({ date, tierKey }) => `${date} ${tierKey}`);

it('finds exactly the prizes that a ticket for each draw would have won', () => {
  const cases = fc.constantFrom(...MAIN_GAME_CODES).chain((gameCode) =>
    setOf(eraOf(gameCode).pick, oneTo(22)).chain((line) => {
      const dates = drawDaysBetween(gameCode, '2000-01-01', '2026-11-01').filter(
        (_, place) => place % 23 === 0,
      );
      const draws = dates.map((date) =>
        fc
          .tuple(mainDraw(gameCode, date, [line]), fc.constantFrom('bonus', 'prizes', 'none'))
          .map(([draw, lost]) => ({ ...draw, [lost]: undefined })),
      );
      return fc.tuple(fc.constant(gameCode), fc.constant(line), fc.tuple(...draws));
    }),
  );
  fc.assert(
    fc.property(cases, ([gameCode, line, draws]) => {
      const ticket = {
        gameCode,
        region: GAMES[gameCode].regions[0],
        drawCount: 1,
        lines: [line],
        grandNumbers: gameCode === 'DGRAND' ? [3] : [],
      };
      const checks = draws.map(({ date }) => check({ ...ticket, firstDrawDate: date }, draws));
      const result = open(gameCode, draws).search(line, 3);
      expect(named(result.wins).sort()).toEqual(named(checks.flatMap(({ prizes }) => prizes)).sort());
      expect(result.doubtfulDraws).toBe(
        checks.filter(({ unchecked }) => unchecked.some(({ cause }) => cause === 'ruleUnknown')).length,
      );
    }),
    { seed: 3, numRuns: 40 },
  );
});

it('lists the best first, then the newest, and sums up by tier', () => {
  const three = [1, 2, 3, 40, 41, 42, 43];
  const { wins, byTier } = open('LMAX', [
    maxDraw({ date: '2026-05-01', numbers: three, maxplus: [LOSING_SEVEN] }),
    maxDraw({ date: '2026-05-05', numbers: LOSING_SEVEN }),
    maxDraw({ date: '2026-05-08', numbers: three, maxmillions: [LOSING_SEVEN] }),
  ]).search([...LOSING_SEVEN].reverse());
  expect(named(wins)).toEqual([
    '2026-05-05 7',
    '2026-05-08 maxmillions',
    '2026-05-01 maxplus',
    '2026-05-08 3',
    '2026-05-01 3',
  ]);
  expect(byTier.at(-1)).toEqual({ tierKey: '3', part: 'main', count: 2, latest: '2026-05-08' });
});

it('counts absent, empty and disputed draws as gaps, and says which were partial', () => {
  const draw = (date, fields) => regionalDraw('W649', { date, ...fields });
  const { coverage } = open('W649', [
    draw('2026-05-02'),
    draw('2026-05-09', { numbers: [] }),
    draw('2026-05-13', { disputed: true }),
    draw('2026-05-16', { bonus: undefined }),
  ]);
  expect(coverage).toEqual({
    from: '2026-05-02',
    to: '2026-05-16',
    drawsSearched: 2,
    missingDraws: 3,
    gaps: [{ from: '2026-05-06', to: '2026-05-13', count: 3 }],
    partialDraws: 1,
    fromFirstDraw: false,
  });
});

it('takes newer draws and corrections', () => {
  const index = buildHistoryIndex('L649', [sixDraw({ numbers: LOSING_SIX, bonusDraws: [LOSING_SIX] })]);
  const updated = updateHistoryIndex(index, [
    sixDraw({ date: '2026-05-13', numbers: LOSING_SIX }),
    sixDraw(),
  ]);
  expect(named(openHistory(updated).search(LOSING_SIX).wins)).toEqual(['2026-05-13 6']);
});

it('searches nothing where nothing is stored', () => {
  const history = open('ATL49', []);
  expect([history.coverage.drawsSearched, history.search(LOSING_SIX).wins]).toEqual([0, []]);
});

describeWithRealDraws('on real draws', () => {
  it('finds the first 6/49 draw, in a history with no gap', () => {
    const history = open('L649', realDraws('L649'));
    expect(history.search([3, 11, 12, 14, 41, 43]).wins[0]).toMatchObject({
      date: '1982-06-12',
      tierKey: '6',
    });
    expect(history.coverage).toMatchObject({ missingDraws: 0, fromFirstDraw: true });
  });
});
