import { combinationSizes, eraOf, type MainGameCode, parseNumbers } from '@lotto/core';
import type { ReactElement } from 'react';
import { useCommonText } from '@/i18n';
import { useWording } from '@/tickets';
import { Button, FieldError, NumberGrid, Row, Sheet, Text } from '@/ui';
import { useEditing } from './editing';
import { formatNumbers } from './form';
import { GrandNumberField, withLine } from './line-row';
import { useText } from './strings';

interface GridSheetProps {
  game: MainGameCode;
  position: number;
  /** Moves to another line, or with none closes the sheet. */
  onMove: (position?: number) => void;
}

export function GridSheet({ game, position, onMove }: GridSheetProps): ReactElement | null {
  const { form, change } = useEditing();
  const t = useText();
  const common = useCommonText();
  const words = useWording();
  const row = form.lines[position];
  if (!row) return null;

  const era = eraOf(game, form.firstDrawDate);
  const picked = [...new Set(parseNumbers(row.text))].filter((number) => number >= 1 && number <= era.max);
  const sizes = combinationSizes(era);
  const actual = picked.length;
  const isOver = actual > (form.combination ? sizes.max : era.pick);
  const tooMany = words.problem(
    form.combination
      ? { code: 'wrongCombinationSize', values: { ...sizes, actual } }
      : { code: 'wrongCount', values: { expected: era.pick, actual } },
  );
  const hasNext = position + 1 < form.lines.length;
  const title = t('line', { number: position + 1 });
  const footer = (
    <>
      {isOver ? (
        <FieldError message={tooMany} />
      ) : (
        <Text variant="label" tone="muted" aria-live="polite">
          {t('picked', {
            count: actual,
            expected: form.combination ? `${sizes.min}–${sizes.max}` : era.pick,
          })}
        </Text>
      )}
      <Row wrap>
        <Button
          label={common('done')}
          variant={hasNext ? 'secondary' : 'primary'}
          onPress={() => onMove()}
          style={{ flexGrow: 1 }}
        />
        {hasNext && (
          <Button label={t('nextLine')} onPress={() => onMove(position + 1)} style={{ flexGrow: 1 }} />
        )}
      </Row>
    </>
  );
  return (
    <Sheet open title={title} onClose={() => onMove()} footer={footer}>
      <NumberGrid
        label={title}
        game={game}
        max={era.max}
        value={picked}
        onChange={(numbers) =>
          change((current) => withLine(current, row.key, { text: formatNumbers(numbers) }))
        }
      />
      <GrandNumberField row={row} number={position + 1} />
    </Sheet>
  );
}
