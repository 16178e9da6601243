import type { Day } from '@lotto/core';
import { MONTH_NAME, readMonth } from './months.ts';
import { DIGIT, type Digits, type RowText, spanOf } from './row-text.ts';

export type DateSpelling = 'iso' | 'dashedBilingual' | 'spacedBilingual' | 'joined' | 'comma' | 'other';

export interface PrintedDate {
  /** More than one when the spelling is ambiguous, as `02/01/27` is. */
  days: Day[];
  spelling: DateSpelling;
  /** Whether the weekday printed beside it is the date's own. Absent when there is none. */
  weekdayAgrees?: boolean;
  confidence: number;
  fixes: Digits['fixes'];
  at: number;
}

const DAY = `(?<day>${DIGIT}?${DIGIT})(?:ER|ST|ND|RD|TH)?`;
const LONG_YEAR = `[2Z] ?[0O] ?[0-4OIZ] ?${DIGIT}`;
/** Never `20`, which is what is left of a year that was cut short. */
const SHORT_YEAR = `(?![2Z][0O])[1-3Z]${DIGIT}`;
const GAP = '[ ,./-]{0,3}';
const MONTH = `(?<month>${MONTH_NAME}(?: ?/ ?${MONTH_NAME})?)`;

/** Tried in this order, since `MAR 2026` alone could be the 20th of March. */
const PATTERNS = [
  `(?<!\\d-?)(?<year>${LONG_YEAR}) ?[-/.] ?(?<month>${DIGIT}{2}) ?[-/.]? ?(?<day>${DIGIT}{2})(?!\\d)`,
  `(?<!\\d)(?<year>${LONG_YEAR})[-/]${MONTH}[-/]${DAY}(?!\\d)`,
  `(?<!\\d|FR)${DAY}${GAP}(?<month>[A-Z0][A-Z0135/. ]{1,20}?)${GAP}(?<year>${LONG_YEAR})(?!\\d)`,
  `${MONTH}${GAP}${DAY}(?<![ ,./-]\\d(?=\\d))${GAP}(?<year>${LONG_YEAR})(?!\\d)`,
  `(?<!(?<!FR)\\d[ -]?)${MONTH}[ .]{0,2}${DAY}[ ,.'/]{0,2}(?<year>${SHORT_YEAR})(?!\\d)`,
  `(?<!\\d)${DAY}${GAP}${MONTH}${GAP}(?<year>${SHORT_YEAR})(?!\\d)`,
].map((source) => new RegExp(source));

const SHORT_STARTS = [
  `${MONTH}[ .]{0,2}(?<day>\\d\\d?) ?(?:-|TO|AU)(?= *$)`,
  `(?<![\\d/-])(?<day>\\d\\d?)(?:ER)? ?${MONTH} ?(?:-|TO|AU)(?= *$)`,
  '(?<=DU ?|FROM ?)(?<day>\\d\\d?)(?:ER)? ?(?:TO|AU)(?= *$)',
].map((source) => new RegExp(source));

/** Three numbers and no fourth, which would make them a BC Extra. */
const ALL_DIGITS =
  /(?<![\d/.]|\d ?- ?)(\d\d?)([/.-])(\d\d?)\2(20\d\d|[0-3]\d)(?![\d/.]|[ -]+\d\d(?![\d/.]|-\d))/;

/** From Sunday, in English and French. */
const WEEKDAYS = [
  'SUN(DAY)?|DIM(ANCHE)?',
  'M[O0]N(DAY)?|LUN(DI)?',
  'TUE(S|SDAY)?|MAR(DI)?',
  'WED(NESDAY)?|MER(CREDI)?',
  'THU(RS?|RSDAY)?|JEU(DI)?',
  'FR[I1L](DAY)?|VEN(DREDI)?',
  'SAT(URDAY)?|SAM(EDI)?',
].map((names) => new RegExp(`(?:(?:${names})[ ,./-]{0,3}){1,2}$`));

const SPELLINGS: [DateSpelling, RegExp][] = [
  ['iso', /^\w{4}-\w\w-\w\w$/],
  ['dashedBilingual', /^\w\w ?- ?\w{3,4}\W?\w{3,4} ?- ?\w{4}$/],
  ['spacedBilingual', /^\w\w? ?[A-Z]{3,} ?\/ ?[A-Z]{3,} ?\d{4}$/],
  ['joined', /^\w{5} ?\d\d$/],
  ['comma', /^[A-Z]{3} ?\w\w?[,.] ?\d{4}$/],
];

function calendarDay(year: number, month: number, day: number): Day[] {
  const date = new Date(Date.UTC(year < 100 ? 2000 + year : year, month - 1, day));
  return date.getUTCMonth() === month - 1 && date.getUTCDate() === day
    ? [date.toISOString().slice(0, 10)]
    : [];
}

