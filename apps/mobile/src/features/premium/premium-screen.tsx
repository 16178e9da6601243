import { router } from 'expo-router';
import Crown from 'lucide-react-native/icons/crown';
import FileSearch from 'lucide-react-native/icons/file-search';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { getData, useAccount, useCapabilities, useOnline } from '@/data';
import { failureOf, SignInButtons, useAccountText } from '@/features/account';
import { useCommonText } from '@/i18n';
import { Button, Card, Column, Icon, LoadingCards, Notice, Row, Screen, showToast, Text } from '@/ui';
import { billing } from './billing';
import { Offer } from './offer';
import { usePremium } from './status';
import { usePremiumText } from './strings';
import { useSummary } from './use-summary';

const BENEFITS = [
  ['generations', Sparkles],
  ['reports', FileSearch],
] as const;

function Benefits(): ReactElement {
  const t = usePremiumText();
  return (
    <Card>
      {BENEFITS.map(([benefit, icon]) => (
        <Row key={benefit} gap="md">
          <Icon icon={icon} size={24} tone="primary" />
          <Column grow gap="xxs">
            <Text variant="strong">{t(benefit)}</Text>
            <Text variant="caption" tone="muted">
              {t(`${benefit}Free`)}
            </Text>
          </Column>
        </Row>
      ))}
      <Text variant="caption" tone="muted">
        {t('alwaysFree')}
      </Text>
    </Card>
  );
}

/** The offer, or the reason that there is none. */
function WayToBuy(): ReactElement {
  const t = usePremiumText();
  const accountText = useAccountText();
  const account = useAccount();
  const online = useOnline();
  const stores = useCapabilities()?.stores;
  if (!getData().hasBackend) return <Notice tone="neutral" message={t('notSold')} />;
  if (!online || !stores)
    return <Notice tone="neutral" message={accountText(online ? 'connecting' : 'offline')} />;
  if (billing && stores.includes(billing.store)) return <Offer billing={billing} />;
  if (billing || stores.length === 0) return <Notice tone="neutral" message={t('notSold')} />;
  return (
    <Column>
      <Notice message={t('phoneOnly')} />
      {!account && <SignInButtons />}
    </Column>
  );
}

/** Nothing is offered until it is known that the player is not paying already. */
function Standing(): ReactElement {
  const t = usePremiumText();
  const accountText = useAccountText();
  const common = useCommonText();
  const status = usePremium();
  const summary = useSummary(status.data);
  if (status.isPending) return <LoadingCards count={2} />;
  if (!status.data) {
    return (
      <Notice tone="warning" title={t('unknown')} message={accountText(failureOf(status.error))}>
        <Button compact variant="secondary" label={common('retry')} onPress={status.refetch} />
      </Notice>
    );
  }
  const { subscription, premium } = status.data;
  if (!summary || !subscription) return <WayToBuy />;

  const manage = (): unknown =>
    billing?.manage().then(
      () => status.refetch(),
      () => showToast(t('storeFailed')),
    );
  return (
    <Column gap="md">
      <Notice
        icon={Crown}
        tone={premium && subscription.state === 'active' ? 'info' : 'warning'}
        title={summary.title}
        message={summary.detail}
      />
      {billing?.store === subscription.store && (
        <Button variant="secondary" label={t('manage')} onPress={manage} />
      )}
      <Text variant="caption" tone="muted">
        {t(`${subscription.store}Managed`)}
      </Text>
    </Column>
  );
}

export function PremiumScreen(): ReactElement {
  const t = usePremiumText();
  return (
    <Screen back title={t('premium')}>
      <Text variant="title" level={2}>
        {t('headline')}
      </Text>
      <Benefits />
      <Standing />
      <Row wrap justify="center">
        {(['terms', 'privacy'] as const).map((page) => (
          <Button
            key={page}
            compact
            variant="quiet"
            label={t(page)}
            onPress={() => router.push(`/legal/${page}`)}
          />
        ))}
      </Row>
    </Screen>
  );
}
