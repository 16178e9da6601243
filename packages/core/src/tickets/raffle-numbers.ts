import type { Raffle } from '../games/index.ts';

const FORMATS: Record<Raffle['prefix'], RegExp> = { '': /^\d{8}-\d{2}$/, A: /^A\d{7}-\d{2}$/ };

export const RAFFLE_EXAMPLES: Record<Raffle['prefix'], string> = { '': '12345678-01', A: 'A1234567-01' };

export function isRaffleNumber(raffle: Raffle, text: string): boolean {
  return FORMATS[raffle.prefix].test(text);
}

const NUMBER_OR_RANGE = /^([A\d]\d{7})-?(\d\d)(?:(?:-|TO|THRU|À|A|AU|\.{2,3}|…)(?:\1)?-?(\d\d))?$/;

/**
 * The numbers that a printed number or range stands for (`12345678-01 to 12345678-07`,
 * `12345678-01 - 07`, `1234567801`), or undefined when the text is neither.
 */
export function expandRaffleRange(text: string): string[] | undefined {
  const compact = text
    .toUpperCase()
    .replace(/\s/g, '')
    .replace(/[‐-―−]/g, '-');
  const [, stem, first, last = first] = NUMBER_OR_RANGE.exec(compact) ?? [];
  if (stem === undefined || Number(last) < Number(first)) return undefined;
  return Array.from(
    { length: Number(last) - Number(first) + 1 },
    (_, step) => `${stem}-${String(Number(first) + step).padStart(2, '0')}`,
  );
}
