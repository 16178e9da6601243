import { eraOf } from '../games/index.ts';
import type { Day, MainGameCode } from '../model/index.ts';

export interface PastedLines {
  lines: number[][];
  /** Daily Grand: one for each line, where it was given. */
  grandNumbers: (number | undefined)[];
}

const GAME_NAME =
  /(?:lotto|loto|bc|ontario|western|qu[eé]bec|atlanti(?:c|que))\s*(?:6\s*\/?\s*|\/)?49|^\s*6\/49(?=\s*(?::|$))/gi;
const WORDED_LABEL = /^\s*(?:(?:line|ligne|row|s[eé]lection|play|mise)\s*#?|#)\s*\d{1,3}\b/i;
/** `1.`, `2)` or `3:` is a label unless the same mark goes on separating the numbers. */
const NUMBERED_LABEL = /^\s*\d{1,3}\s*([.):])(?!.*\d\s*\1\s*\d)/;
const LINE_SEPARATORS = [/[;|/]/, /,/];

/** The numbers in a text, whatever separates them. Unbroken pairs (`040917`) are split. */
export function parseNumbers(text: string): number[] {
  return (text.normalize('NFKC').match(/\d+/g) ?? []).flatMap((digits) =>
    digits.length >= 8 && digits.length % 2 === 0
      ? (digits.match(/../g) ?? []).map(Number)
      : [Number(digits)],
  );
}

/** A mark that leaves groups about as long as a line separates lines, not numbers. */
function splitRow(row: string, pick: number): number[][] {
  for (const separator of LINE_SEPARATORS) {
    const groups = row
      .split(separator)
      .map(parseNumbers)
      .filter((group) => group.length > 0);
    if (groups.length > 1 && groups.every((group) => group.length >= pick - 1)) return groups;
  }
  return [parseNumbers(row)];
}

/** Cuts a run of numbers into lines, only where exactly one width divides it. */
function cutRun(numbers: number[], widths: number[]): number[][] {
  const [width, ...others] = widths.filter((each) => numbers.length % each === 0);
  if (width === undefined || others.length > 0) return [numbers];
  return Array.from({ length: numbers.length / width }, (_, index) =>
    numbers.slice(index * width, (index + 1) * width),
  );
}

/**
 * Lines as people paste them. Nothing is repaired or dropped: a row of the wrong length comes back
 * as it is, for validation to name.
 */
export function parseLines(
  text: string,
  gameCode: MainGameCode,
  options: { day?: Day; combination?: boolean } = {},
): PastedLines {
  const { pick, grandMax } = eraOf(gameCode, options.day);
  let rows = text
    .split(/[\r\n\u2028\u2029]+/)
    .map((row) => row.replace(GAME_NAME, '').replace(WORDED_LABEL, '').replace(NUMBERED_LABEL, ''))
    .flatMap((row) => splitRow(row, pick))
    .filter((row) => row.length > 0);
  const isColumn = rows.length > 1 && rows.every((row) => row.length === 1);
  if (isColumn) rows = [rows.flat()];
  if (options.combination) return { lines: rows, grandNumbers: [] };

  rows = rows.flatMap((row) => cutRun(row, grandMax ? [pick, pick + 1] : [pick]));
  if (!grandMax) return { lines: rows, grandNumbers: [] };
  const endsInGrandNumber = (row: number[]): boolean => row.length === pick + 1;
  return {
    lines: rows.map((row) => (endsInGrandNumber(row) ? row.slice(0, pick) : row)),
    grandNumbers: rows.map((row) => (endsInGrandNumber(row) ? row[pick] : undefined)),
  };
}
