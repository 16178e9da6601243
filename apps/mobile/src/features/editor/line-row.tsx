import { combinationSizes, EVERY_GRAND_NUMBER, eraOf, oneTo } from '@lotto/core';
import Grid from 'lucide-react-native/icons/grid-3x3';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { Chips, Field, IconButton } from '@/ui';
import { useEditing } from './editing';
import { type LineRow, type TicketForm, withRowsSplit } from './form';
import { Marked } from './marked';
import { NumbersField } from './numbers-field';
import { RowWithButtons } from './row-with-buttons';
import { useText } from './strings';
import { useError } from './use-error';

export function withLine(form: TicketForm, key: number, fields: Partial<LineRow>): TicketForm {
  return { ...form, lines: form.lines.map((row) => (row.key === key ? { ...row, ...fields } : row)) };
}

interface LineProps {
  row: LineRow;
  /** Counted from 1, as the player sees it. */
  number: number;
}

export function GrandNumberField({ row, number }: LineProps): ReactElement | null {
  const { form, change } = useEditing();
  const t = useText();
  const error = useError(`lines ${row.key}`, 'grandNumbers');
  const grandMax = form.gameCode && eraOf(form.gameCode, form.firstDrawDate).grandMax;
  if (!grandMax) return null;
  const options = oneTo(grandMax).map((value) => ({ value, label: String(value) }));
  if (form.combination) options.push({ value: EVERY_GRAND_NUMBER, label: t('everyGrandNumber') });
  return (
    <Field label={t('grandNumber')} error={error}>
      <Chips
        label={t('grandNumberOf', { number })}
        options={options}
        value={row.grandNumber}
        onChange={(grandNumber) => change((current) => withLine(current, row.key, { grandNumber }))}
      />
    </Field>
  );
}

export function LineField({ row, number, onOpenGrid }: LineProps & { onOpenGrid: () => void }): ReactElement {
  const { form, change } = useEditing();
  const t = useText();
  const era = form.gameCode && eraOf(form.gameCode, form.firstDrawDate);
  const sizes = era && combinationSizes(era);
  const values = era && sizes && { count: era.pick, max: era.max, min: sizes.min, most: sizes.max };
  const remove = (): void =>
    change((current) => ({ ...current, lines: current.lines.filter(({ key }) => key !== row.key) }));
  return (
    <Marked place={`lines ${row.key}`}>
      <RowWithButtons
        field={
          <NumbersField
            label={t('line', { number })}
            placeholder={values && t(form.combination ? 'combinationHint' : 'lineHint', values)}
            error={useError(`lines ${row.key}`, 'lines')}
            value={row.text}
            onChangeText={(text) => change((current) => withLine(current, row.key, { text }))}
            onBlur={() => change(withRowsSplit)}
          />
        }
      >
        <IconButton icon={Grid} label={t('pickOnGrid', { number })} disabled={!era} onPress={onOpenGrid} />
        {form.lines.length > 1 && (
          <IconButton icon={X} label={t('removeLine', { number })} onPress={remove} />
        )}
      </RowWithButtons>
      <GrandNumberField row={row} number={number} />
    </Marked>
  );
}
