import { eraOf, type MainEra } from '../games/index.ts';
import type { Ticket } from '../model/index.ts';

/** On a Daily Grand combination, this Grand Number stands for all seven. */
export const EVERY_GRAND_NUMBER = 0;

const LONGEST_COMBINATION = 9;

export interface PlayedLine {
  numbers: number[];
  grandNumber?: number;
}

export function oneTo(max: number): number[] {
  return Array.from({ length: max }, (_, index) => index + 1);
}

/** The number of ways to choose `count` of `total`. */
export function choose(total: number, count: number): number {
  if (count < 0 || count > total) return 0;
  let ways = 1;
  for (let taken = 1; taken <= count; taken++) ways = (ways * (total - count + taken)) / taken;
  return ways;
}

/** How many numbers a row of a combination play may hold. */
export function combinationSizes(era: MainEra): { min: number; max: number } {
  return { min: era.pick - 1, max: LONGEST_COMBINATION };
}

function subsets(numbers: number[], size: number): number[][] {
  if (size === 0) return [[]];
  if (size === numbers.length) return [numbers];
  return numbers
    .slice(0, numbers.length - size + 1)
    .flatMap((head, index) => subsets(numbers.slice(index + 1), size - 1).map((rest) => [head, ...rest]));
}

/** The lines that a printed row stands for. A row one short is completed by every other number. */
export function expandRow(era: MainEra, row: number[], grandNumber?: number): PlayedLine[] {
  const lines =
    row.length < era.pick
      ? oneTo(era.max)
          .filter((number) => !row.includes(number))
          .map((number) => [...row, number])
      : subsets(row, era.pick);
  if (grandNumber !== EVERY_GRAND_NUMBER) return lines.map((numbers) => ({ numbers, grandNumber }));
  return lines.flatMap((numbers) => oneTo(era.grandMax ?? 1).map((each) => ({ numbers, grandNumber: each })));
}

export type TicketLines = Pick<Ticket, 'gameCode' | 'lines'> &
  Partial<Pick<Ticket, 'firstDrawDate' | 'combination' | 'grandNumbers'>>;

/** How many lines are in each draw, with combinations counted in full. */
export function lineCount(ticket: TicketLines): number {
  if (!ticket.combination) return ticket.lines.length;
  const { pick, max, grandMax = 1 } = eraOf(ticket.gameCode, ticket.firstDrawDate);
  return ticket.lines.reduce((count, row, index) => {
    const lines = row.length < pick ? max - row.length : choose(row.length, pick);
    return count + lines * (ticket.grandNumbers?.[index] === EVERY_GRAND_NUMBER ? grandMax : 1);
  }, 0);
}
