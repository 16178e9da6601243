import {
  type Day,
  type Draw,
  drawInstant,
  easternDay,
  GAMES,
  type MainGameCode,
  nextDrawDay,
  type Region,
  upcomingDrawDay,
} from '@lotto/core';
import { areResultsLate } from '@lotto/core/jackpots';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useDrawFeed } from '@/draws';
import { LoadFailed, OperatorButton, openDraw, WinningNumbers } from '@/features/results/parts';
import { useCommonText, useFormat } from '@/i18n';
import { Card, Column, Divider, GameName, Icon, Pill, Row, Shimmer, space, Text, Touchable } from '@/ui';
import { FixedPrize, RollingJackpot } from './prize-headline';
import { useText } from './strings';
import { useGameSummary } from './use-game-summary';

const FOOTER_PADDING = { paddingHorizontal: space.lg, paddingVertical: space.md };

export function JackpotCard({
  game,
  region,
  now,
}: {
  game: MainGameCode;
  region: Region;
  now: Date;
}): ReactElement {
  const [t, common] = [useText(), useCommonText()];
  const { notices, settled } = useDrawFeed();
  const { data, isError, refetch } = useGameSummary(game, easternDay(now));
  const latest = data?.latest;
  const upcoming = upcomingDrawDay(game, now);
  const date = latest?.date === upcoming ? nextDrawDay(game, upcoming) : upcoming;
  const record = data?.record ?? GAMES[game].recordPeak;
  const notice = notices.find((other) => other.gameCode === game && other.date === date);

  return (
    <Card flush role="group" aria-label={common(game)}>
      <Column gap="md" style={{ padding: space.lg }}>
        <Row wrap justify="space-between" gap="xs">
          <GameName game={game} level={3} />
          <Countdown date={date} now={now} />
        </Row>
        {record ? (
          <RollingJackpot
            game={game}
            date={date}
            notice={notice}
            record={record}
            lastJackpot={data?.lastJackpot}
            loading={!data && !isError}
          />
        ) : (
          <FixedPrize game={game} date={date} />
        )}
      </Column>
      <Divider />
      {latest ? (
        <LatestResult game={game} draw={latest} isLate={settled && areResultsLate(game, latest.date, now)} />
      ) : (
        <Column style={FOOTER_PADDING} align={data ? 'flex-start' : undefined}>
          {isError && <LoadFailed onRetry={refetch} />}
          {!isError && !data && <Shimmer height={56} />}
          {data && (
            <>
              <Text variant="caption" tone="muted">
                {t('noResultsYet')}
              </Text>
              <OperatorButton game={game} region={region} />
            </>
          )}
        </Column>
      )}
    </Card>
  );
}

function Countdown({ date, now }: { date: Day; now: Date }): ReactElement {
  const [t, format] = [useText(), useFormat()];
  const left = Math.ceil((drawInstant(date).getTime() - now.getTime()) / 60_000);
  const [count, hours, minutes] = [Math.floor(left / 1440), Math.floor(left / 60) % 24, left % 60];
  const today = hours > 0 ? t('inHours', { hours, minutes }) : t('inMinutes', { minutes });
  const when = t('nextDraw', {
    date: format.day(date, 'weekday'),
    countdown: count > 0 ? t('inDays', { count, hours }) : today,
  });
  return (
    <Text variant="caption" tone="muted" role="timer" aria-label={t('nextDrawSpoken', { when })}>
      {when}
    </Text>
  );
}

function LatestResult({
  game,
  draw,
  isLate,
}: {
  game: MainGameCode;
  draw: Draw;
  isLate: boolean;
}): ReactElement {
  const [t, format] = [useText(), useFormat()];
  const title = t('latestResult', { date: format.day(draw.date) });

  return (
    <Touchable label={null} onPress={() => openDraw(draw)} style={{ ...FOOTER_PADDING, gap: space.sm }}>
      <Row>
        <Row wrap grow>
          <Text variant="caption" tone="muted">
            {title}
          </Text>
          {isLate && <Pill label={t('late')} />}
        </Row>
        <Icon icon={ChevronRight} tone="muted" />
      </Row>
      <WinningNumbers game={game} draw={draw} />
      {draw.disputed && <Pill tone="warning" label={t('disputed')} />}
    </Touchable>
  );
}
