import Joi from 'joi';
import { type Reading, ticketDraftSchema } from '../index.ts';

export const readingSchema = Joi.object<Reading>({
  status: Joi.valid('ready', 'needsReview', 'notATicket', 'unreadable').required(),
  tickets: Joi.array().items(ticketDraftSchema).required(),
  confidence: Joi.number().required(),
  doubts: Joi.array().items(Joi.object()).required(),
  engine: Joi.string().required(),
}).unknown();
