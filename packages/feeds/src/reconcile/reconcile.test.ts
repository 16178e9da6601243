import fc from 'fast-check';
import { expect, test } from 'vitest';
import { reconcile } from './index.ts';

const KEY = { gameCode: 'LMAX', date: '2026-10-20' };
const NUMBERS = [1, 2, 3, 4, 5, 6, 7];
const OTHER = [1, 2, 3, 4, 5, 6, 9];
const set = (n) => [n, 20, 21, 22, 23, 24, 25];
const from = (publisher, facts) => ({ ...KEY, ...facts, ...(publisher && { publishers: [publisher] }) });
const replay = (...reports) => reports.reduce((last, report) => reconcile(last?.draw, report), undefined);

test('partial results add up and erase nothing', () => {
  const { draw, change } = replay(
    from('WCLC', {
      numbers: NUMBERS,
      maxplus: [set(1), set(2)],
      prizes: [{ tierKey: '4', winners: 3, amount: 20 }],
    }),
    from('BCLC', { numbers: NUMBERS, bonus: 8, maxplus: [], prizes: [{ tierKey: '4', winners: 3 }] }),
  );
  expect(change).toBe('extended');
  expect(draw).toMatchObject({ bonus: 8, maxplus: [set(1), set(2)], publishers: ['BCLC', 'WCLC'] });
  expect(draw.prizes).toEqual([{ tierKey: '4', winners: 3, amount: 20 }]);
  expect(draw.disputed).toBeUndefined();
});

test('an unwon pool is not carried over as a winner’s share', () => {
  const { draw } = replay(
    from('OLG', { prizes: [{ tierKey: '6+B', winners: 0, amount: 300000 }] }),
    from('WCLC', { prizes: [{ tierKey: '6+B', winners: 2 }] }),
  );
  expect(draw.prizes).toEqual([{ tierKey: '6+B', winners: 2 }]);
});

test('an operator corrects a value that only it gave', () => {
  const { draw, change } = replay(
    from('BCLC', { numbers: NUMBERS }),
    from('WCLC', { numbers: NUMBERS, maxplus: [set(1)] }),
    from('WCLC', { numbers: NUMBERS, maxplus: [set(2)] }),
  );
  expect([change, draw.maxplus, draw.disputed]).toEqual(['corrected', [set(2)], undefined]);
});

test.each([
  ['the newcomer gives way', from('WCLC', { numbers: NUMBERS }), NUMBERS, 'resolved'],
  ['the first one corrects itself', from('BCLC', { numbers: OTHER }), OTHER, 'corrected'],
])('two operators disagree until %s', (_, settling, numbers, change) => {
  const dispute = replay(from('BCLC', { numbers: NUMBERS }), from('WCLC', { numbers: OTHER }));
  expect(dispute).toMatchObject({ change: 'disputed', draw: { disputed: true } });
  const settled = reconcile(dispute.draw, settling);
  expect([settled.change, settled.draw.numbers, settled.draw.disputed]).toEqual([change, numbers, undefined]);
});

test('copied history fills gaps and gives way to an operator, in either order', () => {
  const copy = from(undefined, { numbers: OTHER, disputed: true });
  const official = from('OLG', { numbers: NUMBERS });
  for (const { draw } of [replay(copy, official), replay(official, copy)]) {
    expect([draw.numbers, draw.disputed]).toEqual([NUMBERS, undefined]);
  }
  expect(replay(official, from(undefined, { numbers: NUMBERS, bonus: 8 })).draw.bonus).toBe(8);
});

test('unlabelled sets take the labels that another operator gives them', () => {
  const mixed = from('BCLC', { unlabelledSets: [set(1), set(2)] });
  const labelled = from('WCLC', { maxmillions: [set(1)], maxplus: [set(2)] });
  for (const { draw } of [replay(mixed, labelled), replay(labelled, mixed)]) {
    expect([draw.maxmillions, draw.maxplus, draw.unlabelledSets]).toEqual([[set(1)], [set(2)], undefined]);
  }
});

test('a MAXPLUS set never stays among the Maxmillions', () => {
  const { draw } = replay(
    from(undefined, { maxmillions: [set(1), set(2)] }),
    from('WCLC', { maxmillions: [set(1)], maxplus: [set(2)] }),
  );
  expect(draw.maxmillions).toEqual([set(1)]);
});

test('a draw is disputed exactly while the operators’ latest words differ', () => {
  const word = fc.tuple(fc.constantFrom('BCLC', 'WCLC', 'OLG'), fc.integer({ min: 8, max: 10 }));
  const property = fc.property(fc.array(word, { minLength: 1, maxLength: 12 }), (words) => {
    const reports = words.map(([publisher, bonus]) => from(publisher, { numbers: NUMBERS, bonus }));
    const { draw } = replay(...reports);
    const latest = new Set(new Map(words).values());
    expect(Boolean(draw.disputed)).toBe(latest.size > 1);
    expect(latest).toContain(draw.bonus);
    expect(reconcile(draw, reports.at(-1)).change).toBe('unchanged');
    expect(reconcile(undefined, draw).draw).toEqual(draw);
  });
  fc.assert(property, { seed: 4, numRuns: 500 });
});
