import { eraOf, expectedRaffleCount, RAFFLE_EXAMPLES } from '@lotto/core';
import type { ReactElement } from 'react';
import { Card, SwitchRow } from '@/ui';
import { useEditing } from './editing';
import { toDraft } from './form';
import { Marked } from './marked';
import { NumbersField } from './numbers-field';
import { useText } from './strings';
import { useError } from './use-error';

export function RaffleField(): ReactElement | null {
  const { form, set } = useEditing();
  const { gameCode } = form;
  const t = useText();
  const error = useError('raffleNumbers');
  const raffle = gameCode && eraOf(gameCode, form.firstDrawDate).raffle;
  if (!raffle) return null;
  const { lines = [], raffleNumbers = [], ...draft } = toDraft(form);
  const count = new Set(raffleNumbers).size;
  const expected = expectedRaffleCount({ ...draft, gameCode, lines });
  return (
    <Marked place="raffleNumbers">
      <NumbersField
        multiline
        autoCapitalize="characters"
        {...(raffle.prefix && { keyboardType: 'default' })}
        label={t(raffle.kind)}
        placeholder={RAFFLE_EXAMPLES[raffle.prefix]}
        hint={count > 0 ? t('raffleCount', { count, expected }) : t('raffleHint')}
        error={error}
        value={form.raffleText}
        onChangeText={(raffleText) => set({ raffleText })}
      />
    </Marked>
  );
}

export function SwitchField({ field }: { field: 'combination' | 'freePlay' }): ReactElement {
  const { form, set } = useEditing();
  const t = useText();
  return (
    <Marked place={field}>
      <Card flush>
        <SwitchRow
          label={t(field)}
          detail={t(`${field}Detail`)}
          value={form[field]}
          onChange={(on) => set({ [field]: on })}
        />
      </Card>
    </Marked>
  );
}
