import { type ErrorBoundaryProps, router } from 'expo-router';
import type { ReactElement } from 'react';
import { useCommonText } from '@/i18n';
import { Button, EmptyState, Screen, ThemeProvider } from '@/ui';
import { useText } from './strings';

export type Failure = 'crash' | 'openElsewhere' | 'diskFull' | 'newerDatabase';

export function FailureScreen({ failure, onRetry }: { failure: Failure; onRetry: () => void }): ReactElement {
  const t = useText();
  const common = useCommonText();
  return (
    <ThemeProvider>
      <Screen title={t('appName')}>
        <EmptyState tone="warning" title={t(`${failure}Title`)} message={t(`${failure}Message`)}>
          <Button label={common('retry')} onPress={onRetry} />
        </EmptyState>
      </Screen>
    </ThemeProvider>
  );
}

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return <FailureScreen failure="crash" onRetry={retry} />;
}

export function NotFoundScreen(): ReactElement {
  const t = useText();
  return (
    <Screen back title={t('appName')}>
      <EmptyState title={t('notFoundTitle')} message={t('notFoundMessage')}>
        <Button label={t('goHome')} onPress={() => router.replace('/')} />
      </EmptyState>
    </Screen>
  );
}
