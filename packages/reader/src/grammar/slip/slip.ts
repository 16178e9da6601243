import { type ScannedRow, scanRow } from '../rows/scan-row.ts';
import type { Word } from '../rows/vocabulary.ts';
import type { Page, PictureWarning } from '../types.ts';
import { type Plays, readPlays } from './plays.ts';
import { type RegionEvidence, weighRegion } from './region.ts';
import { readTerms, type Terms } from './terms.ts';

/** The longest slip sold has about 70 rows. */
const MOST_ROWS = 200;

/** What the paper says, before it is known which games it holds. */
export interface Slip extends Plays, Terms {
  rows: ScannedRow[];
  /** Every logo, heading and label on it. */
  labels: Set<Word>;
  region: RegionEvidence;
  warnings: PictureWarning[];
}

export function readSlip(page: Page): Slip {
  const rows = page.rows.slice(0, MOST_ROWS).map(scanRow);
  const plays = readPlays(rows);
  return {
    ...plays,
    ...readTerms(rows),
    rows,
    labels: new Set(rows.flatMap((row) => [...row.labels])),
    region: weighRegion(rows, plays),
    warnings: page.warnings ?? [],
  };
}

/** There is ink that gave no text just above one of these rows. */
export function hasUnreadInk(slip: Slip, firstRow = 0, lastRow = slip.rows.length): boolean {
  return slip.warnings.some(
    (warning) =>
      warning.kind === 'unreadInk' && warning.beforeRow >= firstRow && warning.beforeRow <= lastRow,
  );
}
