import { daysBetween, easternDay, type MainGameCode, type Region } from '@lotto/core';
import { areResultsLate } from '@lotto/core/jackpots';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useNow } from '@/data';
import { loadLatestDraws, useDrawFeed, useDrawQuery } from '@/draws';
import { useCommonText, useFormat } from '@/i18n';
import { Notice } from '@/ui';
import { useText } from '../strings';
import { OperatorButton } from './operator-button';

/** Says how old the results are when those of any of these games are overdue. */
export function LateNotice({
  games,
  region,
}: {
  games: MainGameCode[];
  region: Region;
}): ReactElement | null {
  const [t, common, format] = [useText(), useCommonText(), useFormat()];
  const now = new Date(useNow());
  const { settled } = useDrawFeed();
  const { data: newest } = useDrawQuery(['newest', games], () =>
    Promise.all(games.map(async (game) => ({ game, date: (await loadLatestDraws(game, 1))[0]?.date }))),
  );
  const late = newest?.find(({ game, date }) => date && areResultsLate(game, date, now));
  if (!settled || !late?.date) return null;

  const age = t('lateSince', {
    game: common(late.game),
    date: format.day(late.date, 'date'),
    count: daysBetween(late.date, easternDay(now)),
  });
  return (
    <Notice tone="neutral" icon={Clock} title={t('late')} message={`${age} ${t('keepTickets')}`}>
      <OperatorButton game={late.game} region={region} variant="quiet" />
    </Notice>
  );
}
