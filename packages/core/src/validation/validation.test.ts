import fc from 'fast-check';
import {
  check,
  grandDraw,
  grandTicket,
  LOSING_SEVEN,
  LOSING_SIX,
  maxDraw,
  maxTicket,
  regionalTicket,
  SATURDAY,
  sixDraw,
  sixTicket,
} from '../../test/tickets.ts';
import { missingDrawParts, validateDraw, validateTicket } from '../index.ts';

const six = (fields) => sixTicket([LOSING_SIX], fields);
const WITH_52 = [1, 2, 3, 4, 5, 6, 52];

describe('tickets', () => {
  it.each([
    [
      'eight numbers on an ordinary line',
      maxTicket([[...LOSING_SEVEN, 9]]),
      { code: 'wrongCount', field: 'lines', index: 0, values: { expected: 7, actual: 8 } },
    ],
    [
      '52 before it existed',
      maxTicket([WITH_52], { firstDrawDate: '2026-04-10' }),
      { code: 'outOfRange', values: { max: 50 } },
    ],
    ['52 on Western Max', maxTicket([WITH_52], { gameCode: 'WMAX', region: 'WEST' }), { code: 'outOfRange' }],
    [
      'a doubled number',
      sixTicket([[11, 11, 17, 20, 30, 40]]),
      { code: 'repeatedNumber', values: { number: 11 } },
    ],
    ['a fraction', sixTicket([[1.5, 11, 17, 20, 30, 40]]), { code: 'outOfRange' }],
    [
      'a Sunday',
      six({ firstDrawDate: '2026-05-10' }),
      { code: 'notADrawDay', values: { next: '2026-05-13' } },
    ],
    ['an ambiguous date', six({ firstDrawDate: '02/01/27' }), { code: 'notADate' }],
    ['105 draws', six({ drawCount: 105 }), { code: 'outOfRange', field: 'drawCount' }],
    ['no lines', six({ lines: [] }), { code: 'missing', field: 'lines' }],
    [
      'too many lines',
      six({ lines: Array(201).fill(LOSING_SIX) }),
      { code: 'tooMany', values: { max: 200 } },
    ],
    [
      'a ten-number combination',
      sixTicket([[1, 2, 3, 4, 5, 6, 7, 8, 9, 10]], { combination: true }),
      { code: 'wrongCombinationSize' },
    ],
    [
      "another region's game",
      regionalTicket('BC49', 'ON', [LOSING_SIX]),
      { code: 'notSoldInRegion', field: 'region' },
    ],
    [
      "another region's add-on",
      six({ addOns: [{ gameCode: 'WEXTRA', digits: '1234567', played: true }] }),
      { code: 'notSoldInRegion', field: 'addOns' },
    ],
    [
      'Twist on 6/49',
      six({ region: 'ATL', addOns: [{ gameCode: 'TWIST', numbers: LOSING_SEVEN, played: true }] }),
      { code: 'notForThisGame' },
    ],
    [
      'an eight-digit Encore',
      six({ addOns: [{ gameCode: 'ENCORE', digits: '00681300', played: true }] }),
      { code: 'wrongDigits', values: { expected: 7 } },
    ],
    [
      'an add-on neither played nor not',
      six({ addOns: [{ gameCode: 'ENCORE', digits: '0068130' }] }),
      { code: 'malformed', field: 'addOns', index: 0 },
    ],
    ['a short Gold Ball number', six({ raffleNumbers: ['1234567-01'] }), { code: 'badRaffleNumber' }],
    ['Grand Number 8', grandTicket([1, 2, 3, 4, 5], 8), { code: 'outOfRange', field: 'grandNumbers' }],
    ['Grand Number 0 outside a combination', grandTicket([1, 2, 3, 4, 5], 0), { code: 'outOfRange' }],
  ])('refuses %s', (_, ticket, error) => {
    expect(validateTicket(ticket).errors).toMatchObject([error]);
  });

  it.each([
    ['52 from its first draw', maxTicket([WITH_52], { firstDrawDate: '2026-04-14' })],
    ['no Gold Ball numbers', six({ raffleNumbers: undefined })],
    ['a Grand Number that repeats a main number', grandTicket([1, 2, 3, 4, 5], 5)],
    [
      'TAG and Twist together',
      maxTicket([LOSING_SEVEN], {
        region: 'ATL',
        addOns: [
          { gameCode: 'TAG', digits: '012345', played: true },
          { gameCode: 'TWIST', numbers: WITH_52, played: true },
        ],
      }),
    ],
  ])('takes %s', (_, ticket) => {
    expect(validateTicket(ticket)).toEqual({ valid: true, ticket, errors: [] });
  });

  it('gives padded numbers the same match', () => {
    const { ticket } = validateTicket(sixTicket([['04', '09', '17', '23', '31', '45']]));
    expect(check(ticket, [sixDraw()]).prizes[0].tierKey).toBe('6');
  });

  it('answers anything with errors, and never throws', () => {
    const field = fc.constantFrom('gameCode', 'firstDrawDate', 'lines', 'addOns');
    fc.assert(
      fc.property(fc.jsonValue(), field, (value, name) => {
        expect(validateTicket(value).valid).toBe(false);
        const { valid, errors } = validateTicket(six({ [name]: value }));
        expect(valid).toBe(errors.length === 0);
      }),
      { seed: 1 },
    );
  });
});

describe('draws', () => {
  it.each([
    [sixDraw({ date: '06/01//2027' }), 'date'],
    [sixDraw({ date: '2026-05-10' }), 'date'],
    [sixDraw({ bonus: 4 }), 'bonus'],
    [sixDraw({ numbers: [0, 0, 0, 0, 0, 0] }), 'numbers'],
    [sixDraw({ goldBallNumber: '1234567801' }), 'goldBallNumber'],
    [maxDraw({ date: '2026-04-10', numbers: WITH_52 }), 'numbers'],
    [maxDraw({ date: '2026-04-10', maxplus: [LOSING_SEVEN] }), 'maxplus'],
    [maxDraw({ maxmillions: [LOSING_SIX] }), 'maxmillions'],
    [grandDraw({ bonus: 8 }), 'bonus'],
    [{ gameCode: 'ENCORE', date: SATURDAY, digits: '68130' }, 'digits'],
    [{ gameCode: 'ENCORE', date: SATURDAY, digits: 68130 }, 'digits'],
  ])('refuses case %#', (draw, field) => {
    expect(validateDraw(draw).errors).toMatchObject([{ field }]);
  });

  it('takes a partial draw, drops other fields, and names what is missing', () => {
    const { draw } = validateDraw({
      gameCode: 'L649',
      date: SATURDAY,
      numbers: [],
      sources: 2,
      enteredByPlayer: true,
    });
    expect(draw).toEqual({ gameCode: 'L649', date: SATURDAY, numbers: [] });
    expect(missingDrawParts(draw)).toEqual(['numbers', 'bonus', 'goldBallNumber', 'guaranteedNumbers']);
  });
});
