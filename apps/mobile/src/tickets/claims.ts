import { claims, getData, now } from '@/data';
import type { DrawWin } from './types';

/** Only these draws are marked, so a later win on the same ticket is still to be claimed. */
export function setClaimed(ticketId: string, wins: readonly DrawWin[], claimed: boolean): Promise<void> {
  return getData().db.transaction(async (tx) => {
    for (const { date } of wins) {
      await claims.save({ ticketId, drawDate: date, claimedAt: claimed ? now() : null }, { tx });
    }
  });
}
