import {
  GAMES,
  OPERATORS,
  type Prize,
  type TicketCheck,
  type TicketDraft,
  type Unchecked,
} from '@lotto/core';
import { describeField } from './error-words.ts';
import { counted, describeMoney, describeTier, describeValue, PART_NAMES } from './prize-words.ts';

function describeWinnings({ cashCents, freePlays, amountPending, prizes }: TicketCheck): string {
  const isDivided = prizes.some(({ value }) => value.kind === 'dividedCash');
  const parts = [
    ...prizes.filter(({ value }) => value.kind === 'annuity').map(({ value }) => describeValue(value)),
    cashCents > 0 && `${isDivided ? 'up to ' : ''}${describeMoney(cashCents)}`,
    freePlays > 0 && counted(freePlays, 'free play'),
  ].filter(Boolean);
  if (parts.length === 0) return 'Won, amount to be confirmed';
  return `Won ${parts.join(' and ')}${amountPending ? ', with more to be confirmed' : ''}`;
}

function describeWait({ date, what }: NonNullable<TicketCheck['awaiting']>): string {
  return `Awaiting ${what === 'draw' ? 'the draw' : 'the results'} of ${date}`;
}

function headline(check: TicketCheck): string {
  if (check.verdict === 'won') return describeWinnings(check);
  if (check.verdict === 'unverified') return 'Not fully checked, so keep this ticket';
  return check.awaiting ? describeWait(check.awaiting) : 'No prize';
}

function describePrize(prize: Prize): string {
  const { date, gameCode, tierKey, lineIndex, raffleNumber } = prize;
  const winner =
    lineIndex === undefined ? (raffleNumber ?? GAMES[gameCode].name.en) : `line ${lineIndex + 1}`;
  const value = `${prize.atLeast ? 'at least ' : ''}${describeValue(prize.value)}`;
  const deadline = `${prize.expired ? 'expired' : 'claim by'} ${prize.claimBy}`;
  return `${date}, ${winner}, ${describeTier(gameCode, tierKey, date)}: ${value}; ${deadline}`;
}

/** A combination can win one tier dozens of times. */
function countRepeats(rows: string[]): string[] {
  const counts = new Map<string, number>();
  for (const row of rows) counts.set(row, (counts.get(row) ?? 0) + 1);
  return [...counts].map(([row, count]) => (count > 1 ? `${row} (${count} times)` : row));
}

export function describeUnchecked({ part, cause, step, gameCode, field }: Unchecked): string {
  const subject = part === 'addOn' && gameCode ? GAMES[gameCode].name.en : PART_NAMES[part];
  const fieldName = field ? describeField(field) : 'a field';
  const why: Record<Unchecked['cause'], string> = {
    drawMissing: 'its result is not stored',
    bonusMissing: 'the bonus or Grand Number drawn is not stored, and could change the result',
    sideDrawMissing: 'its numbers are not stored',
    disputed: 'publishers disagree on the result',
    ruleUnknown: 'it is not known whether this match pays',
    fieldMissing: `the ticket is short of ${fieldName}`,
    fieldInvalid: `${fieldName} needs correcting`,
  };
  const settle: Record<Unchecked['step'], string> = {
    editTicket: 'Enter it as printed and check again.',
    enterResults: "Save the operator's results page and load it with `lotto import`.",
    askRetailer: 'Have a retailer check the ticket.',
  };
  return `Not checked: ${subject}, as ${why[cause]}. ${settle[step]}`;
}

function uncheckedRows({ unchecked, draws }: TicketCheck): string[] {
  const datesByText = new Map<string, string[]>();
  for (const item of unchecked) {
    const text = describeUnchecked(item);
    datesByText.set(text, [...(datesByText.get(text) ?? []), ...(item.date ? [item.date] : [])]);
  }
  return [...datesByText].map(([text, dates]) =>
    draws.length > 1 && dates.length > 0 ? `${text} (${dates.join(', ')})` : text,
  );
}

function knownLosses({ verdict, draws }: TicketCheck): string[] {
  const lost = draws.filter(
    ({ lines, unchecked }) => lines.length > 0 && !unchecked.some(({ part }) => part === 'main'),
  );
  return verdict === 'unverified' && lost.length > 0
    ? [`No prize in the main draw of ${lost.map(({ date }) => date).join(', ')}`]
    : [];
}

function describeTicket({ gameCode, firstDrawDate, drawCount = 1 }: TicketDraft): string {
  const dates = firstDrawDate && (drawCount > 1 ? `${drawCount} draws from ${firstDrawDate}` : firstDrawDate);
  return [gameCode ? GAMES[gameCode].name.en : 'Unknown game', dates].filter(Boolean).join(', ');
}

export function describeCheck(draft: TicketDraft, check: TicketCheck): string {
  const { partialPlay, awaiting, verdict } = check;
  const scope = partialPlay ? ` on the ${counted(partialPlay.linesEntered, 'line')} entered` : '';
  const needsResults = draft.region && check.unchecked.some(({ step }) => step === 'enterResults');
  return [
    `${describeTicket(draft)}: ${headline(check)}${scope}`,
    ...countRepeats(check.prizes.map(describePrize)),
    ...knownLosses(check),
    ...uncheckedRows(check),
    ...(draft.region && needsResults ? [`Official results: ${OPERATORS[draft.region].resultsUrl.en}`] : []),
    ...(awaiting && verdict !== 'awaitingDraw' ? [describeWait(awaiting)] : []),
  ].join('\n  ');
}
