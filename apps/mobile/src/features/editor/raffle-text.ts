import { expandRaffleRange } from '@lotto/core';

const SHORTEST_RANGE = 3;

/** Numbers and ranges, however separated. Whatever is neither comes back as it is, for validation to name. */
export function parseRaffleNumbers(text: string): string[] {
  return text
    .split(/[\n\r,;]+/)
    .map((piece) => piece.trim())
    .filter(Boolean)
    .flatMap(
      (piece) =>
        expandRaffleRange(piece) ?? piece.split(/\s+/).flatMap((word) => expandRaffleRange(word) ?? word),
    );
}

function follows(number: string, previous: string): boolean {
  return (
    number.slice(0, -2) === previous.slice(0, -2) &&
    Number(number.slice(-2)) === Number(previous.slice(-2)) + 1
  );
}

/** One to a line, with a combination's long runs written as ranges again. */
export function formatRaffleNumbers(numbers: readonly string[]): string {
  const runs: string[][] = [];
  for (const number of numbers) {
    const run = runs.at(-1);
    if (run && follows(number, run.at(-1) ?? '')) run.push(number);
    else runs.push([number]);
  }
  return runs.flatMap((run) => (run.length < SHORTEST_RANGE ? run : `${run[0]} – ${run.at(-1)}`)).join('\n');
}
