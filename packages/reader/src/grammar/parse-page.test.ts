import { describe, expect, it } from 'vitest';
import { FOUR_MAX_ROWS, MAX_ROWS, pageOf, read, SLIPS } from '../../test/transcripts.ts';
import { type Page, parsePage } from './index.ts';

const MAX = `LOTTO MAX | 02-JUN/JUI-2026 | ${FOUR_MAX_ROWS} | ENCORE | 0068130 | PLAYED | $7.00 | 12345-0678-9012-3456-07890`;
const FIRST_LINE = 2;

function expectDoubt(transcript, doubt, options?) {
  const reading = read(transcript, options);
  expect(reading.status).toBe('needsReview');
  expect(reading.confidence).toBeLessThan(0.85);
  expect(reading.tip).toBeDefined();
  expect(reading.doubts).toContainEqual(expect.objectContaining(doubt));
  return reading;
}

describe('whole slips', () => {
  it.each(Object.entries(SLIPS))('%s', (_, [transcript, tickets]) => {
    const reading = read(transcript);
    expect(reading.doubts).toEqual([]);
    expect(reading.tickets).toEqual(tickets);
    expect(reading.status).toBe('ready');
    expect(reading.confidence).toBeGreaterThanOrEqual(0.85);
  });
});

describe('misread numbers', () => {
  it.each([
    ['a doubled digit', '11 11 17 26 33 41 48', [11, 11, 17, 26, 33, 41, 48]],
    ['dropped digits', '0 1 2 26 33 41 48', [0, 1, 2, 26, 33, 41, 48]],
    ['a dropped number', '04 09 17 26 33 41', [4, 9, 17, 26, 33, 41]],
    ['a number out of range', '04 09 17 26 33 41 53', [4, 9, 17, 26, 33, 41, 53]],
    ['numbers out of order', '04 09 17 36 33 41 48', [4, 9, 17, 36, 33, 41, 48]],
  ])('%s is shown as read, and not repaired', (_, row, numbers) => {
    const reading = expectDoubt(MAX.replace('04 09 17 26 33 41 48', row), {
      field: 'lines',
      index: 0,
      raw: row,
    });
    expect(reading.tickets[0].lines).toHaveLength(4);
    expect(reading.tickets[0].lines[0]).toEqual(numbers);
  });

  it('judges the range by the era of the draw', () => {
    const slip = `LOTTO MAX | 10-APR/AVR-2026 | ${MAX_ROWS.replace('50', '52')} | ENCORE NOT PLAYED | $5.00`;
    expectDoubt(slip, { field: 'lines', index: 1, cause: 'breaksRules' });
  });

  it('doubts an eight-digit Encore', () => {
    const reading = expectDoubt(MAX.replace('0068130', '00681130'), { field: 'addOns', index: 0 });
    expect(reading.tickets[0].addOns[0].digits).toBe('00681130');
  });

  it('doubts Gold Ball numbers that differ by a digit', () => {
    const slip =
      'LOTTO 6/49 | 06-JUN/JUI-2026 | 04 09 17 26 33 41 | 05 12 20 28 37 49 | 12345678-01 | 12345078-02 | $6';
    expectDoubt(slip, { field: 'raffleNumbers', index: 0 });
  });

  it('turns O into 0 and records it', () => {
    const { reading, corrections } = parsePage(pageOf(MAX.replace('04 09', 'O4 O9')));
    expect(reading).toEqual(read(MAX));
    expect(corrections).toEqual(Array(2).fill({ row: FIRST_LINE, from: 'O', to: '0' }));
  });

  it('takes a 5 for the dollar sign only when the slip then adds up', () => {
    expect(read(MAX.replace('$7.00', '57.00'))).toEqual(read(MAX));
    expectDoubt(MAX.replace('$7.00', '$57.00'), { cause: 'totalDisagrees' });
  });

  it('asks about a less certain look-alike', () => {
    expectDoubt(MAX.replace('0068130', '006B130'), { field: 'addOns', index: 0, cause: 'unclear' });
  });
});

