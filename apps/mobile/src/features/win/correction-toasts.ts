import { router } from 'expo-router';
import { atoms } from '@/data';
import { type CheckedTicket, checkedTicketsAtom, currentWording, openTicket } from '@/tickets';
import { showToast } from '@/ui';
import { useText } from './strings';

function toastCorrected([first, ...others]: CheckedTicket[]): void {
  if (!first) return;
  const t = useText.now;
  if (others.length === 0) {
    const message = t('corrected', { sentence: currentWording().sentence(first) });
    showToast(message, { label: t('view'), onPress: () => openTicket(first) });
  } else {
    const message = t('correctedMany', { count: others.length + 1 });
    showToast(message, { label: t('view'), onPress: () => router.navigate('/vault') });
  }
}

/** Says, on whatever screen, that a correction changed a verdict. Returns the way to stop. */
export function watchCorrections(): () => void {
  const told = new Set<string>();
  const name = ({ id, correction }: CheckedTicket): string => `${id} ${correction?.date} ${correction?.was}`;
  const look = (): void => {
    const fresh = (atoms.get(checkedTicketsAtom) ?? []).filter(
      (ticket) => ticket.correction && !told.has(name(ticket)),
    );
    for (const ticket of fresh) told.add(name(ticket));
    toastCorrected(fresh);
  };
  look();
  return atoms.sub(checkedTicketsAtom, look);
}
