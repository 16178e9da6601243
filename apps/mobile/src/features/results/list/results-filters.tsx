import { gamesOf, type MainGameCode, REGIONS, type Region } from '@lotto/core';
import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactElement, useState } from 'react';
import { useCommonText } from '@/i18n';
import { Button, Chips, RadioList, Sheet, useTheme } from '@/ui';
import { useText } from '../strings';

export type GameChoice = MainGameCode | 'all';

interface GameFilterProps {
  region: Region;
  value: GameChoice;
  onChange: (game: GameChoice) => void;
}

export function GameFilter({ region, value, onChange }: GameFilterProps): ReactElement {
  const [t, common, { colors }] = [useText(), useCommonText(), useTheme()];
  const games = gamesOf(region).map((game) => ({
    value: game,
    label: common(game),
    color: colors.games[game],
  }));
  return (
    <Chips<GameChoice>
      scroll
      label={t('game')}
      value={value}
      onChange={onChange}
      options={[{ value: 'all', label: t('allGames') }, ...games]}
    />
  );
}

export function RegionFilter({
  value,
  onChange,
}: {
  value: Region;
  onChange: (region: Region) => void;
}): ReactElement {
  const [t, common] = [useText(), useCommonText()];
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        compact
        variant="quiet"
        icon={MapPin}
        label={common(value)}
        spokenLabel={t('regionIs', { region: common(value) })}
        onPress={() => setOpen(true)}
      />
      <Sheet title={t('region')} open={open} onClose={() => setOpen(false)}>
        <RadioList
          label={t('region')}
          value={value}
          options={REGIONS.map((region) => ({ value: region, label: common(region) }))}
          onChange={(region) => {
            setOpen(false);
            onChange(region);
          }}
        />
      </Sheet>
    </>
  );
}
