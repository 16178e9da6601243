import type { PremiumStatus } from '@lotto/core/premium';
import { format as formatDate } from 'date-fns/format';
import { useFormat } from '@/i18n';
import { usePremiumText } from './strings';

export interface Summary {
  title: string;
  detail: string;
}

/** How a subscription stands, or undefined when the player has none to speak of. */
export function useSummary(status: PremiumStatus | undefined): Summary | undefined {
  const t = usePremiumText();
  const format = useFormat();
  if (!status?.subscription) return undefined;
  const { state, expiresAt, renews } = status.subscription;
  if (state === 'onHold') return { title: t('onHoldTitle'), detail: t('onHold') };
  if (!status.premium) return undefined;
  const date = format.day(formatDate(expiresAt, 'yyyy-MM-dd'), 'date');
  const standing = renews ? 'renews' : 'ends';
  return { title: t('havePremium'), detail: t(state === 'grace' ? 'grace' : standing, { date }) };
}
