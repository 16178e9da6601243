import Joi from 'joi';
import { MAIN_GAME_CODES, type MainGameCode } from '../../model/index.ts';
import { idSchema, momentSchema, numbersSchema } from '../envelope.ts';
import type { Kind } from './kind.ts';

export interface AiSessionBody {
  persona: 'oracle' | 'prophet' | 'quant' | 'analyst';
  gameCode: MainGameCode;
  ticketId?: string;
  output: string;
  lines: number[][];
  createdAt: number;
}

export const aiSession: Kind<AiSessionBody> = {
  schema: Joi.object<AiSessionBody>({
    persona: Joi.string().valid('oracle', 'prophet', 'quant', 'analyst').required(),
    gameCode: Joi.string()
      .valid(...MAIN_GAME_CODES)
      .required(),
    ticketId: idSchema,
    output: Joi.string().allow('').max(20_000).required(),
    lines: Joi.array().items(numbersSchema).max(100).required(),
    createdAt: momentSchema.required(),
  }),
};
