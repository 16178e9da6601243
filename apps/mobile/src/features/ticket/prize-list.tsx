import { OPERATORS, type Prize, type TicketDraft } from '@lotto/core';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { useCommonText, useFormat, useLanguage } from '@/i18n';
import { useWording } from '@/tickets';
import { Button, Card, Column, Row, Section, Text } from '@/ui';
import { useText } from './strings';

export function PrizeList({ draft, prizes }: { draft: TicketDraft; prizes: Prize[] }): ReactElement {
  const [t, common, format, wording, language] = [
    useText(),
    useCommonText(),
    useFormat(),
    useWording(),
    useLanguage(),
  ];
  const operator = draft.region && OPERATORS[draft.region];
  const row = (prize: Prize, position: number): ReactElement => {
    const source =
      prize.lineIndex === undefined
        ? (prize.raffleNumber ?? common(prize.gameCode))
        : t('line', { number: prize.lineIndex + 1 });
    const value = wording.prize(prize.value);
    return (
      <Row key={position} wrap justify="space-between">
        <Column gap="xxs" style={{ flexShrink: 1 }}>
          <Text variant="strong">{wording.tier(prize.gameCode, prize.tierKey, prize.date)}</Text>
          <Text variant="caption" tone="muted">{`${source} · ${format.day(prize.date, 'date')}`}</Text>
        </Column>
        <Text variant="strong" tone="win">
          {prize.atLeast ? t('atLeast', { prize: value }) : value}
        </Text>
      </Row>
    );
  };
  return (
    <Section
      title={t('prizes')}
      footnote={operator && t('wholeTicket', { operator: operator.shortName })}
      action={
        operator && (
          <Button
            compact
            variant="quiet"
            label={t('howToClaim')}
            onPress={() => Linking.openURL(operator.claimUrl[language])}
          />
        )
      }
    >
      <Card>{prizes.map(row)}</Card>
    </Section>
  );
}
