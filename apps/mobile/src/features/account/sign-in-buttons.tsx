import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { getData, useCapabilities, useOnline } from '@/data';
import { Column, Notice, Text } from '@/ui';
import { signIn, signInAtom } from './actions';
import { credentials } from './credentials';
import { PROVIDER_NAMES } from './provider';
import { ProviderButton } from './provider-button';
import { useAccountText } from './strings';

/** The ways to sign in here, or the reason that there is none. */
export function SignInButtons(): ReactElement {
  const t = useAccountText();
  const configured = useCapabilities()?.signIn;
  const online = useOnline();
  const { busy, failure } = useAtomValue(signInAtom);

  if (!getData().hasBackend) return <Notice tone="neutral" message={t('signInOff')} />;
  if (!online) return <Notice tone="neutral" message={t('offline')} />;
  if (!configured) return <Notice tone="neutral" message={t('connecting')} />;
  const offered = credentials.providers.filter((provider) => configured.includes(provider));
  if (offered.length === 0) return <Notice tone="neutral" message={t('signInOff')} />;
  const missing = credentials.providers.find((provider) => !configured.includes(provider));

  return (
    <Column>
      {failure && (
        <Notice tone="danger" title={t('notSignedIn')} message={`${t(failure)} ${t('dataKept')}`} />
      )}
      {offered.map((provider) => (
        <ProviderButton
          key={provider}
          provider={provider}
          busy={busy === provider}
          disabled={busy !== undefined}
          onPress={() => signIn(provider)}
        />
      ))}
      {missing && (
        <Text variant="caption" tone="muted">
          {t('oneProviderOff', { provider: PROVIDER_NAMES[missing] })}
        </Text>
      )}
    </Column>
  );
}
