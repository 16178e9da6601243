import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useCheckedTickets } from '@/tickets';
import { Button, Card, Column, LoadingCards, Section, Text } from '@/ui';
import { VERDICT_FILTERS } from './filters';
import { useText } from './strings';
import { CorrectedSummary, UnclaimedSummary } from './summary';
import { TicketCard } from './ticket-card';

const CARDS_SHOWN = 2;

/** For Home: what there is to claim, then the newest tickets that need a look or have a draw to come. */
export function OpenTickets(): ReactElement {
  const tickets = useCheckedTickets();
  const t = useText();
  if (!tickets) {
    return (
      <Section title={t('yourTickets')}>
        <LoadingCards count={1} />
      </Section>
    );
  }
  const { attention, awaiting, toClaim } = VERDICT_FILTERS;
  const open = tickets.filter((ticket) => attention(ticket) || awaiting(ticket)).slice(0, CARDS_SHOWN);
  const isQuiet = open.length === 0 && !tickets.some(toClaim);
  const isChecking = tickets.some(({ status }) => status === 'checking');
  const seeAll = (
    <Button
      compact
      variant="quiet"
      label={t('seeAll')}
      spokenLabel={t('seeAllSpoken')}
      onPress={() => router.navigate({ pathname: '/vault', params: { show: 'tickets' } })}
    />
  );
  return (
    <Section title={t('yourTickets')} action={tickets.length > 0 && seeAll}>
      <Column gap="md">
        <CorrectedSummary tickets={tickets} />
        <UnclaimedSummary tickets={tickets} />
        {open.map((ticket) => (
          <TicketCard key={ticket.id} ticket={ticket} />
        ))}
        {isQuiet && isChecking && <LoadingCards count={1} />}
        {isQuiet && !isChecking && (
          <Card>
            <Text tone="muted">{t(tickets.length > 0 ? 'nothingOpen' : 'emptyMessage')}</Text>
            <Button compact variant="secondary" label={t('scan')} onPress={() => router.navigate('/scan')} />
          </Card>
        )}
      </Column>
    </Section>
  );
}
