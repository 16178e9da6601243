import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Pill } from '@/ui';
import type { CheckedTicket } from './types';
import { useText } from './wording/strings';

export function SamplePill({ ticket }: { ticket: CheckedTicket }): ReactElement | null {
  const t = useText();
  if (!ticket.body.sample) return null;
  return (
    <View>
      <Pill tone="info" label={t('sample')} />
    </View>
  );
}
