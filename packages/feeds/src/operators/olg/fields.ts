import type { Draw } from '@lotto/core';
import Joi from 'joi';
import { optional } from '../../parse/json.ts';
import { raffleNumber, wholeNumber } from '../../parse/values.ts';

export const text = optional(Joi.string());

/** `06,09,13`, or in a prize row `06 09 13`. */
export function numbersOf(list = ''): number[] {
  return list.split(/[, ]+/).filter(Boolean).map(wholeNumber);
}

export function goldBallDraw(number?: string, isGold?: string): Partial<Draw> {
  if (!number) return {};
  const colours: Record<string, Draw['goldBall']> = { YES: 'gold', NO: 'white' };
  return { goldBallNumber: raffleNumber(number), goldBall: colours[isGold?.toUpperCase() ?? ''] };
}
