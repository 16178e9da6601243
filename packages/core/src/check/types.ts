import type { PrizeValue, SetDrawName } from '../games/index.ts';
import type { AddOnCode, Day, Draw, FieldRef, GameCode } from '../model/index.ts';

export type Verdict = 'won' | 'unverified' | 'awaitingDraw' | 'noPrize';

/** One of the ways in which a ticket can win on a night. */
export type TicketPart =
  'main' | SetDrawName | 'unlabelledSets' | 'goldBall' | 'superDraw' | 'guaranteed' | 'addOn';

/** One win. A combination has one for each winning line inside it. */
export interface Prize {
  date: Day;
  /** The add-on's own code, for an add-on's prize. */
  gameCode: GameCode;
  part: TicketPart;
  /** A key of the game's table for `main` and `addOn`; otherwise the same as `part`. */
  tierKey: string;
  value: PrizeValue;
  /** The bonus or Grand Number is unknown, and could raise this prize. */
  atLeast?: boolean;
  /** Which of the ticket's lines, add-ons or raffle numbers won. */
  lineIndex?: number;
  addOnIndex?: number;
  raffleNumber?: string;
  claimBy: Day;
  expired: boolean;
}

export type UncheckedCause =
  /** No winning numbers are stored for that game and date. */
  | 'drawMissing'
  | 'bonusMissing'
  /** A side draw's sets or numbers are not known. */
  | 'sideDrawMissing'
  | 'disputed'
  /** It is not known whether this match pays. */
  | 'ruleUnknown'
  /** See `field`. */
  | 'fieldMissing'
  | 'fieldInvalid';

/** The one step that would settle an unchecked part. A retailer can settle any. */
export type SettleStep = 'editTicket' | 'enterResults' | 'askRetailer';

export interface Unchecked {
  /** `ticket` when a missing game, date or count keeps whole draws from being checked. */
  part: TicketPart | 'ticket';
  cause: UncheckedCause;
  step: SettleStep;
  /** The draw concerned. Both can be absent when `part` is `ticket`. */
  gameCode?: GameCode;
  date?: Day;
  field?: FieldRef;
}

export interface LineCheck {
  lineIndex: number;
  /** The row's numbers that were drawn. The bonus is never among them. */
  matched: number[];
  /** The row holds the bonus, or its Grand Number was drawn. */
  bonusMatched: boolean;
  /** The best main-draw tier won. */
  tierKey?: string;
  /** A near-miss: the tier that one more main number would have won. */
  nearMissTierKey?: string;
}

export interface AddOnCheck {
  addOnIndex: number;
  gameCode: AddOnCode;
  status: 'notPlayed' | 'awaiting' | 'unchecked' | 'checked';
  /** What it was compared with. Twist's numbers are its host's, bonus included. */
  drawn?: { digits?: string; numbers?: number[] };
  /** Digit games: the lengths of the paying runs at each end. */
  leading?: number;
  trailing?: number;
  /** BC Extra and Twist. */
  matched?: number[];
}

export interface DrawCheck {
  date: Day;
  verdict: Verdict;
  /** `draw` before 22:30 Eastern; then `results` until they are complete or overdue. */
  awaiting?: 'draw' | 'results';
  /** The main game's stored result, which may be partial or disputed. */
  draw?: Draw;
  /** Empty until there are undisputed numbers to compare. Rows that break the rules are left out. */
  lines: LineCheck[];
  addOns: AddOnCheck[];
  prizes: Prize[];
  unchecked: Unchecked[];
  claimBy: Day;
  /** Some of the results used were typed by the player. */
  usesOwnResults: boolean;
}

/** The player's record of a retailer's answer. It settles the draws held before `checkedOn`. */
export interface RetailerCheck {
  checkedOn: Day;
  outcome: 'won' | 'noPrize';
  cashCents?: number;
  freePlays?: number;
}

export interface TicketCheck {
  verdict: Verdict;
  /** Known cash amounts, expired or not. Annuities and amounts to be confirmed are not in it. */
  cashCents: number;
  freePlays: number;
  /** Some prize's amount is to be confirmed, or could still rise. */
  amountPending: boolean;
  prizes: Prize[];
  unchecked: Unchecked[];
  /** Oldest first. */
  draws: DrawCheck[];
  /** The first draw that is still to come or to be completed. */
  awaiting?: { date: Day; what: 'draw' | 'results' };
  /** The earliest deadline of a prize not yet expired, or else the last that passed. */
  claimBy?: Day;
  /** It has prizes, and all have expired. */
  expired: boolean;
  /** Set when only part of a play was entered: the verdict holds "on the N lines entered". */
  partialPlay?: { linesEntered: number; linesMissing: number };
  retailer?: RetailerCheck;
}
