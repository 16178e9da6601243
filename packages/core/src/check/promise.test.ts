import fc from 'fast-check';
import { ticketWithDraws } from '../../test/arbitraries.ts';
import { check } from '../../test/tickets.ts';
import { drawKeysOf, ticketErrors } from '../index.ts';

const RUNS = { seed: 649, numRuns: 1500 };

const partsOf = (draw) => Object.keys(draw).filter((field) => field !== 'gameCode' && field !== 'date');

/** The draws less each one draw, and less each one field of a draw. */
function withOnePartRemoved(draws) {
  return draws.flatMap((draw) => [
    draws.filter((other) => other !== draw),
    ...partsOf(draw).map((field) =>
      draws.map((other) => (other === draw ? { ...draw, [field]: undefined } : other)),
    ),
  ]);
}

it('never turns a win into a loss when any parts of the draw data are removed', () => {
  let wins = 0;
  fc.assert(
    fc.property(ticketWithDraws, fc.infiniteStream(fc.boolean()), ([ticket, draws], coins) => {
      expect(ticketErrors(ticket)).toEqual([]);
      if (check(ticket, draws).verdict !== 'won') return;
      wins++;
      const thinned = draws.map((draw) => ({
        ...draw,
        ...Object.fromEntries(
          partsOf(draw)
            .filter(() => coins.next().value)
            .map((field) => [field, undefined]),
        ),
      }));
      const verdicts = [thinned, ...withOnePartRemoved(draws)].map((less) => check(ticket, less).verdict);
      expect(verdicts).not.toContain('noPrize');
    }),
    RUNS,
  );
  expect(wins).toBeGreaterThan(RUNS.numRuns / 3);
});

it('never turns a win into a loss when a field that every ticket has is removed', () => {
  fc.assert(
    fc.property(ticketWithDraws, ([ticket, draws]) => {
      if (check(ticket, draws).verdict !== 'won') return;
      for (const field of [
        'gameCode',
        'region',
        'firstDrawDate',
        'drawCount',
        'lines',
        'combination',
        'grandNumbers',
        'raffleNumbers',
      ]) {
        expect(check({ ...ticket, [field]: undefined }, draws).verdict).not.toBe('noPrize');
      }
    }),
    { ...RUNS, numRuns: 500 },
  );
});

it('blames nothing on complete results, and needs no draw beyond the keys that it lists', () => {
  fc.assert(
    fc.property(ticketWithDraws, ([ticket, draws]) => {
      const result = check(ticket, draws);
      expect(result.unchecked.filter(({ field }) => field?.field !== 'raffleNumbers')).toEqual([]);
      const keys = drawKeysOf(ticket);
      const listed = draws.filter((draw) =>
        keys.some((key) => key.gameCode === draw.gameCode && key.date === draw.date),
      );
      expect(check(ticket, listed)).toEqual(result);
    }),
    { ...RUNS, numRuns: 300 },
  );
});
