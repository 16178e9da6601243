import Joi from 'joi';
import { ADD_ON_CODES, MAIN_GAME_CODES, REGIONS, type Ticket, type TicketDraft } from '../model/index.ts';
import { TICKET_LIMITS } from './errors.ts';

// Wide enough to hold what a player mistyped or the reader misread, so that the rules can name it.
const numberList = Joi.array().items(Joi.number()).max(50);
const shortText = Joi.string().allow('').max(50);

/** The shape of a draft: every field optional, and no game's rules applied. */
export const ticketDraftSchema: Joi.ObjectSchema<TicketDraft> = Joi.object<Ticket, true>({
  gameCode: Joi.string().valid(...MAIN_GAME_CODES),
  region: Joi.string().valid(...REGIONS),
  firstDrawDate: shortText,
  drawCount: Joi.number(),
  lines: Joi.array().items(numberList).max(TICKET_LIMITS.lines),
  combination: Joi.boolean(),
  grandNumbers: Joi.array().items(Joi.number()).max(TICKET_LIMITS.lines),
  raffleNumbers: Joi.array().items(shortText).max(TICKET_LIMITS.raffleNumbers),
  addOns: Joi.array()
    .items(
      Joi.object({
        gameCode: Joi.string()
          .valid(...ADD_ON_CODES)
          .required(),
        digits: shortText,
        numbers: numberList,
        played: Joi.boolean().required(),
      }),
    )
    .max(TICKET_LIMITS.addOns),
  freePlay: Joi.boolean(),
});
