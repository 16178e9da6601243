import {
  check,
  FRIDAY,
  gapsOf,
  grandDraw,
  grandTicket,
  LOSING_SEVEN,
  LOSING_SIX,
  maxDraw,
  maxTicket,
  regionalDraw,
  regionalTicket,
  sixDraw,
  sixTicket,
  tiersOf,
} from '../../test/tickets.ts';

describe('sets', () => {
  const ticket = maxTicket([[...LOSING_SEVEN].reverse()]);

  it.each([
    ['maxmillions', 100_000_000],
    ['maxplus', 10_000_000],
    ['unlabelledSets', 0],
  ])('pays a set in %s its own amount and no more', (part, cashCents) => {
    expect(check(ticket, [maxDraw({ [part]: [LOSING_SEVEN] })])).toMatchObject({
      verdict: 'won',
      cashCents,
      prizes: [{ part }],
    });
  });

  it('pays nothing for six of seven', () => {
    expect(check(ticket, [maxDraw({ maxmillions: [[1, 2, 3, 5, 6, 7, 10]] })]).verdict).toBe('noPrize');
  });

  it('pays the published share', () => {
    const sidePrizes = [{ numbers: LOSING_SEVEN, winners: 2, amount: 500_000 }];
    expect(check(ticket, [maxDraw({ maxmillions: [LOSING_SEVEN], sidePrizes })]).prizes[0].value).toEqual({
      kind: 'cash',
      cents: 50_000_000,
    });
  });

  it('lets one line win the main draw and a set', () => {
    const line = [4, 9, 17, 1, 2, 3, 5];
    expect(tiersOf(check(maxTicket([line]), [maxDraw({ maxplus: [line] })]))).toEqual(['3', 'maxplus']);
  });

  it('tells "not known" from "none drawn"', () => {
    expect(gapsOf(check(ticket, [maxDraw({ maxplus: undefined })]))).toEqual(['maxplus sideDrawMissing']);
    expect(gapsOf(check(grandTicket([1, 2, 3, 5, 6], 1), [grandDraw({ bonusDraws: undefined })]))).toEqual([
      'bonusDraws sideDrawMissing',
    ]);
  });

  it('expects no MAXPLUS before it began', () => {
    const date = '2026-04-10';
    expect(check({ ...ticket, firstDrawDate: date }, [maxDraw({ date, maxplus: undefined })]).verdict).toBe(
      'noPrize',
    );
  });

  it('needs all 14 sets of Western Max', () => {
    const western = regionalTicket('WMAX', 'WEST', [LOSING_SEVEN], { firstDrawDate: FRIDAY });
    const sets = Array.from({ length: 14 }, (_, index) => [10, 11, 12, 13, 14, 15, 20 + index]);
    const draw = (extraSets) => regionalDraw('WMAX', { date: FRIDAY, numbers: maxDraw().numbers, extraSets });
    expect(check(western, [draw(sets)]).verdict).toBe('noPrize');
    expect(check(western, [draw(sets.slice(1))]).verdict).toBe('unverified');
    expect(check(western, [draw([...sets.slice(1), LOSING_SEVEN])]).cashCents).toBe(100_000_000);
  });
});

describe('issued numbers', () => {
  const holding = (...raffleNumbers) => sixTicket([LOSING_SIX], { raffleNumbers });

  it.each([
    [{ goldBall: 'white', goldBallJackpot: 32_000_000 }, 100_000_000],
    [{ goldBall: 'gold', goldBallJackpot: 32_000_000 }, 3_200_000_000],
    [{ goldBall: 'gold', goldBallPrize: 68_000_000 }, 6_800_000_000],
    [{ goldBall: 'gold' }, 0],
    [{ goldBall: undefined }, 0],
  ])('the Gold Ball number wins with %j', (fields, cashCents) => {
    expect(check(holding('01234567-01'), [sixDraw(fields)])).toMatchObject({ verdict: 'won', cashCents });
  });

  it('needs all ten digits', () => {
    expect(check(holding('01234567-02'), [sixDraw()]).verdict).toBe('noPrize');
  });

  it('leaves the draw unchecked with too few numbers, a repeated one counting once', () => {
    expect(check(holding(), [sixDraw()]).unchecked).toMatchObject([
      { part: 'goldBall', step: 'editTicket', field: { field: 'raffleNumbers' } },
    ]);
    const repeated = sixTicket([LOSING_SIX, LOSING_SIX], { raffleNumbers: ['11111111-01', '11111111-01'] });
    expect(check(repeated, [sixDraw()]).verdict).toBe('unverified');
  });

  it('finds a Super Draw number, and gives only a published amount', () => {
    const draw = sixDraw({ guaranteedNumbers: ['22222222-01'] });
    expect(check(holding('22222222-01'), [draw])).toMatchObject({
      cashCents: 0,
      prizes: [{ part: 'superDraw' }],
    });
    const sidePrizes = [{ raffleNumber: '22222222-01', amount: 40_000 }];
    expect(check(holding('22222222-01'), [{ ...draw, sidePrizes }]).cashCents).toBe(4_000_000);
    expect(gapsOf(check(holding('33333333-01'), [sixDraw({ guaranteedNumbers: undefined })]))).toEqual([
      'superDraw sideDrawMissing',
    ]);
  });

  it('pays the guaranteed prizes of the old 6/49 and of Atlantic 49', () => {
    const date = '2020-01-04';
    const old = regionalDraw('L649', { date, guaranteedNumbers: ['22222222-01'] });
    expect(check({ ...holding('22222222-01'), firstDrawDate: date }, [old]).cashCents).toBe(100_000_000);
    const atlantic = (raffleNumbers) =>
      check(regionalTicket('ATL49', 'ATL', [LOSING_SIX], { raffleNumbers }), [
        regionalDraw('ATL49', { guaranteedNumbers: ['A1234567-01'] }),
      ]);
    expect(atlantic(['A1234567-01']).cashCents).toBe(2_564_900);
    expect(atlantic(['A1234567-02']).verdict).toBe('noPrize');
    expect(gapsOf(atlantic([]))).toEqual(['guaranteed fieldMissing']);
  });
});
