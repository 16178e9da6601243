import fc from 'fast-check';
import { setOf } from '../../test/arbitraries.ts';
import { LOSING_SEVEN, LOSING_SIX, maxTicket, sixTicket } from '../../test/tickets.ts';
import {
  eraOf,
  expandRaffleRange,
  expandRow,
  lineCount,
  oneTo,
  parseLines,
  ticketCostCents,
} from '../index.ts';

it.each([
  ['L649', 5, 44],
  ['L649', 7, 7],
  ['L649', 8, 28],
  ['L649', 9, 84],
  ['LMAX', 6, 46],
  ['LMAX', 9, 36],
])('a %s row of %i stands for %i different lines', (gameCode, size, count) => {
  const lines = expandRow(eraOf(gameCode), oneTo(size)).map(({ numbers }) => numbers.join());
  expect([new Set(lines).size, lineCount({ gameCode, lines: [oneTo(size)], combination: true })]).toEqual([
    count,
    count,
  ]);
});

it('costs a ticket by plays, draws and played add-ons', () => {
  const addOns = [true, false].map((played) => ({ gameCode: 'ENCORE', digits: '0068130', played }));
  expect(ticketCostCents(maxTicket(Array(8).fill(LOSING_SEVEN), { drawCount: 2, addOns }))).toBe(2600);
  expect(ticketCostCents(maxTicket([LOSING_SEVEN], { firstDrawDate: '2026-04-10' }))).toBe(500);
  expect(ticketCostCents(sixTicket([oneTo(8)], { combination: true }))).toBe(8400);
  expect(ticketCostCents(sixTicket([LOSING_SIX], { freePlay: true, addOns }))).toBe(100);
});

it.each([
  ['01234567-01', ['01234567-01']],
  ['0123456701', ['01234567-01']],
  ['01234567-01 to 01234567-03', ['01234567-01', '01234567-02', '01234567-03']],
  ['01234567-09 – 10', ['01234567-09', '01234567-10']],
  ['a1234567-01 à -02', ['A1234567-01', 'A1234567-02']],
  ['01234567-03 to 01234567-01', undefined],
  ['01234567-01 to 76543210-03', undefined],
  ['1234567-01', undefined],
])('expands the raffle range %s', (text, numbers) => {
  expect(expandRaffleRange(text)).toEqual(numbers);
});

describe('pasted lines', () => {
  const LINE = [4, 9, 17, 23, 31, 45];

  it.each([
    '04 09 17 23 31 45',
    '4. 9. 17. 23. 31. 45.',
    '040917233145',
    '4\n9\n17\n23\n31\n45\n',
    '\uFEFFMy Lotto 6/49 numbers\r\n\r\n1) 4-9-17-23-31-45 QP',
    'Ligne 1 : 4, 9, 17, 23, 31 et 45',
    'A. ４ ９ 17 23 31 45',
  ])('reads %j', (text) => {
    expect(parseLines(text, 'L649').lines).toEqual([LINE]);
  });

  it('gives back the lines however numbers and lines are separated', () => {
    const between = fc.constantFrom(' ', ',', ', ', '-', ' – ', '\t', ';', '/', '.', '\u00a0');
    const after = fc.constantFrom('\n', '\r\n', '\n\n', '; ', ' | ', ' ', ', ');
    fc.assert(
      fc.property(
        fc.array(setOf(7, oneTo(52)), { minLength: 1, maxLength: 8 }),
        between,
        after,
        (lines, mark, end) => {
          expect(parseLines(lines.map((line) => line.join(mark)).join(end), 'LMAX').lines).toEqual(lines);
        },
      ),
      { seed: 2, numRuns: 500 },
    );
  });

  it('repairs nothing', () => {
    expect(parseLines('1 2 3 4 5 6 7 8\n1 2 3 4 5 53', 'LMAX').lines).toEqual([
      oneTo(8),
      [1, 2, 3, 4, 5, 53],
    ]);
    expect(parseLines('1 2 3 4 5; 1 2 3 4 5 6 7', 'L649').lines).toEqual([oneTo(5), oneTo(7)]);
  });

  it('takes a sixth Daily Grand number as the Grand Number', () => {
    expect(parseLines('1 2 3 4 5 GN 3\n6 7 8 9 10', 'DGRAND')).toEqual({
      lines: [oneTo(5), [6, 7, 8, 9, 10]],
      grandNumbers: [3, undefined],
    });
  });
});
