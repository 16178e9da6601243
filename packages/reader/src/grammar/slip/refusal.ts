import type { RefusalCause } from '@lotto/core';
import { hasAny } from '../rows/scan-row.ts';
import type { Word } from '../rows/vocabulary.ts';
import { gamesHintedBy, gamesNamedBy } from './logos.ts';
import type { Slip } from './slip.ts';

const TICKET_WORDS: Word[] = [
  'quickPick',
  'miseEclair',
  'mainDraw',
  'goldBall',
  'guaranteed',
  'encore',
  'twist',
];

/** A row of rising numbers that runs past every Canadian game's range. */
function hasForeignLine({ lines }: Slip): boolean {
  const beyond = lines.filter(({ value }) => value.numbers.slice(0, 5).some((number) => number > 52));
  return beyond.length > 0 && beyond.length * 2 >= lines.length;
}

/** Why this paper is not a ticket for a Canadian draw game, if it is not. */
export function refusalOf(slip: Slip): RefusalCause | undefined {
  const { rows, labels, region } = slip;
  const words = new Set(rows.flatMap((row) => [...row.words]));
  const isNamed = gamesNamedBy(rows).length > 0;
  const hasLines = slip.lines.some(({ confidence }) => confidence > 0);
  // The small print of a real ticket speaks of results and validation, but also has a price and plays.
  const isPicked = hasAny(words, 'quickPick', 'miseEclair', 'instaPik');
  const isSale = hasLines && (slip.totalCents !== undefined || isPicked);
  const firstLineRow = slip.lines[0]?.row ?? rows.length;
  const isTitled = (word: Word): boolean => rows.slice(0, firstLineRow).some((row) => row.labels.has(word));

  if (hasAny(labels, 'training', 'invalid') && (hasLines || region.isCanadian)) return 'trainingTicket';
  if (words.has('foreign') && (!region.isCanadian || (isTitled('foreign') && !isNamed)))
    return 'foreignTicket';
  if (isTitled('otherGame') && !isNamed) return 'noTicketSeen';
  if (
    isTitled('results') ||
    (!isSale && rows.slice(0, firstLineRow).some((row) => row.words.has('results'))) ||
    (!isSale && hasAny(labels, 'results', 'resultsHint'))
  )
    return 'resultsPrintout';
  if (isTitled('validation') || (!isSale && hasAny(labels, 'validation', 'validationHint'))) return 'receipt';
  if (words.has('notATicket')) return hasLines && !isSale ? 'resultsPrintout' : 'receipt';
  if (!region.isCanadian && hasForeignLine(slip)) return 'foreignTicket';
  if (hasLines) return undefined;

  const pricedRows = rows.filter((row) => row.views.some((view) => view.amounts.length > 0));
  if (!isPicked && (pricedRows.length >= 3 || words.has('receipt'))) return 'receipt';
  if (words.has('loyalty')) return 'noTicketSeen';
  const hints = [
    gamesHintedBy(rows).length > 0,
    hasAny(words, ...TICKET_WORDS),
    slip.lines.length > 0,
    slip.raffleNumbers.length > 0,
    region.isDecisive,
  ];
  return region.isCanadian || hints.filter(Boolean).length >= 2 ? undefined : 'noTicketSeen';
}
