import type {
  Day,
  GameCode,
  PrizeValue,
  TicketDraft,
  TicketPart,
  TicketProblem,
  Unchecked,
} from '@lotto/core';
import { useMemo } from 'react';
import { currentFormat, useCommonText, useFormat } from '@/i18n';
import type { CheckedTicket, Winnings } from '../types';
import { prizeName, tierName, winningsName } from './prizes';
import { problemMessage } from './problems';
import { useText } from './strings';
import {
  drawDates,
  ticketName,
  uncheckedName,
  type VerdictWords,
  verdictSentence,
  verdictWords,
} from './verdicts';
import { capitalize, type Voice } from './voice';

export interface Wording {
  /** `6/7 + Bonus`, `Last 3 digits`, `Maxmillions`. */
  tier(gameCode: GameCode, tierKey: string, day?: Day): string;
  prize(value: PrizeValue): string;
  part(part: TicketPart): string;
  /** `$20 + 1 free play`, or `Amount to be confirmed`. */
  winnings(winnings: Winnings): string;
  unchecked(item: Unchecked): string;
  problem(problem: TicketProblem): string;
  dates(draft: TicketDraft): string;
  /** The game and its dates. */
  ticket(draft: TicketDraft): string;
  verdict(ticket: CheckedTicket): VerdictWords;
  /** The ticket and its whole verdict as one sentence, with a large amount also in words. */
  sentence(ticket: CheckedTicket): string;
}

function createWording(voice: Voice): Wording {
  return {
    tier: (gameCode, tierKey, day) => tierName(voice, gameCode, tierKey, day),
    prize: (value) => prizeName(voice, value),
    part: (part) => voice.t(part),
    winnings: (winnings) => capitalize(winningsName(voice, winnings) ?? voice.t('toBeConfirmed')),
    unchecked: (item) => uncheckedName(voice, item),
    problem: (problem) => problemMessage(voice, problem),
    dates: (draft) => drawDates(voice, draft),
    ticket: (draft) => ticketName(voice, draft),
    verdict: (ticket) => verdictWords(voice, ticket),
    sentence: (ticket) => verdictSentence(voice, ticket),
  };
}

export function useWording(): Wording {
  const [t, common, format] = [useText(), useCommonText(), useFormat()];
  return useMemo(() => createWording({ t, common, format }), [t, common, format]);
}

/** For code outside components, such as notifications. */
export function currentWording(): Wording {
  return createWording({ t: useText.now, common: useCommonText.now, format: currentFormat() });
}
