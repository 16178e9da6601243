import { eraOf } from '@lotto/core';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useCommonText } from '@/i18n';
import { Button, Column, FieldError, Row, Section, Text } from '@/ui';
import { useEditing } from './editing';
import { nextKey } from './form';
import { GridSheet } from './grid-sheet';
import { LineField } from './line-row';
import { Marked } from './marked';
import { PasteLines } from './paste-lines';
import { useText } from './strings';
import { useError } from './use-error';

export function LinesSection(): ReactElement {
  const { form, set } = useEditing();
  const { gameCode, lines } = form;
  const [gridAt, setGridAt] = useState<number>();
  const t = useText();
  const common = useCommonText();
  const error = useError('lines');
  const perPlay = gameCode ? eraOf(gameCode, form.firstDrawDate).linesPerPlay : 1;
  return (
    <Section title={t('lines')}>
      {gameCode && perPlay > 1 && (
        <Text variant="caption" tone="muted">
          {t('playHint', { game: common(gameCode), count: perPlay })}
        </Text>
      )}
      <Marked place="lines">{error && <FieldError message={error} />}</Marked>
      <Column gap="md">
        {lines.map((row, position) => (
          <LineField key={row.key} row={row} number={position + 1} onOpenGrid={() => setGridAt(position)} />
        ))}
      </Column>
      <Row wrap>
        <Button
          compact
          variant="quiet"
          icon={Plus}
          label={t('addLine')}
          onPress={() => set({ lines: [...lines, { key: nextKey(lines), text: '' }] })}
        />
        <PasteLines />
      </Row>
      {gameCode && gridAt !== undefined && <GridSheet game={gameCode} position={gridAt} onMove={setGridAt} />}
    </Section>
  );
}
