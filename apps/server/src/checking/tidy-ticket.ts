import { expandRaffleRange, parseNumbers } from '@lotto/core';
import { daySpelled, gameNamed, plain, regionNamed } from './spellings.ts';

type Tidy = (value: unknown) => unknown;

const text =
  (tidy: (text: string) => unknown): Tidy =>
  (value) =>
    typeof value === 'string' ? (tidy(value.trim()) ?? value) : value;

const list =
  (tidy: Tidy): Tidy =>
  (value) =>
    Array.isArray(value) ? value.map(tidy) : value;

const YES_OR_NO = new Map(
  Object.entries({ yes: true, y: true, oui: true, 1: true, no: false, n: false, non: false, 0: false }),
);
const yesOrNo: Tidy = (value) =>
  typeof value === 'object' ? value : (YES_OR_NO.get(plain(String(value))) ?? value);
const numbers = text(parseNumbers);

/** Dropping a misspelt field of this kind could hide a win, so it is refused instead. */
const LOOKS_LIKE_TICKET_DATA = /^(addon|encore|extra|tag$|twist|raffle|goldball|guaranteed|grand|combo)/;

function tidyFields(value: unknown, tidiers: Record<string, Tidy>): unknown {
  if (typeof value !== 'object' || value === null || Array.isArray(value)) return value;
  const tidied: Record<string, unknown> = {};
  for (const [key, given] of Object.entries(value)) {
    if (given === null || given === '') continue;
    const [name, tidy] = Object.entries(tidiers).find(([known]) => plain(known) === plain(key)) ?? [];
    if (name && name in tidied) throw new Error(`"${name}" is given twice.`);
    if (name && tidy) tidied[name] = tidy(given);
    else if (LOOKS_LIKE_TICKET_DATA.test(plain(key))) {
      throw new Error(`"${key}" is not a field here. The fields are ${Object.keys(tidiers).join(', ')}.`);
    }
  }
  return tidied;
}

const ADD_ON_FIELDS: Record<string, Tidy> = {
  gameCode: text(gameNamed),
  // A number has lost any leading zeros, and is then refused for its length.
  digits: (value) =>
    typeof value === 'number' ? String(value) : text((digits) => digits.replace(/[\s-]/g, ''))(value),
  numbers,
  played: yesOrNo,
};

const TICKET_FIELDS: Record<string, Tidy> = {
  gameCode: text(gameNamed),
  region: text(regionNamed),
  firstDrawDate: text(daySpelled),
  drawCount: (value) => value,
  lines: list(numbers),
  combination: yesOrNo,
  grandNumbers: numbers,
  raffleNumbers: (value) => [value].flat().flatMap(text(expandRaffleRange)),
  addOns: list((addOn) => tidyFields(addOn, ADD_ON_FIELDS)),
  freePlay: yesOrNo,
};

/** Puts a ticket as someone typed it into the form that validation expects. What has no sure meaning is left as it is. */
export function tidyTicket(typed: unknown): unknown {
  return tidyFields(typed, TICKET_FIELDS);
}
