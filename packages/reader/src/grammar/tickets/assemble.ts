import {
  type Doubt,
  eraOf,
  expectedRaffleCount,
  type FieldRef,
  type Region,
  type TicketDraft,
} from '@lotto/core';
import type { Line } from '../rows/entries.ts';
import type { PrintedAddOn } from '../slip/plays.ts';
import type { Slip } from '../slip/slip.ts';
import type { Found } from '../slip/vote.ts';
import type { FieldSource } from '../types.ts';
import { addOnFrom } from './add-ons.ts';
import { crossCheck } from './cross-checks.ts';
import type { Layout, Part } from './layouts.ts';
import { raffleNumbersFor } from './raffle-numbers.ts';
import type { Schedule } from './schedule.ts';

/** One set of answers to what the paper leaves open. */
export interface Guess {
  layout: Layout;
  region: Region | undefined;
  addOns: Found<PrintedAddOn>[];
  freePlay: boolean;
  /** Rows that are all too long or all too short are a combination play. */
  combination: boolean;
}

export interface Assembly {
  guess: Guess;
  tickets: TicketDraft[];
  sources: FieldSource[];
  /** Cross-checks that fail. How surely each field was read is not judged here. */
  doubts: Doubt[];
}

type Source = Omit<FieldSource, 'ticketIndex'>;

function sourcesOf(field: FieldRef['field'], entries: (Found<unknown> | undefined)[]): Source[] {
  return entries.flatMap((found, index) =>
    found ? [{ field, index, rows: [found.row], confidence: found.confidence }] : [],
  );
}

/** A Grand Number ends its line, marked or not, or else stands in a list of its own. */
function withGrandNumbers(
  lines: Found<Line>[],
  slip: Slip,
  pick: number,
): { lines: Found<Line>[]; grands: Found<number>[] } {
  const apart = [...slip.grandNumbers];
  const grands: Found<number>[] = [];
  const mains = lines.map((found, at) => {
    const { numbers, grandNumber } = found.value;
    const endsLine = grandNumber === undefined && apart.length === 0 && numbers.length === pick + 1;
    const value = endsLine ? numbers.at(-1) : grandNumber;
    const grand = value === undefined ? apart.shift() : { ...found, value };
    // After a gap the rest would belong to the wrong lines.
    if (grand && grands.length === at) grands.push(grand);
    return endsLine ? { ...found, value: { numbers: numbers.slice(0, -1) } } : found;
  });
  return { lines: mains, grands: [...grands, ...(grands.length === lines.length ? apart : [])] };
}

/** Numbers go to the game whose prefix they have, or else to the nearest one above that has any. */
function raffleNumbersOf(part: Part, layout: Layout, slip: Slip): Found<string>[] {
  const holders = layout.filter(({ gameCode }) => eraOf(gameCode).raffle);
  return slip.raffleNumbers.filter(({ value, row }) => {
    const byPrefix = holders.find(({ gameCode }) => eraOf(gameCode).raffle?.prefix === value.charAt(0));
    const above = holders.findLast(({ lines }) => (lines[0]?.row ?? 0) < row);
    return part === (byPrefix ?? above ?? holders[0] ?? layout[0]);
  });
}

function assembleTicket(
  part: Part,
  guess: Guess,
  slip: Slip,
  schedule: Schedule,
): { ticket: TicketDraft; sources: Source[] } {
  const { gameCode } = part;
  const { firstDrawDate, drawCount } = schedule;
  const era = eraOf(gameCode, firstDrawDate);
  const isFirst = part === guess.layout[0];
  const { lines, grands } = era.grandMax
    ? withGrandNumbers(part.lines, slip, era.pick)
    : { lines: part.lines, grands: [] };
  // Another game's row keeps a would-be Grand Number, so that it is seen not to fit.
  const rows = lines.map(({ value }) =>
    era.grandMax || value.grandNumber === undefined ? value.numbers : [...value.numbers, value.grandNumber],
  );
  const isIrregular =
    rows.length > 0 && rows.every((row) => row.length !== era.pick && row.length === rows[0]?.length);
  const combination = isIrregular && guess.combination;
  const plays = { gameCode, firstDrawDate, lines: rows, ...(combination && { combination }) };

  const printed = raffleNumbersOf(part, guess.layout, slip);
  const joined = slip.rows
    .slice(printed[0]?.row, (printed.at(-1)?.row ?? -1) + 1)
    .some(({ words }) => words.has('through'));
  const raffles = era.raffle
    ? raffleNumbersFor(era.raffle, printed, expectedRaffleCount(plays), joined)
    : printed;
  const addOns = isFirst ? guess.addOns.map((found) => addOnFrom(found, guess.region)) : [];
  const countRows = slip.drawCount ? [slip.drawCount.row] : schedule.rows;

  return {
    ticket: {
      ...plays,
      region: guess.region,
      drawCount,
      ...(era.grandMax && { grandNumbers: grands.map(({ value }) => value) }),
      ...(raffles.length > 0 && { raffleNumbers: raffles.map(({ value }) => value) }),
      addOns: addOns.map(({ value }) => value),
      ...(isFirst && guess.freePlay && { freePlay: true }),
    },
    sources: [
      { field: 'firstDrawDate', rows: schedule.rows, confidence: schedule.confidence },
      // The total vouches for the count, however faintly it was printed.
      { field: 'drawCount', rows: countRows, confidence: 1 },
      ...sourcesOf('lines', lines),
      ...sourcesOf('grandNumbers', grands),
      ...sourcesOf('raffleNumbers', raffles),
      ...sourcesOf('addOns', addOns),
    ],
  };
}

export function assemble(guess: Guess, slip: Slip, scheduleOf: (part: Part) => Schedule): Assembly {
  const assembly: Assembly = { guess, tickets: [], sources: [], doubts: [] };
  for (const [ticketIndex, part] of guess.layout.entries()) {
    const schedule = scheduleOf(part);
    const { ticket, sources } = assembleTicket(part, guess, slip, schedule);
    assembly.tickets.push(ticket);
    assembly.sources.push(...sources.map((source) => ({ ticketIndex, ...source })));
    if (schedule.doubt) assembly.doubts.push({ ticketIndex, field: 'firstDrawDate', cause: schedule.doubt });
  }
  assembly.doubts.push(...crossCheck(assembly.tickets, slip.totalCents?.value));
  return assembly;
}
