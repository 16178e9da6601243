import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { getData } from '@/data';
import { useCommonText } from '@/i18n';
import { Button, Card, Column, Icon, Notice, Row, Section, Text, toneColors, useTheme } from '@/ui';
import { answerOffer, mergeOfferAtom } from './merge-offer';
import { type Standing, useStanding } from './standing';
import { useText } from './strings';
import { describeCounts } from './wording';

function Remedies({ name, state }: Standing): ReactElement | null {
  const t = useText();
  const common = useCommonText();
  if (!['synced', 'partlySynced', 'failed', 'diskFull'].includes(name)) return null;
  const refused = state.examples.filter(({ rejection }) => rejection !== 'accountFull');
  const ticket = refused.find(({ kind }) => kind === 'ticket');
  const favourite = refused.find(({ kind }) => kind === 'favourite');
  return (
    <Row wrap>
      <Button
        compact
        variant="secondary"
        label={name === 'synced' ? t('syncNow') : common('retry')}
        onPress={() => getData().syncer.retry()}
      />
      {ticket && (
        <Button
          compact
          variant="quiet"
          label={t('openTicket')}
          onPress={() => router.push(`/ticket/${ticket.id}`)}
        />
      )}
      {favourite && (
        <Button
          compact
          variant="quiet"
          label={t('openFavourite')}
          onPress={() => router.push(`/favourite?id=${favourite.id}`)}
        />
      )}
    </Row>
  );
}

export function SyncSection(): ReactElement {
  const t = useText();
  const standing = useStanding();
  const offer = useAtomValue(mergeOfferAtom);
  const { ink } = toneColors(useTheme().colors, standing.tone);
  return (
    <Section title={t('title')}>
      <Card>
        <Row gap="md" align="flex-start">
          <Icon icon={standing.icon} size={24} color={ink} />
          <Column grow gap="xxs">
            <Text variant="strong" aria-live="polite">
              {standing.title}
            </Text>
            <Text variant="caption" tone="muted">
              {standing.message}
            </Text>
          </Column>
        </Row>
        <Remedies {...standing} />
      </Card>
      {offer?.declined && (
        <Notice tone="neutral" message={t('offerKept', { items: describeCounts(offer.counts) })}>
          <Button compact variant="secondary" label={t('offerAccept')} onPress={() => answerOffer(true)} />
        </Notice>
      )}
    </Section>
  );
}
