import { router } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { LoadingCards, Screen } from '@/ui';
import { finishSignIn } from './actions';
import { useAccountText } from './strings';

/** Where Apple and Google send a browser back to. */
export function SignInReturnScreen(): ReactElement {
  const t = useAccountText();
  useEffect(() => {
    void finishSignIn().then((path) => router.replace(path));
  }, []);
  return (
    <Screen title={t('signingIn')}>
      <LoadingCards count={1} />
    </Screen>
  );
}
