import Constants from 'expo-constants';
import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import Shield from 'lucide-react-native/icons/shield';
import type { ReactElement } from 'react';
import { AccountSection } from '@/features/account';
import { BackupSection } from '@/features/backup';
import { LockSection } from '@/features/lock';
import { PremiumSection } from '@/features/premium';
import { SyncSection } from '@/features/sync';
import { useCommonText } from '@/i18n';
import { Card, Column, Divider, ListRow, Notice, Screen, Section } from '@/ui';
import { ConsentSection, GeneralSection } from './preference-sections';
import { useText } from './strings';

function AboutSection(): ReactElement {
  const t = useText();
  const common = useCommonText();
  const version = Constants.expoConfig?.version;
  return (
    <Section title={t('about')} footnote={version && t('version', { version })}>
      <Notice tone="neutral" message={common('disclaimer')} />
      <Card flush>
        <ListRow leads icon={Shield} label={t('privacy')} onPress={() => router.push('/legal/privacy')} />
        <Divider />
        <ListRow leads icon={FileText} label={t('terms')} onPress={() => router.push('/legal/terms')} />
      </Card>
    </Section>
  );
}

export function SettingsScreen(): ReactElement {
  const t = useText();
  return (
    <Screen back title={t('title')}>
      <Column gap="xl">
        <AccountSection />
        <SyncSection />
        <PremiumSection />
        <LockSection />
        <GeneralSection />
        <ConsentSection />
        <BackupSection />
        <AboutSection />
      </Column>
    </Screen>
  );
}
