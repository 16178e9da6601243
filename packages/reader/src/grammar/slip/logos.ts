import { MAIN_GAME_CODES, type MainGameCode } from '@lotto/core';
import type { ScannedRow } from '../rows/scan-row.ts';
import type { Word } from '../rows/vocabulary.ts';

/** The games whose logo holds each part. */
const LOGO_PARTS: Partial<Record<Word, MainGameCode[]>> = {
  lotto: ['LMAX', 'L649'],
  max: ['LMAX', 'WMAX', 'QCMAX'],
  grand: ['DGRAND'],
  western: ['W649', 'WMAX'],
  ontario: ['ON49'],
  quebec: ['QC49', 'QCMAX'],
  atlantic: ['ATL49'],
};

export function gamesNamedBy(rows: ScannedRow[]): MainGameCode[] {
  return [...new Set(rows.flatMap(({ labels }) => MAIN_GAME_CODES.filter((code) => labels.has(code))))];
}

function partsOf({ labels, views }: ScannedRow): MainGameCode[][] {
  const parts = [...labels].map((word) => LOGO_PARTS[word]).filter((games) => games !== undefined);
  const is649 = views.some(({ text }) => /^\W*6 ?\/? ?49\W*$/.test(text.rest));
  return is649 ? [...parts, ['L649', 'W649']] : parts;
}

export function isLogo(row: ScannedRow): boolean {
  return gamesNamedBy([row]).length > 0 || partsOf(row).length > 0;
}

/** The games that fit every part of a logo that was read. Empty when the parts say nothing. */
export function gamesHintedBy(rows: ScannedRow[]): MainGameCode[] {
  const parts = rows.flatMap(partsOf);
  return parts.length > 0
    ? MAIN_GAME_CODES.filter((code) => parts.every((games) => games.includes(code)))
    : [];
}
