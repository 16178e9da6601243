import { isDeepStrictEqual } from 'node:util';
import type { Draw } from '@lotto/core';

/** The fields that decide whether a ticket won, on which operators must agree. */
export const RESULT_FIELDS = [
  'numbers',
  'bonus',
  'digits',
  'goldBall',
  'goldBallNumber',
  'maxmillions',
  'maxplus',
  'bonusDraws',
  'extraSets',
  'guaranteedNumbers',
] as const;
export type ResultField = (typeof RESULT_FIELDS)[number];
export type ResultValue = NonNullable<Draw[ResultField]>;

/** One publisher's latest word on one field. */
export interface Claim {
  publisher: string;
  field: ResultField;
  value: ResultValue;
}

export interface Provenance {
  /** Who stands behind each value that the draw shows. */
  confirmedBy: Partial<Record<ResultField, string[]>>;
  /** What other publishers say instead. */
  dissent: Claim[];
}

/** A draw with what is needed to tell a correction from a dispute. Devices have no use for that part. */
export interface StoredDraw extends Draw {
  provenance?: Provenance;
}

export function claimsOf(draw: StoredDraw): Claim[] {
  const shown = RESULT_FIELDS.flatMap((field) => {
    const value = draw[field];
    const publishers = draw.provenance ? draw.provenance.confirmedBy[field] : draw.publishers;
    return value === undefined ? [] : (publishers ?? []).map((publisher) => ({ publisher, field, value }));
  });
  return [...shown, ...(draw.provenance?.dissent ?? [])];
}

/** The same for two sets of the same numbers, in whatever order they were published. */
export function entryKey(entry: number | string | number[]): string {
  return Array.isArray(entry) ? [...entry].sort((a, b) => a - b).join() : String(entry);
}

/** `shorter` and `longer` are lists that agree as far as both go: side draws are posted bit by bit. */
export type Comparison = 'same' | 'shorter' | 'longer' | 'different';

export function compareValues(value: ResultValue, other: ResultValue): Comparison {
  if (isDeepStrictEqual(value, other)) return 'same';
  if (!Array.isArray(value) || !Array.isArray(other)) return 'different';
  const keys = new Set(value.map(entryKey));
  const otherKeys = new Set(other.map(entryKey));
  const shared = [...keys].filter((key) => otherKeys.has(key)).length;
  if (shared === keys.size) return shared === otherKeys.size ? 'same' : 'shorter';
  return shared === otherKeys.size ? 'longer' : 'different';
}
