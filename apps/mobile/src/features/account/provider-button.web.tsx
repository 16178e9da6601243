import type { ReactElement } from 'react';
import { Button } from '@/ui';
import { PROVIDER_NAMES, type ProviderButtonProps } from './provider';
import { useAccountText } from './strings';

export function ProviderButton({ provider, ...rest }: ProviderButtonProps): ReactElement {
  const t = useAccountText();
  return (
    <Button variant="secondary" label={t('signInWith', { provider: PROVIDER_NAMES[provider] })} {...rest} />
  );
}
