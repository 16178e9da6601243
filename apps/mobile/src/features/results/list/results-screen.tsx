import { type Day, gamesOf, type Region } from '@lotto/core';
import { FlashList } from '@shopify/flash-list';
import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';
import { preferences } from '@/data';
import { useFormat } from '@/i18n';
import { Button, Column, IconButton, Row, Screen, space, Text } from '@/ui';
import { LastUpdated, LateNotice, useManualRefresh } from '../parts';
import { useText } from '../strings';
import { DrawCard, GapRow } from './draw-card';
import { JumpSheet } from './jump-sheet';
import { ListFooter } from './list-footer';
import { type GameChoice, GameFilter, RegionFilter } from './results-filters';
import { useResults } from './use-results';

export function ResultsScreen(): ReactElement {
  const [t, format] = [useText(), useFormat()];
  const homeRegion = preferences.region.use();
  const [chosenRegion, setRegion] = useState<Region>();
  const [chosenGame, setGame] = useState<GameChoice>('all');
  const [until, setUntil] = useState<Day>();
  const [jumping, setJumping] = useState(false);
  const refresh = useManualRefresh();

  const region = chosenRegion ?? homeRegion;
  const game = gamesOf(region).find((code) => code === chosenGame);
  const games = useMemo(() => (game ? [game] : gamesOf(region)), [game, region]);
  const list = useResults(games, region, until);
  const newest = list.items.find((item) => item.type === 'draw');

  const header = (
    <Column style={{ paddingBottom: space.md }}>
      <Row wrap justify="space-between" gap="xxs">
        <LastUpdated />
        <RegionFilter value={region} onChange={setRegion} />
      </Row>
      {until ? (
        <Row wrap justify="space-between">
          <Text variant="strong">{t('jumpedTo', { date: format.day(until, 'date') })}</Text>
          <Button compact variant="secondary" label={t('backToLatest')} onPress={() => setUntil(undefined)} />
        </Row>
      ) : (
        <LateNotice games={games} region={region} />
      )}
    </Column>
  );

  return (
    <Screen
      title={t('results')}
      scroll={false}
      actions={
        <>
          <IconButton
            icon={RefreshCw}
            label={t('refresh')}
            disabled={refresh.refreshing}
            onPress={refresh.onRefresh}
          />
          <IconButton icon={CalendarSearch} label={t('jump')} onPress={() => setJumping(true)} />
        </>
      }
    >
      <View style={{ paddingHorizontal: space.lg, paddingBottom: space.xs }}>
        <GameFilter region={region} value={game ?? 'all'} onChange={setGame} />
      </View>
      <FlashList
        // A new list starts at its top.
        key={[game, region, until].join()}
        data={list.items}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        renderItem={({ item }) => (
          <View style={{ paddingBottom: space.md }}>
            {item.type === 'draw' ? (
              <DrawCard item={item} region={region} />
            ) : (
              <GapRow item={item} region={region} />
            )}
          </View>
        )}
        ListHeaderComponent={header}
        ListFooterComponent={<ListFooter list={list} game={game ?? 'LMAX'} region={region} />}
        contentContainerStyle={{ paddingHorizontal: space.lg, paddingBottom: space.xxl }}
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={list.loadMore}
        onEndReachedThreshold={2}
        {...refresh}
      />
      {jumping && (
        <JumpSheet
          games={games}
          near={until ?? newest?.draw.date}
          onClose={() => setJumping(false)}
          onChoose={(day) => {
            setJumping(false);
            setUntil(day);
          }}
        />
      )}
    </Screen>
  );
}
