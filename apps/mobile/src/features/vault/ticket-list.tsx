import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useAtom } from 'jotai';
import Funnel from 'lucide-react-native/icons/funnel';
import Plus from 'lucide-react-native/icons/plus';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Ticket from 'lucide-react-native/icons/ticket';
import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';
import { refreshDraws } from '@/draws';
import { ScanJobCard, useScanJobs } from '@/features/scanner';
import { useFormat } from '@/i18n';
import { type CheckedTicket, useCheckedTickets } from '@/tickets';
import { Button, Column, EmptyState, LoadingCards, Row, space, Text } from '@/ui';
import { FilterBar } from './filter-bar';
import { applyFilter, filterAtom, NO_FILTER } from './filters';
import { useText } from './strings';
import { CorrectedSummary, UnclaimedSummary } from './summary';
import { TicketCard } from './ticket-card';

const addTicket = (): void => router.push('/editor');

function NoTickets(): ReactElement {
  const t = useText();
  return (
    <EmptyState icon={Ticket} title={t('emptyTitle')} message={t('emptyMessage')}>
      <Button label={t('scan')} icon={ScanLine} onPress={() => router.navigate('/scan')} />
      <Button label={t('add')} icon={Plus} variant="secondary" onPress={addTicket} />
      <Button label={t('sample')} variant="quiet" onPress={() => router.navigate('/scan?sample=1')} />
    </EmptyState>
  );
}

function renderCard({ item }: { item: CheckedTicket }): ReactElement {
  return (
    <View style={{ paddingBottom: space.md }}>
      <TicketCard ticket={item} />
    </View>
  );
}

export function TicketList(): ReactElement {
  const tickets = useCheckedTickets();
  const jobs = useScanJobs();
  const [filter, setFilter] = useAtom(filterAtom);
  const [refreshing, setRefreshing] = useState(false);
  const shown = useMemo(() => applyFilter(tickets ?? [], filter), [tickets, filter]);
  const t = useText();
  const format = useFormat();
  const isEmpty = tickets?.length === 0 && jobs.length === 0;

  const header = (
    <Column gap="md" style={{ paddingBottom: space.xs }}>
      {jobs.map((job) => (
        <ScanJobCard key={job.id} job={job} />
      ))}
      {tickets && <CorrectedSummary tickets={tickets} />}
      {tickets && <UnclaimedSummary tickets={tickets} />}
      {tickets && tickets.length > 0 && <FilterBar tickets={tickets} />}
      {tickets && !isEmpty && (
        <Row wrap justify="space-between" style={{ marginTop: -space.sm }}>
          <Text variant="label" tone="muted">
            {t('count', { count: shown.length, number: format.number(shown.length) })}
          </Text>
          <Button compact variant="quiet" icon={Plus} label={t('add')} onPress={addTicket} />
        </Row>
      )}
    </Column>
  );

  const emptyView = (): ReactElement | null => {
    if (isEmpty) return <NoTickets />;
    if (!tickets || tickets.some(({ status }) => status === 'checking')) return <LoadingCards />;
    if (tickets.length === 0) return null;
    return (
      <EmptyState icon={Funnel} title={t('noMatchTitle')} message={t('noMatchMessage')}>
        <Button label={t('clearFilters')} variant="secondary" onPress={() => setFilter(NO_FILTER)} />
      </EmptyState>
    );
  };

  const refresh = async (): Promise<void> => {
    setRefreshing(true);
    await refreshDraws();
    setRefreshing(false);
  };

  return (
    <FlashList
      data={shown}
      keyExtractor={({ id }) => id}
      renderItem={renderCard}
      ListHeaderComponent={header}
      ListEmptyComponent={shown.length === 0 ? emptyView() : null}
      // New tickets arrive at the top, and must push the others down, into view.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshing={refreshing}
      onRefresh={refresh}
      contentContainerStyle={{ paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.xxl }}
    />
  );
}
