import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { atoms } from '@/data';
import { useFormat } from '@/i18n';
import {
  type CheckedTicket,
  isPartlyKnown,
  openTicket,
  sumWinnings,
  unclaimedWins,
  useWording,
} from '@/tickets';
import { Button, Column, Icon, Notice, radius, space, Text, Touchable, useTheme } from '@/ui';
import { filterAtom, VERDICT_FILTERS, type VerdictFilter } from './filters';
import { useText } from './strings';

/** One ticket opens; several are listed in the Vault. */
function showTickets(tickets: CheckedTicket[], verdict: VerdictFilter): void {
  const [first] = tickets;
  if (first && tickets.length === 1) {
    openTicket(first);
  } else {
    atoms.set(filterAtom, { verdict, game: 'all' });
    router.navigate({ pathname: '/vault', params: { show: 'tickets' } });
  }
}

export function UnclaimedSummary({ tickets }: { tickets: CheckedTicket[] }): ReactElement | null {
  const { colors } = useTheme();
  const t = useText();
  const format = useFormat();
  const words = useWording();
  const winners = tickets.filter(VERDICT_FILTERS.toClaim);
  if (winners.length === 0) return null;

  const wins = winners.flatMap(unclaimedWins);
  const total = sumWinnings(wins);
  const amount = words.winnings(total);
  const inWords = format.largeMoneyInWords(total.cashCents);
  const deadline = wins.reduce((first, win) => (win.claimBy < first.claimBy ? win : first)).claimBy;
  const count = winners.length;
  const detail = [
    isPartlyKnown(total) && t('moreToConfirm'),
    t('toClaimDetail', { count, number: format.number(count), date: format.day(deadline, 'date') }),
  ]
    .filter(Boolean)
    .join(' ');
  return (
    <Touchable
      label={[t('toClaim'), amount, inWords, detail].filter(Boolean).join(', ')}
      onPress={() => showTickets(winners, 'toClaim')}
      style={{
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.sm,
        padding: space.lg,
        borderRadius: radius.md,
        borderWidth: 1,
        borderColor: colors.gold,
        backgroundColor: colors.surface,
      }}
    >
      <Column grow gap="xxs">
        <Text variant="label" tone="win">
          {t('toClaim')}
        </Text>
        <Text variant="title">{amount}</Text>
        <Text variant="caption" tone="muted">
          {detail}
        </Text>
      </Column>
      <Icon icon={ChevronRight} tone="muted" />
    </Touchable>
  );
}

export function CorrectedSummary({ tickets }: { tickets: CheckedTicket[] }): ReactElement | null {
  const t = useText();
  const format = useFormat();
  const corrected = tickets.filter(({ correction }) => correction);
  const count = corrected.length;
  if (count === 0) return null;
  return (
    <Notice tone="warning" message={t('corrected', { count, number: format.number(count) })}>
      <Button
        compact
        variant="secondary"
        label={t('seeCorrected')}
        onPress={() => showTickets(corrected, 'attention')}
      />
    </Notice>
  );
}
