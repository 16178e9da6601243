import { eraOf, missingLineCount, type Ticket } from '@lotto/core';
import type { TicketBody } from '@lotto/core/records';
import { type Item, now, tickets } from '@/data';
import { useCommonText } from '@/i18n';
import { confirm } from '@/ui';
import { toDraft, toForm } from './form';
import { useText } from './strings';

/** Part of a play is a valid ticket, but the lines left out could be the winners. */
export async function acceptsPartialPlay(ticket: Ticket): Promise<boolean> {
  const count = missingLineCount(ticket);
  if (count === 0) return true;
  const t = useText.now;
  const perPlay = eraOf(ticket.gameCode, ticket.firstDrawDate).linesPerPlay;
  return confirm({
    title: t('partialTitle'),
    message: t('partial', { game: useCommonText.now(ticket.gameCode), perPlay, count }),
    confirmLabel: t('savePartial', { count: ticket.lines.length }),
    cancelLabel: t('addOthers'),
  });
}

/** Resolves to the ticket's id, which is a new one if it was deleted elsewhere during the edit. */
export async function saveTicket(draft: Ticket, edited: Item<'ticket'> | undefined): Promise<string> {
  if (!edited) return tickets.save({ draft, source: 'manual', status: 'ready', createdAt: now() });
  const { retailerCheck, ...stored } = ((await tickets.get(edited.id)) ?? edited).body;
  const body: TicketBody = { ...stored, draft, status: 'ready' };
  // A retailer's answer was about other numbers or draws, and must not settle these.
  const isSame = JSON.stringify(toDraft(toForm(stored.draft, draft.region))) === JSON.stringify(draft);
  return tickets.save(isSame ? { ...body, retailerCheck } : body, { id: edited.id });
}
