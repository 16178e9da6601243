import { addOnsOf, type Day, drawInstant, type Region } from '@lotto/core';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useNow } from '@/data';
import { hasResult, loadGameDraws, loadLatestDraws, useDrawQuery } from '@/draws';
import { AddOnLine, GoldBallLine, openDraw, WinningNumbers } from '@/features/results/parts';
import { useCommonText, useFormat } from '@/i18n';
import { Button, Card, Column, Pill, Row, space, Text, useTheme } from '@/ui';
import type { Night } from './draw-night';
import { useText } from './strings';

export function DrawNightHero({ night, region }: { night: Night; region: Region }): ReactElement | null {
  const [t, common, format, { colors }] = [useText(), useCommonText(), useFormat(), useTheme()];
  const { game, date, hasBegun } = night;
  const { data } = useDrawQuery(['night', game, date, region], async () => {
    const [[latest], ...addOns] = await Promise.all([
      loadLatestDraws(game, 1, date),
      ...addOnsOf(region, game).map((code) => loadGameDraws(code, { from: date, to: date })),
    ]);
    return { latest, addOns: addOns.flat().filter(hasResult) };
  });
  const isIn = data?.latest?.date === date;
  if (!data || !(isIn || hasBegun)) return null;

  const { latest, addOns } = data;
  return (
    <Card flush role="region" aria-label={t('drawNight')} style={{ borderColor: colors.games[game] }}>
      <Column gap="xxs" style={{ backgroundColor: colors.games[game], padding: space.lg }}>
        <Row wrap justify="space-between" gap="xxs">
          <Text variant="label" tone="onFill" level={2}>
            {t('drawNight')} · {common(game)}
          </Text>
          <Text variant="caption" tone="onFill">
            {format.day(date, 'weekday')}
          </Text>
        </Row>
        <Text variant="title" tone="onFill">
          {isIn ? t('tonightsNumbers') : <TimeToDraw date={date} />}
        </Text>
      </Column>
      {latest && (
        <Column gap="md" style={{ padding: space.lg }}>
          {!isIn && (
            <Text variant="label" tone="muted">
              {t('previousDraw', { date: format.day(latest.date) })}
            </Text>
          )}
          <WinningNumbers game={game} draw={latest} largest={isIn ? 'lg' : 'md'} />
          {latest.disputed && <Pill tone="warning" icon={TriangleAlert} label={t('disputed')} />}
          {isIn && <GoldBallLine draw={latest} />}
          {isIn && addOns.map((addOn) => <AddOnLine key={addOn.gameCode} draw={addOn} />)}
          <Button compact variant="secondary" label={t('prizeBreakdown')} onPress={() => openDraw(latest)} />
        </Column>
      )}
    </Card>
  );
}

/** Apart, so that only these words are drawn again each second. */
function TimeToDraw({ date }: { date: Day }): string {
  const t = useText();
  const seconds = Math.ceil((drawInstant(date).getTime() - useNow(1000)) / 1000);
  if (seconds <= 0) return t('awaitingResults');
  return t('drawIn', { time: `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}` });
}
