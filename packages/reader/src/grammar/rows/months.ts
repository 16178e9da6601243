import { distance } from 'fastest-levenshtein';

/** English, then French; the full name first. `JUI` stands for both June and July. */
const MONTHS = [
  ['JANUARY JAN', 'JANVIER JANV JAN'],
  ['FEBRUARY FEB', 'FEVRIER FEVR FEV'],
  ['MARCH MAR', 'MARS MAR'],
  ['APRIL APR', 'AVRIL AVR'],
  ['MAY', 'MAI'],
  ['JUNE JUN', 'JUIN JUI JUN'],
  ['JULY JUL', 'JUILLET JUILL JUIL JUI JUL'],
  ['AUGUST AUG', 'AOUT AOU'],
  ['SEPTEMBER SEPT SEP', 'SEPTEMBRE SEPT SEP'],
  ['OCTOBER OCT', 'OCTOBRE OCT'],
  ['NOVEMBER NOV', 'NOVEMBRE NOV'],
  ['DECEMBER DEC', 'DECEMBRE DEC'],
].map((languages) => languages.map((names) => names.split(' ')));

const SPELLINGS = MONTHS.map(([english = [], french = []]) => [
  ...english,
  ...french,
  ...english.flatMap((en) => french.flatMap((fr) => [`${en}/${fr}`, `${fr}/${en}`])),
]);

const LOOK_ALIKES: Record<string, string> = { O: '[O0]', I: '[I1]', S: '[S5]', J: '[J3]', V: '[VW]' };

/** Any month's name in one language, for use in patterns. */
export const MONTH_NAME = `(?:${[...new Set(MONTHS.flat(2))]
  .sort((a, b) => b.length - a.length)
  .map((name) => [...name].map((letter) => LOOK_ALIKES[letter] ?? letter).join(' ?'))
  .join('|')})`;

export interface MonthReading {
  /** From 1 to 12. More than one when the spelling fits several equally well. */
  months: number[];
  /** One misread letter would make it another month. */
  fragile: boolean;
}

export function readMonth(printed: string): MonthReading {
  const text = printed
    .replace(/0/g, 'O')
    .replace(/1/g, 'I')
    .replace(/5/g, 'S')
    .replace(/3/g, 'J')
    .replace(/W/g, 'V')
    .replace(/[ .]/g, '');
  const distances = SPELLINGS.map((names) => Math.min(...names.map((name) => distance(name, text))));
  const nearest = Math.min(...distances);
  if (nearest > Math.floor(text.length / 5)) return { months: [], fragile: true };
  return {
    months: distances.flatMap((found, index) => (found === nearest ? [index + 1] : [])),
    fragile: distances.filter((found) => found <= nearest + 1).length > 1,
  };
}
