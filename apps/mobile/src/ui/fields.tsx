import ChevronDown from 'lucide-react-native/icons/chevron-down';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, type ReactNode, useState } from 'react';
import { TextInput, type TextInputProps, type ViewStyle } from 'react-native';
import { useCommonText } from '@/i18n';
import { IconButton } from './button';
import { type ChoicesProps, RadioList } from './choices';
import { Icon } from './icon';
import { Column, Row } from './layout';
import { Sheet } from './sheet';
import { Text, useTextStyle } from './text';
import { useTheme } from './theme/theme';
import { radius, space } from './theme/tokens';
import { Touchable } from './touchable';

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  if (!message) return null;
  return (
    <Row gap="xs" role="alert">
      <Icon icon={CircleAlert} size={16} tone="danger" />
      <Text variant="label" tone="danger">
        {message}
      </Text>
    </Row>
  );
}

interface FieldText {
  label: string;
  hint?: string;
  error?: string;
}

/** A label above a control, with its hint or error below. */
export function Field({ label, hint, error, children }: FieldText & { children: ReactNode }): ReactElement {
  return (
    <Column gap="xs">
      <Text variant="label" tone="muted">
        {label}
      </Text>
      {children}
      {hint && !error ? (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      ) : null}
      <FieldError message={error} />
    </Column>
  );
}

function useBoxStyle(
  error: string | undefined,
): Pick<
  ViewStyle,
  'minHeight' | 'padding' | 'borderRadius' | 'borderWidth' | 'borderColor' | 'backgroundColor'
> {
  const { colors } = useTheme();
  return {
    minHeight: 48,
    padding: space.md,
    borderRadius: radius.sm,
    borderWidth: 1,
    borderColor: error ? colors.danger : colors.outline,
    backgroundColor: colors.surface,
  };
}

export function TextField({ label, hint, error, style, ...input }: FieldText & TextInputProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Field label={label} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        allowFontScaling={false}
        placeholderTextColor={colors.muted}
        style={[
          useTextStyle('body'),
          useBoxStyle(error),
          { color: colors.text },
          input.multiline && { minHeight: 96, textAlignVertical: 'top' },
          style,
        ]}
        {...input}
      />
    </Field>
  );
}

/** One choice among many, made in a sheet. */
export function Select<Value extends string | number>({
  label,
  hint,
  error,
  placeholder = '',
  options,
  value,
  onChange,
}: FieldText & ChoicesProps<Value> & { placeholder?: string }): ReactElement {
  const [open, setOpen] = useState(false);
  const shown = options.find((option) => option.value === value)?.label;
  const choose = (next: Value): void => {
    setOpen(false);
    onChange(next);
  };
  return (
    <Field label={label} hint={hint} error={error}>
      <Touchable
        label={`${label}, ${shown ?? placeholder}`}
        onPress={() => setOpen(true)}
        style={[
          useBoxStyle(error),
          { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
        ]}
      >
        <Text tone={shown ? 'text' : 'muted'}>{shown ?? placeholder}</Text>
        <Icon icon={ChevronDown} tone="muted" />
      </Touchable>
      <Sheet title={label} open={open} onClose={() => setOpen(false)}>
        <RadioList label={label} options={options} value={value} onChange={choose} />
      </Sheet>
    </Field>
  );
}

interface StepperProps extends FieldText {
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

/** A whole number that can be stepped or typed. */
export function Stepper({ label, hint, error, value, min, max, onChange }: StepperProps): ReactElement {
  const t = useCommonText();
  const { colors, textScale } = useTheme();
  // Held apart from `value` while typing, so that the box can be emptied first.
  const [typed, setTyped] = useState<string>();
  const type = (text: string): void => {
    const digits = text.replace(/\D/g, '');
    const next = Math.min(max, Math.max(min, Number(digits)));
    setTyped(Number(digits) > max ? String(max) : digits);
    if (digits) onChange(next);
  };
  const step = (by: number): void => {
    setTyped(undefined);
    onChange(value + by);
  };
  return (
    <Field label={label} hint={hint} error={error}>
      <Row style={[useBoxStyle(error), { padding: space.xxs, alignSelf: 'flex-start' }]}>
        <IconButton
          icon={Minus}
          label={t('decrease', { name: label })}
          disabled={value <= min}
          onPress={() => step(-1)}
        />
        <TextInput
          aria-label={label}
          inputMode="numeric"
          selectTextOnFocus
          allowFontScaling={false}
          value={typed ?? String(value)}
          onChangeText={type}
          onBlur={() => setTyped(undefined)}
          style={[
            useTextStyle('strong'),
            { color: colors.text, width: 48 * textScale, minHeight: 44, textAlign: 'center' },
          ]}
        />
        <IconButton
          icon={Plus}
          label={t('increase', { name: label })}
          disabled={value >= max}
          onPress={() => step(1)}
        />
      </Row>
    </Field>
  );
}
