import { GAMES, type Region } from '@lotto/core';
import { jackpotOf } from '@lotto/core/jackpots';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Trophy from 'lucide-react-native/icons/trophy';
import { memo, type ReactElement } from 'react';
import { hasResult } from '@/draws';
import { useCommonText, useFormat } from '@/i18n';
import { Card, Column, GameName, ListRow, Pill, Row, Text, Touchable } from '@/ui';
import { AddOnLine, DrawLine, GoldBallLine, openDraw, useSpokenDraw, WinningNumbers } from '../parts';
import { useText } from '../strings';
import type { DrawItem, GapItem } from './results-pages';

export const DrawCard = memo(function DrawCard({
  item,
  region,
}: {
  item: DrawItem;
  region: Region;
}): ReactElement {
  const [t, common, format, spoken] = [useText(), useCommonText(), useFormat(), useSpokenDraw()];
  const { game, draw, addOns } = item;
  const isIn = hasResult(draw);
  const { cents, won } = jackpotOf(game, draw);
  const amount = cents ? format.jackpot(cents) : undefined;
  const wonLabel =
    won && [t(GAMES[game].recordPeak ? 'jackpotWon' : 'topPrizeWon'), amount].filter(Boolean).join(' · ');
  const label = [
    t('openDraw', { game: common(game), date: format.day(draw.date) }),
    isIn ? spoken(draw) : t('awaitingResults'),
    draw.disputed && t('disputed'),
    wonLabel,
  ];
  return (
    <Touchable label={label.filter(Boolean).join('. ')} onPress={() => openDraw(draw, region)}>
      <Card>
        <Row wrap justify="space-between" gap="xs">
          <GameName game={game} />
          <Text variant="caption" tone="muted">
            {format.day(draw.date)}
          </Text>
        </Row>
        {isIn ? (
          <WinningNumbers game={game} draw={draw} />
        ) : (
          <Pill icon={Clock} label={t('awaitingResults')} />
        )}
        {draw.disputed && <Pill tone="warning" icon={TriangleAlert} label={t('disputed')} />}
        {wonLabel ? <Pill tone="win" icon={Trophy} label={wonLabel} /> : null}
        {(addOns.length > 0 || draw.goldBallNumber || (amount && !won)) && (
          <Column gap="xs">
            {amount && !won ? (
              <DrawLine name={t('jackpot')} value={won === false ? `${amount} · ${t('notWon')}` : amount} />
            ) : null}
            <GoldBallLine draw={draw} />
            {addOns.map((addOn) => (
              <AddOnLine key={addOn.gameCode} draw={addOn} />
            ))}
          </Column>
        )}
      </Card>
    </Touchable>
  );
});

export function GapRow({ item, region }: { item: GapItem; region: Region }): ReactElement {
  const [t, format] = [useText(), useFormat()];
  const { game, from, to, count } = item;
  return (
    <Card flush style={{ borderStyle: 'dashed', backgroundColor: 'transparent' }}>
      <ListRow
        leads
        icon={CalendarOff}
        label={t('gap', { count, from: format.day(from, 'date'), to: format.day(to, 'date') })}
        onPress={() => openDraw({ gameCode: game, date: to }, region)}
      />
    </Card>
  );
}
