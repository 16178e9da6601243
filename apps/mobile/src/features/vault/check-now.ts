import { refreshDraws } from '@/draws';
import { celebrate } from '@/features/win';
import { type CheckedTicket, checkTicketNow, currentWording, editTicket } from '@/tickets';
import { showToast } from '@/ui';

/** Long enough for a server that answers, so that one that does not never holds up the reply. */
const REFRESH_WAIT_MS = 3000;

/** Fetches new results, checks the ticket and says its verdict. */
export async function checkNow({ id, status }: CheckedTicket): Promise<void> {
  if (status === 'needsReview') return editTicket(id);
  await Promise.race([refreshDraws(), new Promise((resolve) => setTimeout(resolve, REFRESH_WAIT_MS))]);
  const ticket = await checkTicketNow(id);
  if (ticket && !(await celebrate(ticket))) showToast(currentWording().sentence(ticket));
}
