import fc from 'fast-check';
import {
  addDays,
  addOnsOf,
  drawDayOnOrAfter,
  eraOf,
  GAMES,
  MAIN_GAME_CODES,
  oneTo,
  ticketDrawDays,
} from '../src/index.ts';

export const setOf = (size, pool) => fc.shuffledSubarray(pool, { minLength: size, maxLength: size });

// Small pools, so that lines, sets and numbers meet often.
const POOL = oneTo(22);
const digits = (count) =>
  fc.string({ unit: fc.constantFrom('0', '1', '2', '3'), minLength: count, maxLength: count });
const raffleNumber = (prefix) =>
  fc.integer({ min: 1, max: 9 }).map((suffix) => `${prefix || '0'}1234567-0${suffix}`);

/** A whole table, in which any of the doubtful tiers may pay. */
function table(era) {
  const mayBeLeftOut = era.tiers.filter(
    ({ key, prize }) => prize.kind === 'doubtful' && !(era.tiersUnknown && key === '3'),
  );
  return fc
    .subarray(mayBeLeftOut)
    .map((unpaid) =>
      era.tiers
        .filter((tier) => !unpaid.includes(tier))
        .map(({ key }) => ({ tierKey: key, winners: 3, amount: 7 })),
    );
}

/** A complete draw, whose side draws sometimes hold one of `lines`. */
export function mainDraw(gameCode, date, lines = []) {
  const era = eraOf(gameCode, date);
  const other = setOf(era.pick, POOL);
  const set =
    lines.length > 0
      ? fc.oneof(
          { arbitrary: other, weight: 9 },
          fc.constantFrom(...lines.map((line) => [...line, 30].slice(0, era.pick))),
        )
      : other;
  const sets = era.setDraws
    .filter(({ required }) => required)
    .map(({ name, count }) => [name, fc.array(set, { minLength: count ?? 0, maxLength: count ?? 2 })]);
  const raffle = era.raffle && {
    guaranteedNumbers: fc.array(raffleNumber(era.raffle.prefix), { maxLength: 2 }),
    ...(era.raffle.kind === 'goldBall' && {
      goldBallNumber: raffleNumber(''),
      goldBall: fc.constantFrom('white', 'gold'),
    }),
  };
  return fc
    .tuple(
      setOf(era.pick + 1, POOL),
      fc.integer({ min: 1, max: 7 }),
      fc.record({ ...Object.fromEntries(sets), ...raffle, prizes: table(era) }),
    )
    .map(([[bonus, ...numbers], grand, rest]) => ({
      gameCode,
      date,
      numbers,
      bonus: era.grandMax ? grand : bonus,
      ...rest,
    }));
}

function addOnFields(gameCode, date) {
  const era = eraOf(gameCode, date);
  return era.entry === 'digits' ? { digits: digits(era.digitCount) } : { numbers: setOf(era.pick, POOL) };
}

const ticket = fc
  .tuple(fc.constantFrom(...MAIN_GAME_CODES), fc.nat(4), fc.nat(4500), fc.boolean())
  .chain(([gameCode, regionPlace, offset, combination]) => {
    const { regions } = GAMES[gameCode];
    const region = regions[regionPlace % regions.length];
    const firstDrawDate = drawDayOnOrAfter(
      gameCode,
      addDays('2026-11-01', offset % 2 ? -offset : -(offset % 300)),
    );
    const era = eraOf(gameCode, firstDrawDate);
    const entry = (code) =>
      fc.record({ gameCode: fc.constant(code), played: fc.boolean(), ...addOnFields(code, firstDrawDate) });
    const row = combination
      ? fc.constantFrom(-1, 1).chain((more) => setOf(era.pick + more, POOL))
      : setOf(era.pick, POOL);
    return fc
      .record({
        drawCount: fc.integer({ min: 1, max: 2 }),
        lines: fc.array(row, { minLength: 1, maxLength: 2 }),
        addOns: fc.array(fc.oneof(...addOnsOf(region, gameCode).map(entry)), { maxLength: 2 }),
        raffleNumbers: era.raffle
          ? fc.uniqueArray(raffleNumber(era.raffle.prefix), { minLength: 2, maxLength: 2 })
          : fc.constant([]),
        grand: fc.integer({ min: 1, max: 7 }),
      })
      .map(({ grand, ...fields }) => ({
        gameCode,
        region,
        firstDrawDate,
        combination,
        ...fields,
        grandNumbers: era.grandMax ? fields.lines.map(() => grand) : [],
      }));
  });

/** A valid ticket of any game and era, with complete results for all that it entered. */
export const ticketWithDraws = ticket.chain((held) => {
  const draws = ticketDrawDays(held).flatMap((date) => [
    mainDraw(held.gameCode, date, held.lines),
    ...addOnsOf(held.region, held.gameCode).map((code) =>
      fc.record({
        gameCode: fc.constant(code),
        date: fc.constant(date),
        prizes: table(eraOf(code, date)),
        ...(code !== 'TWIST' && addOnFields(code, date)),
      }),
    ),
  ]);
  return fc.tuple(fc.constant(held), fc.tuple(...draws));
});
