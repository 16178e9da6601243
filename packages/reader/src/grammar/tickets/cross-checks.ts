import {
  type Doubt,
  type DoubtCause,
  expectedRaffleCount,
  type FieldRef,
  missingLineCount,
  type Ticket,
  type TicketDraft,
  ticketCostCents,
  ticketErrors,
} from '@lotto/core';
import { distance } from 'fastest-levenshtein';
import { rises } from '../rows/numbers.ts';

/** Stems this alike are one number misread, not two numbers. */
const MISREAD_STEM = 3;

type Fault = FieldRef & { cause: DoubtCause };

function raffleFaults(ticket: Ticket): Fault[] {
  const { raffleNumbers = [] } = ticket;
  const faults = raffleNumbers.flatMap((number, index): Fault[] => {
    const [stem = '', suffix] = number.split('-');
    const [previousStem, previousSuffix] = raffleNumbers[index - 1]?.split('-') ?? [];
    if (previousStem === undefined) return [];
    const errors = distance(stem, previousStem);
    const follows = errors === 0 ? Number(suffix) === Number(previousSuffix) + 1 : errors > MISREAD_STEM;
    return follows
      ? []
      : [index - 1, index].map((at) => ({ field: 'raffleNumbers', index: at, cause: 'breaksRules' }));
  });
  const expected = expectedRaffleCount(ticket);
  if (raffleNumbers.length < expected) faults.push({ field: 'raffleNumbers', cause: 'missing' });
  if (raffleNumbers.length > expected) faults.push({ field: 'lines', cause: 'lineMayBeMissing' });
  return faults;
}

/** A draft with enough in it to be priced, though it may break rules. */
function isPriceable(draft: TicketDraft): draft is Ticket {
  return (
    !ticketErrors(draft).some(({ field }) => ['gameCode', 'firstDrawDate', 'drawCount'].includes(field)) &&
    Boolean(draft.lines)
  );
}

function faultsOf(draft: TicketDraft): Fault[] {
  const faults: Fault[] = ticketErrors(draft).map(({ code, field, index }) => ({
    field,
    ...(index !== undefined && { index }),
    cause: code === 'missing' ? 'missing' : 'breaksRules',
  }));
  for (const [index, line] of (draft.lines ?? []).entries()) {
    if (!rises(line)) faults.push({ field: 'lines', index, cause: 'breaksRules' });
  }
  if (!isPriceable(draft)) return faults;
  if (missingLineCount(draft) > 0) faults.push({ field: 'lines', cause: 'lineMayBeMissing' });
  return [...faults, ...raffleFaults(draft)];
}

/** What these tickets cost together, or undefined when too little of them is known. */
export function costOf(tickets: TicketDraft[]): number | undefined {
  return tickets.every(isPriceable)
    ? tickets.reduce((sum, ticket) => sum + ticketCostCents(ticket), 0)
    : undefined;
}

function totalDoubts(tickets: TicketDraft[], totalCents: number | undefined): Doubt[] {
  const cost = costOf(tickets);
  if (cost !== undefined && cost === totalCents) return [];
  // Only the total proves that nothing is missing.
  const cause = totalCents === undefined || cost === undefined ? 'lineMayBeMissing' : 'totalDisagrees';
  const doubts: Doubt[] = tickets.map((_, ticketIndex) => ({ ticketIndex, field: 'lines', cause }));
  if (totalCents === undefined || !cost) return doubts;
  const draws = tickets[0]?.drawCount ?? 1;
  if (totalCents % (cost / draws) === 0) doubts.push({ ticketIndex: 0, field: 'drawCount', cause });
  if ((totalCents - cost) % draws === 0) doubts.push({ ticketIndex: 0, field: 'addOns', cause });
  return doubts;
}

/** Everything that keeps the tickets of one slip from adding up. Empty when they do. */
export function crossCheck(tickets: TicketDraft[], totalCents: number | undefined): Doubt[] {
  return [
    ...tickets.flatMap((draft, ticketIndex) => faultsOf(draft).map((fault) => ({ ticketIndex, ...fault }))),
    ...totalDoubts(tickets, totalCents),
  ];
}
