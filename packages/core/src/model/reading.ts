import type { Region } from './codes.ts';
import type { FieldRef, TicketDraft } from './ticket.ts';

/** A field below this confidence must be confirmed by the player. */
export const CONFIDENT = 0.85;

export type ReadStatus = 'ready' | 'needsReview' | 'notATicket' | 'unreadable';

/** A part of the photo, in fractions of its width and height once EXIF orientation is applied. */
export interface PhotoArea {
  left: number;
  top: number;
  width: number;
  height: number;
}

export type DoubtCause =
  'missing' | 'unclear' | 'ambiguous' | 'breaksRules' | 'lineMayBeMissing' | 'totalDisagrees';

/** A field that the player should compare with the paper. */
export interface Doubt extends FieldRef {
  ticketIndex: number;
  cause: DoubtCause;
  /** The text as it was read, before any correction. */
  raw?: string;
  area?: PhotoArea;
}

export type RetakeTip = 'moreLight' | 'holdSteady' | 'showWholeTicket' | 'moveCloser' | 'flatten';

export type RefusalCause =
  'noTicketSeen' | 'foreignTicket' | 'receipt' | 'resultsPrintout' | 'trainingTicket';

export type UnreadableCause = 'empty' | 'notAnImage' | 'corrupt' | 'tooLarge' | 'unsupportedFormat';

export interface Reading {
  status: ReadStatus;
  /** One for each game on the slip. When the status is `ready`, each is a valid Ticket. */
  tickets: TicketDraft[];
  /** The lowest confidence of any field, from 0 to 1. */
  confidence: number;
  doubts: Doubt[];
  /** `sample` is fixed output, and is never the reading of a player's photo. */
  engine: 'embedded' | 'model' | 'sample';
  tip?: RetakeTip;
  refusal?: RefusalCause;
  unreadable?: { cause: UnreadableCause; format?: string };
  /** A digest of the serial number, which tells one paper from another with the same numbers. */
  paperId?: string;
  /** The price printed on the slip, for all its games and draws. */
  totalCents?: number;
  /** Clockwise degrees that turn the photo upright. */
  rotation?: number;
}

export interface ReadOptions {
  /** The player's own region, for a ticket that does not show where it was sold. */
  region?: Region;
  /** The player agreed to send unsettled photos to an outside model. */
  allowOutsideModel?: boolean;
}
