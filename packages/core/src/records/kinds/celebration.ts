import Joi from 'joi';
import { momentSchema } from '../envelope.ts';
import type { Kind } from './kind.ts';
import { type TicketDraw, ticketDrawFields, ticketDrawKey } from './ticket-draw.ts';

/** The win overlay has played for this ticket and draw, on some device. */
export interface CelebrationBody extends TicketDraw {
  createdAt: number;
}

export const celebration: Kind<CelebrationBody> = {
  schema: Joi.object<CelebrationBody>({ ...ticketDrawFields, createdAt: momentSchema.required() }),
  keyOf: ticketDrawKey,
};
