import type { ComponentProps, ReactElement } from 'react';
import { Platform } from 'react-native';
import { TextField } from '@/ui';

/** The iPhone's number pad has no space bar or dash. */
const KEYPAD = Platform.select({
  ios: 'numbers-and-punctuation',
  android: 'numeric',
  default: 'default',
} as const);

/** A text field for numbers with something between them. */
export function NumbersField(props: ComponentProps<typeof TextField>): ReactElement {
  return (
    <TextField keyboardType={KEYPAD} autoCorrect={false} autoComplete="off" spellCheck={false} {...props} />
  );
}
