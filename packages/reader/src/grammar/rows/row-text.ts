import type { RowView } from '../types.ts';

/** No printed row is longer; the limit keeps the patterns quick on junk. */
const LONGEST_ROW = 160;

/** Letters that OCR puts in place of digits. */
const DIGIT_FOR: Record<string, string> = { O: '0', Q: '0', D: '0', I: '1', L: '1', Z: '2', S: '5', B: '8' };

/** A digit or its look-alike, for use in patterns. */
export const DIGIT = `[0-9${Object.keys(DIGIT_FOR).join('')}]`;

/** Only O for 0 is beyond doubt: an S may be a 5, a 3 or an 8. */
const LOOK_ALIKE_CONFIDENCE = 0.6;

export type Span = [start: number, end: number];

export interface Digits {
  digits: string;
  /** That of the weakest digit. */
  confidence: number;
  fixes: { from: string; to: string }[];
}

function plain(character: string): string {
  if (/[‐-―−_~]/.test(character)) return '-';
  if (/\s/.test(character)) return ' ';
  return character.normalize('NFKD').toUpperCase().charAt(0);
}

/** One view of a row in plain capitals. Each reader takes its part out and leaves the rest. */
export class RowText {
  rest: string;
  private readonly whole: string;
  private readonly confidences: number[] | undefined;

  constructor(view: RowView) {
    this.whole = [...view.text].slice(0, LONGEST_ROW).map(plain).join('');
    this.rest = this.whole;
    this.confidences = view.confidences;
  }

  /** Takes out each match that `read` accepts. */
  take<T>(pattern: RegExp, read: (match: RegExpExecArray) => T | undefined): T[] {
    const search = new RegExp(pattern, 'gd');
    const values: T[] = [];
    for (let match = search.exec(this.rest); match; match = search.exec(this.rest)) {
      const value = read(match);
      if (value === undefined) {
        search.lastIndex = match.index + 1;
        continue;
      }
      values.push(value);
      this.blank(spanOf(match));
    }
    return values;
  }

  /** Takes out every match, and says whether there was one. */
  drop(pattern: RegExp): boolean {
    return this.take(pattern, () => true).length > 0;
  }

  blank([start, end]: Span): void {
    this.rest = this.rest.slice(0, start) + ' '.repeat(end - start) + this.rest.slice(end);
  }

  /** That of the weakest letter or digit. */
  confidence([start, end]: Span): number {
    let lowest = 1;
    for (let at = start; at < end; at++) {
      if (/\w/.test(this.whole.charAt(at))) lowest = Math.min(lowest, this.confidences?.[at] ?? 1);
    }
    return lowest;
  }

  /** The digits in a field that can only hold digits, with look-alikes replaced. */
  digits([start, end]: Span): Digits {
    const read: Digits = { digits: '', confidence: 1, fixes: [] };
    for (let at = start; at < end; at++) {
      const from = this.rest.charAt(at);
      const to = /\d/.test(from) ? from : DIGIT_FOR[from];
      if (to === undefined) continue;
      const ceiling = from === to || from === 'O' ? 1 : LOOK_ALIKE_CONFIDENCE;
      read.digits += to;
      read.confidence = Math.min(read.confidence, ceiling, this.confidences?.[at] ?? 1);
      if (from !== to) read.fixes.push({ from, to });
    }
    return read;
  }
}

/** Where a match lies, or one of its named groups. A group that took no part is empty. */
export function spanOf(match: RegExpExecArray, group?: string): Span {
  if (group === undefined) return [match.index, match.index + match[0].length];
  return match.indices?.groups?.[group] ?? [0, 0];
}

export function countOf(pattern: RegExp, text: string): number {
  return text.match(new RegExp(pattern, 'g'))?.length ?? 0;
}
