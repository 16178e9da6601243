import { router, useLocalSearchParams } from 'expo-router';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton, Screen, Segments, space } from '@/ui';
import { useText } from './strings';
import { TicketList } from './ticket-list';

const VIEWS = ['tickets', 'favourites'] as const;

export function VaultScreen(): ReactElement {
  const t = useText();
  const show = useLocalSearchParams().show === 'favourites' ? 'favourites' : 'tickets';
  return (
    <Screen
      title={t('title')}
      scroll={false}
      actions={
        <IconButton icon={ChartColumn} label={t('spending')} onPress={() => router.push('/spending')} />
      }
    >
      <View style={{ paddingHorizontal: space.lg, paddingBottom: space.xs }}>
        <Segments
          label={t('show')}
          options={VIEWS.map((value) => ({ value, label: t(value) }))}
          value={show}
          onChange={(next) => router.setParams({ show: next })}
        />
      </View>
      {show === 'tickets' ? <TicketList /> : null}
    </Screen>
  );
}
