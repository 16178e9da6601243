import { GAMES, gamesOf, REGIONS } from '@lotto/core';
import { router } from 'expo-router';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { RefreshControl } from 'react-native';
import { preferences, useNow } from '@/data';
import { LastUpdated, LateNotice, useManualRefresh } from '@/features/results/parts';
import { useCommonText } from '@/i18n';
import { Card, Column, IconButton, ListRow, Screen, Section } from '@/ui';
import { tonight } from './draw-night';
import { DrawNightHero } from './draw-night-hero';
import { JackpotCard } from './jackpot-card';
import { ScanBanner } from './scan-banner';
import { useText } from './strings';

const CLOCK_TICK_MS = 20_000;

export function HomeScreen(): ReactElement {
  const [t, common] = [useText(), useCommonText()];
  const region = preferences.region.use();
  const now = new Date(useNow(CLOCK_TICK_MS));
  const night = tonight(region, now);
  const games = gamesOf(region);
  // A regional game that lags says so on its own card.
  const nationalGames = games.filter((game) => GAMES[game].regions.length === REGIONS.length);

  return (
    <Screen
      title={t('home')}
      subtitle={common(region)}
      actions={<IconButton icon={Settings} label={t('settings')} onPress={() => router.push('/settings')} />}
      refreshControl={<RefreshControl {...useManualRefresh()} />}
    >
      {night && <DrawNightHero night={night} region={region} />}
      <ScanBanner />
      <Section title={t('jackpots')}>
        <Column gap="md">
          {games.map((game) => (
            <JackpotCard key={game} game={game} region={region} now={now} />
          ))}
        </Column>
      </Section>
      <LateNotice games={nationalGames} region={region} />
      <Card flush>
        <ListRow
          leads
          icon={Keyboard}
          label={t('addTicket')}
          detail={t('addTicketDetail')}
          onPress={() => router.push('/editor')}
        />
      </Card>
      <LastUpdated center />
    </Screen>
  );
}