describe('what may be missing', () => {
  it('notices three lines on a $6 Lotto Max ticket', () => {
    expectDoubt(MAX.replace('| 01 13 22 27 38 46 52', ''), { field: 'lines', cause: 'lineMayBeMissing' });
  });

  it.each([
    ['a whole play', MAX.replace('$7.00', '$13.00'), 'lines'],
    ['an add-on', MAX.replace('$7.00', '$8.00'), 'addOns'],
    ['a count of draws', MAX.replace('$7.00', '$28.00'), 'drawCount'],
    ['the NOT of NOT PLAYED', MAX.replace('$7.00', '$6.00'), 'addOns'],
  ])('notices %s from the total', (_, slip, field) => {
    expectDoubt(slip, { field, cause: 'totalDisagrees' });
  });

  it('never passes a slip with no total', () => {
    expectDoubt(MAX.replace('$7.00', ''), { field: 'lines', cause: 'lineMayBeMissing' });
  });

  it('never takes a Twist row with no heading for a line', () => {
    const [slip] = SLIPS['ALC Lotto Max with Twist and TAG'];
    expectDoubt(slip.replace('TWIST', ''), { field: 'lines' });
  });

  it('does not take lines cut short for a combination play', () => {
    const { tickets } = expectDoubt('ONTARIO 49 | 06-JUN/JUI-2026 | 09 17 26 33 41 | $1.00', {
      field: 'lines',
      index: 0,
    });
    expect(tickets[0].combination).toBeUndefined();
  });

  it('wants a Gold Ball number for each play', () => {
    expectDoubt('LOTTO 6/49 | 06-JUN/JUI-2026 | 04 09 17 26 33 41 | $3', {
      field: 'raffleNumbers',
      cause: 'missing',
    });
  });

  it('does not trust the price of a free play that has unread ink among its lines', () => {
    const page = pageOf(SLIPS['OLG free play with a paid Encore'][0]);
    const { reading } = parsePage({
      ...page,
      warnings: [{ kind: 'unreadInk', beforeRow: 5 }, { kind: 'dark' }],
    });
    expect(reading).toMatchObject({ status: 'needsReview', tip: 'moreLight' });
  });
});

describe('the game and the region', () => {
  it('does not choose between twins without a price', () => {
    expectDoubt(`MAX | FRI MAR06 26 | ${MAX_ROWS} | EXTRA NOT ENTERED`, {
      field: 'gameCode',
      cause: 'ambiguous',
    });
  });

  it("uses the player's region only when the paper shows none", () => {
    const plain = `LOTTO MAX | 2 June 2026 | ${FOUR_MAX_ROWS} | $6.00`;
    expectDoubt(plain, { field: 'region' });
    expect(read(plain, { region: 'ATL' })).toMatchObject({ status: 'ready', tickets: [{ region: 'ATL' }] });
    expect(read(MAX, { region: 'ATL' })).toMatchObject({ status: 'ready', tickets: [{ region: 'ON' }] });
  });

  it('does not place an English slip in Québec by its date and serial alone', () => {
    expectDoubt(`LOTTO MAX | 2026-06-02 | QUICK PICK | ${FOUR_MAX_ROWS} | $6.00 | 5355 7211 7937 6462`, {
      field: 'region',
    });
  });

  it('does not pass a slip on which nothing is Canadian', () => {
    const slip = 'QUICK PICK | 04 09 17 26 33 41 QP | 1 DRAW | SAT AUG24 19 | $1.00';
    expectDoubt(slip, { field: 'gameCode' }, { region: 'WEST' });
  });
});

describe('several views of a row', () => {
  const view = (text, confidence) => ({ text, confidences: [...text].map(() => confidence) });
  function withViews(first, ...otherViews) {
    const page: Page = pageOf(MAX);
    page.rows[FIRST_LINE] = {
      ...first,
      otherViews,
      area: { left: 0.25, top: 0.25, width: 0.5, height: 0.125 },
    };
    return parsePage(page);
  }
  const [right, wrong] = ['04 09 17 26 33 41 48', '04 09 17 28 33 41 48'];

  it('asks again for a faint row, and only for it', () => {
    const { reading, secondLook } = withViews(view(right, 0.85));
    expect(reading.doubts).toEqual([
      {
        ticketIndex: 0,
        field: 'lines',
        index: 0,
        cause: 'unclear',
        raw: right,
        area: { left: 0.25, top: 0.25, width: 0.5, height: 0.125 },
      },
    ]);
    expect(secondLook).toEqual([FIRST_LINE]);
  });

  it('is settled by agreement, or by a well-formed view', () => {
    expect(withViews(view(right, 0.85), view(right, 0.85)).reading.status).toBe('ready');
    expect(withViews(view('04 09 17 2 33 41 48', 1), view(right, 1)).reading).toEqual(read(MAX));
  });

  it('stays in doubt when sure views differ', () => {
    expect(withViews(view(wrong, 0.99), view(right, 0.99), view(wrong, 0.99)).reading.status).toBe(
      'needsReview',
    );
  });
});

it('tells papers apart without giving away the serial', () => {
  const [one, again, other] = [MAX, MAX.replace(/-(?=\d{4}-)/g, ' - '), MAX.replace('07890', '07891')].map(
    (slip) => read(slip),
  );
  expect(one.paperId).toMatch(/^[0-9a-f]{8}$/);
  expect(again.paperId).toBe(one.paperId);
  expect(other.paperId).not.toBe(one.paperId);
  expect(JSON.stringify(read(MAX.replace('$7.00', '')))).not.toContain('9012');
});
