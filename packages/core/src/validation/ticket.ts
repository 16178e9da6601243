import type Joi from 'joi';
import { drawDayOnOrAfter, isDay, isDrawDay } from '../calendar/index.ts';
import { eraOf, firstDrawDay, GAMES, type MainEra } from '../games/index.ts';
import type { AddOnEntry, Day, FieldRef, MainGameCode, Region, Ticket, TicketDraft } from '../model/index.ts';
import { isRaffleNumber, RAFFLE_EXAMPLES } from '../tickets/raffle-numbers.ts';
import { TICKET_LIMITS, type TicketError, type TicketProblem } from './errors.ts';
import { entryProblem, grandNumberProblem, rangeProblem, rowProblem } from './numbers.ts';
import { ticketDraftSchema } from './ticket-schema.ts';

export type TicketValidation =
  { valid: true; ticket: Ticket; errors: [] } | { valid: false; ticket?: undefined; errors: TicketError[] };

const REQUIRED = ['gameCode', 'region', 'firstDrawDate', 'drawCount'] as const;

function at(problem: TicketProblem | undefined, field: FieldRef['field'], index?: number): TicketError[] {
  if (!problem) return [];
  return [index === undefined ? { ...problem, field } : { ...problem, field, index }];
}

function dateProblem(gameCode: MainGameCode | undefined, day: string): TicketProblem | undefined {
  if (!isDay(day)) return { code: 'notADate' };
  if (gameCode === undefined || isDrawDay(gameCode, day)) return undefined;
  const first = firstDrawDay(gameCode);
  return day < first
    ? { code: 'beforeFirstDraw', values: { gameCode, first } }
    : { code: 'notADrawDay', values: { gameCode, next: drawDayOnOrAfter(gameCode, day) } };
}

function regionProblem(gameCode: keyof typeof GAMES, region: Region | undefined): TicketProblem | undefined {
  const sold = region === undefined || GAMES[gameCode].regions.includes(region);
  return sold ? undefined : { code: 'notSoldInRegion', values: { gameCode, region } };
}

function addOnProblem(
  addOn: AddOnEntry,
  host: MainGameCode,
  region?: Region,
  day?: Day,
): TicketProblem | undefined {
  if (!GAMES[addOn.gameCode].hosts.includes(host))
    return { code: 'notForThisGame', values: { gameCode: host } };
  const isBlank = !addOn.played && !addOn.digits && !addOn.numbers?.length;
  return (
    regionProblem(addOn.gameCode, region) ??
    (isBlank ? undefined : entryProblem(eraOf(addOn.gameCode, day), addOn))
  );
}

function grandNumberErrors(draft: TicketDraft, gameCode: MainGameCode, { grandMax }: MainEra): TicketError[] {
  const { lines = [], grandNumbers = [] } = draft;
  if (grandMax === undefined) {
    return grandNumbers.length > 0
      ? at({ code: 'notForThisGame', values: { gameCode } }, 'grandNumbers')
      : [];
  }
  if (lines.length > 0 && grandNumbers.length > lines.length) {
    return at({ code: 'tooMany', values: { max: lines.length } }, 'grandNumbers');
  }
  return lines.flatMap((_, index) =>
    at(grandNumberProblem(grandMax, grandNumbers[index], draft.combination), 'grandNumbers', index),
  );
}

/** Too few raffle numbers is no error: it leaves that draw unchecked. */
function raffleErrors({ raffleNumbers = [] }: TicketDraft, gameCode: MainGameCode): TicketError[] {
  const { raffle } = eraOf(gameCode);
  if (!raffle) {
    return raffleNumbers.length > 0
      ? at({ code: 'notForThisGame', values: { gameCode } }, 'raffleNumbers')
      : [];
  }
  const values = { example: RAFFLE_EXAMPLES[raffle.prefix] };
  return raffleNumbers.flatMap((text, index) =>
    isRaffleNumber(raffle, text) ? [] : at({ code: 'badRaffleNumber', values }, 'raffleNumbers', index),
  );
}

/** Every rule that a draft breaks, judged by the era of its first draw. Empty for a valid Ticket. */
export function ticketErrors(draft: TicketDraft): TicketError[] {
  const { gameCode, region, firstDrawDate, drawCount, lines = [], addOns = [] } = draft;
  const errors = REQUIRED.flatMap((field) =>
    draft[field] === undefined ? at({ code: 'missing' }, field) : [],
  );
  if (firstDrawDate !== undefined) errors.push(...at(dateProblem(gameCode, firstDrawDate), 'firstDrawDate'));
  if (drawCount !== undefined) errors.push(...at(rangeProblem(drawCount, TICKET_LIMITS.draws), 'drawCount'));
  if (lines.length === 0) errors.push({ code: 'missing', field: 'lines' });
  if (gameCode === undefined) return errors;

  const day = isDay(firstDrawDate) ? firstDrawDate : undefined;
  const era = eraOf(gameCode, day);
  return [
    ...errors,
    ...at(regionProblem(gameCode, region), 'region'),
    ...lines.flatMap((row, index) => at(rowProblem(era, row, draft.combination), 'lines', index)),
    ...grandNumberErrors(draft, gameCode, era),
    ...raffleErrors(draft, gameCode),
    ...addOns.flatMap((addOn, index) => at(addOnProblem(addOn, gameCode, region, day), 'addOns', index)),
  ];
}

function shapeError({ type, path, context }: Joi.ValidationErrorItem): TicketError[] {
  const [field = 'gameCode', index] = path;
  const problem: TicketProblem =
    type === 'array.max'
      ? { code: 'tooMany', values: { max: Number(context?.limit) } }
      : { code: 'malformed' };
  return at(problem, field as FieldRef['field'], typeof index === 'number' ? index : undefined);
}

/** Checks the shape of anything, then the game's rules. Fields that a Ticket does not have are dropped. */
export function validateTicket(input: unknown): TicketValidation {
  const { value, error } = ticketDraftSchema.validate(input ?? null, {
    abortEarly: false,
    stripUnknown: { objects: true },
  });
  const errors = error ? error.details.flatMap(shapeError) : ticketErrors(value);
  return errors.length > 0 ? { valid: false, errors } : { valid: true, ticket: value as Ticket, errors: [] };
}

/** For drafts that are already typed, and much quicker than `validateTicket`. */
export function isValidTicket(draft: TicketDraft): draft is Ticket {
  return ticketErrors(draft).length === 0;
}
