import {
  check,
  gapsOf,
  LOSING_SIX,
  lookupOf,
  NOW,
  SATURDAY,
  sixDraw,
  sixTicket,
} from '../../test/tickets.ts';
import { checkTicket, drawKeysOf, withOwnDraws } from '../index.ts';

const THREE = [4, 9, 17, 1, 2, 3];
const losing = sixTicket([LOSING_SIX]);
const encore = [{ gameCode: 'ENCORE', digits: '0068130', played: true }];

describe('a draw that is not stored', () => {
  it.each([
    ['2026-05-10T02:29:59Z', 'awaitingDraw', 'draw'],
    ['2026-05-10T02:30:00Z', 'awaitingDraw', 'results'],
    ['2026-05-10T15:59:59Z', 'awaitingDraw', 'results'],
    ['2026-05-10T16:00:00Z', 'unverified', undefined],
  ])('at %s is %s', (instant, verdict, what) => {
    const result = check(losing, [], new Date(instant));
    expect([result.verdict, result.awaiting?.what]).toEqual([verdict, what]);
  });

  it("is never replaced by another date's draw", () => {
    expect(gapsOf(check(sixTicket([THREE]), [sixDraw({ date: '2026-05-02' })]))).toEqual([
      'main drawMissing',
    ]);
  });

  it('is named, between two that are', () => {
    const result = check({ ...losing, drawCount: 3 }, [sixDraw(), sixDraw({ date: '2026-05-16' })]);
    expect(result.draws.map(({ verdict }) => verdict)).toEqual(['noPrize', 'unverified', 'noPrize']);
    expect(result).toMatchObject({
      verdict: 'unverified',
      unchecked: [{ date: '2026-05-13', cause: 'drawMissing' }],
    });
  });

  it('fails the check when the look-up fails', () => {
    const broken = () => {
      throw new Error('disk');
    };
    expect(() => checkTicket(losing, broken, NOW)).toThrow('disk');
  });
});

describe('on draw night', () => {
  const night = new Date('2026-05-10T03:00:00Z');

  it.each([
    ['no numbers', { numbers: [] }],
    ['no bonus', { bonus: undefined }],
    ['no Super Draw list', { guaranteedNumbers: undefined }],
  ])('a draw with %s is still to come', (_, fields) => {
    expect(check(losing, [sixDraw(fields)], night)).toMatchObject({
      verdict: 'awaitingDraw',
      awaiting: { what: 'results' },
      unchecked: [],
    });
  });

  it('shows a win at once, and a loss once every part is in', () => {
    expect(check(sixTicket([THREE]), [sixDraw({ goldBallNumber: undefined })], night)).toMatchObject({
      verdict: 'won',
      awaiting: { date: SATURDAY },
    });
    expect(check(losing, [sixDraw()], night).verdict).toBe('noPrize');
    const waiting = check({ ...losing, addOns: encore }, [sixDraw()], night);
    expect([waiting.verdict, waiting.draws[0].addOns[0].status]).toEqual(['awaitingDraw', 'awaiting']);
  });

  it('asks for Gold Ball numbers only once there is a result to compare', () => {
    const bare = { ...losing, raffleNumbers: [] };
    expect(check(bare, [], night).verdict).toBe('awaitingDraw');
    expect(check(bare, [sixDraw()], night).verdict).toBe('unverified');
  });

  it('puts an unverified past draw ahead of one to come', () => {
    expect(check({ ...losing, firstDrawDate: '2026-05-06', drawCount: 3 }, [sixDraw()], night).verdict).toBe(
      'unverified',
    );
  });
});

it('settles no ticket on a disputed draw', () => {
  for (const line of [THREE, LOSING_SIX]) {
    expect(check(sixTicket([line]), [sixDraw({ disputed: true })])).toMatchObject({
      verdict: 'unverified',
      prizes: [],
      unchecked: [{ cause: 'disputed' }],
    });
  }
});

it('follows a corrected draw', () => {
  expect(check(losing, [sixDraw()]).verdict).toBe('noPrize');
  expect(check(losing, [sixDraw({ numbers: [1, 2, 3, 23, 31, 45] })]).cashCents).toBe(1000);
});

