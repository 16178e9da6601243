import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useAccount } from '@/data';
import { useCommonText } from '@/i18n';
import { Button, Card, Column, confirm, EmptyState, Notice, Screen, Text } from '@/ui';
import { deleteAccount } from './actions';
import { failureOf } from './failures';
import { PROVIDER_NAMES } from './provider';
import { SignInButtons } from './sign-in-buttons';
import { useAccountText } from './strings';

/** Also the web page from which an account can be deleted without the app. */
export function DeleteAccountScreen(): ReactElement {
  const t = useAccountText();
  const common = useCommonText();
  const account = useAccount();
  const deletion = useMutation({ mutationFn: deleteAccount, networkMode: 'always' });

  if (deletion.isSuccess) {
    return (
      <Screen back title={t('deleteAccount')}>
        <EmptyState icon={CircleCheck} title={t('deleted')} message={t('deletedDetail')}>
          {deletion.data.revokeAppleByHand && <Notice tone="warning" message={t('revokeApple')} />}
          <Button label={common('done')} onPress={() => router.dismissTo('/')} />
        </EmptyState>
      </Screen>
    );
  }

  const ask = async (): Promise<void> => {
    const question = {
      title: t('deleteQuestion'),
      message: t('deleteIsFinal'),
      confirmLabel: t('deleteForGood'),
    };
    if (await confirm({ ...question, destructive: true })) deletion.mutate();
  };
  return (
    <Screen back title={t('deleteAccount')}>
      <Card gap="lg">
        {(['erased', 'kept'] as const).map((part) => (
          <Column key={part} gap="xs">
            <Text variant="strong" level={2}>
              {t(part)}
            </Text>
            <Text>{t(`${part}Detail`)}</Text>
          </Column>
        ))}
      </Card>
      <Notice tone="warning" title={t('subscriptionGoesOn')} message={t('cancelFirst')} />
      {deletion.isError && (
        <Notice tone="danger" title={t('notDeleted')} message={t(failureOf(deletion.error))} />
      )}
      {account && !account.expired ? (
        <Column>
          <Text tone="muted">{t('signedInWith', { provider: PROVIDER_NAMES[account.provider] })}</Text>
          <Button variant="danger" label={t('deleteMyAccount')} busy={deletion.isPending} onPress={ask} />
        </Column>
      ) : (
        <Column>
          <Text>{t('signInToDelete')}</Text>
          <SignInButtons />
        </Column>
      )}
    </Screen>
  );
}
