import { type AddOnCode, addOnsOf, eraOf } from '@lotto/core';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useCommonText } from '@/i18n';
import { Button, Card, Chips, Column, FieldError, IconButton, Row, Section, SwitchRow, space } from '@/ui';
import { useEditing } from './editing';
import { type AddOnRow, nextKey } from './form';
import { Marked } from './marked';
import { NumbersField } from './numbers-field';
import { RowWithButtons } from './row-with-buttons';
import { useText } from './strings';
import { useError } from './use-error';

interface AddOnProps {
  row: AddOnRow;
  number: number;
  offered: AddOnCode[];
}

function AddOnField({ row, number, offered }: AddOnProps): ReactElement {
  const { form, set } = useEditing();
  const t = useText();
  const common = useCommonText();
  const era = eraOf(row.gameCode, form.firstDrawDate);
  const values = { name: common(row.gameCode), number };
  const update = (fields: Partial<AddOnRow>): void =>
    set({ addOns: form.addOns.map((other) => (other === row ? { ...row, ...fields } : other)) });
  return (
    <Marked place={`addOns ${row.key}`}>
      <Card flush role="group" aria-label={t('addOnNumber', values)}>
        <Column style={{ paddingTop: space.md, paddingLeft: space.lg, paddingRight: space.sm }}>
          <RowWithButtons
            field={
              <NumbersField
                {...(era.entry === 'digits' && { keyboardType: 'number-pad' })}
                label={t('addOnNumber', values)}
                placeholder={
                  era.entry === 'digits'
                    ? t('digitsHint', { count: era.digitCount })
                    : t('lineHint', { count: era.pick, max: era.max })
                }
                error={useError(`addOns ${row.key}`)}
                value={row.text}
                onChangeText={(text) => update({ text })}
              />
            }
          >
            <IconButton
              icon={X}
              label={t('removeAddOn', values)}
              onPress={() => set({ addOns: form.addOns.filter((other) => other !== row) })}
            />
          </RowWithButtons>
          {/* After a change of game or region, the number can move to an add-on that is sold there. */}
          {!offered.includes(row.gameCode) && offered.length > 0 && (
            <Chips
              label={t('addOnKind', values)}
              options={offered.map((value) => ({ value, label: common(value) }))}
              value={row.gameCode}
              onChange={(gameCode) => update({ gameCode })}
            />
          )}
        </Column>
        <SwitchRow
          label={t('played')}
          detail={t('playedDetail')}
          value={row.played}
          onChange={(played) => update({ played })}
        />
      </Card>
    </Marked>
  );
}

export function AddOnsSection(): ReactElement {
  const { form, set } = useEditing();
  const { addOns } = form;
  const t = useText();
  const common = useCommonText();
  const error = useError('addOns');
  const offered = addOnsOf(form.region, form.gameCode);
  return (
    <Section title={t('addOns')}>
      <Marked place="addOns">{error && <FieldError message={error} />}</Marked>
      {addOns.map((row, position) => (
        <AddOnField key={row.key} row={row} number={position + 1} offered={offered} />
      ))}
      <Row wrap>
        {offered.map((gameCode) => (
          <Button
            key={gameCode}
            compact
            variant="quiet"
            icon={Plus}
            label={t('addAddOn', { name: common(gameCode) })}
            onPress={() =>
              set({ addOns: [...addOns, { key: nextKey(addOns), gameCode, text: '', played: true }] })
            }
          />
        ))}
      </Row>
    </Section>
  );
}
