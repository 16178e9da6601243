import {
  checkTicket,
  type Doubt,
  type DrawLookup,
  type Reading,
  type TicketCheck,
  type TicketDraft,
  type Unchecked,
} from '@lotto/core';

export interface CheckedReading {
  draft: TicketDraft;
  check: TicketCheck;
  doubts: Doubt[];
}

function asUnchecked({ field, index, cause }: Doubt): Unchecked {
  const isMissing = cause === 'missing' || cause === 'lineMayBeMissing';
  return {
    part: 'ticket',
    cause: isMissing ? 'fieldMissing' : 'fieldInvalid',
    step: 'editTicket',
    field: { field, index },
  };
}

/** A reading that needs review can show a win, but never a loss: a misread field could hide one. */
export function checkReading(reading: Reading, lookup: DrawLookup, now: Date): CheckedReading[] {
  return reading.tickets.map((draft, ticketIndex) => {
    const check = checkTicket(draft, lookup, now);
    if (reading.status === 'ready') return { draft, check, doubts: [] };
    const doubts = reading.doubts.filter((doubt) => doubt.ticketIndex === ticketIndex);
    const unchecked = [...doubts.map(asUnchecked), ...check.unchecked];
    return {
      draft,
      doubts,
      check: { ...check, unchecked, verdict: check.verdict === 'won' ? 'won' : 'unverified' },
    };
  });
}
