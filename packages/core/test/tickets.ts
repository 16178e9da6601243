import { checkTicket } from '../src/index.ts';

/** Long after every made-up draw below, and before any of their prizes expire. */
export const NOW = new Date('2026-12-01T17:00:00Z');

export const lookupOf = (draws) => (gameCode, date) =>
  draws.find((draw) => draw.gameCode === gameCode && draw.date === date);

export const check = (ticket, draws, now = NOW, retailer = undefined) =>
  checkTicket(ticket, lookupOf(draws), now, retailer);

export const SATURDAY = '2026-05-09';
export const FRIDAY = '2026-05-08';
export const THURSDAY = '2026-05-07';

export const LOSING_SIX = [1, 2, 3, 5, 6, 7];
export const LOSING_SEVEN = [1, 2, 3, 5, 6, 7, 8];

export const sixDraw = (fields = {}) => ({
  gameCode: 'L649',
  date: SATURDAY,
  numbers: [4, 9, 17, 23, 31, 45],
  bonus: 12,
  goldBall: 'white',
  goldBallNumber: '01234567-01',
  guaranteedNumbers: [],
  ...fields,
});

export const regionalDraw = (gameCode, fields = {}) => ({
  gameCode,
  date: SATURDAY,
  numbers: [4, 9, 17, 23, 31, 45],
  bonus: 12,
  ...fields,
});

export const maxDraw = (fields = {}) => ({
  gameCode: 'LMAX',
  date: FRIDAY,
  numbers: [4, 9, 17, 23, 31, 45, 50],
  bonus: 12,
  maxmillions: [],
  maxplus: [],
  ...fields,
});

export const grandDraw = (fields = {}) => ({
  gameCode: 'DGRAND',
  date: THURSDAY,
  numbers: [4, 9, 17, 23, 31],
  bonus: 4,
  bonusDraws: [],
  ...fields,
});

export const losingRaffleNumbers = (count) =>
  Array.from({ length: count }, (_, index) => `99999999-${String(index + 1).padStart(2, '0')}`);

export const sixTicket = (lines, fields = {}) => ({
  gameCode: 'L649',
  region: 'ON',
  firstDrawDate: SATURDAY,
  drawCount: 1,
  lines,
  raffleNumbers: losingRaffleNumbers(lines.length),
  ...fields,
});

export const regionalTicket = (gameCode, region, lines, fields = {}) =>
  sixTicket(lines, { gameCode, region, raffleNumbers: undefined, ...fields });

export const maxTicket = (lines, fields = {}) =>
  regionalTicket('LMAX', 'ON', lines, { firstDrawDate: FRIDAY, ...fields });

export const grandTicket = (line, grandNumber, fields = {}) =>
  regionalTicket('DGRAND', 'ON', [line], { firstDrawDate: THURSDAY, grandNumbers: [grandNumber], ...fields });

export const tiersOf = (result) => result.prizes.map((prize) => prize.tierKey);

export const gapsOf = (result) => result.unchecked.map(({ part, cause }) => `${part} ${cause}`);
