import { atom, createStore, useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { useCommonText } from '@/i18n';
import { Button } from './button';
import { Column } from './layout';
import { Sheet } from './sheet';
import { Text } from './text';

interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

const store = createStore();
const questionsAtom = atom<{ question: Question; resolve: (confirmed: boolean) => void }[]>([]);

/** Asks a yes-or-no question. `Alert.alert` does nothing on the web. */
export function confirm(question: Question): Promise<boolean> {
  return new Promise((resolve) => store.set(questionsAtom, (waiting) => [...waiting, { question, resolve }]));
}

export function ConfirmHost(): ReactElement | null {
  const [first] = useAtomValue(questionsAtom, { store });
  const t = useCommonText();
  if (!first) return null;
  const { title, message, confirmLabel, cancelLabel, destructive } = first.question;
  const answer = (confirmed: boolean): void => {
    store.set(questionsAtom, (waiting) => waiting.filter((entry) => entry !== first));
    first.resolve(confirmed);
  };
  return (
    <Sheet open title={title} onClose={() => answer(false)}>
      <Text>{message}</Text>
      <Column>
        <Button
          label={confirmLabel}
          variant={destructive ? 'danger' : 'primary'}
          onPress={() => answer(true)}
        />
        <Button label={cancelLabel ?? t('cancel')} variant="secondary" onPress={() => answer(false)} />
      </Column>
    </Sheet>
  );
}
