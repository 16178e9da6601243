import { createHash } from 'node:crypto';
import type { Draw } from '@lotto/core';

export function digestOf(text: string): string {
  return createHash('sha256').update(text).digest('hex').slice(0, 16);
}

/**
 * Covers the result and not who published it, so that a server which confirms old draws from a
 * second operator does not make every device download them again.
 */
export function drawDigest({ publishers: _, prizes = [], ...facts }: Draw): string {
  return digestOf(JSON.stringify([facts, ...prizes].map(sortedFields)));
}

/** Takes the digests of a slice's draws, oldest draw first. */
export function sliceDigest(drawDigests: string[]): string {
  return digestOf(drawDigests.join(''));
}

function sortedFields(record: object): [string, unknown][] {
  return Object.entries(record)
    .filter(([, value]) => value !== undefined)
    .sort(([a], [b]) => (a < b ? -1 : 1));
}
