import { type ScannedRow, scanRow } from '../rows/scan-row.ts';
import type { Word } from '../rows/vocabulary.ts';
import type { Page, PictureWarning } from '../types.ts';
import { type Plays, readPlays } from './plays.ts';
import { type RegionEvidence, weighRegion } from './region.ts';
import { readTerms, type Terms } from './terms.ts';

/** The longest slip sold has about 70 rows. */
const MOST_ROWS = 200;
/** A hidden row doubles the step between its neighbours; a large logo lengthens it by less. */
const ROOM_FOR_A_ROW = 1.6;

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

export function isCutOff(slip: Slip): boolean {
  return slip.warnings.some(({ kind }) => kind === 'cutOff');
}

/** There is ink that gave no text just above one of these rows. */
export function hasUnreadInk(slip: Slip, firstRow = 0, lastRow = slip.rows.length): boolean {
  return slip.warnings.some(
    (warning) =>
      warning.kind === 'unreadInk' && warning.beforeRow >= firstRow && warning.beforeRow <= lastRow,
  );
}

/** How far a row's centre is from that of the row above, as a fraction of the photo. */
function stepDownTo({ rows }: Slip, row: number): number | undefined {
  const [above, own] = [rows[row - 1]?.area, rows[row]?.area];
  if (!above || !own) return undefined;
  return Math.hypot(
    own.left + own.width / 2 - above.left - above.width / 2,
    own.top + own.height / 2 - above.top - above.height / 2,
  );
}

/** There is room for another row above this one, which a thumb or glare may hide. */
export function hasGapAbove(slip: Slip, row: number): boolean {
  const [above, below] = [stepDownTo(slip, row), stepDownTo(slip, row + 1)];
  return above !== undefined && below !== undefined && above > below * ROOM_FOR_A_ROW;
}
