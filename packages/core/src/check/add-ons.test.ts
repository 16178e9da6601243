import { check, FRIDAY, gapsOf, LOSING_SEVEN, maxDraw, maxTicket, tiersOf } from '../../test/tickets.ts';
import { GAMES } from '../index.ts';

function checkAddOns(gameCode, entries, result, host = maxDraw()) {
  const addOns = entries.map((entry) => ({ gameCode, played: true, ...entry }));
  const ticket = maxTicket([LOSING_SEVEN], {
    region: GAMES[gameCode].regions[0],
    firstDrawDate: host.date,
    addOns,
  });
  return check(ticket, [host, ...(result ? [{ gameCode, date: host.date, ...result }] : [])]);
}

describe('digit games', () => {
  it.each([
    ['ENCORE', '0068130', 100_000_000, ['XXXXXXX']],
    ['ENCORE', '9068130', 10_000_000, ['_XXXXXX']],
    ['ENCORE', '0068139', 1_000_000, ['XXXXXX_']],
    ['ENCORE', '0068190', 50_200, ['XXXXX_X']],
    ['ENCORE', '0098130', 10_500, ['XX_XXXX']],
    ['ENCORE', '0999990', 200, ['______X']],
    ['ENCORE', '0968139', 0, []],
    ['QCEXTRA', '0069930', 2500, ['last2', 'first3']],
    ['QCEXTRA', '0068130', 100_000_000, ['last7']],
    ['WEXTRA', '0068139', 0, []],
    ['WEXTRA', '0069130', 5000, ['last3']],
  ])('%s %s against 0068130 pays %i cents', (gameCode, digits, cashCents, tiers) => {
    const result = checkAddOns(gameCode, [{ digits }], { digits: '0068130' });
    expect([result.cashCents, tiersOf(result)]).toEqual([cashCents, tiers]);
  });

  it('checks every entry of TAG', () => {
    const result = checkAddOns('TAG', [{ digits: '999994' }, { digits: '999999' }, { digits: '999604' }], {
      digits: '173604',
    });
    expect(result.prizes.map(({ addOnIndex }) => addOnIndex)).toEqual([0, 2]);
    expect(result.cashCents).toBe(2200);
  });

  it('pays nothing for an entry that was printed but not played, and needs no result for it', () => {
    const entry = { digits: '0068130', played: false };
    expect(checkAddOns('ENCORE', [entry], { digits: '0068130' }).verdict).toBe('noPrize');
    expect(checkAddOns('BCEXTRA', [{ numbers: [18, 42, 67, 93], played: false }]).verdict).toBe('noPrize');
  });

  it('says that the main draw lost and the add-on went unchecked', () => {
    const result = checkAddOns('ENCORE', [{ digits: '0068130' }]);
    expect(result.unchecked).toEqual([
      { part: 'addOn', gameCode: 'ENCORE', date: FRIDAY, cause: 'drawMissing', step: 'enterResults' },
    ]);
    expect(result.draws[0].lines).toHaveLength(1);
  });

  it('does not settle on a disputed result or an eight-digit entry', () => {
    expect(
      gapsOf(checkAddOns('ENCORE', [{ digits: '0068130' }], { digits: '0068130', disputed: true })),
    ).toEqual(['addOn disputed']);
    expect(gapsOf(checkAddOns('ENCORE', [{ digits: '00068130' }], { digits: '0068130' }))).toEqual([
      'addOn fieldInvalid',
    ]);
  });
});

describe('number games', () => {
  it.each([
    [[93, 67, 42, 18], 'won', 50_000_000],
    [[18, 1, 2, 3], 'won', 0],
    [[1, 2, 3, 4], 'noPrize', 0],
  ])('BC Extra %j is %s', (numbers, verdict, cashCents) => {
    expect(checkAddOns('BCEXTRA', [{ numbers }], { numbers: [18, 42, 67, 93] })).toMatchObject({
      verdict,
      cashCents,
    });
  });

  it.each([
    [[4, 9, 17, 12, 1, 2, 3], 'won', 500],
    [[4, 9, 17, 1, 2, 3, 5], 'unverified', 0],
    [[4, 12, 1, 2, 3, 5, 6], 'unverified', 0],
    [[4, 1, 2, 3, 5, 6, 7], 'noPrize', 0],
  ])("Twist %j against all eight of its host's numbers is %s", (numbers, verdict, cashCents) => {
    expect(checkAddOns('TWIST', [{ numbers }], undefined, maxDraw({ date: '2026-01-16' }))).toMatchObject({
      verdict,
      cashCents,
    });
  });

  it("takes Twist's own table, and doubts it without the host's bonus", () => {
    const table = { prizes: [{ tierKey: '3', winners: 9, amount: 2 }] };
    expect(checkAddOns('TWIST', [{ numbers: [4, 9, 17, 1, 2, 3, 5] }], table).cashCents).toBe(200);
    expect(checkAddOns('TWIST', [{ numbers: [4, 9, 1, 2, 3, 5, 6] }], table).verdict).toBe('noPrize');
    expect(
      gapsOf(
        checkAddOns('TWIST', [{ numbers: [4, 9, 1, 2, 3, 5, 6] }], table, maxDraw({ bonus: undefined })),
      ),
    ).toEqual(['addOn bonusMissing']);
  });
});
