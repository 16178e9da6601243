import { areResultsDue, type Day, drawInstant, type GameCode, isDrawHeld, type Region } from '@lotto/core';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useNow } from '@/data';
import { useFormat } from '@/i18n';
import { Notice } from '@/ui';
import { OperatorButton } from '../parts';
import { useText } from '../strings';

/** Stands where a draw's numbers would be: it is still to come, just held, or missing. */
export function NoResult({
  game,
  date,
  region,
}: {
  game: GameCode;
  date: Day;
  region: Region;
}): ReactElement {
  const [t, format] = [useText(), useFormat()];
  const now = new Date(useNow());
  if (!isDrawHeld(date, now)) {
    const message = t('awaitingDrawDetail', { time: format.dateTime(drawInstant(date)) });
    return <Notice icon={Clock} title={t('awaitingDraw')} message={message} />;
  }
  const state = areResultsDue(date, now) ? 'resultMissing' : 'awaitingResults';
  return (
    <Notice
      tone="neutral"
      icon={state === 'resultMissing' ? CalendarOff : Clock}
      title={t(state)}
      message={t(`${state}Detail`)}
    >
      <OperatorButton game={game} region={region} variant="quiet" />
    </Notice>
  );
}
