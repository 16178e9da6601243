import Joi from 'joi';
import type { RetailerCheck } from '../../check/index.ts';
import type { TicketDraft } from '../../model/index.ts';
import { ticketDraftSchema } from '../../validation/index.ts';
import { daySchema, momentSchema } from '../envelope.ts';
import type { Kind } from './kind.ts';

export interface TicketBody {
  /** It may break its game's rules, for the player to correct. */
  draft: TicketDraft;
  source: 'scan' | 'manual';
  status: 'ready' | 'needsReview';
  createdAt: number;
  paperId?: string;
  /** Read from the bundled sample photo, so it is nobody's to claim and cost nothing. */
  sample?: boolean;
  retailerCheck?: RetailerCheck;
}

export const ticket: Kind<TicketBody> = {
  schema: Joi.object<TicketBody>({
    draft: ticketDraftSchema.required(),
    source: Joi.string().valid('scan', 'manual').required(),
    status: Joi.string().valid('ready', 'needsReview').required(),
    createdAt: momentSchema.required(),
    paperId: Joi.string().max(128),
    sample: Joi.boolean(),
    retailerCheck: Joi.object<RetailerCheck>({
      outcome: Joi.string().valid('won', 'noPrize').required(),
      cashCents: Joi.number().integer().min(0),
      freePlays: Joi.number().integer().min(0),
      checkedOn: daySchema.required(),
    }),
  }),
};
