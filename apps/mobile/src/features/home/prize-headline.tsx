import {
  type Day,
  eraOf,
  type JackpotNotice,
  type MainGameCode,
  type RecordPeak,
  toCents,
} from '@lotto/core';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { useFormat } from '@/i18n';
import { useWording } from '@/tickets/wording';
import { Column, Pill, Row, Text, useTheme } from '@/ui';
import { JackpotBar } from './jackpot-bar';
import { useText } from './strings';

function Headline({
  amount,
  caption,
  large,
}: {
  amount: string;
  caption: string;
  large?: boolean;
}): ReactElement {
  return (
    <Column gap="xxs">
      <Text variant={large ? 'display' : 'title'}>{amount}</Text>
      <Text variant="caption" tone="muted">
        {caption}
      </Text>
    </Column>
  );
}

export function FixedPrize({ game, date }: { game: MainGameCode; date: Day }): ReactElement | null {
  const [t, format, wording] = [useText(), useFormat(), useWording()];
  const prize = eraOf(game, date).tiers[0]?.prize;
  if (prize?.kind === 'annuity') {
    return (
      <Headline
        amount={wording.prize(prize)}
        caption={t('orLumpSum', { amount: format.jackpot(prize.lumpSumCents) })}
      />
    );
  }
  return prize && 'cents' in prize ? (
    <Headline amount={format.jackpot(prize.cents)} caption={t('topPrize')} />
  ) : null;
}

interface RollingJackpotProps {
  game: MainGameCode;
  date: Day;
  /** Published for this very draw. */
  notice: JackpotNotice | undefined;
  record: RecordPeak;
  lastJackpot: RecordPeak | undefined;
  loading: boolean;
}

/** Without an estimate, it gives the game's ceiling, and the bar shows the last known jackpot with its date. */
export function RollingJackpot({
  game,
  date,
  notice,
  record,
  lastJackpot,
  loading,
}: RollingJackpotProps): ReactElement {
  const [t, format, { colors }] = [useText(), useFormat(), useTheme()];
  const { raffle, jackpotCapCents = record.cents } = eraOf(game, date);
  const estimate = notice?.jackpot && toCents(notice.jackpot);
  const shown = estimate ? { cents: estimate, date } : (lastJackpot ?? record);
  const facts = {
    amount: format.jackpot(shown.cents),
    date: format.day(shown.date, 'date'),
    record: format.jackpot(record.cents),
    recordDate: format.day(record.date, 'date'),
  };
  const counts = [
    notice?.maxmillionsCount && t('maxmillions', { count: notice.maxmillionsCount }),
    notice?.maxplusCount && t('maxplus', { count: notice.maxplusCount }),
    notice?.ballsRemaining && t('ballsRemaining', { count: notice.ballsRemaining }),
  ].flatMap((label) => label || []);

  return (
    <>
      {estimate ? (
        <Headline
          large
          amount={facts.amount}
          caption={t(raffle ? 'estimatedGoldBall' : 'estimatedJackpot')}
        />
      ) : (
        <Headline amount={t('upTo', { amount: format.jackpot(jackpotCapCents) })} caption={t('noEstimate')} />
      )}
      <Column gap="xs">
        <JackpotBar
          label={t(estimate ? 'barEstimate' : 'barLastKnown', facts)}
          cents={loading && !estimate ? 0 : shown.cents}
          recordCents={record.cents}
          color={colors.games[game]}
        />
        <Row wrap justify="space-between" gap="xxs" aria-hidden>
          <Text variant="caption" tone="muted">
            {estimate || loading ? '' : t('lastKnown', facts)}
          </Text>
          <Text variant="caption" tone="muted" style={{ marginLeft: 'auto' }}>
            {t('record', { amount: facts.record })}
          </Text>
        </Row>
      </Column>
      {(counts.length > 0 || shown.cents > record.cents) && (
        <Row wrap>
          {shown.cents > record.cents && <Pill tone="info" icon={TrendingUp} label={t('newRecord')} />}
          {counts.map((label) => (
            <Pill key={label} label={label} />
          ))}
        </Row>
      )}
    </>
  );
}
