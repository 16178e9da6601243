import { type Day, easternDay, isDay } from '@lotto/core';
import { lightFormat } from 'date-fns/lightFormat';
import { parse } from 'date-fns/parse';
import { FormatError } from './findings.ts';
import { quote } from './values.ts';

const FORMATS = [
  'yyyy M d',
  'yyyyMMdd',
  'MMMM d yyyy',
  'EEEE MMMM d yyyy',
  'd MMMM yyyy',
  'd MMMM yy',
  'd M yyyy',
  'M d yyyy',
  'd M yy',
  'M d yy',
];

// Two-digit years are taken to lie within fifty years of this.
const REFERENCE = new Date(2030, 0);

export interface DayReading {
  day: Day;
  format: string;
}

function instantOf(text: string): Date | undefined {
  const millis = /^\/Date\((\d+)/.exec(text)?.[1];
  if (millis) return new Date(Number(millis));
  return /T(?!00:00)[\d:.]+(Z|[+-]\d\d:?\d\d)$/.test(text) ? new Date(text) : undefined;
}

/** Every day that the text could mean. An instant belongs to its Eastern day, whatever the day in UTC. */
export function dayReadings(text: string): DayReading[] {
  if (isDay(text as unknown)) return [{ day: text, format: 'iso' }];
  const instant = instantOf(text);
  if (instant) return instant.getFullYear() < 3000 ? [{ day: easternDay(instant), format: 'instant' }] : [];
  const words = text
    .slice(0, 60)
    .replace(/[T ]\d\d?:\d\d.*$/, '')
    .replace(/[.,]? |[/.-]/g, ' ');
  return FORMATS.flatMap((format) => {
    const date = parse(words, format, REFERENCE);
    const day = Number.isNaN(date.getTime()) ? undefined : lightFormat(date, 'yyyy-MM-dd');
    return isDay(day) ? [{ day, format }] : [];
  });
}

export function dayOf(text: string): Day {
  const [day, other] = new Set(dayReadings(text.trim()).map((reading) => reading.day));
  if (!day) throw new FormatError(`${quote(text)} is not a date`);
  if (other) throw new FormatError(`${quote(text)} could be ${day} or ${other}`);
  return day;
}
