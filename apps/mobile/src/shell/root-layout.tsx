import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { Stack, usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { onboarded, preferences } from '@/data';
import { DrawsShell } from '@/draws/shell';
import { DemoBanner } from '@/features/account/demo-banner';
import { AccountShell } from '@/features/account/shell';
import { LockGate } from '@/features/lock/lock-gate';
import { OnboardingScreen } from '@/features/onboarding/onboarding-screen';
import { PremiumShell } from '@/features/premium/shell';
import { ScannerShell } from '@/features/scanner/shell';
import { SyncShell } from '@/features/sync/shell';
import { WinShell } from '@/features/win/shell';
import { ConfirmHost, ThemeProvider, ToastHost, useTheme } from '@/ui';
import { AppColumn } from './app-column';
import { FailureScreen } from './failure-screens';
import { useChosenLanguage } from './language';
import { useStartUp } from './start-up';

// Most queries read the device's own storage, so being offline must not pause them.
const queryClient = new QueryClient({
  defaultOptions: { queries: { networkMode: 'always', retry: false }, mutations: { networkMode: 'always' } },
});

function Screens(): ReactElement {
  const { colors, reducedMotion } = useTheme();
  // Store listings link to the legal and account-deletion pages, so those open for anyone.
  const isPublic = /^\/(legal\/|delete-account|sign-in)/.test(usePathname());
  if (!onboarded.use() && !isPublic) return <OnboardingScreen />;
  return (
    <Stack
      screenOptions={{
        headerShown: false,
        animation: reducedMotion ? 'none' : 'default',
        contentStyle: { backgroundColor: colors.ground },
      }}
    />
  );
}

function App(): ReactElement {
  useChosenLanguage();
  return (
    <ThemeProvider appearance={preferences.appearance.use()} highContrast={preferences.highContrast.use()}>
      <QueryClientProvider client={queryClient}>
        <AppColumn>
          <LockGate>
            <DemoBanner />
            <Screens />
            <DrawsShell />
            <ScannerShell />
            <SyncShell />
            <AccountShell />
            <PremiumShell />
            <WinShell />
            <ToastHost />
            <ConfirmHost />
          </LockGate>
        </AppColumn>
      </QueryClientProvider>
    </ThemeProvider>
  );
}

export function RootLayout(): ReactElement | null {
  const { state, retry } = useStartUp();
  if (state === 'starting') return null;
  return (
    <GestureHandlerRootView>
      {state === 'ready' ? <App /> : <FailureScreen failure={state} onRetry={retry} />}
    </GestureHandlerRootView>
  );
}
