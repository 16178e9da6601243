import { type Draw, eraOf, GAMES, type MainGameCode } from '@lotto/core';
import { jackpotOf } from '@lotto/core/jackpots';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { useFormat } from '@/i18n';
import { Card, Column, Divider, Pill, Row, Text } from '@/ui';
import { WinningNumbers } from '../parts';
import { useText } from '../strings';

interface DrawProps {
  game: MainGameCode;
  draw: Draw;
}

export function NumbersCard({ game, draw }: DrawProps): ReactElement {
  const t = useText();
  const era = eraOf(game, draw.date);
  return (
    <Card>
      <Row wrap justify="space-between" gap="xs">
        <Text variant="strong" level={2}>
          {t('winningNumbers')}
        </Text>
        {draw.drawNumber !== undefined && (
          <Text variant="caption" tone="muted">
            {t('drawNumber', { number: draw.drawNumber })}
          </Text>
        )}
      </Row>
      <WinningNumbers game={game} draw={draw} largest="lg" />
      {draw.bonus !== undefined && (
        <Text variant="caption" tone="muted">
          {t(era.grandMax ? 'grandNumberIs' : 'bonusIs', { number: draw.bonus })}
        </Text>
      )}
      <JackpotStatus game={game} draw={draw} />
    </Card>
  );
}

function JackpotStatus({ game, draw }: DrawProps): ReactElement | null {
  const [t, format] = [useText(), useFormat()];
  const { cents, won } = jackpotOf(game, draw);
  if (!cents && won === undefined) return null;
  const rolling = eraOf(game, draw.date).raffle?.kind === 'goldBall' ? 'goldBallJackpot' : 'jackpot';
  return (
    <>
      <Divider />
      <Row wrap justify="space-between">
        <Column gap="xxs" style={{ flexShrink: 1 }}>
          <Text variant={cents ? 'caption' : 'body'} tone="muted">
            {t(GAMES[game].recordPeak ? rolling : 'topPrize')}
          </Text>
          {cents ? <Text variant="title">{format.jackpot(cents)}</Text> : null}
        </Column>
        {won !== undefined && (
          <Column>
            {won ? <Pill tone="win" icon={Trophy} label={t('won')} /> : <Pill label={t('notWon')} />}
          </Column>
        )}
      </Row>
    </>
  );
}
