import { CONFIDENT, type Doubt, type Reading, type Region } from '@lotto/core';
import { concerns, DOUBTED, distinctDoubts, faintFields, located, rowsToReread, tipFor } from './review.ts';
import { paperIdOf } from './rows/serials.ts';
import { refusalOf } from './slip/refusal.ts';
import { readSlip, type Slip } from './slip/slip.ts';
import { type Found, vote } from './slip/vote.ts';
import { costOf } from './tickets/cross-checks.ts';
import { inferTickets } from './tickets/infer.ts';
import type { Correction, Page, ParsedPage, ParseOptions } from './types.ts';

/** A misread serial would pass one paper off as two. */
const LEGIBLE_SERIAL = 0.7;

function sellingRegion({ region }: Slip, own: Region | undefined): { region?: Region; isSure: boolean } {
  if (region.isDecisive) return { region: region.likeliest, isSure: true };
  if (own && region.possible.includes(own)) return { region: own, isSure: true };
  return { region: region.likeliest ?? own, isSure: false };
}

function paperOf({ rows }: Slip): Pick<Reading, 'paperId'> {
  const serials = rows.map(({ index, views }) =>
    vote(
      index,
      views.map(({ serial }) => serial && { ...serial, value: serial.digits }),
    ),
  );
  const serial = serials.find((found) => found !== undefined);
  return serial && serial.confidence >= LEGIBLE_SERIAL ? { paperId: paperIdOf(serial.value) } : {};
}

function correctionsOf(slip: Slip): Correction[] {
  const { lines, grandNumbers, raffleNumbers, addOns, dates, drawCount, totalCents } = slip;
  const found: (Found<unknown> | undefined)[] = [
    ...lines,
    ...grandNumbers,
    ...raffleNumbers,
    ...addOns,
    ...dates,
    drawCount,
    totalCents,
  ];
  // The entries of one row share its list of fixes.
  const rowOfFixes = new Map(found.flatMap((each) => (each ? [[each.fixes, each.row] as const] : [])));
  return [...rowOfFixes]
    .flatMap(([fixes, row]) => fixes.map((fix) => ({ row, ...fix })))
    .sort((a, b) => a.row - b.row);
}

/** Turns the text of a photo into tickets, and says how far each field can be trusted. */
export function parsePage(page: Page, options: ParseOptions = {}): ParsedPage {
  const slip = readSlip(page);
  const parsed = parseSlip(slip, options);
  if (!slip.totalLessSign || addsUp(parsed)) return parsed;
  const retried = parseSlip({ ...slip, totalCents: slip.totalLessSign }, options);
  return addsUp(retried) ? retried : parsed;
}

function addsUp({ reading }: ParsedPage): boolean {
  return costOf(reading.tickets) === reading.totalCents;
}

function parseSlip(slip: Slip, options: ParseOptions): ParsedPage {
  const refusal = refusalOf(slip);
  if (refusal) {
    const tip = refusal === 'noTicketSeen' ? tipFor([], slip.warnings) : undefined;
    return {
      reading: {
        status: 'notATicket',
        tickets: [],
        confidence: 0,
        doubts: [],
        engine: 'embedded',
        refusal,
        ...(tip && { tip }),
      },
      sources: [],
      corrections: [],
      secondLook: [],
    };
  }

  const { region, isSure } = sellingRegion(slip, options.region);
  const { tickets, ...inferred } = inferTickets(slip, region, options.today);
  const regionDoubts = isSure
    ? []
    : tickets.map((_, ticketIndex): Doubt => ({ ticketIndex, field: 'region', cause: 'ambiguous' }));
  const doubts = distinctDoubts([...inferred.doubts, ...regionDoubts, ...faintFields(inferred.sources)]);
  const sources = inferred.sources.map((source) => {
    const isDoubted = doubts.some((doubt) => concerns(doubt, source));
    return {
      ...source,
      confidence: isDoubted ? Math.min(source.confidence, DOUBTED) : Math.max(source.confidence, CONFIDENT),
    };
  });
  const isReady = doubts.length === 0;
  return {
    reading: {
      status: isReady ? 'ready' : 'needsReview',
      tickets,
      confidence: Math.min(isReady ? 1 : DOUBTED, ...sources.map(({ confidence }) => confidence)),
      doubts: doubts.map((doubt) => located(doubt, sources, slip)),
      engine: 'embedded',
      ...(!isReady && { tip: tipFor(doubts, slip.warnings) }),
      ...paperOf(slip),
      ...(slip.totalCents && { totalCents: slip.totalCents.value }),
    },
    sources,
    corrections: correctionsOf(slip),
    secondLook: rowsToReread(doubts, sources, slip),
  };
}
