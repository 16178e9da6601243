import { DIGIT, type Digits, type RowText } from './row-text.ts';

export function pairsOf(digits: string): number[] {
  return (digits.match(/\d\d?/g) ?? []).map(Number);
}

export function rises(numbers: number[]): boolean {
  return numbers.every((number, at) => number > (numbers[at - 1] ?? 0));
}

/** Five or more two-digit numbers in rising order, none far above any game's range. */
export function looksLikePlay(digits: string): boolean {
  const numbers = pairsOf(digits);
  return digits.length >= 10 && digits.length % 2 === 0 && rises(numbers) && numbers.every((n) => n < 60);
}

export interface DigitRun extends Digits {
  /** The digits as they are spaced. */
  groups: string[];
}

const LOOK_ALIKE = new RegExp(DIGIT);

/**
 * The ways to read a row's remaining digits, likeliest first. A letter that touches either end
 * may be a label or a watermark, or else a misread digit.
 */
export function digitRuns(text: RowText): DigitRun[] {
  const start = text.rest.search(/\d/);
  if (start < 0) return [];
  const end = text.rest.search(/\D*$/);
  const widened = (edge: number, at: number, step: number): number[] =>
    LOOK_ALIKE.test(text.rest.charAt(at)) ? [edge, edge + step] : [edge];
  return widened(end, end, 1).flatMap((to) =>
    widened(start, start - 1, -1).map((from) => ({
      ...text.digits([from, to]),
      groups: text.rest.slice(from, to).match(new RegExp(`${DIGIT}+`, 'g')) ?? [],
    })),
  );
}
