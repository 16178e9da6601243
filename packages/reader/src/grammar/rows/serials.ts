import { createHash } from 'node:crypto';
import { looksLikePlay } from './numbers.ts';
import type { Digits, RowText } from './row-text.ts';

/** Each shape is named by the sizes of its groups. */
const SHAPES = {
  '5-4-4-4-5': /(?<!\d)\d{5}(?:[ .-]{1,3}\d{4}){3}[ .-]{1,3}\d{5}(?!\d)/,
  '2-4-7-3-2': /(?<!\d)\d\d[ .-]{1,3}\d{4}[ .-]{1,3}(?:\d ?){6}\d[ .-]{1,3}\d{3}[ .-]{1,3}\d\d(?!\d)/,
  '4-4-4-4': /(?<![\d-])\d{4}(?: ?- ?\d{4}){3}(?![\d-])/,
  '4 4 4 4': /^\D*\d{4}(?: \d{4}){3}\D*$/,
  '1 3 4 5': /^\D*\d \d{3} ?\d{4} ?\d{5}\D*$|^\D*\d{4} \d{4} \d{5}\D*$/,
  other:
    /(?<![\d-])(?=(?:-?\d){13})(?![\d-]*\d{8}-\d\d(?!\d))\d{2,}(?:-\d{2,}){2,}(?<!(?:\d\d-){3}\d\d)(?![\d-])/,
};

export type SerialShape = keyof typeof SHAPES;

export interface Serial extends Digits {
  shape: SerialShape;
}

export function takeSerial(text: RowText): Serial | undefined {
  for (const [shape, pattern] of Object.entries(SHAPES) as [SerialShape, RegExp][]) {
    const [serial] = text.take(pattern, (match) => {
      const start = match.index + match[0].search(/\d/);
      const read = text.digits([start, match.index + match[0].search(/\D*$/)]);
      // A line that lost every other space has the shape of a serial.
      return looksLikePlay(read.digits) ? undefined : { ...read, shape };
    });
    if (serial) return serial;
  }
  return undefined;
}

/** Kept to 32 bits: enough to tell a player's papers apart, too few to work back to the serial. */
export function paperIdOf(serialDigits: string): string {
  return createHash('sha256').update(serialDigits).digest('hex').slice(0, 8);
}
