import type { Day } from '@lotto/core';
import type { PrintedDate } from '../rows/dates.ts';
import { hasAny, type ScannedRow, type ScannedView } from '../rows/scan-row.ts';
import { type Found, preferring, vote } from './vote.ts';

/** When the slip plays and what it cost. */
export interface Terms {
  /** Dates that nothing marks as a date of sale, of expiry or of an advert. */
  dates: Found<PrintedDate>[];
  soldOn?: Day;
  drawCount?: Found<number>;
  totalCents?: Found<number>;
  /** The total if its first digit, a 5, is really its dollar sign. */
  totalLessSign?: Found<number>;
}

/** A lost decimal mark makes an amount longer, so length must not sway the vote. */
const sameLength = (cents: number): string => `${cents}`.padStart(8, '0');
const showsSign = (view: ScannedView): boolean => view.amounts.some((amount) => amount.isSigned);
const holdsDate = (row: ScannedRow): boolean => row.views.some((view) => view.dates.length > 0);
const speaksOfDraws = (row: ScannedRow): boolean => hasAny(row.words, 'draw', 'tirage', 'from', 'through');

function isDateOfSale(row: ScannedRow, above: ScannedRow | undefined): boolean {
  if (hasAny(row.words, 'printed', 'sold')) return true;
  if (speaksOfDraws(row)) return false;
  if (row.views.some((view) => view.timeOfSale)) return true;
  // A label with a time beside it is whole; one with nothing is finished by the row below.
  const isBareLabel = above && !holdsDate(above) && !above.views.some((view) => view.timeOfSale);
  return Boolean(isBareLabel && hasAny(above.labels, 'printed', 'sold'));
}

function isOtherDate(row: ScannedRow, above: ScannedRow | undefined): boolean {
  if (hasAny(row.words, 'expiry', 'advert')) return true;
  const followsSentence = above && !holdsDate(above) && hasAny(above.words, 'expiry', 'advert');
  return Boolean(followsSentence && !speaksOfDraws(row));
}

function datesOf({ index, views }: ScannedRow): Found<PrintedDate>[] {
  const lists = views.map((view) => view.dates).filter((dates) => dates.length > 0);
  const longest = Math.max(0, ...lists.map((dates) => dates.length));
  return Array.from({ length: longest }).flatMap((_, at) => {
    const read = lists.filter((dates) => dates.length === longest).flatMap((dates) => dates[at] ?? []);
    const sound = preferring(read, (date) => date.weekdayAgrees !== false);
    const candidates = preferring(sound, (date) => date.days.length === 1).map((value) => ({
      ...value,
      value,
    }));
    return vote(index, candidates, (date) => date.days.join()) ?? [];
  });
}

function totalOf(rows: ScannedRow[]): Pick<Terms, 'totalCents' | 'totalLessSign'> {
  const amounts = rows.flatMap((row) => {
    const isLabelled = hasAny(row.words, 'total', 'prixDuBillet');
    const views = preferring(
      row.views.filter((view) => isLabelled || !view.isProse),
      showsSign,
    );
    const largest = views.map(({ amounts }) => [...amounts].sort((a, b) => b.value - a.value)[0]);
    const isPrize =
      hasAny(row.words, 'advert') || (!isLabelled && hasAny(row.words, 'goldBall', 'guaranteed'));
    return isPrize ? [] : (vote(row.index, largest, sameLength) ?? []);
  });
  // Any other amount is the price of a part.
  const [totalCents] = amounts.sort((a, b) => b.value - a.value);
  const [, rest] = /^5([1-9]\d{2,})$/.exec(`${totalCents?.value}`) ?? [];
  if (!totalCents || !rest || rows[totalCents.row]?.views.some(showsSign)) return { totalCents };
  const fixes = [...totalCents.fixes, { from: '5', to: '$' }];
  return { totalCents, totalLessSign: { ...totalCents, value: Number(rest), fixes } };
}

export function readTerms(rows: ScannedRow[]): Terms {
  const terms: Terms = { dates: [], ...totalOf(rows) };
  for (const row of rows) {
    const above = rows[row.index - 1];
    const dates = datesOf(row);
    if (isDateOfSale(row, above)) {
      const [sale] = dates;
      if (sale?.value.days.length === 1) terms.soldOn ??= sale.value.days[0];
    } else if (!isOtherDate(row, above)) {
      terms.dates.push(...dates);
    }
    const counts = row.views.map((view) => view.drawCount);
    if (!row.words.has('advert')) terms.drawCount ??= vote(row.index, counts);
  }
  return terms;
}
