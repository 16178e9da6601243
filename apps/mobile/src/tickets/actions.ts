import { router } from 'expo-router';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Pencil from 'lucide-react-native/icons/pencil';
import Repeat from 'lucide-react-native/icons/repeat';
import Trash from 'lucide-react-native/icons/trash';
import { tickets } from '@/data';
import { currentFormat, useCommonText } from '@/i18n';
import { type Action, confirm, showToast } from '@/ui';
import { setClaimed } from './claims';
import { showSaveFailure } from './save-failure';
import { checkTicketNow } from './store';
import { useText } from './strings';
import type { CheckedTicket } from './types';
import { sumWinnings, unclaimedWins } from './winnings';
import { currentWording } from './wording';

export function editTicket(id: string): void {
  router.push({ pathname: '/editor', params: { id } });
}

/** A ticket that needs review opens where it can be confirmed. */
export function openTicket({ id, status }: CheckedTicket): void {
  if (status === 'needsReview') editTicket(id);
  else router.push({ pathname: '/ticket/[id]', params: { id } });
}

async function mayDelete(ticket: CheckedTicket): Promise<boolean> {
  const known = ticket.status === 'checking' ? await checkTicketNow(ticket.id) : ticket;
  const wins = known ? unclaimedWins(known) : [];
  if (!wins[0]) return true;
  return confirm({
    title: useText.now('deleteWinnerTitle'),
    message: useText.now('deleteWinner', {
      prizes: currentWording().winnings(sumWinnings(wins)),
      date: currentFormat().day(wins[0].claimBy, 'date'),
    }),
    confirmLabel: useCommonText.now('delete'),
    cancelLabel: useText.now('keep'),
    destructive: true,
  });
}

function offerUndo(message: string, undo: () => Promise<unknown>): void {
  showToast(message, { label: useCommonText.now('undo'), onPress: () => undo().catch(showSaveFailure) });
}

async function deleteTicket(ticket: CheckedTicket, onDeleted?: () => void): Promise<void> {
  if (!(await mayDelete(ticket))) return;
  offerUndo(useText.now('deleted'), await tickets.remove(ticket.id));
  onDeleted?.();
}

async function markClaimed(ticket: CheckedTicket): Promise<void> {
  const wins = unclaimedWins(ticket);
  await setClaimed(ticket.id, wins, true);
  offerUndo(useText.now('markedClaimed'), () => setClaimed(ticket.id, wins, false));
}

export interface TicketActions {
  edit: Action;
  playAgain: Action;
  /** Only while there is something to claim. */
  claim?: Action;
  remove: Action;
}

export function useTicketActions(ticket: CheckedTicket, onDeleted?: () => void): TicketActions {
  const t = useText();
  const common = useCommonText();
  const claim = {
    label: t('markClaimed'),
    icon: BadgeCheck,
    onPress: () => markClaimed(ticket).catch(showSaveFailure),
  };
  return {
    edit: { label: common('edit'), icon: Pencil, onPress: () => editTicket(ticket.id) },
    playAgain: {
      label: t('playAgain'),
      icon: Repeat,
      onPress: () => router.push({ pathname: '/editor', params: { copy: ticket.id } }),
    },
    claim: unclaimedWins(ticket).length > 0 ? claim : undefined,
    remove: {
      label: common('delete'),
      icon: Trash,
      danger: true,
      onPress: () => deleteTicket(ticket, onDeleted).catch(showSaveFailure),
    },
  };
}