it('gives each draw its own year, and still counts an expired prize', () => {
  const ticket = sixTicket([THREE], { drawCount: 2 });
  const draws = [sixDraw(), sixDraw({ date: '2026-05-13' })];
  const at = (instant) => check(ticket, draws, new Date(instant));
  expect(at('2027-05-10T03:59:00Z')).toMatchObject({ claimBy: '2027-05-09', expired: false });
  expect(at('2027-05-10T04:00:00Z')).toMatchObject({
    claimBy: '2027-05-13',
    expired: false,
    prizes: [{ expired: true }, { expired: false }],
  });
  expect(at('2027-06-01T00:00:00Z')).toMatchObject({ verdict: 'won', cashCents: 2000, expired: true });
});

it('lists the draws of a 104-draw ticket and of its played add-ons', () => {
  const keys = drawKeysOf({
    ...losing,
    drawCount: 104,
    addOns: [...encore, ...encore, { gameCode: 'TAG', played: false }],
  });
  expect(keys).toHaveLength(208);
  expect(keys.at(-1)).toEqual({ gameCode: 'ENCORE', date: '2027-05-05' });
});

describe('a draft', () => {
  it.each(['gameCode', 'firstDrawDate', 'drawCount', 'lines'])('without %s is unverified', (field) => {
    const result = check({ ...losing, [field]: undefined }, [sixDraw()]);
    expect(result).toMatchObject({
      verdict: 'unverified',
      unchecked: [{ cause: 'fieldMissing', step: 'editTicket', field: { field } }],
    });
  });

  it('dated between draws is checked against none', () => {
    expect(check(sixTicket([THREE], { firstDrawDate: '2026-05-08' }), [sixDraw()])).toMatchObject({
      verdict: 'unverified',
      draws: [],
    });
  });

  it('has its sound lines checked, and a line with a doubled number left alone', () => {
    const result = check(sixTicket([[4, 4, 9, 17, 23, 31], THREE]), [sixDraw()]);
    expect(result).toMatchObject({
      cashCents: 1000,
      unchecked: [{ cause: 'fieldInvalid', field: { field: 'lines', index: 0 } }],
    });
  });
});

describe('settling a ticket', () => {
  const withOwn = (ticket, official, own) => checkTicket(ticket, withOwnDraws(lookupOf(official), own), NOW);

  it("takes the player's results where official ones are missing or disputed, and says so", () => {
    const ticket = { ...losing, addOns: encore };
    const result = withOwn(ticket, [sixDraw()], [{ gameCode: 'ENCORE', date: SATURDAY, digits: '9999990' }]);
    expect(result).toMatchObject({ cashCents: 200, draws: [{ usesOwnResults: true }] });
    expect(withOwn(losing, [sixDraw({ disputed: true })], [sixDraw()]).verdict).toBe('noPrize');
  });

  it('lets official numbers beat typed ones', () => {
    const typed = [sixDraw({ numbers: [40, 41, 42, 43, 44, 45] })];
    expect(withOwn(sixTicket([THREE]), [sixDraw()], typed)).toMatchObject({
      verdict: 'won',
      draws: [{ usesOwnResults: false }],
    });
    expect(withOwn(sixTicket([THREE]), [sixDraw({ guaranteedNumbers: undefined })], typed)).toMatchObject({
      verdict: 'won',
      unchecked: [],
    });
  });

  it("takes a retailer's answer for the draws held before it, and no later one", () => {
    const retailer = { checkedOn: '2026-05-11', outcome: 'noPrize' };
    expect(check(losing, [], NOW, retailer)).toMatchObject({ verdict: 'noPrize', retailer });
    expect(check({ ...losing, drawCount: 2 }, [], NOW, retailer).unchecked).toMatchObject([
      { date: '2026-05-13' },
    ]);
  });

  it("adds later wins to a retailer's amount, and keeps a win that the player marked as a loss", () => {
    const ticket = sixTicket([THREE], { drawCount: 2 });
    const draws = [sixDraw(), sixDraw({ date: '2026-05-13' })];
    expect(
      check(ticket, draws, NOW, { checkedOn: '2026-05-11', outcome: 'won', cashCents: 1200 }).cashCents,
    ).toBe(2200);
    expect(check(ticket, draws, NOW, { checkedOn: '2026-06-01', outcome: 'noPrize' }).verdict).toBe('won');
    expect(check(losing, [], NOW, { checkedOn: '2026-06-01', outcome: 'won' })).toMatchObject({
      verdict: 'won',
      amountPending: true,
    });
  });
});
