import {
  type Day,
  type DoubtCause,
  daysBetween,
  drawDaysBetween,
  isDrawDay,
  type MainGameCode,
  TICKET_LIMITS,
} from '@lotto/core';
import type { PrintedDate } from '../rows/dates.ts';
import { hasAny } from '../rows/scan-row.ts';
import { hasGapAbove, hasUnreadInk, isCutOff, type Slip } from '../slip/slip.ts';
import { FIRM, type Found } from '../slip/vote.ts';

/** A ticket is sold for the next draw, or one soon after. */
const LONGEST_WAIT_DAYS = 31;
const LONGEST_RUN_DAYS = 7 * TICKET_LIMITS.draws;
/** A weekday that agrees with the date would catch most misread digits. */
const WEEKDAY_SUPPORT = 0.3;

export interface Schedule {
  firstDrawDate?: Day;
  drawCount: number;
  rows: number[];
  confidence: number;
  doubt?: DoubtCause;
}

interface Run {
  first: Day;
  count: number;
  /** It has a last date, which agrees with the printed count. */
  isProven: boolean;
}

type Dates = Found<PrintedDate>[];

const isSoldFor = (sale: Day, first: Day): boolean =>
  sale <= first && daysBetween(sale, first) <= LONGEST_WAIT_DAYS;

/** The runs of draws that start at the first of these dates and take in all the others. */
function runsThrough(game: MainGameCode, dates: Dates, printedCount: number | undefined): Run[] {
  const options = dates.map(({ value }) => value.days.filter((day) => isDrawDay(game, day)));
  const [firsts = []] = options;
  return firsts.flatMap((first) => {
    const later = options.slice(1).filter((days) => !days.includes(first));
    if (later.length === 0) return [{ first, count: printedCount ?? 1, isProven: false }];
    return [...new Set(later.flat())].flatMap((last) => {
      if (last < first || daysBetween(first, last) > LONGEST_RUN_DAYS) return [];
      const days = drawDaysBetween(game, first, last);
      const fits = later.every((each) => each.some((day) => days.includes(day)));
      const isProven = days.length === printedCount;
      return fits && (isProven || printedCount === undefined)
        ? [{ first, count: days.length, isProven }]
        : [];
    });
  });
}

/** Runs that leave out the top or bottom date as an unlabelled date of sale. */
function runsBesideSale(game: MainGameCode, { dates, drawCount }: Slip): { run: Run; dates: Dates }[] {
  if (dates.length < 2) return [];
  return [dates[0], dates.at(-1)].flatMap((sale) => {
    const others = dates.filter((date) => date !== sale);
    return (
      runsThrough(game, others, drawCount?.value)
        .filter((run) => sale?.value.days.some((day) => isSoldFor(day, run.first)))
        // Otherwise it could be the misread start of a range.
        .filter((run) => run.isProven || (drawCount?.value ?? 1) === 1)
        .map((run) => ({ run, dates: others }))
    );
  });
}

/** Another date may have gone unread, which would make this one a date of sale or a range's end. */
function mayHaveLostDate(slip: Slip, run: Run, row: number): boolean {
  const near = slip.rows.filter(
    ({ index }) => Math.abs(index - row) <= 1 || index < (slip.lines[0]?.row ?? 0),
  );
  const unlabelled = near.filter(({ words }) => !hasAny(words, 'advert', 'printed', 'sold', 'expiry'));
  if (unlabelled.some(({ views }) => views.every((view) => view.dateRemnant))) return true;
  if (run.count === 1 || slip.dates.length > 1) return false;
  const [above, own] = [slip.rows[row - 1], slip.rows[row]];
  const aboveIsKnown =
    !above || above.words.size > 0 || above.views.some((view) => view.drawCount || view.serial);
  const holdsMore = own?.views.every(({ text }) => /\d|^ *-/.test(text.rest)) || own?.words.has('through');
  return (
    !aboveIsKnown ||
    Boolean(holdsMore) ||
    above?.words.has('through') ||
    hasUnreadInk(slip, row, row) ||
    hasGapAbove(slip, row) ||
    isCutOff(slip)
  );
}

function doubtAbout(slip: Slip, run: Run, dates: Dates, today: Day | undefined): DoubtCause | undefined {
  if (dates.some(({ value }) => value.weekdayAgrees === false)) return 'breaksRules';
  if (slip.soldOn && !run.isProven && !isSoldFor(slip.soldOn, run.first)) return 'breaksRules';
  if (today && daysBetween(today, run.first) > LONGEST_RUN_DAYS / 2) return 'breaksRules';
  return !run.isProven && mayHaveLostDate(slip, run, dates[0]?.row ?? 0) ? 'unclear' : undefined;
}

/** Works out the first draw and the number of draws, as they would be for one game. */
export function scheduleFor(game: MainGameCode, slip: Slip, today?: Day): Schedule {
  const printedCount = slip.drawCount?.value;
  const whole = runsThrough(game, slip.dates, printedCount).map((run) => ({ run, dates: slip.dates }));
  const readings = whole.length > 0 ? whole : runsBesideSale(game, slip);
  const rows = slip.dates.map(({ row }) => row);
  const [reading] = readings;
  const [start] = reading?.dates ?? [];
  if (!reading || !start) {
    const days = slip.dates.flatMap(({ value }) => value.days);
    const firstDrawDate = days.find((day) => isDrawDay(game, day)) ?? days[0];
    const doubt = firstDrawDate ? 'breaksRules' : 'missing';
    return { firstDrawDate, drawCount: printedCount ?? 1, rows, confidence: 0, doubt };
  }

  const { run, dates } = reading;
  const isAmbiguous = readings.some(
    (other) => other.run.first !== run.first || other.run.count !== run.count,
  );
  const supported =
    start.confidence + (start.value.weekdayAgrees && start.confidence > 0.5 ? WEEKDAY_SUPPORT : 0);
  return {
    firstDrawDate: run.first,
    drawCount: run.count,
    rows,
    confidence: Math.min(1, run.isProven ? Math.max(FIRM, supported) : supported),
    doubt: isAmbiguous ? 'ambiguous' : doubtAbout(slip, run, dates, today),
  };
}
