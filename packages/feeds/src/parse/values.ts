import { FormatError } from './findings.ts';

/** A source's own text, made short and harmless for a message. */
export function quote(text: string): string {
  return JSON.stringify(text.slice(0, 40)).replace(/\p{C}/gu, '?');
}

/** Takes `07`, `2,753` and a spreadsheet's `7.0`. */
export function wholeNumber(text: string): number {
  const [, digits] = /^(\d{1,9}|[1-9]\d{0,2}(?:[,\s]\d{3}){1,2})(?:[.,]00?)?$/.exec(text.trim()) ?? [];
  if (!digits) throw new FormatError(`${quote(text)} is not a whole number`);
  return Number(digits.replace(/\D/g, ''));
}

/** Undefined for anything but an amount, such as `NOT WON`. */
export function dollars(text: string): number | undefined {
  const amount = /^\$? ?((?:\d{1,3}(?:,\d{3}){1,2}|\d{1,9})(?:\.\d+)?)$/.exec(text.trim())?.[1];
  return amount === undefined ? undefined : Number(amount.replaceAll(',', ''));
}

/** `1234567801` and `12345678 - 01` become `12345678-01`. */
export function raffleNumber(text: string): string {
  const bare = text.replace(/[\s-]/g, '').toUpperCase();
  if (!/^[A\d]\d{9}$/.test(bare)) throw new FormatError(`${quote(text)} is not a whole draw number`);
  return `${bare.slice(0, -2)}-${bare.slice(-2)}`;
}

export function ballColour(text: string): 'gold' | 'white' | undefined {
  if (/\bwhite\b/i.test(text)) return 'white';
  return /\bgold\b/i.test(text) ? 'gold' : undefined;
}
