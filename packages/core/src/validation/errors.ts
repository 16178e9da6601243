import type { Day, FieldRef, GameCode, Region } from '../model/index.ts';

export const TICKET_LIMITS = { draws: 104, lines: 200, raffleNumbers: 2000, addOns: 40 } as const;

/** What is wrong with one list of numbers. */
export type NumbersProblem =
  | { code: 'wrongCount'; values: { expected: number; actual: number } }
  | { code: 'wrongCombinationSize'; values: { min: number; max: number; actual: number } }
  | { code: 'outOfRange'; values: { number: number; max: number } }
  | { code: 'repeatedNumber'; values: { number: number } };

export type TicketProblem =
  | NumbersProblem
  | { code: 'missing' | 'malformed' | 'notADate'; values?: undefined }
  | { code: 'tooMany'; values: { max: number } }
  | { code: 'notSoldInRegion'; values: { gameCode: GameCode; region: Region } }
  | { code: 'notForThisGame'; values: { gameCode: GameCode } }
  | { code: 'beforeFirstDraw'; values: { gameCode: GameCode; first: Day } }
  | { code: 'notADrawDay'; values: { gameCode: GameCode; next: Day } }
  | { code: 'wrongDigits'; values: { expected: number } }
  | { code: 'badRaffleNumber'; values: { example: string } };

export type TicketError = TicketProblem & FieldRef;
export type TicketErrorCode = TicketError['code'];
