import Joi from 'joi';
import { MAIN_GAME_CODES, type MainGameCode } from '../../model/index.ts';
import { momentSchema, numbersSchema } from '../envelope.ts';
import type { Kind } from './kind.ts';

export const MAX_FAVOURITE_LABEL = 30;

export interface FavouriteBody {
  gameCode: MainGameCode;
  numbers: number[];
  /** Daily Grand only. */
  grandNumber?: number;
  label: string;
  createdAt: number;
}

export const favourite: Kind<FavouriteBody> = {
  schema: Joi.object<FavouriteBody>({
    gameCode: Joi.string()
      .valid(...MAIN_GAME_CODES)
      .required(),
    numbers: numbersSchema.required(),
    grandNumber: Joi.number().integer(),
    label: Joi.string().allow('').max(MAX_FAVOURITE_LABEL).required(),
    createdAt: momentSchema.required(),
  }),
};
