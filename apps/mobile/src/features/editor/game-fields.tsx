import { gamesOf, REGIONS } from '@lotto/core';
import type { ReactElement } from 'react';
import { useCommonText } from '@/i18n';
import { Chips, Field, Select, useTheme } from '@/ui';
import { useEditing } from './editing';
import { withGame } from './form';
import { Marked } from './marked';
import { useText } from './strings';
import { useError } from './use-error';

export function GameField(): ReactElement {
  const { form, change } = useEditing();
  const { colors } = useTheme();
  const t = useText();
  const common = useCommonText();
  const games = new Set([...gamesOf(form.region), ...(form.gameCode ? [form.gameCode] : [])]);
  return (
    <Marked place="gameCode">
      <Field label={t('game')} error={useError('gameCode')}>
        <Chips
          label={t('game')}
          options={[...games].map((value) => ({ value, label: common(value), color: colors.games[value] }))}
          value={form.gameCode}
          onChange={(gameCode) => change((current) => withGame(current, gameCode))}
        />
      </Field>
    </Marked>
  );
}

export function RegionField(): ReactElement {
  const { form, set } = useEditing();
  const t = useText();
  const common = useCommonText();
  return (
    <Marked place="region">
      <Select
        label={t('region')}
        error={useError('region')}
        options={REGIONS.map((value) => ({ value, label: common(value) }))}
        value={form.region}
        onChange={(region) => set({ region })}
      />
    </Marked>
  );
}
