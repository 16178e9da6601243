import { parseNumbers } from '@lotto/core';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { type ReactElement, useState } from 'react';
import { Button, Sheet } from '@/ui';
import { useEditing } from './editing';
import { withPastedLines } from './form';
import { NumbersField } from './numbers-field';
import { useText } from './strings';

/** Several times the longest ticket, with labels. */
const MOST_CHARACTERS = 20_000;

export function PasteLines(): ReactElement {
  const { form, change } = useEditing();
  const [open, setOpen] = useState(false);
  const [text, setText] = useState('');
  const [tried, setTried] = useState(false);
  const t = useText();
  const isEmpty = parseNumbers(text).length === 0;
  const add = (): void => {
    setTried(isEmpty);
    if (isEmpty) return;
    change((current) => withPastedLines(current, text));
    setText('');
    setOpen(false);
  };
  return (
    <>
      <Button
        compact
        variant="quiet"
        icon={ClipboardPaste}
        label={t('paste')}
        disabled={!form.gameCode}
        onPress={() => setOpen(true)}
      />
      <Sheet
        open={open}
        title={t('paste')}
        onClose={() => setOpen(false)}
        footer={<Button label={t('addPasted')} onPress={add} />}
      >
        <NumbersField
          multiline
          autoFocus
          label={t('pasteLabel')}
          hint={t('pasteHint')}
          error={tried && isEmpty ? t('pasteEmpty') : undefined}
          maxLength={MOST_CHARACTERS}
          value={text}
          onChangeText={setText}
        />
      </Sheet>
    </>
  );
}
