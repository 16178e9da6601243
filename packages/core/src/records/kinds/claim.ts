import Joi from 'joi';
import { momentSchema } from '../envelope.ts';
import type { Kind } from './kind.ts';
import { type TicketDraw, ticketDrawFields, ticketDrawKey } from './ticket-draw.ts';

export interface ClaimBody extends TicketDraw {
  /** Null takes the mark back. Deleting the record would bar its id for good. */
  claimedAt: number | null;
}

export const claim: Kind<ClaimBody> = {
  schema: Joi.object<ClaimBody>({ ...ticketDrawFields, claimedAt: momentSchema.allow(null).required() }),
  keyOf: ticketDrawKey,
};
