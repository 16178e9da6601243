import {
  type Day,
  GAME_CODES,
  GAMES,
  type GameCode,
  isDay,
  OPERATORS,
  REGIONS,
  type Region,
} from '@lotto/core';
import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';

/** Letters and digits alone, without case or accents. */
export function plain(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[^a-z\d]/gi, '')
    .toLowerCase();
}

function byAnyName<T>(
  values: readonly T[],
  namesOf: (value: T) => string[],
): (text: string) => T | undefined {
  const named = new Map(
    values.flatMap((value) => namesOf(value).map((name) => [plain(name), value] as const)),
  );
  return (text) => named.get(plain(text));
}

/** French names are left out for add-ons, since three of them are called Extra. */
export const gameNamed = byAnyName<GameCode>(GAME_CODES, (code) => {
  const { name, kind } = GAMES[code];
  return kind === 'main' ? [code, name.en, name.fr, name.en.replace('Lotto', '')] : [code, name.en];
});

const REGION_NAMES: Record<Region, string> = {
  ON: 'Ontario',
  BC: 'British Columbia',
  WEST: 'Western',
  QC: 'Québec',
  ATL: 'Atlantic',
};

export const regionNamed = byAnyName<Region>(REGIONS, (region) => [
  region,
  REGION_NAMES[region],
  ...OPERATORS[region].covers,
]);

const DAY_SPELLINGS = [
  'yyyy M d',
  'yyyyMMdd',
  'MMMM d yyyy',
  'd MMMM yyyy',
  'EEEE MMMM d yyyy',
  'EEEE d MMMM yyyy',
];

/** Only spellings with one meaning: `02/01/27` has several, so it is left for validation to refuse. */
export function daySpelled(text: string): Day | undefined {
  const words = text
    .replace(/[T ]00:00(:00(\.0+)?)?$/, '')
    .replace(/[\s,./-]+/g, ' ')
    .trim();
  if (isDay(text)) return text;
  return DAY_SPELLINGS.map((spelling) => parse(words, spelling, 0))
    .map((date) => (isValid(date) ? format(date, 'yyyy-MM-dd') : undefined))
    .find(isDay);
}
