import { type ReactElement, useState } from 'react';
import { useAccount } from '@/data';
import { Button, Sheet, Text } from '@/ui';
import { PROVIDER_NAMES, type Provider } from './provider';
import { SignInButtons } from './sign-in-buttons';
import { useAccountText } from './strings';

function SessionPrompt({ provider }: { provider: Provider }): ReactElement {
  const t = useAccountText();
  const [open, setOpen] = useState(true);
  const close = (): void => setOpen(false);
  return (
    <Sheet open={open} title={t('signInAgain')} onClose={close}>
      <Text>{t('expired', { provider: PROVIDER_NAMES[provider] })}</Text>
      <SignInButtons />
      <Button variant="quiet" label={t('notNow')} onPress={close} />
    </Sheet>
  );
}

/** Asks once each launch when the session has ended. Settings goes on offering it. */
export function AccountShell(): ReactElement | null {
  const account = useAccount();
  return account?.expired ? <SessionPrompt provider={account.provider} /> : null;
}
