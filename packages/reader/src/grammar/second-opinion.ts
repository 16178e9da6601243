import { CONFIDENT, type Doubt, type FieldRef, type Reading, type TicketDraft } from '@lotto/core';
import { distance } from 'fastest-levenshtein';
import { DOUBTED } from './review.ts';
import { crossCheck } from './tickets/cross-checks.ts';

/** The most characters by which a second reader may mend what OCR read. */
const MOST_MENDED = 2;
/** These are a choice among a few, which the total and the rules then test. */
const CHOICES: FieldRef['field'][] = ['gameCode', 'region', 'drawCount'];

interface Fact extends FieldRef {
  ticketIndex: number;
  text: string;
}

const joined = (numbers: number[] = []): string =>
  numbers.map((number) => `${number}`.padStart(2, '0')).join('');

function factsOf(tickets: TicketDraft[]): Fact[] {
  return tickets.flatMap((ticket, ticketIndex) => {
    const one = (field: 'gameCode' | 'region' | 'drawCount' | 'firstDrawDate'): Fact[] =>
      ticket[field] === undefined ? [] : [{ ticketIndex, field, text: `${ticket[field]}` }];
    const each = (field: FieldRef['field'], texts: string[] = []): Fact[] =>
      texts.map((text, index) => ({ ticketIndex, field, index, text }));
    return [
      ...one('gameCode'),
      ...one('region'),
      ...one('drawCount'),
      ...one('firstDrawDate'),
      ...each('lines', ticket.lines?.map(joined)),
      // Tied to their place, as two lines must not swap Grand Numbers.
      ...each(
        'grandNumbers',
        ticket.grandNumbers?.map((number, index) => `${index}:${number}`),
      ),
      ...each('raffleNumbers', ticket.raffleNumbers),
      ...each(
        'addOns',
        ticket.addOns?.map(
          ({ digits, numbers, played }) => `${digits ?? joined(numbers)}${played ? '+' : '-'}`,
        ),
      ),
    ];
  });
}

/** A list's own doubt says that it may be incomplete, not that its entries were misread. */
function isFirm(fact: Fact, doubts: Doubt[]): boolean {
  return !doubts.some(
    ({ ticketIndex, field, index }) =>
      ticketIndex === fact.ticketIndex && field === fact.field && index === fact.index,
  );
}

/** Takes out of `claims` the first one that is this near to a fact, and says whether there was one. */
function takeMatch(claims: Fact[], fact: Fact, mostErrors: number): boolean {
  const at = claims.findIndex(
    ({ field, text }) => field === fact.field && distance(text, fact.text) <= mostErrors,
  );
  if (at >= 0) claims.splice(at, 1);
  return at >= 0;
}

/**
 * Sets another reader's tickets against the embedded reading. They are dropped if they break a
 * cross-check or contradict anything that was read firmly. They are ready only if OCR saw nearly the
 * same for each of their fields and read the same total, since a model can invent what is hidden.
 */
export function weighSecondOpinion(
  embedded: Reading,
  tickets: TicketDraft[],
  totalCents: number | undefined,
): Reading {
  const contradictsTotal = embedded.totalCents !== undefined && embedded.totalCents !== totalCents;
  if (tickets.length === 0 || contradictsTotal || crossCheck(tickets, totalCents).length > 0) return embedded;

  const unmatched = factsOf(tickets);
  const seen = factsOf(embedded.tickets);
  const firm = seen.filter((fact) => isFirm(fact, embedded.doubts));
  if (!firm.every((fact) => takeMatch(unmatched, fact, 0))) return embedded;
  const faint = seen.filter((fact) => !firm.includes(fact));
  for (const fact of faint.filter((each) => !takeMatch(unmatched, each, 0)))
    takeMatch(unmatched, fact, MOST_MENDED);

  const doubts = unmatched
    .filter(({ field }) => !CHOICES.includes(field))
    .map(({ ticketIndex, field, index }): Doubt => {
      const area = embedded.doubts.find((doubt) => doubt.field === field && doubt.index === undefined)?.area;
      return { ticketIndex, field, index, cause: 'unclear', area };
    });
  // A date that is printed ambiguously is no clearer to a second reader.
  doubts.push(
    ...embedded.doubts.filter(({ field, cause }) => field === 'firstDrawDate' && cause === 'ambiguous'),
  );
  if (embedded.totalCents === undefined)
    doubts.push({ ticketIndex: 0, field: 'lines', cause: 'lineMayBeMissing' });

  const reading: Reading = { ...embedded, tickets, doubts, engine: 'model' };
  return doubts.length > 0
    ? { ...reading, confidence: DOUBTED }
    : { ...reading, status: 'ready', confidence: CONFIDENT, tip: undefined };
}
