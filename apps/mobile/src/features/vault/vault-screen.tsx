import type { ReactElement } from 'react';
import { Screen } from '@/ui';
import { useText } from './strings';
import { TicketList } from './ticket-list';

export function VaultScreen(): ReactElement {
  const t = useText();
  return (
    <Screen title={t('title')} scroll={false}>
      <TicketList />
    </Screen>
  );
}
