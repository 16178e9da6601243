import type { PhotoArea } from '@lotto/core';
import type { RowView, TextRow } from '../types.ts';
import { hasDateRemnant, type PrintedDate, takeDates } from './dates.ts';
import { type Amount, dropDistractors, type Figure, takeAmounts, takeDrawCount } from './figures.ts';
import { looksLikePlay } from './numbers.ts';
import { countOf, RowText } from './row-text.ts';
import { type Serial, takeSerial } from './serials.ts';
import type { Word } from './vocabulary.ts';
import { takeWords } from './words.ts';

/** More unknown letters than this make a row a sentence, whose words head nothing. */
const MOST_STRAY_LETTERS = 4;

/** What one view of a row says whatever surrounds it. Its bare numbers stay in `text`. */
export interface ScannedView {
  text: RowText;
  words: Set<Word>;
  isProse: boolean;
  dates: PrintedDate[];
  dateRemnant: boolean;
  timeOfSale: boolean;
  amounts: Amount[];
  drawCount?: Figure;
  serial?: Serial;
}

export interface ScannedRow {
  index: number;
  raw: string;
  area?: PhotoArea;
  views: ScannedView[];
  /** Known words anywhere in the row. */
  words: Set<Word>;
  /** Known words that stand on their own, as a logo, a heading or a label does. */
  labels: Set<Word>;
}

type Particulars = Pick<ScannedView, 'timeOfSale' | 'dates' | 'serial' | 'amounts' | 'drawCount'>;

function takeParticulars(text: RowText): Particulars {
  // Specks between a line's numbers must not turn two of them into a time or a price.
  if (
    looksLikePlay(text.rest.replace(/[QO09]P\b/, '').replace(/\D/g, '')) &&
    countOf(/[A-Z]/, text.rest) < 3
  ) {
    return { timeOfSale: false, dates: [], amounts: [] };
  }
  return {
    ...dropDistractors(text),
    dates: takeDates(text),
    serial: takeSerial(text),
    amounts: takeAmounts(text),
    drawCount: takeDrawCount(text),
  };
}

function scanView(view: RowView): ScannedView {
  const text = new RowText(view);
  const particulars = takeParticulars(text);
  const words = takeWords(text);
  if (/[€£]/.test(view.text) && particulars.amounts.length > 0) words.add('foreign');
  if (words.has('sysid')) text.drop(/\d+/);
  const strayLetters = countOf(/[A-Z]/, text.rest.replace(/QP|GN/g, ''));
  const isProse = words.has('advert') || strayLetters > MOST_STRAY_LETTERS;
  return { ...particulars, text, words, isProse, dateRemnant: hasDateRemnant(text) };
}

export function scanRow(row: TextRow, index: number): ScannedRow {
  const views = [row, ...(row.otherViews ?? [])].map(scanView);
  const wordsOf = (chosen: ScannedView[]): Set<Word> => new Set(chosen.flatMap((view) => [...view.words]));
  const words = wordsOf(views);
  const labels = wordsOf(words.has('advert') ? [] : views.filter((view) => !view.isProse));
  return { index, raw: row.text, area: row.area, views, words, labels };
}

export function hasAny(found: ReadonlySet<Word>, ...words: Word[]): boolean {
  return words.some((word) => found.has(word));
}
