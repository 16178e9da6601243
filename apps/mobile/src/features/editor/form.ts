import {
  type AddOnCode,
  type AddOnEntry,
  type Day,
  eraOf,
  isDay,
  type MainGameCode,
  parseLines,
  parseNumbers,
  type Region,
  type TicketDraft,
} from '@lotto/core';
import { formatRaffleNumbers, parseRaffleNumbers } from './raffle-text';

/** A row's key is its place in the ticket as it was opened, which is how a scan's doubts name it. */
export interface LineRow {
  key: number;
  text: string;
  grandNumber?: number;
}

export interface AddOnRow {
  key: number;
  gameCode: AddOnCode;
  text: string;
  played: boolean;
}

/** Everything as it was typed. What the chosen game has no use for stays here, out of the draft. */
export interface TicketForm {
  gameCode?: MainGameCode;
  region: Region;
  firstDrawDate?: Day;
  drawCount: number;
  combination: boolean;
  freePlay: boolean;
  lines: LineRow[];
  raffleText: string;
  addOns: AddOnRow[];
}

export function formatNumbers(numbers: readonly number[]): string {
  return numbers.map((number) => String(number).padStart(2, '0')).join(' ');
}

export function nextKey(rows: readonly { key: number }[]): number {
  return Math.max(-1, ...rows.map(({ key }) => key)) + 1;
}

export const isFilled = (row: LineRow): boolean => row.text.trim() !== '';

/** Adds blank rows up to the end of a play. */
export function withWholePlays(form: TicketForm): TicketForm {
  const perPlay = form.gameCode ? eraOf(form.gameCode, form.firstDrawDate).linesPerPlay : 1;
  const lines = [...form.lines];
  while (lines.length === 0 || lines.length % perPlay !== 0) lines.push({ key: nextKey(lines), text: '' });
  return { ...form, lines };
}

export function withGame(form: TicketForm, gameCode: MainGameCode): TicketForm {
  return withWholePlays({ ...form, gameCode, lines: form.lines.filter(isFilled) });
}

export function toForm(draft: TicketDraft, homeRegion: Region): TicketForm {
  return withWholePlays({
    gameCode: draft.gameCode,
    region: draft.region ?? homeRegion,
    firstDrawDate: isDay(draft.firstDrawDate) ? draft.firstDrawDate : undefined,
    drawCount: draft.drawCount ?? 1,
    combination: draft.combination ?? false,
    freePlay: draft.freePlay ?? false,
    lines: (draft.lines ?? []).map((numbers, key) => ({
      key,
      text: formatNumbers(numbers),
      grandNumber: draft.grandNumbers?.[key],
    })),
    raffleText: formatRaffleNumbers(draft.raffleNumbers ?? []),
    addOns: (draft.addOns ?? []).map(({ gameCode, digits, numbers, played }, key) => ({
      key,
      gameCode,
      text: digits ?? formatNumbers(numbers ?? []),
      played,
    })),
  });
}

function pastedRows(form: TicketForm, text: string): Omit<LineRow, 'key'>[] {
  if (!form.gameCode) return [{ text }];
  const options = { day: form.firstDrawDate, combination: form.combination };
  const { lines, grandNumbers } = parseLines(text, form.gameCode, options);
  return lines.map((numbers, index) => ({ text: formatNumbers(numbers), grandNumber: grandNumbers[index] }));
}

/** Pasted lines take the place of blank rows. */
export function withPastedLines(form: TicketForm, text: string): TicketForm {
  const firstKey = nextKey(form.lines);
  const added = pastedRows(form, text).map((row, index) => ({ ...row, key: firstKey + index }));
  return withWholePlays({ ...form, lines: [...form.lines.filter(isFilled), ...added] });
}

/** A row that holds several whole lines, or a line and its Grand Number, is taken apart. */
export function withRowsSplit(form: TicketForm): TicketForm {
  let key = nextKey(form.lines);
  let added = 0;
  const lines = form.lines.flatMap((row): LineRow[] => {
    const [first, ...others] = pastedRows(form, row.text);
    const bringsGrandNumber = first?.grandNumber !== undefined && row.grandNumber === undefined;
    if (!first || (others.length === 0 && !bringsGrandNumber)) return [row];
    added += others.length;
    return [
      { ...row, text: first.text, grandNumber: first.grandNumber ?? row.grandNumber },
      ...others.map((other) => ({ ...other, key: key++ })),
    ];
  });
  return added > 0 ? withWholePlays({ ...form, lines: lines.filter(isFilled) }) : { ...form, lines };
}

function toAddOn({ gameCode, text, played }: AddOnRow, day: Day | undefined): AddOnEntry {
  return eraOf(gameCode, day).entry === 'digits'
    ? { gameCode, digits: text.replace(/[\s.,-]/g, ''), played }
    : { gameCode, numbers: parseNumbers(text), played };
}

/** Blank lines are left out, so an error's index counts the filled rows. */
export function toDraft(form: TicketForm): TicketDraft {
  const { gameCode, region, firstDrawDate, drawCount } = form;
  const era = gameCode && eraOf(gameCode, firstDrawDate);
  const rows = form.lines.filter(isFilled);
  const raffleNumbers = era?.raffle ? parseRaffleNumbers(form.raffleText) : [];
  return {
    gameCode,
    region,
    firstDrawDate,
    drawCount,
    lines: rows.map(({ text }) => parseNumbers(text)),
    ...(form.combination && { combination: true }),
    // A gap is reported as that line's missing Grand Number, so it never reaches storage.
    ...(era?.grandMax && { grandNumbers: rows.map(({ grandNumber }) => grandNumber as number) }),
    ...(raffleNumbers.length > 0 && { raffleNumbers }),
    ...(form.addOns.length > 0 && { addOns: form.addOns.map((row) => toAddOn(row, firstDrawDate)) }),
    ...(form.freePlay && { freePlay: true }),
  };
}
