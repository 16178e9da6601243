import {
  check,
  FRIDAY,
  gapsOf,
  grandDraw,
  grandTicket,
  LOSING_SEVEN,
  LOSING_SIX,
  losingRaffleNumbers,
  maxDraw,
  maxTicket,
  regionalDraw,
  regionalTicket,
  SATURDAY,
  sixDraw,
  sixTicket,
  tiersOf,
} from '../../test/tickets.ts';
import { EVERY_GRAND_NUMBER, prizeTable } from '../index.ts';

describe('tiers', () => {
  it.each([
    [[4, 9, 17, 23, 31, 45], '6', { kind: 'dividedCash', cents: 500_000_000 }],
    [[4, 9, 17, 23, 31, 12], '5+B', { kind: 'poolShare' }],
    [[4, 9, 17, 23, 31, 1], '5', { kind: 'poolShare' }],
    [[4, 9, 17, 23, 12, 1], '4', { kind: 'poolShare' }],
    [[4, 9, 17, 12, 1, 2], '3', { kind: 'cash', cents: 1000 }],
    [[4, 9, 12, 20, 33, 40], '2+B', { kind: 'cash', cents: 500 }],
    [[4, 9, 1, 2, 3, 5], '2', { kind: 'freePlay' }],
  ])('6/49 line %j wins %s, the bonus never counting as a main number', (line, tierKey, value) => {
    expect(check(sixTicket([line]), [sixDraw()])).toMatchObject({
      verdict: 'won',
      prizes: [{ tierKey, value }],
    });
  });

  it('calls one number and the bonus a loss, and a near-miss', () => {
    const result = check(sixTicket([[4, 12, 1, 2, 3, 5], LOSING_SIX]), [sixDraw()]);
    expect(result.verdict).toBe('noPrize');
    expect(result.draws[0].lines).toEqual([
      { lineIndex: 0, matched: [4], bonusMatched: true, nearMissTierKey: '2+B' },
      { lineIndex: 1, matched: [], bonusMatched: false },
    ]);
  });

  it.each([
    ['2004-05-29', [4, 9, 12, 1, 2, 3], []],
    ['2004-06-02', [4, 9, 12, 1, 2, 3], ['2+B']],
    ['2013-09-14', [4, 9, 1, 2, 3, 5], []],
    ['2013-09-18', [4, 9, 1, 2, 3, 5], ['2']],
  ])('judges the 6/49 draw of %s by its own era', (date, line, tiers) => {
    const draw = sixDraw({ date, goldBallNumber: undefined });
    expect(tiersOf(check(sixTicket([line], { firstDrawDate: date }), [draw]))).toEqual(tiers);
  });

  it('changes Lotto Max tiers in the middle of a ticket', () => {
    const numbers = [4, 9, 17, 23, 31, 45, 49];
    const draws = [maxDraw({ date: '2019-05-10', numbers }), maxDraw({ date: '2019-05-14', numbers })];
    const ticket = maxTicket([[4, 9, 17, 23, 12, 1, 2]], { firstDrawDate: '2019-05-10', drawCount: 2 });
    expect(tiersOf(check(ticket, draws))).toEqual(['4', '4+B']);
  });

  it('pays every winning line, identical ones too, and the add-on', () => {
    const three = [4, 9, 17, 1, 2, 3];
    const addOns = [{ gameCode: 'ENCORE', digits: '0068130', played: true }];
    const result = check(sixTicket([three, three, [4, 9, 12, 1, 2, 3]], { addOns }), [
      sixDraw(),
      { gameCode: 'ENCORE', date: SATURDAY, digits: '5555530' },
    ]);
    expect(result.prizes).toHaveLength(4);
    expect(result.cashCents).toBe(1000 + 1000 + 500 + 500);
  });

  it('divides a divided prize between two identical lines', () => {
    const { numbers } = sixDraw();
    expect(check(sixTicket([numbers, numbers]), [sixDraw()]).cashCents).toBe(500_000_000);
  });

  it('says when only part of a play was entered', () => {
    expect(check(maxTicket([LOSING_SEVEN]), [maxDraw()])).toMatchObject({
      verdict: 'noPrize',
      partialPlay: { linesEntered: 1, linesMissing: 3 },
    });
    expect(check(maxTicket(Array(4).fill(LOSING_SEVEN)), [maxDraw()]).partialPlay).toBeUndefined();
  });
});