type DateCore = Pick<PrintedDate, 'days' | 'confidence' | 'fixes'>;

/** Dashed dates pad their day, and `FEB 2026` is more likely a date that lost its day than the 20th. */
function mayLackDigit({ 0: printed, input, index }: RegExpExecArray): boolean {
  const hasWeekday = WEEKDAYS.some((names) => names.test(input.slice(0, index)));
  return !hasWeekday && /^\d ?-|^\d ?[A-Z]+ ?\/|^\D+20\d\d$/.test(printed);
}

function readNamedParts(text: RowText, match: RegExpExecArray): DateCore | undefined {
  const [day, year] = [text.digits(spanOf(match, 'day')), text.digits(spanOf(match, 'year'))];
  if (!/\d/.test(match.groups?.day ?? '')) return undefined;
  const printed = match.groups?.month ?? '';
  const numeric = printed.length === 2 ? text.digits(spanOf(match, 'month')) : undefined;
  const { months, fragile } = numeric
    ? { months: [Number(numeric.digits)], fragile: true }
    : readMonth(printed);
  const monthConfidence = numeric?.confidence ?? (fragile ? text.confidence(spanOf(match, 'month')) : 1);
  return {
    days: months.flatMap((month) => calendarDay(Number(year.digits), month, Number(day.digits))),
    confidence: mayLackDigit(match) ? 0 : Math.min(day.confidence, year.confidence, monthConfidence),
    fixes: [...day.fixes, ...(numeric?.fixes ?? []), ...year.fixes],
  };
}

function readAllDigits(text: RowText, match: RegExpExecArray): DateCore {
  const [a, b, c] = [Number(match[1]), Number(match[3]), Number(match[4])];
  const yearFirst = c < 100 && a >= 20 ? calendarDay(a, b, c) : [];
  const yearLast = c >= 10 ? [...calendarDay(c, a, b), ...calendarDay(c, b, a)] : [];
  return {
    days: [...new Set([...yearLast, ...yearFirst])],
    confidence: text.confidence(spanOf(match)),
    fixes: [],
  };
}

/** Takes the weekday in front of a date, and keeps the days that fall on it. */
function withWeekday(text: RowText, match: RegExpExecArray, core?: DateCore): PrintedDate | undefined {
  if (!core?.days.length) return undefined;
  const spelling = SPELLINGS.find(([, shape]) => shape.test(match[0]))?.[0] ?? 'other';
  const date = { ...core, spelling, at: match.index };
  for (const [weekday, names] of WEEKDAYS.entries()) {
    const name = names.exec(text.rest.slice(0, match.index));
    if (!name) continue;
    text.blank(spanOf(name));
    const days = core.days.filter((day) => new Date(day).getUTCDay() === weekday);
    return days.length ? { ...date, days, weekdayAgrees: true } : { ...date, weekdayAgrees: false };
  }
  return date;
}

/** The start of a range that shares its end's year, or its month too: `du 7 au 17 octobre 2026`. */
function takeShortStart(text: RowText, end: PrintedDate): PrintedDate[] {
  const [last, another] = end.days;
  if (!last || another) return [];
  const [year = 0, lastMonth = 0] = last.split('-').map(Number);
  return SHORT_STARTS.flatMap((pattern) =>
    text.take(pattern, (match) => {
      if (match.index > end.at) return undefined;
      const { digits, confidence, fixes } = text.digits(spanOf(match, 'day'));
      const months = match.groups?.month ? readMonth(match.groups.month).months : [lastMonth];
      const days = months.flatMap((month) =>
        calendarDay(month > lastMonth ? year - 1 : year, month, Number(digits)),
      );
      return withWeekday(text, match, { days, confidence: Math.min(confidence, end.confidence), fixes });
    }),
  );
}

/** Takes out every date of a row, left to right. */
export function takeDates(text: RowText): PrintedDate[] {
  const dates = [
    ...PATTERNS.flatMap((pattern) =>
      text.take(pattern, (match) => withWeekday(text, match, readNamedParts(text, match))),
    ),
    ...text.take(ALL_DIGITS, (match) => withWeekday(text, match, readAllDigits(text, match))),
  ].sort((a, b) => a.at - b.at);
  return dates[0] ? [...takeShortStart(text, dates[0]), ...dates] : [];
}

const DATE_REMNANT = new RegExp(
  `(?<![A-Z])${MONTH_NAME}[ ./-]{0,2}[\\dO]|\\d[ -]?${MONTH_NAME}(?![A-Z])|(?<![\\d-])20[2-3]\\d(?!\\d|[ -]\\d{3})`,
);

/** What is left of a row still looks like part of a date. */
export function hasDateRemnant(text: RowText): boolean {
  return DATE_REMNANT.test(text.rest);
}
