import { type Day, isDay } from '@lotto/core';
import { CsvError, parse } from 'csv-parse/sync';
import { dayReadings } from './days.ts';
import { FormatError } from './findings.ts';
import { quote } from './values.ts';

export interface Row {
  line: number;
  cells: string[];
}

export interface Table {
  /** In capitals, with spaces and underscores removed. */
  columns: string[];
  rows: Row[];
}

const columnName = (cell: string): string => cell.toUpperCase().replace(/[\s_]/g, '');

function records(text: string, delimiter: string): string[][] {
  try {
    return parse(text, { delimiter, relax_column_count: true, record_delimiter: '\n' });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new FormatError(`the file is cut off, or its quotes are broken (${error.code})`);
  }
}

/** Reads from the header on: the first line that has `heading` beside a separator. */
export function readTable(text: string, heading: RegExp): Table {
  const lines = text.split(/\r\n?|\n/);
  const separatorIn = (line: string): string | undefined =>
    heading.test(line) ? /\t|;|\||,/.exec(line.replace(/"[^"]*"/g, ''))?.[0] : undefined;
  const top = lines.findIndex(separatorIn);
  const delimiter = separatorIn(lines[top] ?? '');
  if (!delimiter) throw new FormatError('no row of column names was found');

  // Spaces outside a cell's quotes are not CSV, but people and some programs add them.
  const padding = new RegExp(`(?<=^|[${delimiter}]) +(?=")|(?<=") +(?=$|[${delimiter}])`, 'gm');
  const [header = [], ...body] = records(lines.slice(top).join('\n').replace(padding, ''), delimiter);
  const columns = header.map(columnName);
  const repeatsHeader = (cells: string[]): boolean =>
    cells.every((cell, at) => columnName(cell) === columns[at]);
  const rows = body
    .map((cells, index) => ({ line: top + index + 2, cells: cells.map((cell) => cell.trim()) }))
    .filter(({ cells }) => cells.some(Boolean) && !repeatsHeader(cells));
  return { columns, rows };
}

/**
 * Reads a column of dates as a spreadsheet may have rewritten them. Day and month are told apart by the
 * days that `fits` allows, and then by the order that the column's other dates show.
 */
export function dayColumn(texts: string[], fits: (day: Day) => boolean): (text: string) => Day {
  const readings = new Map<string, ReturnType<typeof dayReadings>>();
  const provenFormats = new Set<string>();
  for (const text of new Set(texts)) {
    if (isDay(text)) continue;
    const fitting = dayReadings(text).filter(({ day }) => fits(day));
    readings.set(text, fitting);
    if (fitting[0] && fitting.length === 1) provenFormats.add(fitting[0].format);
  }

  return (text) => {
    const fitting = readings.get(text);
    if (!fitting) return text;
    const proven = fitting.filter(({ format }) => provenFormats.has(format));
    const [day, other] = new Set((proven.length > 0 ? proven : fitting).map((reading) => reading.day));
    if (!day) throw new FormatError(`${quote(text)} is not the date of a draw; write it as YYYY-MM-DD`);
    if (other) throw new FormatError(`${quote(text)} could be ${day} or ${other}; write it as YYYY-MM-DD`);
    return day;
  };
}
