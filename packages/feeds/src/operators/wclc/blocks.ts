import type { Draw, MainGameCode } from '@lotto/core';
import { dayOf } from '../../parse/days.ts';
import { FormatError } from '../../parse/findings.ts';
import { numbersIn, type Selection, textOf } from '../../parse/html.ts';
import { wholeNumber } from '../../parse/values.ts';
import { GAME_SLUGS } from './client.ts';

/** Western Max draws this many further sets each time; fewer means that the markup was misread. */
const WESTERN_MAX_SETS = 14;

const squeezed = (text: string): string => text.toLowerCase().replace(/[^a-z\d]/g, '');

/** The game that a heading or an address begins with. */
export function gameNamedBy(text: string): MainGameCode | undefined {
  const found = Object.entries(GAME_SLUGS).find(([, slug]) => squeezed(text).startsWith(squeezed(slug)));
  return found?.[0] as MainGameCode | undefined;
}

/** The date and winning numbers, which listings and prize details mark up alike. */
export function mainDraw(block: Selection, gameCode: MainGameCode): Draw {
  const list = block.find('ul.pastWinNumbers').first();
  if (list.length === 0) throw new FormatError('no winning numbers were found; the page may have changed');
  const bonus = textOf(list.find('.pastWinNumberBonus, [class*=Grand]')).replace(/^\D+/, '');
  return {
    gameCode,
    date: dayOf(textOf(block.find('.pastWinNumDate h4'))),
    numbers: numbersIn(list.find('.pastWinNumber').not('[class*=Grand]')),
    bonus: bonus ? wholeNumber(bonus) : undefined,
  };
}

export function extraDigits(block: Selection): string {
  return textOf(block.find('.pastWinNumExtra'));
}

export function westernMaxSets(sets: number[][]): Partial<Draw> {
  return sets.length >= WESTERN_MAX_SETS ? { extraSets: sets } : {};
}
