import { type ReactElement, useState } from 'react';
import { getData, useOnline } from '@/data';
import { refreshDraws, useDrawFeed } from '@/draws';
import { useFormat } from '@/i18n';
import { announce, showToast, Text } from '@/ui';
import { useText } from '../strings';

export function LastUpdated({ center }: { center?: boolean }): ReactElement {
  const [t, format, online] = [useText(), useFormat(), useOnline()];
  const { updatedAt, settled, failures } = useDrawFeed();
  const status = updatedAt
    ? t('lastUpdated', { time: format.dateTime(updatedAt) })
    : t(settled ? 'neverUpdated' : 'updating');
  const trouble = online ? failures > 0 && 'unreachable' : 'offline';
  return (
    <Text variant="caption" tone="muted" center={center}>
      {trouble && getData().hasBackend ? t(trouble, { status }) : status}
    </Text>
  );
}

/** A refresh that the player asked for. Unlike a poll, it shows progress and says how it ended. */
export function useManualRefresh(): { refreshing: boolean; onRefresh: () => Promise<void> } {
  const t = useText();
  const [refreshing, setRefreshing] = useState(false);
  async function onRefresh(): Promise<void> {
    setRefreshing(true);
    if (await refreshDraws()) announce(t('refreshed'));
    else showToast(t('refreshFailed'));
    setRefreshing(false);
  }
  return { refreshing, onRefresh };
}
