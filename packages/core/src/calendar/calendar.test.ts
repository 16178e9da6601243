import {
  areResultsDue,
  claimByDay,
  drawDaysBetween,
  drawInstant,
  easternDay,
  isDay,
  isDrawDay,
  latestDrawDay,
  nextDrawDay,
  previousDrawDay,
  resultsDueInstant,
  ticketDrawDays,
  upcomingDrawDay,
} from '../index.ts';

it.each(['2026-02-30', '2026-13-01', '06/01//2027', '2026-5-9', '2026-05-09T00:00', '', 20260509])(
  '%j is not a day',
  (text) => {
    expect(isDay(text)).toBe(false);
  },
);

it.each([
  ['2026-10-21T02:30:00Z', '2026-10-20'],
  ['2026-10-21T03:59:59Z', '2026-10-20'],
  ['2026-10-21T04:00:00Z', '2026-10-21'],
  ['2027-01-01T04:59:59Z', '2026-12-31'],
  ['2027-01-01T05:10:00Z', '2027-01-01'],
  ['2027-01-01T17:00:00Z', '2027-01-01'],
])('%s is on the Eastern day %s', (instant, day) => {
  expect(easternDay(new Date(instant))).toBe(day);
});

it('puts every draw at 22:30 and its deadline at noon, through both clock changes', () => {
  const clock = new Intl.DateTimeFormat('sv-SE', {
    timeZone: 'America/Toronto',
    dateStyle: 'short',
    timeStyle: 'short',
  });
  for (const day of drawDaysBetween('BCEXTRA', '2026-01-01', '2026-12-31')) {
    const due = resultsDueInstant(day);
    expect(clock.format(drawInstant(day))).toBe(`${day} 22:30`);
    expect(clock.format(due)).toMatch(/ 12:00$/);
    expect([areResultsDue(day, new Date(due - 1)), areResultsDue(day, due)]).toEqual([false, true]);
  }
});

it('knows when Tuesday and Wednesday draws began', () => {
  expect(ticketDrawDays({ gameCode: 'LMAX', firstDrawDate: '2019-05-03', drawCount: 4 })).toEqual([
    '2019-05-03',
    '2019-05-10',
    '2019-05-14',
    '2019-05-17',
  ]);
  expect([
    isDrawDay('L649', '1985-09-04'),
    isDrawDay('L649', '1985-09-11'),
    isDrawDay('L649', '2026-05-10'),
  ]).toEqual([false, true, false]);
  expect([nextDrawDay('LMAX', '1999-01-01'), previousDrawDay('LMAX', '2009-09-25')]).toEqual([
    '2009-09-25',
    undefined,
  ]);
});

it('moves to the next draw when sales close', () => {
  const at = (instant) => [
    latestDrawDay('L649', new Date(instant)),
    upcomingDrawDay('L649', new Date(instant)),
  ];
  expect(at('2026-05-10T02:29:00Z')).toEqual(['2026-05-06', '2026-05-09']);
  expect(at('2026-05-10T02:30:00Z')).toEqual(['2026-05-09', '2026-05-13']);
});

it('gives a leap-day draw until the last day of February', () => {
  expect(claimByDay('2024-02-29')).toBe('2025-02-28');
});
