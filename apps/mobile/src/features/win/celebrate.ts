import { ticketDrawKey } from '@lotto/core/records';
import { Mutex } from 'async-mutex';
import { atom } from 'jotai';
import { atoms, celebrations, getData, now } from '@/data';
import type { CheckedTicket, DrawWin } from '@/tickets';

export interface Celebration {
  ticket: CheckedTicket;
  wins: DrawWin[];
}

export const celebrationAtom = atom<Celebration | undefined>(undefined);

const oneAtATime = new Mutex();

/**
 * Shows the overlay for the ticket's wins that no device has shown yet, and resolves to whether it
 * did. What a retailer told the player, or they have already claimed, is no news.
 */
export function celebrate(ticket: CheckedTicket): Promise<boolean> {
  return oneAtATime.runExclusive(async () => {
    const { id: ticketId, body } = ticket;
    const heardUntil = body.retailerCheck?.outcome === 'won' ? body.retailerCheck.checkedOn : '';
    const wins: DrawWin[] = [];
    for (const win of ticket.wins) {
      if (win.claimed || win.date < heardUntil) continue;
      if (!(await celebrations.get(ticketDrawKey({ ticketId, drawDate: win.date })))) wins.push(win);
    }
    if (wins.length === 0) return false;
    await getData().db.transaction(async (tx) => {
      for (const { date } of wins)
        await celebrations.save({ ticketId, drawDate: date, createdAt: now() }, { tx });
    });
    atoms.set(celebrationAtom, { ticket, wins });
    return true;
  });
}
