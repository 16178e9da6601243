import { type DigitRun, digitRuns, looksLikePlay, pairsOf, rises } from './numbers.ts';
import { DIGIT, type Digits, type RowText, spanOf } from './row-text.ts';

export type AddOnHeading = 'encore' | 'extra' | 'tag' | 'twist';
export type Section = 'plays' | 'grandNumbers' | 'raffle' | 'footer' | AddOnHeading;

export interface Line {
  numbers: number[];
  grandNumber?: number;
}

/** The numbers on one row that the player is playing. */
export type Entries =
  | ({ kind: 'line' } & Line)
  | { kind: 'grandNumbers'; numbers: number[] }
  /** `12345678-01`; a bare `-07` ends a range. */
  | { kind: 'raffle'; numbers: string[] }
  | { kind: 'digits'; entries: string[] }
  | { kind: 'set'; numbers: number[] };

export interface EntriesRead extends Omit<Digits, 'digits'> {
  value: Entries;
}

export interface RowContext {
  section: Section;
  /** The row says yes or no. */
  flagged: boolean;
}

const QUICK_PICK_MARK = /[QO09G] ?P(?![A-Z])|(?<![A-Z])(?:Q[FR]|ME|IP)(?![A-Z])/;
const LINE_LABEL = /^[ A-Z#]*(?:\d\d? ?\)|(?<![A-Z])\d ?[.:] +(?=\d\d))/;
const GRAND_NUMBER = /(?<![A-Z])(?:G ?[NM]|NG|[6C]N)[ :.#-]{0,3}(?<number>[0O]? ?[1-7IL])(?!\w)/;
const RAFFLE_NUMBER = new RegExp(
  `(?<![\\d])(?<stem>(?:A ?|${DIGIT})${DIGIT}{3} ?${DIGIT}{4}) ?[-.] ?(?<suffix>${DIGIT}{2})(?!\\d)`,
);
const UNDASHED_RAFFLE_NUMBER = /(?<!\d)(?<stem>[A\d]\d{7}) ?(?<suffix>\d\d)(?!\d)/;
const RANGE_END = /^[ A.-]*(?<suffix>\d\d)\W*$/;
const DIGIT_COUNTS: Partial<Record<Section, number[]>> = { encore: [7], extra: [7], tag: [6] };

function combine(value: Entries, parts: Digits[]): EntriesRead {
  const confidence = Math.min(...parts.map((part) => part.confidence));
  return { value, confidence, fixes: parts.flatMap((part) => part.fixes) };
}

function takeRaffleNumbers(text: RowText, section: Section): EntriesRead | undefined {
  const parts: Digits[] = [];
  const read = (match: RegExpExecArray): string => {
    const [stem, suffix] = [text.digits(spanOf(match, 'stem')), text.digits(spanOf(match, 'suffix'))];
    parts.push(stem, suffix);
    return `${match.groups?.stem?.startsWith('A') ? 'A' : ''}${stem.digits}-${suffix.digits}`;
  };
  const numbers = text.take(RAFFLE_NUMBER, read);
  if (section === 'raffle') numbers.push(...text.take(UNDASHED_RAFFLE_NUMBER, read));
  if (numbers.length > 0 || (section === 'raffle' && text.rest.includes('-')))
    numbers.push(...text.take(RANGE_END, read));
  return numbers.length > 0 ? combine({ kind: 'raffle', numbers }, parts) : undefined;
}

function asLine({ digits, groups }: DigitRun, grandNumber?: number): Entries | undefined {
  if (looksLikePlay(digits)) return { kind: 'line', numbers: pairsOf(digits), grandNumber };
  // Five numbers and a sixth that starts again from 1 are a Daily Grand line with no GN mark.
  const [main, last] = [digits.slice(0, 10), digits.slice(10)];
  const standsApart = last.length === 2 || groups.at(-1)?.length === 1;
  return grandNumber === undefined && looksLikePlay(main) && /^0?[1-7]$/.test(last) && standsApart
    ? { kind: 'line', numbers: pairsOf(main), grandNumber: Number(last) }
    : undefined;
}

function asSet(
  { digits, groups }: DigitRun,
  { section, flagged }: RowContext,
  dashed: boolean,
): Entries | undefined {
  const numbers = pairsOf(digits);
  const placed = flagged || dashed || (section === 'extra' && groups.length === 4);
  return placed && digits.length === 8 && rises(numbers) ? { kind: 'set', numbers } : undefined;
}

function asDigits({ digits, groups }: DigitRun, { section }: RowContext): Entries | undefined {
  const spacedOut = groups.every((group) => group.length === 1);
  for (const count of DIGIT_COUNTS[section] ?? [7, 6]) {
    const headed = section in DIGIT_COUNTS;
    const whole = groups.every((group) => group.length === count);
    const fits = headed
      ? digits.length === count || whole || spacedOut
      : digits.length === count && (whole || spacedOut);
    if (fits && digits.length % count === 0) {
      return { kind: 'digits', entries: digits.match(new RegExp(`.{${count}}`, 'g')) ?? [] };
    }
  }
  return undefined;
}

function asGrandNumbers({ groups }: DigitRun, { section }: RowContext): Entries | undefined {
  const fits = section === 'grandNumbers' && groups.every((group) => /^0?[1-7]$/.test(group));
  return fits ? { kind: 'grandNumbers', numbers: groups.map(Number) } : undefined;
}

/** Reads what is left of a row. Undefined when its digits make no well-formed entry. */
export function takeEntries(text: RowText, context: RowContext): EntriesRead | undefined {
  const raffle = takeRaffleNumbers(text, context.section);
  if (raffle) return raffle;

  text.drop(QUICK_PICK_MARK);
  text.drop(LINE_LABEL);
  const marks = text.take(GRAND_NUMBER, (match) => text.digits(spanOf(match, 'number')));
  const grandNumbers = marks.map(({ digits }) => Number(digits));
  const runs = digitRuns(text);
  if (runs.length === 0 && marks.length > 0)
    return combine({ kind: 'grandNumbers', numbers: grandNumbers }, marks);

  const dashed = /\d ?- ?\d\d ?- ?\d\d ?- ?\d/.test(text.rest);
  for (const run of runs) {
    const value =
      asGrandNumbers(run, context) ??
      asDigits(run, context) ??
      asLine(run, grandNumbers[0]) ??
      asSet(run, context, dashed);
    if (value) return combine(value, [run, ...marks]);
  }
  return undefined;
}

/** The best guess at a row that should be an entry and is not well formed, for the player to mend. */
export function salvageEntries(text: RowText, context: RowContext, besideLine: boolean): Entries | undefined {
  const [run] = digitRuns(text);
  if (!run) return undefined;
  const { digits, groups } = run;
  const numbers = groups.flatMap((group) =>
    /^\d+$/.test(group) ? pairsOf(group) : pairsOf(group.replace(/\D/g, '0')),
  );
  const shortGroups = groups.filter((group) => group.length <= 2).length;
  const inPairs = shortGroups >= 3 && shortGroups >= groups.length - 1 && digits.length > groups.length;
  if (context.section in DIGIT_COUNTS && digits.length >= 4 && digits.length <= 9) {
    return inPairs && context.section === 'extra' && groups.length <= 4
      ? { kind: 'set', numbers }
      : { kind: 'digits', entries: [digits] };
  }
  const lineSized = digits.length >= 7 && digits.length <= 20;
  const wholeLine = inPairs && groups.length >= 5 && context.section !== 'footer';
  return lineSized && (wholeLine || (besideLine && (inPairs || digits.length >= 11)))
    ? { kind: 'line', numbers }
    : undefined;
}
