import { type AddOnCode, type AddOnEntry, addOnsOf, eraOf, type Region } from '@lotto/core';
import type { PrintedAddOn } from '../slip/plays.ts';
import type { Found } from '../slip/vote.ts';

const HEADED: Partial<Record<string, AddOnCode>> = { encore: 'ENCORE', tag: 'TAG', twist: 'TWIST' };

/** Three unrelated games are called Extra, so the entry's shape and the region say which it is. */
function codeOf({ heading, digits }: PrintedAddOn, region: Region | undefined): AddOnCode {
  if (digits === undefined) return heading === 'twist' ? 'TWIST' : 'BCEXTRA';
  const regional = region && addOnsOf(region).find((code) => eraOf(code).entry === 'digits');
  return HEADED[heading ?? ''] ?? regional ?? (digits.length === 6 ? 'TAG' : 'WEXTRA');
}

/** An entry with no yes or no is taken as played, which the total must then bear out. */
export function addOnFrom(found: Found<PrintedAddOn>, region: Region | undefined): Found<AddOnEntry> {
  const { digits, numbers, played } = found.value;
  const gameCode = codeOf(found.value, region);
  // BC prints its numbers bought or not, so there the word itself is needed.
  const lacksWord = gameCode === 'BCEXTRA' && played === undefined;
  return {
    ...found,
    confidence: lacksWord ? 0 : found.confidence,
    value: { gameCode, ...(digits === undefined ? { numbers } : { digits }), played: played ?? true },
  };
}

/** With no heading and no yes or no, a row of digits may be only a terminal's number. */
export function isUnmarked({ value }: Found<PrintedAddOn>): boolean {
  return value.heading === undefined && value.played === undefined && value.digits !== undefined;
}