describe('Daily Grand', () => {
  it.each([
    [[1, 2, 3, 5, 6], 4, ['0+G']],
    [[4, 1, 2, 3, 5], 4, ['1+G']],
    [[4, 9, 1, 2, 3], 1, []],
    [[4, 9, 17, 1, 2], 1, ['3']],
  ])('%j with Grand Number %i wins %j', (line, grandNumber, tiers) => {
    expect(tiersOf(check(grandTicket(line, grandNumber), [grandDraw()]))).toEqual(tiers);
  });

  it('keeps an annuity out of the cash total, until several winners divide the lump sum', () => {
    const ticket = grandTicket(grandDraw().numbers, 4);
    expect(check(ticket, [grandDraw()])).toMatchObject({
      cashCents: 0,
      prizes: [{ value: { kind: 'annuity', per: 'day' } }],
    });
    const prizes = [{ tierKey: '5+G', winners: 2, amount: 3_500_000 }];
    expect(check(ticket, [grandDraw({ prizes })]).cashCents).toBe(350_000_000);
  });

  it('cannot call a line without its Grand Number a loss', () => {
    const result = check(grandTicket([1, 2, 3, 5, 6], 1, { grandNumbers: undefined }), [grandDraw()]);
    expect(result).toMatchObject({
      verdict: 'unverified',
      unchecked: [{ field: { field: 'grandNumbers', index: 0 }, step: 'editTicket' }],
    });
  });

  it('plays all seven Grand Numbers of a combination', () => {
    const ticket = grandTicket([4, 9, 17, 1, 2], EVERY_GRAND_NUMBER, { combination: true });
    expect(check(ticket, [grandDraw()]).cashCents).toBe(10_000 + 6 * 2000);
  });
});

describe('combinations', () => {
  const tally = (result) =>
    tiersOf(result).reduce((counts, key) => Object.assign(counts, { [key]: (counts[key] ?? 0) + 1 }), {});
  const combination = (row, plays) =>
    sixTicket([row], { combination: true, raffleNumbers: losingRaffleNumbers(plays) });

  it('pays each line inside a row of seven', () => {
    const result = check(combination([4, 9, 17, 1, 2, 3, 5], 7), [sixDraw()]);
    expect(tally(result)).toEqual({ 3: 4, 2: 3 });
    expect(result.draws[0].lines[0]).toMatchObject({ matched: [4, 9, 17], tierKey: '3' });
  });

  it('completes a row of five with every other number', () => {
    expect(tally(check(combination([4, 1, 2, 3, 5], 44), [sixDraw()]))).toEqual({ 2: 5 });
    expect(tally(check(combination([4, 9, 17, 23, 31], 44), [sixDraw()]))).toEqual({ 6: 1, '5+B': 1, 5: 42 });
  });

  it('needs a Gold Ball number for each line', () => {
    expect(check(combination([1, 2, 3, 5, 6, 7, 8], 7), [sixDraw()]).verdict).toBe('noPrize');
    expect(gapsOf(check(combination([1, 2, 3, 5, 6, 7, 8], 6), [sixDraw()]))).toEqual([
      'goldBall fieldMissing',
    ]);
  });
});

describe('published tables', () => {
  const won = (line, prizes) => check(sixTicket([line]), [sixDraw({ prizes })]);

  it('beat the built-in amount', () => {
    expect(won([4, 9, 17, 1, 2, 3], [{ tierKey: '3', winners: 9, amount: 12 }]).cashCents).toBe(1200);
    expect(won([4, 9, 17, 23, 2, 3], [{ tierKey: '4', winners: 9, amount: 60.8 }])).toMatchObject({
      cashCents: 6080,
      amountPending: false,
    });
  });

  it('leave a fixed tier its amount where they list no winner or no row', () => {
    expect(won(sixDraw().numbers, [{ tierKey: '6', winners: 0 }]).cashCents).toBe(500_000_000);
    expect(won([4, 9, 17, 1, 2, 3], [{ tierKey: '6', winners: 0 }]).cashCents).toBe(1000);
  });

  it('never give an unwon pool as a share', () => {
    const result = won([4, 9, 17, 23, 31, 12], [{ tierKey: '5+B', winners: 0, amount: 160_000 }]);
    expect(result).toMatchObject({ verdict: 'won', cashCents: 0, amountPending: true });
  });

  it('are laid over the built-in table for display', () => {
    const rows = prizeTable(
      'L649',
      SATURDAY,
      sixDraw({ prizes: [{ tierKey: '4', winners: 7, amount: 50 }] }),
    );
    expect(rows.map(({ key }) => key)).toEqual(['6', '5+B', '5', '4', '3', '2+B', '2']);
    expect(rows[3]).toMatchObject({ winners: 7, prize: { kind: 'cash', cents: 5000 } });
  });
});

