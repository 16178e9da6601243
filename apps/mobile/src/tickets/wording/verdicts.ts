import {
  isDay,
  TICKET_LIMITS,
  type TicketCheck,
  type TicketDraft,
  ticketDrawDays,
  type Unchecked,
} from '@lotto/core';
import type { CheckedTicket } from '../types';
import { isPartlyKnown, sumWinnings, unclaimedWins } from '../winnings';
import { winningsName } from './prizes';
import { capitalize, type Voice } from './voice';

export interface VerdictWords {
  headline: string;
  /** A large amount, spelled out. */
  inWords?: string;
  /** Short phrases, the most important first. */
  details: string[];
}

export function uncheckedName({ t, common }: Voice, { part, cause, gameCode, field }: Unchecked): string {
  if (part === 'addOn' && gameCode) return common(gameCode);
  if (field?.field === 'grandNumbers') return t('grandNumber');
  if (cause === 'bonusMissing') return t(gameCode === 'DGRAND' ? 'grandNumber' : 'bonusNumber');
  return t(part);
}

const isMissingDraw = ({ part, cause }: Unchecked): boolean => part === 'main' && cause === 'drawMissing';

function uncheckedPhrases(voice: Voice, { unchecked }: TicketCheck): string[] {
  const { t, format } = voice;
  const missing = unchecked.filter(isMissingDraw).map(({ date }) => date);
  const others = unchecked.filter(({ date }) => !missing.includes(date));
  const parts = [...new Set(others.map((item) => uncheckedName(voice, item)))].join(', ');
  const [date] = missing;
  return [
    ...(date ? [t('missingResults', { count: missing.length, date: format.day(date, 'date') })] : []),
    ...(parts ? [t('notChecked', { parts })] : []),
  ];
}

function wonWords(voice: Voice, ticket: CheckedTicket, check: TicketCheck): VerdictWords {
  const { t, format } = voice;
  const total = sumWinnings(ticket.wins);
  const prizes = winningsName(voice, total);
  const [open] = unclaimedWins(ticket);
  const lapsed = ticket.wins.filter(({ claimed }) => !claimed).at(-1);
  const details = isPartlyKnown(total) ? [t('moreToConfirm')] : [];
  if (ticket.body.sample) details.push(t('sampleWin'));
  else if (open) details.push(t('claimBy', { date: format.day(open.claimBy, 'date') }));
  else details.push(lapsed ? t('expired', { date: format.day(lapsed.claimBy, 'date') }) : t('claimed'));
  details.push(...uncheckedPhrases(voice, check));
  if (check.awaiting) {
    const { what, date } = check.awaiting;
    details.push(t(what === 'draw' ? 'nextDraw' : 'resultsToCome', { date: format.day(date, 'weekday') }));
  }
  return {
    headline: prizes ? t('won', { prizes }) : t('wonPending'),
    inWords: format.largeMoneyInWords(total.cashCents),
    details,
  };
}

/** What is known comes first, then what is not. */
function unverifiedWords(voice: Voice, check: TicketCheck): VerdictWords {
  const { t } = voice;
  const [first = '', ...rest] = uncheckedPhrases(voice, check);
  const compared = check.draws.some(({ lines }) => lines.length > 0);
  if (!compared) return { headline: t('resultMissing'), details: [first, ...rest] };
  const mainSettled = check.unchecked.every(({ part }) => part !== 'main' && part !== 'ticket');
  if (mainSettled) return { headline: t('unverified'), details: [t('noPrizeInMain', { unchecked: first })] };
  const someLost = check.draws.some(({ verdict }) => verdict === 'noPrize');
  const unchecked = first.charAt(0).toLowerCase() + first.slice(1);
  const known =
    someLost && check.unchecked.some(isMissingDraw) ? t('noPrizeElsewhere', { unchecked }) : first;
  return { headline: t('unverified'), details: [known, ...rest] };
}

function checkedWords(voice: Voice, ticket: CheckedTicket, check: TicketCheck): VerdictWords {
  const { t, format } = voice;
  switch (check.verdict) {
    case 'won':
      return wonWords(voice, ticket, check);
    case 'unverified':
      return unverifiedWords(voice, check);
    case 'awaitingDraw':
      return {
        headline: t(check.awaiting?.what === 'results' ? 'awaitingResults' : 'awaitingDraw'),
        details: [
          ...(check.awaiting ? [format.day(check.awaiting.date)] : []),
          ...(check.draws.some(({ verdict }) => verdict === 'noPrize') ? [t('noPrizeSoFar')] : []),
        ],
      };
    case 'noPrize':
      return { headline: t('noPrize'), details: [] };
  }
}

export function verdictWords(voice: Voice, ticket: CheckedTicket): VerdictWords {
  const { t } = voice;
  const { check, status, correction } = ticket;
  if (status === 'needsReview' || status === 'couldNotCheck') {
    return { headline: t(status), details: [t(`${status}Detail`)] };
  }
  if (!check) return { headline: t('checking'), details: [] };
  const words = checkedWords(voice, ticket, check);
  if (check.partialPlay && !check.retailer && status !== 'awaitingDraw') {
    const count = check.partialPlay.linesEntered;
    if (status === 'noPrize') words.headline = t('onLinesEntered', { verdict: words.headline, count });
    else words.details.push(t('onLinesEntered', { verdict: '', count }).trim());
  }
  if (correction) words.details.unshift(t('corrected'));
  if (check.retailer) words.details.push(t('atRetailer'));
  if (check.draws.some(({ usesOwnResults }) => usesOwnResults)) words.details.push(t('ownResults'));
  return { ...words, details: words.details.map(capitalize) };
}

/** `Fri, Jan 16, 2026`, or the first and last of several draws. Empty when the date is not known. */
export function drawDates(
  { t, format }: Voice,
  { gameCode, firstDrawDate, drawCount = 1 }: TicketDraft,
): string {
  if (!isDay(firstDrawDate)) return '';
  if (!gameCode || drawCount <= 1 || drawCount > TICKET_LIMITS.draws) return format.day(firstDrawDate);
  const last = ticketDrawDays({ gameCode, firstDrawDate, drawCount }).at(-1) ?? firstDrawDate;
  const from = format.day(firstDrawDate, last.slice(0, 4) === firstDrawDate.slice(0, 4) ? 'short' : 'date');
  return `${t('draws', { count: drawCount })}, ${t('dateRange', { from, to: format.day(last, 'date') })}`;
}

export function ticketName(voice: Voice, draft: TicketDraft): string {
  const game = draft.gameCode ? voice.common(draft.gameCode) : voice.t('unknownGame');
  return [game, drawDates(voice, draft)].filter(Boolean).join(', ');
}

export function verdictSentence(voice: Voice, ticket: CheckedTicket): string {
  const { headline, inWords, details } = verdictWords(voice, ticket);
  const lead = inWords ? voice.t('inWords', { headline, words: inWords }) : headline;
  return voice.t('sentence', {
    ticket: ticketName(voice, ticket.body.draft),
    verdict: [lead, ...details].join('; '),
  });
}
