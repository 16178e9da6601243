import type { MainGameCode, Region } from '@lotto/core';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import type { ReactElement } from 'react';
import { useFormat } from '@/i18n';
import { EmptyState, LoadingCards, Text } from '@/ui';
import { LoadFailed, OperatorButton } from '../parts';
import { useText } from '../strings';
import type { ResultsList } from './use-results';

interface ListFooterProps {
  list: ResultsList;
  game: MainGameCode;
  region: Region;
}

export function ListFooter({ list, game, region }: ListFooterProps): ReactElement {
  const [t, format] = [useText(), useFormat()];
  if (list.state === 'failed') return <LoadFailed onRetry={list.retry} />;
  if (list.state !== 'ended') return <LoadingCards count={list.state === 'loading' ? 4 : 1} />;
  const oldest = list.items.at(-1);
  if (oldest?.type === 'draw') {
    return (
      <Text variant="caption" tone="muted" center>
        {t('oldestResult', { date: format.day(oldest.draw.date, 'date') })}
      </Text>
    );
  }
  return (
    <EmptyState tone="neutral" icon={CalendarOff} title={t('noResults')} message={t('noResultsDetail')}>
      <OperatorButton game={game} region={region} />
    </EmptyState>
  );
}
