import { type Day, type Draw, eraOf, type GameCode, isDrawDay, type MainGameCode } from '@lotto/core';
import { Findings, FormatError, type Published } from '../../parse/findings.ts';
import { splitByOrder } from '../../parse/max-sets.ts';
import { dayColumn, type Row, readTable } from '../../parse/table.ts';
import { quote, wholeNumber } from '../../parse/values.ts';
import { guaranteedPrizeDraws } from './guaranteed-prizes.ts';

/** An Extra file names the game that it was drawn with. */
const HOSTS: Record<string, MainGameCode> = {
  '649': 'L649',
  EXTRA: 'L649',
  LOTTOMAX: 'LMAX',
  LOTTOMAXEXTRA: 'LMAX',
  DGRD: 'DGRAND',
  BC49: 'BC49',
};
const EXTRA_BALLS = 4;

interface Entry {
  line: number;
  date: Day;
  drawNumber?: number;
  isMain: boolean;
  numbers: number[];
  bonus?: number;
}

interface Layout {
  host: MainGameCode;
  gameCode: GameCode;
  cell(row: Row, column: string): string | undefined;
  ballColumns: string[];
}

const hostOf = (product = ''): MainGameCode | undefined =>
  HOSTS[product.toUpperCase().replace(/[^A-Z\d]/g, '')];

function layoutOf(columns: string[], rows: Row[]): Layout {
  const cell: Layout['cell'] = (row, column) => row.cells[columns.indexOf(column)];
  const ballColumns = columns.filter((column) => /^NUMBERDRAWN\d$/.test(column));
  const host = rows.map((row) => hostOf(cell(row, 'PRODUCT'))).find(Boolean);
  if (!host) throw new FormatError('its PRODUCT column names no BCLC game');
  const isExtra = ballColumns.length === EXTRA_BALLS && !columns.some((name) => /BONUS|GRAND/.test(name));
  if (!isExtra && ballColumns.length !== eraOf(host).pick) {
    throw new FormatError(`it has ${ballColumns.length} NUMBER DRAWN columns, which does not fit ${host}`);
  }
  if (!isExtra && host !== 'BC49' && !columns.includes('SEQUENCENUMBER')) {
    throw new FormatError('it has no SEQUENCE NUMBER column, which tells main draws from side draws');
  }
  return { host, gameCode: isExtra ? 'BCEXTRA' : host, cell, ballColumns };
}

/** A download that stops inside its last row may have lost that draw's other rows too. */
function checkEnding(text: string, columns: string[], last: Row): void {
  if (/[\r\n]\s*$/.test(text.slice(-100))) return;
  const isBall = /NUMBERDRAWN|BONUS/.test(columns.at(-1) ?? '');
  const mayHaveLostDigit = isBall && /[^"]$/.test(text) && /^[1-9]?$/.test(last.cells.at(-1) ?? '');
  if (last.cells.length < columns.length || mayHaveLostDigit) {
    throw new FormatError(`line ${last.line} looks cut off; if it is whole, end it with a line break`);
  }
}

function entryOf(row: Row, date: Day, { host, cell, ballColumns }: Layout): Entry {
  const product = cell(row, 'PRODUCT') ?? '';
  if (hostOf(product) !== host) throw new FormatError(`${quote(product)} is not this file's game`);
  const number = (column: string): number | undefined => {
    const text = cell(row, column);
    return text === undefined ? undefined : wholeNumber(text);
  };
  return {
    line: row.line,
    date,
    drawNumber: number('DRAWNUMBER'),
    isMain: !number('SEQUENCENUMBER') && !number('PRIZEDIVISION'),
    numbers: ballColumns.map((column) => wholeNumber(cell(row, column) ?? '')),
    bonus: number('BONUSNUMBER') ?? number('GRANDNUMBER'),
  };
}

function sideDraws(gameCode: GameCode, date: Day, entries: Entry[]): Partial<Draw> {
  const sets = [...new Map(entries.map(({ numbers }) => [numbers.join(), numbers])).values()];
  if (gameCode === 'LMAX') return splitByOrder(date, sets);
  // Later copies of the 6/49 file leave its bonus draws out, so silence there proves nothing.
  return gameCode === 'DGRAND' || sets.length > 0 ? { bonusDraws: sets } : {};
}

/** BCLC's history downloads: the main games, BC Extra, and 6/49's guaranteed prizes. */
export function parseBclcDownload(text: string): Published {
  const { columns, rows } = readTable(text, /draw[ _]?date/i);
  const last = rows.at(-1);
  if (!last) throw new FormatError('it has column names but no rows');
  checkEnding(text, columns, last);
  if (columns.includes('NUMBERDRAWN')) return guaranteedPrizeDraws({ columns, rows });

  const findings = new Findings('BCLC');
  const layout = layoutOf(columns, rows);
  const { gameCode, host, cell } = layout;
  const dateText = (row: Row): string => cell(row, 'DRAWDATE') ?? '';
  const dayOf = dayColumn(rows.map(dateText), (day) => isDrawDay(host, day));
  const mains: Entry[] = [];
  const sides = new Map<Day, Entry[]>();
  // The dates and draw numbers that lost a row, and whose side draws therefore cannot be called whole.
  const damaged = new Set<string | number | undefined>();

  for (const row of rows) {
    let date: Day | undefined;
    const entry = findings.attempt(`line ${row.line}`, () => {
      date = dayOf(dateText(row));
      if (row.cells.slice(columns.length).some(Boolean)) throw new FormatError('it has too many columns');
      return entryOf(row, date, layout);
    });
    if (!entry) damaged.add(date).add(Number(cell(row, 'DRAWNUMBER')));
    else if (entry.isMain) mains.push(entry);
    else sides.set(entry.date, [...(sides.get(entry.date) ?? []), entry]);
  }

  const drawNumbers = new Map(mains.map(({ date, drawNumber }) => [date, drawNumber]));
  for (const { line, date, drawNumber } of [...sides.values()].flat()) {
    if (drawNumbers.has(date) && drawNumbers.get(date) === drawNumber) continue;
    damaged.add(date).add(drawNumber);
    findings.attempt(`line ${line}`, () => {
      throw new FormatError(`this side draw has no main draw with its number on ${date}`);
    });
  }

  for (const { line, date, drawNumber, numbers, bonus } of mains) {
    const isWhole = !damaged.has(date) && !damaged.has(drawNumber);
    const draw: Draw =
      gameCode === 'BCEXTRA'
        ? { gameCode, date, numbers }
        : {
            gameCode,
            date,
            drawNumber,
            numbers,
            bonus,
            ...(isWhole && sideDraws(gameCode, date, sides.get(date) ?? [])),
          };
    findings.attempt(`line ${line}`, () => findings.addDraw(draw));
  }
  return findings.published;
}
