import { expandRaffleRange, type Raffle } from '@lotto/core';
import type { Found } from '../slip/vote.ts';

const stemOf = (number: string): string => number.slice(0, -3);

/** Atlantic 49's numbers start with an A, which OCR takes for a 4. */
function withPrefix(found: Found<string>, { prefix }: Raffle): Found<string> {
  if (!prefix || !found.value.startsWith('4')) return found;
  return {
    ...found,
    value: prefix + found.value.slice(1),
    fixes: [...found.fixes, { from: '4', to: prefix }],
  };
}

/** Takes the numbers two by two as the ends of ranges. Undefined when they cannot be. */
function asRanges(printed: Found<string>[]): Found<string>[] | undefined {
  const numbers: Found<string>[] = [];
  for (let at = 0; at < printed.length; at += 2) {
    const [first, last] = [printed[at], printed[at + 1]];
    const range = first && last && expandRaffleRange(`${first.value} TO ${last.value}`);
    if (!range) return undefined;
    numbers.push(...range.map((value) => ({ ...first, value })));
  }
  return numbers;
}

/** A stem that is printed several times is as sure as its clearest printing. */
function corroborated(numbers: Found<string>[]): Found<string>[] {
  return numbers.map((found) => {
    const alike = numbers.filter(({ value }) => stemOf(value) === stemOf(found.value));
    return { ...found, confidence: Math.max(...alike.map(({ confidence }) => confidence)) };
  });
}

/**
 * One number for each play. Two ends stand for a range when they are joined as one, or when that
 * gives exactly as many numbers as there are plays.
 */
export function raffleNumbersFor(
  raffle: Raffle,
  found: Found<string>[],
  plays: number,
  joined: boolean,
): Found<string>[] {
  const printed = corroborated(found.map((each) => withPrefix(each, raffle)));
  const ranges = asRanges(printed);
  const hasBareEnd = printed.some(({ value }) => value.startsWith('-'));
  if (ranges && (joined || hasBareEnd || (ranges.length === plays && printed.length !== plays)))
    return ranges;
  return printed.filter(({ value }) => !value.startsWith('-'));
}
