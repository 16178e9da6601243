import type { Day, PrizeValue, TicketCheck, Verdict } from '@lotto/core';
import type { TicketBody } from '@lotto/core/records';

/** The last three are no verdict: nothing is known yet about what the ticket won. */
export type TicketStatus = Verdict | 'needsReview' | 'checking' | 'couldNotCheck';

export interface Winnings {
  /** Known cash amounts. */
  cashCents: number;
  freePlays: number;
  annuities: Extract<PrizeValue, { kind: 'annuity' }>[];
  /** Some amount is still to be confirmed. */
  amountPending: boolean;
  /** Part of `cashCents` would be divided if there were other winners. */
  mayBeDivided: boolean;
}

/** What one draw of a ticket won. Each draw is claimed, and expires, on its own. */
export interface DrawWin extends Winnings {
  date: Day;
  claimBy: Day;
  expired: boolean;
  claimed: boolean;
}

/** Results that the player had been told about have since changed. */
export interface Correction {
  date: Day;
  was: 'won' | 'noPrize';
}

export interface CheckedTicket {
  id: string;
  body: TicketBody;
  status: TicketStatus;
  /** Present when `status` is a verdict. */
  check?: TicketCheck;
  /** Oldest first. */
  wins: DrawWin[];
  /** Until the player dismisses it. */
  correction?: Correction;
}
