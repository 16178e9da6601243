import { isDay, isDrawDay } from '../calendar/index.ts';
import { type AddOnEra, eraOf, firstDrawDay, isMainGameCode, type MainEra } from '../games/index.ts';
import type { Draw } from '../model/index.ts';
import { isRaffleNumber } from '../tickets/raffle-numbers.ts';
import { drawSchema } from './draw-schema.ts';
import type { TicketProblem } from './errors.ts';
import { entryProblem, rangeProblem, setProblem } from './numbers.ts';

export interface DrawError {
  code: TicketProblem['code'];
  field: keyof Draw;
  /** In English, for logs and the command line. */
  message: string;
}

export type DrawValidation =
  { valid: true; draw: Draw; errors: [] } | { valid: false; draw?: undefined; errors: DrawError[] };

type Finding = [field: keyof Draw, problem: Pick<TicketProblem, 'code'> | undefined];

const SET_FIELDS = ['maxmillions', 'maxplus', 'unlabelledSets', 'bonusDraws', 'extraSets'] as const;
const NOT_DRAWN = { code: 'notForThisGame' } as const;

const WORDING: Partial<Record<DrawError['code'], string>> = {
  notADate: 'is not a date written YYYY-MM-DD',
  notADrawDay: 'is not a draw day of this game',
  notForThisGame: 'is not part of this game on that date',
  wrongCount: 'has the wrong count of numbers',
  outOfRange: 'has a number outside the range in force on that date',
  repeatedNumber: 'repeats a number',
  wrongDigits: 'has the wrong count of digits',
  badRaffleNumber: 'is not a whole draw number',
};

function bonusProblem(era: MainEra, { bonus, numbers }: Draw): Finding[1] {
  if (bonus === undefined) return undefined;
  if (era.grandMax) return rangeProblem(bonus, era.grandMax);
  return numbers?.includes(bonus) ? { code: 'repeatedNumber' } : rangeProblem(bonus, era.max);
}

function raffleProblem({ raffle }: MainEra, numbers: string[] = []): Finding[1] {
  if (numbers.length === 0) return undefined;
  if (!raffle) return NOT_DRAWN;
  return numbers.every((text) => isRaffleNumber(raffle, text)) ? undefined : { code: 'badRaffleNumber' };
}

function mainFindings(era: MainEra, draw: Draw): Finding[] {
  const setFindings = SET_FIELDS.map((field): Finding => {
    const sets = draw[field] ?? [];
    const isDrawn = field === 'unlabelledSets' || era.setDraws.some(({ name }) => name === field);
    if (sets.length > 0 && !isDrawn) return [field, NOT_DRAWN];
    return [field, sets.map((set) => setProblem(era, set)).find(Boolean)];
  });
  const goldBallNumbers = draw.goldBallNumber === undefined ? [] : [draw.goldBallNumber];
  const strayGoldBall = goldBallNumbers.length > 0 && era.raffle?.kind !== 'goldBall';
  return [
    ['numbers', draw.numbers?.length ? setProblem(era, draw.numbers) : undefined],
    ['bonus', bonusProblem(era, draw)],
    ['digits', draw.digits === undefined ? undefined : NOT_DRAWN],
    ...setFindings,
    ['goldBallNumber', strayGoldBall ? NOT_DRAWN : raffleProblem(era, goldBallNumbers)],
    ['guaranteedNumbers', raffleProblem(era, draw.guaranteedNumbers)],
  ];
}

function addOnFindings(era: AddOnEra, draw: Draw): Finding[] {
  const isDrawn = draw.digits !== undefined || Boolean(draw.numbers?.length);
  return isDrawn ? [[era.entry, entryProblem(era, draw)]] : [];
}

function findings(draw: Draw): Finding[] {
  const { gameCode, date } = draw;
  if (!isDay(date)) return [['date', { code: 'notADate' }]];
  const era = eraOf(gameCode, date);
  // Digit add-ons are drawn daily, since they have hosts beyond the lotto games.
  const isDaily = 'digitCount' in era && date >= firstDrawDay(gameCode);
  if (!isDaily && !isDrawDay(gameCode, date)) return [['date', { code: 'notADrawDay' }]];
  return isMainGameCode(gameCode)
    ? mainFindings(eraOf(gameCode, date), draw)
    : addOnFindings(eraOf(gameCode, date), draw);
}

/** Every rule of its era that a draw breaks. A partial draw breaks none. */
export function drawErrors(draw: Draw): DrawError[] {
  return findings(draw).flatMap(([field, problem]) =>
    problem ? [{ code: problem.code, field, message: `"${field}" ${WORDING[problem.code]}` }] : [],
  );
}

/** Checks the shape of anything, then the era's rules. Fields that a Draw does not have are dropped. */
export function validateDraw(input: unknown): DrawValidation {
  const { value, error } = drawSchema.validate(input ?? null, { stripUnknown: { objects: true } });
  const errors: DrawError[] = error
    ? error.details.map(({ path, message }) => ({
        code: 'malformed',
        field: (path[0] ?? 'gameCode') as keyof Draw,
        message,
      }))
    : drawErrors(value);
  return errors.length > 0 ? { valid: false, errors } : { valid: true, draw: value, errors: [] };
}
