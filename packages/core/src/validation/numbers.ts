import { type AddOnEra, eraOf, type MainEra, type NumberRules } from '../games/index.ts';
import type { AddOnEntry, Day, MainGameCode } from '../model/index.ts';
import { combinationSizes, EVERY_GRAND_NUMBER } from '../tickets/combinations.ts';
import type { NumbersProblem, TicketProblem } from './errors.ts';

export function rangeProblem(number: number, max: number): NumbersProblem | undefined {
  const fits = Number.isInteger(number) && number >= 1 && number <= max;
  return fits ? undefined : { code: 'outOfRange', values: { number, max } };
}

function membersProblem(numbers: number[], max: number): NumbersProblem | undefined {
  for (const [index, number] of numbers.entries()) {
    const problem = rangeProblem(number, max);
    if (problem) return problem;
    if (numbers.indexOf(number) < index) return { code: 'repeatedNumber', values: { number } };
  }
  return undefined;
}

export function setProblem({ pick, max }: NumberRules, numbers: number[]): NumbersProblem | undefined {
  return numbers.length === pick
    ? membersProblem(numbers, max)
    : { code: 'wrongCount', values: { expected: pick, actual: numbers.length } };
}

export function rowProblem(era: MainEra, row: number[], combination = false): NumbersProblem | undefined {
  if (!combination) return setProblem(era, row);
  const sizes = combinationSizes(era);
  return row.length >= sizes.min && row.length <= sizes.max
    ? membersProblem(row, era.max)
    : { code: 'wrongCombinationSize', values: { ...sizes, actual: row.length } };
}

/** What is wrong with one ordinary line, by today's rules unless a day is given. */
export function lineProblem(code: MainGameCode, numbers: number[], day?: Day): NumbersProblem | undefined {
  return setProblem(eraOf(code, day), numbers);
}

export function grandNumberProblem(
  grandMax: number,
  grandNumber: number | undefined,
  combination = false,
): TicketProblem | undefined {
  if (grandNumber === undefined) return { code: 'missing' };
  return combination && grandNumber === EVERY_GRAND_NUMBER ? undefined : rangeProblem(grandNumber, grandMax);
}

/** What is wrong with an add-on's digits or numbers, on a ticket or as drawn. */
export function entryProblem(
  era: AddOnEra,
  { digits, numbers }: Pick<AddOnEntry, 'digits' | 'numbers'>,
): TicketProblem | undefined {
  if (era.entry === 'numbers') return setProblem(era, numbers ?? []);
  const fits = digits?.length === era.digitCount && /^\d+$/.test(digits);
  return fits ? undefined : { code: 'wrongDigits', values: { expected: era.digitCount } };
}
