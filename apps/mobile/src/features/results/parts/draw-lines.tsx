import type { Draw } from '@lotto/core';
import type { ReactElement } from 'react';
import { useCommonText } from '@/i18n';
import { useWording } from '@/tickets/wording';
import { Row, Text } from '@/ui';
import { useText } from '../strings';

export function DrawLine({ name, value }: { name: string; value: string }): ReactElement {
  return (
    <Row wrap justify="space-between" gap="xs">
      <Text variant="caption" tone="muted">
        {name}
      </Text>
      <Text variant="label">{value}</Text>
    </Row>
  );
}

export function AddOnLine({ draw }: { draw: Draw }): ReactElement {
  const [t, common] = [useText(), useCommonText()];
  const name = common(draw.gameCode);
  return (
    <DrawLine
      name={draw.disputed ? `${name} · ${t('disputed')}` : name}
      value={draw.digits ?? draw.numbers?.join(' · ') ?? ''}
    />
  );
}

export function GoldBallLine({ draw }: { draw: Draw }): ReactElement | null {
  const [t, wording] = [useText(), useWording()];
  if (!draw.goldBallNumber) return null;
  return (
    <DrawLine
      name={draw.goldBall ? t(draw.goldBall) : wording.part('goldBall')}
      value={draw.goldBallNumber}
    />
  );
}
