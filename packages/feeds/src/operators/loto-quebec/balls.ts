import type { Draw, GameCode } from '@lotto/core';
import { FormatError } from '../../parse/findings.ts';
import { each, numbersIn, type Selection, textOf } from '../../parse/html.ts';

export const PUBLISHER = 'Loto-Québec';

export const PRODUCTS: Record<string, GameCode> = {
  205: 'QCEXTRA',
  212: 'L649',
  214: 'QC49',
  223: 'LMAX',
  228: 'QCMAX',
  239: 'DGRAND',
};

const BONUS = '.complementaire, .num_gn';

/** Extra and Gold Ball numbers have a ball for each digit. */
export function digitsIn(group: Selection): string {
  return each(group.find('.num')).map(textOf).join('');
}

export function setIn(group: Selection): number[] {
  return numbersIn(group.find('.num').not(BONUS));
}

/** A product's first group of balls is its main draw. */
export function winningNumbers(product: Selection, gameCode: GameCode): Partial<Draw> {
  const group = product.find('.numeros').first();
  if (group.length === 0) throw new FormatError('no winning numbers were found; the page may have changed');
  if (gameCode === 'QCEXTRA') return { digits: digitsIn(group) };
  return { numbers: setIn(group), bonus: numbersIn(group.find(BONUS))[0] };
}
