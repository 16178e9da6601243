import { router } from 'expo-router';
import CircleUser from 'lucide-react-native/icons/circle-user';
import LogOut from 'lucide-react-native/icons/log-out';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';
import { useAccount } from '@/data';
import {
  Card,
  Column,
  confirm,
  Divider,
  Icon,
  ListRow,
  Notice,
  Row,
  Section,
  showToast,
  space,
  Text,
} from '@/ui';
import { signOut } from './actions';
import { PROVIDER_NAMES } from './provider';
import { SignInButtons } from './sign-in-buttons';
import { useAccountText } from './strings';

export function AccountSection(): ReactElement {
  const t = useAccountText();
  const account = useAccount();
  if (!account) {
    return (
      <Section title={t('account')}>
        <Card>
          <Text>{t('whySignIn')}</Text>
          <SignInButtons />
        </Card>
      </Section>
    );
  }

  const provider = PROVIDER_NAMES[account.provider];
  const askToSignOut = async (): Promise<void> => {
    if (
      !(await confirm({
        title: t('signOutQuestion'),
        message: t('signOutEffect'),
        confirmLabel: t('signOut'),
      }))
    )
      return;
    await signOut().catch(() => showToast(t('failed')));
  };
  return (
    <Section title={t('account')}>
      <Card flush>
        {account.expired ? (
          <Column style={{ padding: space.lg }}>
            <Notice tone="warning" title={t('signInAgain')} message={t('expired', { provider })} />
            <SignInButtons />
          </Column>
        ) : (
          <Row gap="md" style={{ padding: space.lg }}>
            <Icon icon={CircleUser} tone="muted" />
            <Text variant="strong">{t('signedInWith', { provider })}</Text>
          </Row>
        )}
        <Divider />
        <ListRow icon={LogOut} label={t('signOut')} onPress={askToSignOut} />
        <Divider />
        <ListRow
          danger
          leads
          icon={UserX}
          label={t('deleteAccount')}
          onPress={() => router.push('/delete-account')}
        />
      </Card>
    </Section>
  );
}
