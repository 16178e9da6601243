import { missingLineCount, ticketCostCents, ticketDraftSchema, validateTicket } from '@lotto/core';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { pageOf, SLIPS } from '../../test/transcripts.ts';
import { parsePage } from './index.ts';

const slips = Object.values(SLIPS).map(([transcript, tickets]) => ({
  rows: pageOf(transcript).rows.map(({ text }) => text),
  tickets,
}));
const parse = (rows: string[]) => parsePage({ rows: rows.map((text) => ({ text })) }).reading;

type Mutation = (rows: string[]) => string[];
const inRow =
  (row: number, change: (text: string) => string[]): Mutation =>
  (rows) =>
    rows.flatMap((text, at) => (at === row % rows.length ? change(text) : [text]));
const atCharacter = (row: number, place: number, change: (character: string) => string) =>
  inRow(row, (text) => [
    [...text].map((found, at) => (at === place % text.length ? change(found) : found)).join(''),
  ]);

const index = fc.noBias(fc.nat(999));
/** Damage that leaves a trace, unlike one digit read as another. */
const loss = fc.oneof(
  index.map((row) => inRow(row, () => [])),
  index.map((row) => inRow(row, (text) => [text.replaceAll(' ', '')])),
  fc.tuple(index, index).map(([row, at]) => inRow(row, (text) => [text.slice(0, at % (text.length + 1))])),
  fc.tuple(index, index).map(([row, at]) => inRow(row, (text) => [text.slice(at % (text.length + 1))])),
  fc.tuple(index, index).map(([row, at]) => atCharacter(row, at, () => '')),
  fc.tuple(index, index).map(([row, at]) => atCharacter(row, at, (found) => found + found)),
);
const anyDamage = fc.oneof(
  loss,
  index.map((row) => inRow(row, (text) => [text, text])),
  index.map(
    (row): Mutation =>
      (rows) => [...rows.slice(row % rows.length), ...rows.slice(0, row % rows.length)],
  ),
  fc
    .tuple(index, index, fc.constantFrom(...'0123456789OISB$-/.: '))
    .map(([row, at, to]) => atCharacter(row, at, () => to)),
  fc
    .tuple(index, fc.constantFrom(...slips.flatMap(({ rows }) => rows)))
    .map(([row, other]) => inRow(row, (text) => [text, other])),
);
const settings = { seed: 649, numRuns: Number(process.env.FUZZ_RUNS ?? 1500) };

it('accepts only tickets that keep the rules and add up to the total', () => {
  let accepted = 0;
  fc.assert(
    fc.property(
      fc.constantFrom(...slips),
      fc.array(anyDamage, { minLength: 1, maxLength: 4 }),
      (slip, damage) => {
        const { status, tickets, doubts, totalCents } = parse(
          damage.reduce((rows, mutate) => mutate(rows), slip.rows),
        );
        for (const draft of tickets) expect(ticketDraftSchema.validate(draft).error).toBeUndefined();
        if (status === 'needsReview') expect(doubts).not.toEqual([]);
        if (status !== 'ready') return;
        accepted++;
        const valid = tickets.map((draft) => validateTicket(draft).ticket);
        for (const ticket of valid) {
          expect(missingLineCount(ticket)).toBe(0);
          for (const line of ticket.lines) expect(line).toEqual([...line].sort((a, b) => a - b));
        }
        expect(valid.reduce((sum, ticket) => sum + ticketCostCents(ticket), 0)).toBe(totalCents);
      },
    ),
    settings,
  );
  expect(accepted).toBeGreaterThan(settings.numRuns / 20);
}, 60_000);

it('never passes other plays than those printed when text is lost or doubled', () => {
  const years = (rows) => rows.join(' ').match(/2026|MAY\d\d26/g)?.length ?? 0;
  const inPlay = ({ addOns, ...ticket }) => ({ ...ticket, addOns: addOns.filter(({ played }) => played) });
  fc.assert(
    fc.property(fc.constantFrom(...slips), loss, (slip, mutate) => {
      const rows = mutate(slip.rows);
      const { status, tickets } = parse(rows);
      // A range that lost its whole start is a count and a date. Only the picture shows the loss.
      const lostStart = slip.tickets[0].drawCount > 1 && years(rows) < years(slip.rows);
      if (status !== 'ready' || lostStart) return;
      expect(tickets.map(inPlay), rows.join(' | ')).toEqual(slip.tickets.map(inPlay));
    }),
    settings,
  );
}, 60_000);

it('never passes a slip that lost a line', () => {
  for (const { rows } of slips) {
    const lineRows = parsePage({ rows: rows.map((text) => ({ text })) }).sources.filter(
      ({ field }) => field === 'lines',
    );
    expect(lineRows).not.toEqual([]);
    for (const source of lineRows) expect(parse(rows.toSpliced(source.rows[0], 1)).status).not.toBe('ready');
  }
});

it('never throws or accepts on arbitrary text', () => {
  const row = fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[0-9A-Z $/.,:-]{0,200}$/));
  fc.assert(
    fc.property(fc.array(row, { maxLength: 20 }), (rows) => parse(rows).status !== 'ready'),
    { ...settings, numRuns: 300 },
  );
}, 60_000);
