import { isDay, isDrawDay, ticketDrawDays } from '../calendar/index.ts';
import { eraOf } from '../games/index.ts';
import type {
  Day,
  DrawKey,
  DrawLookup,
  FieldRef,
  GameCode,
  MainGameCode,
  TicketDraft,
} from '../model/index.ts';
import { expandRow, missingLineCount } from '../tickets/index.ts';
import { TICKET_LIMITS, type TicketError, ticketErrors } from '../validation/index.ts';
import { rangeProblem } from '../validation/numbers.ts';
import { checkNight } from './check-night.ts';
import { type Entry, fieldGap, type Row } from './findings.ts';
import { settleAtRetailer } from './settle.ts';
import type { RetailerCheck, TicketCheck } from './types.ts';
import { summarise } from './verdict.ts';

/** None without a game and a true draw day: a ticket is never checked against another date's draw. */
function drawDaysOf({ gameCode, firstDrawDate, drawCount = 1 }: TicketDraft): Day[] {
  if (!gameCode || !isDay(firstDrawDate) || !isDrawDay(gameCode, firstDrawDate)) return [];
  return ticketDrawDays({
    gameCode,
    firstDrawDate,
    drawCount: rangeProblem(drawCount, TICKET_LIMITS.draws) ? 1 : drawCount,
  });
}

/** Every draw that `checkTicket` may look up for this ticket. */
export function drawKeysOf(draft: TicketDraft): DrawKey[] {
  if (!draft.gameCode) return [];
  const played = draft.addOns?.filter((addOn) => addOn.played).map((addOn) => addOn.gameCode) ?? [];
  const games = [...new Set<GameCode>([draft.gameCode, ...played])];
  return drawDaysOf(draft).flatMap((date) => games.map((gameCode) => ({ gameCode, date })));
}

function checkableRows(draft: TicketDraft, gameCode: MainGameCode, errors: TicketError[]): Row[] {
  const era = eraOf(gameCode, draft.firstDrawDate);
  const isBroken = (field: FieldRef['field'], index: number): boolean =>
    errors.some((error) => error.field === field && (error.index ?? index) === index);
  const rows: Row[] = [];
  for (const [lineIndex, numbers] of (draft.lines ?? []).entries()) {
    if (isBroken('lines', lineIndex)) continue;
    const grandNumber = isBroken('grandNumbers', lineIndex) ? undefined : draft.grandNumbers?.[lineIndex];
    rows.push({
      lineIndex,
      numbers,
      lines: draft.combination ? expandRow(era, numbers, grandNumber) : [{ numbers, grandNumber }],
    });
  }
  return rows;
}

function checkDraft(draft: TicketDraft, lookup: DrawLookup, now: Date): TicketCheck {
  const { gameCode, lines = [] } = draft;
  const errors = ticketErrors(draft);
  const days = drawDaysOf(draft);
  if (!gameCode || days.length === 0) {
    const blocking = errors.filter(({ field }) => field === 'gameCode' || field === 'firstDrawDate');
    return summarise(
      [],
      blocking.map((error) => ({ ...fieldGap('ticket', error), step: 'editTicket' })),
    );
  }

  const entry: Entry = { draft, gameCode, errors, rows: checkableRows(draft, gameCode, errors) };
  const check = summarise(days.map((date) => checkNight(entry, date, lookup, now)));
  const linesMissing = missingLineCount({ gameCode, lines, firstDrawDate: draft.firstDrawDate });
  if (linesMissing > 0) check.partialPlay = { linesEntered: lines.length, linesMissing };
  return check;
}

/**
 * What a ticket has won. A draft is judged on what it holds: a field that is missing or breaks the
 * rules leaves its part unchecked, and the rest is still checked.
 */
export function checkTicket(
  draft: TicketDraft,
  lookup: DrawLookup,
  now: Date,
  retailer?: RetailerCheck,
): TicketCheck {
  const check = checkDraft(draft, lookup, now);
  return retailer ? settleAtRetailer(check, retailer) : check;
}
