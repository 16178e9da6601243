import { router } from 'expo-router';
import TicketX from 'lucide-react-native/icons/ticket-x';
import type { ReactElement } from 'react';
import { Button, EmptyState } from '@/ui';
import { useText } from './strings';

export function MissingTicket(): ReactElement {
  const t = useText();
  return (
    <EmptyState tone="neutral" icon={TicketX} title={t('goneTitle')} message={t('goneMessage')}>
      <Button label={t('openVault')} onPress={() => router.dismissTo('/vault')} />
    </EmptyState>
  );
}
