import {
  GAMES,
  isDay,
  isDrawDay,
  isMainGameCode,
  nextDrawDay,
  previousDrawDay,
  upcomingDrawDay,
} from '@lotto/core';
import { router, useLocalSearchParams } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import type { ReactElement } from 'react';
import { now, preferences } from '@/data';
import { useCommonText, useFormat } from '@/i18n';
import { Button, EmptyState, IconButton, Screen } from '@/ui';
import { useText } from '../strings';
import { DrawBody } from './draw-body';

export function DrawScreen(): ReactElement {
  const [t, common, format] = [useText(), useCommonText(), useFormat()];
  const params = useLocalSearchParams<{ game: string; date: string; region?: string }>();
  const homeRegion = preferences.region.use();
  const { game, date } = params;

  if (!isMainGameCode(game) || !isDay(date) || !isDrawDay(game, date)) {
    return (
      <Screen back title={t('results')}>
        <EmptyState tone="neutral" icon={CalendarOff} title={t('noSuchDraw')} message={t('noSuchDrawDetail')}>
          <Button label={t('browseResults')} onPress={() => router.replace('/results')} />
        </EmptyState>
      </Screen>
    );
  }

  // The region decides which add-ons are shown, so it must be one that sells the game.
  const { regions } = GAMES[game];
  const region = regions.find((code) => code === (params.region ?? homeRegion)) ?? regions[0] ?? homeRegion;
  const previous = previousDrawDay(game, date);
  return (
    <Screen
      back
      title={common(game)}
      subtitle={format.day(date)}
      actions={
        <>
          <IconButton
            icon={ArrowLeft}
            label={t('previousDraw')}
            disabled={!previous}
            onPress={() => router.setParams({ date: previous })}
          />
          <IconButton
            icon={ArrowRight}
            label={t('nextDraw')}
            disabled={date >= upcomingDrawDay(game, new Date(now()))}
            onPress={() => router.setParams({ date: nextDrawDay(game, date) })}
          />
        </>
      }
    >
      <DrawBody key={date} game={game} date={date} region={region} />
    </Screen>
  );
}
