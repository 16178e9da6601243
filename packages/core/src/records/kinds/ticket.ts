import Joi from 'joi';
import { ADD_ON_CODES, MAIN_GAME_CODES, REGIONS, type TicketDraft } from '../../model/index.ts';
import { daySchema, momentSchema, numbersSchema } from '../envelope.ts';
import type { Kind } from './kind.ts';

/** The player's note of what a retailer's terminal said. */
export interface RetailerCheck {
  outcome: 'won' | 'noPrize';
  cashCents?: number;
  freePlays?: number;
  checkedAt: number;
}

export interface TicketBody {
  draft: TicketDraft;
  source: 'scan' | 'manual';
  status: 'ready' | 'needsReview';
  createdAt: number;
  paperId?: string;
  retailerCheck?: RetailerCheck;
}

const printedText = Joi.string().allow('').max(64);

// Shape only: a draft that breaks its game's rules must still be stored, for the player to correct.
const draftSchema = Joi.object<TicketDraft>({
  gameCode: Joi.string().valid(...MAIN_GAME_CODES),
  region: Joi.string().valid(...REGIONS),
  firstDrawDate: daySchema,
  drawCount: Joi.number().integer(),
  lines: Joi.array().items(numbersSchema).max(1000),
  combination: Joi.boolean(),
  grandNumbers: Joi.array().items(Joi.number().integer()).max(1000),
  raffleNumbers: Joi.array().items(printedText).max(1000),
  addOns: Joi.array()
    .items(
      Joi.object({
        gameCode: Joi.string()
          .valid(...ADD_ON_CODES)
          .required(),
        digits: printedText,
        numbers: numbersSchema,
        played: Joi.boolean().required(),
      }),
    )
    .max(200),
  freePlay: Joi.boolean(),
});

export const ticket: Kind<TicketBody> = {
  schema: Joi.object<TicketBody>({
    draft: draftSchema.required(),
    source: Joi.string().valid('scan', 'manual').required(),
    status: Joi.string().valid('ready', 'needsReview').required(),
    createdAt: momentSchema.required(),
    paperId: Joi.string().max(128),
    retailerCheck: Joi.object<RetailerCheck>({
      outcome: Joi.string().valid('won', 'noPrize').required(),
      cashCents: Joi.number().integer().min(0),
      freePlays: Joi.number().integer().min(0),
      checkedAt: momentSchema.required(),
    }),
  }),
};