describe('rules that are not fully known', () => {
  const two = [4, 9, 1, 2, 3, 5];
  const bc49 = (line, fields) => check(regionalTicket('BC49', 'BC', [line]), [regionalDraw('BC49', fields)]);

  it('makes BC/49 3/6 a win with the amount to be confirmed', () => {
    expect(bc49([4, 9, 17, 1, 2, 3])).toMatchObject({ verdict: 'won', cashCents: 0, amountPending: true });
  });

  it("leaves plain 2/6 on BC/49 unverified until that draw's own table settles it", () => {
    expect(bc49(two)).toMatchObject({
      verdict: 'unverified',
      unchecked: [{ cause: 'ruleUnknown', step: 'askRetailer' }],
    });
    const lowest = { tierKey: '2+B', winners: 1, amount: 5 };
    expect(bc49(two, { prizes: [lowest] }).verdict).toBe('noPrize');
    expect(bc49(two, { prizes: [lowest, { tierKey: '2', freePlay: true }] }).freePlays).toBe(1);
    expect(bc49(two, { prizes: [{ tierKey: '6', winners: 0 }] }).verdict).toBe('unverified');
    expect(bc49([4, 1, 2, 3, 5, 6]).verdict).toBe('noPrize');
  });

  it('knows that 2/6 pays nothing on Québec 49', () => {
    expect(check(regionalTicket('QC49', 'QC', [two]), [regionalDraw('QC49')]).verdict).toBe('noPrize');
  });

  it('calls no Québec Max line a loss in the new format without its table and sets', () => {
    const ticket = regionalTicket('QCMAX', 'QC', [LOSING_SEVEN], { firstDrawDate: FRIDAY });
    const draw = regionalDraw('QCMAX', { date: FRIDAY, numbers: maxDraw().numbers });
    const prizes = [{ tierKey: '3', freePlay: true }];
    expect(gapsOf(check(ticket, [{ ...draw, extraSets: [] }]))).toEqual(['main ruleUnknown']);
    expect(gapsOf(check(ticket, [{ ...draw, prizes }]))).toEqual(['extraSets sideDrawMissing']);
    expect(check(ticket, [{ ...draw, prizes, extraSets: [] }]).verdict).toBe('noPrize');
  });
});

describe('a missing bonus', () => {
  const withoutBonus = (gameCode, region, line) =>
    check(regionalTicket(gameCode, region, [line]), [regionalDraw(gameCode, { bonus: undefined })]);

  it('is no reason to doubt a line that it could not change', () => {
    expect(withoutBonus('W649', 'WEST', [4, 1, 2, 3, 5, 6]).verdict).toBe('noPrize');
    expect(withoutBonus('W649', 'WEST', [4, 9, 17, 1, 2, 3])).toMatchObject({
      cashCents: 1000,
      unchecked: [],
    });
  });

  it('leaves the lower prize, and says that it could rise', () => {
    expect(withoutBonus('W649', 'WEST', [4, 9, 1, 2, 3, 5])).toMatchObject({
      verdict: 'won',
      prizes: [{ tierKey: '2', atLeast: true }],
      unchecked: [{ cause: 'bonusMissing' }],
    });
  });

  it('makes a line unverified where it alone decides', () => {
    expect(withoutBonus('QC49', 'QC', [4, 9, 1, 2, 3, 5]).verdict).toBe('unverified');
    expect(check(grandTicket([1, 2, 3, 5, 6], 1), [grandDraw({ bonus: undefined })]).verdict).toBe(
      'unverified',
    );
  });
});
