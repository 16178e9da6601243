import { type Draw, goldBallValue, type Raffle } from '@lotto/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useWording } from '@/tickets/wording';
import { Card, Column, Row, radius, Section, Text, useTheme } from '@/ui';
import { useText } from '../strings';

const BALL = 44;

export function GoldBall({ draw, raffle }: { draw: Draw; raffle: Raffle }): ReactElement | null {
  const [t, wording, { colors }] = [useText(), useWording(), useTheme()];
  if (!draw.goldBallNumber && !draw.goldBall) return null;
  const isGold = draw.goldBall === 'gold';
  return (
    <Section title={wording.part('goldBall')}>
      <Card>
        <Row wrap gap="md">
          {draw.goldBall && (
            <View
              style={{
                width: BALL,
                height: BALL,
                borderRadius: radius.round,
                borderWidth: 1.5,
                borderColor: isGold ? colors.gold : colors.outline,
                backgroundColor: isGold ? colors.gold : 'white',
              }}
            />
          )}
          <Column gap="xxs" style={{ flexShrink: 1 }}>
            {draw.goldBallNumber && <Text variant="title">{draw.goldBallNumber}</Text>}
            <Text variant="caption" tone="muted">
              {draw.goldBall ? t(draw.goldBall) : t('winningSelection')} ·{' '}
              {wording.prize(goldBallValue(raffle, draw))}
            </Text>
          </Column>
        </Row>
      </Card>
    </Section>
  );
}
