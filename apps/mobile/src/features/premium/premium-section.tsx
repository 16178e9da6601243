import { router } from 'expo-router';
import Crown from 'lucide-react-native/icons/crown';
import type { ReactElement } from 'react';
import { Card, ListRow, Section } from '@/ui';
import { usePremium } from './status';
import { usePremiumText } from './strings';
import { useSummary } from './use-summary';

export function PremiumSection(): ReactElement {
  const t = usePremiumText();
  const { data: status } = usePremium();
  const summary = useSummary(status);
  return (
    <Section title={t('premium')}>
      <Card flush>
        <ListRow
          leads
          icon={Crown}
          label={summary?.title ?? t(status ? 'getPremium' : 'premium')}
          detail={summary?.detail ?? t('headline')}
          onPress={() => router.push('/premium')}
        />
      </Card>
    </Section>
  );
}
