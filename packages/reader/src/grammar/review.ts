import type { Doubt, PhotoArea, RetakeTip } from '@lotto/core';
import type { Slip } from './slip/slip.ts';
import { FIRM } from './slip/vote.ts';
import type { FieldSource, PictureWarning } from './types.ts';

/** The most that a doubted field, or a reading with one, can score. */
export const DOUBTED = 0.6;

const TIPS: [PictureWarning['kind'], RetakeTip][] = [
  ['cutOff', 'showWholeTicket'],
  ['dark', 'moreLight'],
  ['blurred', 'holdSteady'],
  ['small', 'moveCloser'],
  ['creased', 'flatten'],
];

/** A doubt about a whole list also covers each of its entries. */
export function concerns(doubt: Doubt, source: FieldSource): boolean {
  const sameEntry = doubt.index === undefined || doubt.index === source.index;
  return doubt.ticketIndex === source.ticketIndex && doubt.field === source.field && sameEntry;
}

export function faintFields(sources: FieldSource[]): Doubt[] {
  return sources
    .filter(({ confidence }) => confidence < FIRM)
    .map(({ ticketIndex, field, index }) => ({
      ticketIndex,
      field,
      ...(index !== undefined && { index }),
      cause: 'unclear',
    }));
}

/** The first doubt about each field or entry. */
export function distinctDoubts(doubts: Doubt[]): Doubt[] {
  const keyOf = ({ ticketIndex, field, index }: Doubt): string => `${ticketIndex} ${field} ${index}`;
  const keys = doubts.map(keyOf);
  return doubts.filter((doubt, at) => keys.indexOf(keyOf(doubt)) === at);
}

function enclosing(areas: PhotoArea[]): PhotoArea {
  const left = Math.min(...areas.map((area) => area.left));
  const top = Math.min(...areas.map((area) => area.top));
  const right = Math.max(...areas.map((area) => area.left + area.width));
  const bottom = Math.max(...areas.map((area) => area.top + area.height));
  return { left, top, width: right - left, height: bottom - top };
}

function rowsBehind(doubt: Doubt, sources: FieldSource[]): number[] {
  return [...new Set(sources.filter((source) => concerns(doubt, source)).flatMap(({ rows }) => rows))];
}

/** Adds where on the photo the field is, and how it was read. */
export function located(doubt: Doubt, sources: FieldSource[], slip: Slip): Doubt {
  const indexes = rowsBehind(doubt, sources);
  const areas = indexes.flatMap((index) => slip.rows[index]?.area ?? []);
  // Whoever holds the serial can claim the prize, so a row that has it is never quoted.
  const [only, another] = indexes.flatMap((index) => slip.rows[index] ?? []);
  const isQuotable = only && !another && !only.views.some((view) => view.serial);
  return {
    ...doubt,
    ...(isQuotable && { raw: only.raw }),
    ...(areas.length > 0 && { area: enclosing(areas) }),
  };
}

/** The rows of doubtful fields; and, when something is missing, every row that could be it. */
export function rowsToReread(doubts: Doubt[], sources: FieldSource[], slip: Slip): number[] {
  const isLocal = (doubt: Doubt): boolean =>
    doubt.index !== undefined ? doubt.cause !== 'missing' : doubt.cause === 'unclear';
  const rows = new Set(doubts.filter(isLocal).flatMap((doubt) => rowsBehind(doubt, sources)));
  if (doubts.some((doubt) => doubt.index === undefined || doubt.cause === 'missing')) {
    const firm = new Set(sources.filter(({ index }) => index !== undefined).flatMap((source) => source.rows));
    const needsGrand = doubts.some(({ field }) => field === 'grandNumbers');
    for (const { index, words, views } of slip.rows) {
      const isPlainHeading =
        words.size > 0 &&
        views.every(({ text }) => !/\w/.test(text.rest)) &&
        !/\d/.test(slip.rows[index]?.raw ?? '');
      if ((needsGrand || !firm.has(index)) && !isPlainHeading && !views.some((view) => view.serial))
        rows.add(index);
    }
  }
  return [...rows].sort((a, b) => a - b);
}

export function tipFor(doubts: Doubt[], warnings: PictureWarning[]): RetakeTip | undefined {
  const seen = TIPS.find(([kind]) => warnings.some((warning) => warning.kind === kind))?.[1];
  if (seen || doubts.length === 0) return seen;
  return doubts.some(({ index }) => index !== undefined) ? 'moveCloser' : 'showWholeTicket';
}
