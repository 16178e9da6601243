import type { Day } from '../../model/index.ts';
import { daySchema, idSchema } from '../envelope.ts';

/**
 * Facts about one draw of one ticket are records of their own, so that background work on one
 * device never overwrites a person's edit of the ticket on another.
 */
export interface TicketDraw {
  ticketId: string;
  drawDate: Day;
}

export const ticketDrawFields = { ticketId: idSchema.required(), drawDate: daySchema.required() };

export function ticketDrawKey({ ticketId, drawDate }: TicketDraw): string {
  return `${ticketId}:${drawDate}`;
}
