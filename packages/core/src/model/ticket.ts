import type { AddOnCode, Day, MainGameCode, Region } from './codes.ts';

export interface AddOnEntry {
  gameCode: AddOnCode;
  /** Encore, Western Extra, Québec Extra and TAG. Text, so that leading zeros survive. */
  digits?: string;
  /** BC Extra and Twist. */
  numbers?: number[];
  played: boolean;
}

/** What is printed on the paper for one game. */
export interface Ticket {
  gameCode: MainGameCode;
  /** Where it was sold. */
  region: Region;
  firstDrawDate: Day;
  drawCount: number;
  lines: number[][];
  /** Each row stands for several lines. Never inferred from a row's length. */
  combination?: boolean;
  /** Daily Grand only, one for each line. */
  grandNumbers?: number[];
  /** Gold Ball (`12345678-01`) or Atlantic 49 (`A1234567-01`) numbers, with ranges expanded. */
  raffleNumbers?: string[];
  addOns?: AddOnEntry[];
  /** Issued as a prize, so its plays cost nothing. */
  freePlay?: boolean;
}

/** A ticket as far as it was read or typed. It may lack fields or break the rules. */
export type TicketDraft = Partial<Ticket>;

/** Points at a ticket field, or at one entry of a list field. */
export interface FieldRef {
  field: keyof Ticket;
  index?: number;
}
