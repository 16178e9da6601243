import { expect, it } from 'vitest';
import { pageOf, read } from '../../../test/transcripts.ts';
import { parsePage } from '../index.ts';

const slip = (dates, draws = 1) => `ONTARIO 49 | ${dates} | 04 09 17 26 33 41 | $${draws}.00`;

function expectDraws(dates, firstDrawDate, drawCount = 1) {
  expect(read(slip(dates, drawCount))).toMatchObject({
    status: 'ready',
    tickets: [{ firstDrawDate, drawCount }],
  });
}

it.each([
  ...[
    '07-OCT/OCT-2026',
    'WED/MER 07-OCT/OCT-2026',
    '07-0CT/0CT-2026',
    '07OCTIOCT2026',
    '07-OCT-26',
    '07OCT26',
  ],
  ...[
    'WED OCT07 26',
    'WEDOCTO726',
    'Wed Oct 07, 2026',
    'Wednesday, October 7th, 2026',
    'Oct. 7/26',
    'OCT 7 2026',
  ],
  ...[
    '07 October/octobre 2026',
    '07Octoberoctobre2026',
    '07 Octaber/octobre 2026',
    'mercredi 7 octobre 2026',
  ],
  ...[
    '2026-10-07',
    '2026/10/07',
    '2O26-1O-O7',
    '2026-OCT-07',
    '07/10/2026',
    '10/07/2026',
    'MER. 7 OCT. 2026',
  ],
  ...[
    'DRAW DATE: 2026-10-07',
    'DRAW #4457 OCT 07 2026',
    'Tirage du 2026-10-07 à 22 h 30',
    'SINGLE DRAW OCT 07 2026',
  ],
  ...['DRAW 4457 WED OCT07 26', '1 DRAW WED OCT07 26', 'WED OCT07 26 1 DRAW', 'For 1 Draw | Wed 07 Oct 2026'],
])('reads %s', (dates) => expectDraws(dates, '2026-10-07'));

it.each([
  '4 DRAWS | WED OCT07 26',
  'DRAWS: 4 | FROM | WED OCT07 26',
  '4 TIRAGES | 2026-10-07 AU 2026-10-17',
  'WED OCT07 26 - SAT OCT17 26',
  '2026-10-07 - 2026-10-17',
  '2026-10-07AU2026-10-17',
  '2026-10-07-2026-10-17',
  '07/10/2026 - 17/10/2026',
  '07-OCT/OCT-2026 - | 17-OCT/OCT-2026',
  'FIRST DRAW Oct 7, 2026 | LAST DRAW Oct 17, 2026 | NO. OF DRAWS 4',
  '2026-10-07 | 2026-10-10 | 2026-10-14 | 2026-10-17',
  'Oct 7 - Oct 17, 2026',
  'du 7 au 17 octobre 2026',
  '07 October/octobre - 17 October/octobre 2026',
  '2026-10-06 | 4 DRAWS | 2026-10-07 AU 2026-10-17',
])('reads four draws from %s', (dates) => expectDraws(dates, '2026-10-07', 4));

it.each([
  'SOLD SAT OCT03 26 | WED OCT07 26',
  'PURCHASED | 2026-10-03 | 2026-10-07',
  '2026-10-03 14:22 | 2026-10-07',
  '2026-10-05 | 2026-10-07',
  '2026-10-07 | 2026-10-05',
  '2026-10-07 | Claim by 2027-10-07',
  '2026-10-07 | Next jackpot $70 million | Oct 10, 2026',
])('tells the draw from the other date in %s', (dates) => expectDraws(dates, '2026-10-07'));

it('settles an ambiguous date by the draw days', () => {
  expectDraws('02/01/27', '2027-01-02');
  expectDraws('11-JUI/JUI-2026', '2026-07-11');
});

it.each([
  ['both readings are draw days', '01/07/26', 1, 'ambiguous'],
  ['it is no draw day', '2026-10-08', 1, 'breaksRules'],
  ['its weekday is another', 'SAT OCT07 26', 1, 'breaksRules'],
  ['the range and the count differ', '3 DRAWS | 2026-10-07 AU 2026-10-17', 3, 'breaksRules'],
  ['it is before the sale', 'SOLD 2026-10-09 | 2026-10-07', 1, 'breaksRules'],
  ['only the date of sale was read', 'PRINTED 2026-10-07 09:14:52', 1, 'missing'],
  ["the range's start was misread", '4 DRAWS | 2026-10-06 AU 2026-10-17', 4, 'breaksRules'],
  ["the range's start is illegible", '4 DRAWS | 0?-OCT/O?T-2026 - | 17-OCT/OCT-2026', 4, 'unclear'],
  ["the range's start is gone", '4 DRAWS | TO SAT OCT17 26', 4, 'unclear'],
  ['only a dash is left of the start', '4 DRAWS | - SAT OCT17 26', 4, 'unclear'],
  ['it is years ahead', '2036-10-08', 1, 'breaksRules'],
])('doubts a date when %s', (_, dates, draws, cause) => {
  const { doubts } = read(slip(dates, draws), { today: '2027-01-06' });
  expect(doubts).toContainEqual(expect.objectContaining({ field: 'firstDrawDate', cause }));
});

it('doubts a lone date of several draws under unread ink', () => {
  const page = pageOf(slip('4 DRAWS | 17-OCT/OCT-2026', 4));
  expect(parsePage({ ...page, warnings: [{ kind: 'unreadInk', beforeRow: 2 }] }).reading.status).toBe(
    'needsReview',
  );
});

it.each([
  ['ready', [0, 1, 2, 3, 4]],
  ['needsReview', [0, 1, 3, 4, 5]],
])('a lone date of several draws is %s with its rows at %j', (status, places) => {
  const { rows } = pageOf(slip('4 DRAWS | 17-OCT/OCT-2026', 4));
  const placed = rows.map((row, at) => ({
    ...row,
    area: { left: 0.2, top: places[at] / 10, width: 0.6, height: 0.08 },
  }));
  expect(parsePage({ rows: placed }).reading.status).toBe(status);
});
