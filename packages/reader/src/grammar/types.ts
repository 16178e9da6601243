import type { Day, FieldRef, PhotoArea, Reading, Region } from '@lotto/core';

/** One reading of one printed row. */
export interface RowView {
  text: string;
  /** From 0 to 1, one for each character of `text`, spaces included. Absent means certain. */
  confidences?: number[];
}

export interface TextRow extends RowView {
  area?: PhotoArea;
  /** The same row read from other renderings of the photo. Agreement makes a row firm. */
  otherViews?: RowView[];
}

/** What the picture shows and its text cannot. */
export type PictureWarning =
  /** Ink that gave no text, just above the row at `beforeRow`. */
  | { kind: 'unreadInk'; beforeRow: number; area?: PhotoArea }
  /** The print runs off the photo or the paper. */
  | { kind: 'cutOff' }
  /** These only choose the tip for a retake. */
  | { kind: 'dark' | 'blurred' | 'small' | 'creased' };

export interface Page {
  /** Top to bottom on the upright paper. */
  rows: TextRow[];
  warnings?: PictureWarning[];
}

export interface ParseOptions {
  /** The player's own region, for a ticket that does not show where it was sold. */
  region?: Region;
  /** When given, a draw date too far ahead to be on sale is doubted. */
  today?: Day;
}

/** Where a field came from, and how firmly it was read. */
export interface FieldSource extends FieldRef {
  ticketIndex: number;
  /** Indexes into `Page.rows`. */
  rows: number[];
  confidence: number;
}

/** A look-alike character that was replaced because of the type of its field. */
export interface Correction {
  row: number;
  from: string;
  to: string;
}

export interface ParsedPage {
  reading: Reading;
  sources: FieldSource[];
  corrections: Correction[];
  /** Rows that another view could settle: add it to their `otherViews` and parse again. */
  secondLook: number[];
}
