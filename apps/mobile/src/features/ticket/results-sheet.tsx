import {
  type DrawKey,
  type DrawPart,
  missingDrawParts,
  parseNumbers,
  type Region,
  validateDraw,
} from '@lotto/core';
import { type ReactElement, useState } from 'react';
import { Linking } from 'react-native';
import { loadDraws, loadTypedDraw, operatorOf, saveTypedDraw, useDrawQuery } from '@/draws';
import { useCommonText, useFormat, useLanguage } from '@/i18n';
import { saveFailureMessage, useWording } from '@/tickets';
import { Button, CheckRow, Column, FieldError, Sheet, Text, TextField } from '@/ui';
import { useText } from './strings';

const SINGLE_PARTS = ['numbers', 'bonus', 'digits', 'goldBallNumber'] as const;
const isSingle = (part: DrawPart): part is (typeof SINGLE_PARTS)[number] =>
  SINGLE_PARTS.some((single) => single === part);

const rising = (text: string): number[] => parseNumbers(text).sort((a, b) => a - b);
const raffleNumber = (text: string): string =>
  text
    .toUpperCase()
    .replace(/[^A\d]/g, '')
    .replace(/\d\d$/, '-$&');

function parsePart(part: DrawPart, text: string): unknown {
  if (part === 'numbers') return rising(text);
  if (part === 'bonus') return Number(text);
  if (part === 'digits') return text.replace(/[\s-]/g, '');
  if (part === 'goldBallNumber') return raffleNumber(text);
  const rows = text.split('\n').filter((row) => row.trim());
  return part === 'guaranteedNumbers' ? rows.map(raffleNumber) : rows.map(rising);
}

/** Asks for just the parts of a draw that are not known. */
export function ResultsSheet({
  drawKey,
  region,
  onClose,
}: {
  drawKey: DrawKey;
  region: Region;
  onClose: () => void;
}): ReactElement {
  const [t, common, format, wording, language] = [
    useText(),
    useCommonText(),
    useFormat(),
    useWording(),
    useLanguage(),
  ];
  const { gameCode, date } = drawKey;
  const { data: known = drawKey } = useDrawQuery(
    ['known', gameCode, date],
    async () => (await loadDraws([drawKey]))(gameCode, date) ?? drawKey,
  );
  // null is "none were drawn", which differs from a field left blank.
  const [texts, setTexts] = useState<Partial<Record<DrawPart, string | null>>>({});
  const [refused, setRefused] = useState<string[]>([]);
  const [failure, setFailure] = useState<string>();
  const parts = missingDrawParts(known);
  const operator = operatorOf(gameCode, region);

  const save = async (): Promise<void> => {
    const given = parts.filter((part) => texts[part] === null || texts[part]?.trim());
    const typed = Object.fromEntries(given.map((part) => [part, parsePart(part, texts[part] ?? '')]));
    const result = validateDraw({ ...known, ...typed });
    if (!result.valid) return setRefused(result.errors.map(({ field }) => String(field)));
    await saveTypedDraw({ ...(await loadTypedDraw(drawKey)), ...drawKey, ...typed });
    onClose();
  };

  return (
    <Sheet
      open
      title={`${common(gameCode)} · ${format.day(date, 'date')}`}
      onClose={onClose}
      footer={
        <Button
          label={common('save')}
          onPress={() => save().catch((error) => setFailure(saveFailureMessage(error)))}
        />
      }
    >
      <Text tone="muted">{t('typedNote')}</Text>
      <Button
        variant="secondary"
        label={t('operatorPage', { operator: operator.shortName })}
        onPress={() => Linking.openURL(operator.resultsUrl[language])}
      />
      {parts.map((part) => {
        const isList = !isSingle(part);
        const label = isSingle(part) || part === 'guaranteedNumbers' ? t(part) : wording.part(part);
        const set = (text: string | null): void => setTexts({ ...texts, [part]: text });
        return (
          <Column key={part} gap="xxs">
            {texts[part] !== null && (
              <TextField
                label={label}
                multiline={isList}
                hint={isList ? t('listHint') : undefined}
                error={refused.includes(part) ? t('impossible') : undefined}
                value={texts[part] ?? ''}
                onChangeText={set}
              />
            )}
            {isList && part !== 'maxplus' && (
              <CheckRow
                label={t('noneDrawn', { name: label })}
                value={texts[part] === null}
                onChange={(none) => set(none ? null : '')}
              />
            )}
          </Column>
        );
      })}
      <FieldError
        message={
          failure ??
          (refused.some((field) => !parts.some((part) => part === field)) ? t('impossible') : undefined)
        }
      />
    </Sheet>
  );
}
