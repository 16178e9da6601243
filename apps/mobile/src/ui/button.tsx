import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Icon, type IconSource } from './icon';
import { Spinner } from './loading';
import { Text } from './text';
import type { Palette } from './theme/palettes';
import { useTheme } from './theme/theme';
import { radius, space, TOUCH_TARGET } from './theme/tokens';
import { Touchable } from './touchable';

const VARIANTS = {
  primary: (colors) => ({ fill: colors.primary, edge: colors.primary, ink: colors.onFill }),
  secondary: (colors) => ({ fill: colors.surface, edge: colors.outline, ink: colors.primary }),
  quiet: (colors) => ({ fill: 'transparent', edge: 'transparent', ink: colors.info }),
  danger: (colors) => ({ fill: colors.surface, edge: colors.danger, ink: colors.danger }),
} satisfies Record<string, (colors: Palette) => { fill: string; edge: string; ink: string }>;

export interface ButtonProps {
  label: string;
  /** For when the visible label alone would not say which item it acts on. */
  spokenLabel?: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconSource;
  compact?: boolean;
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  spokenLabel,
  onPress,
  variant = 'primary',
  icon,
  compact,
  busy,
  disabled,
  style,
}: ButtonProps): ReactElement {
  const { fill, edge, ink } = VARIANTS[variant](useTheme().colors);
  return (
    <Touchable
      label={spokenLabel ?? label}
      onPress={onPress}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[
        {
          minHeight: compact ? TOUCH_TARGET : 52,
          maxWidth: '100%',
          flexDirection: 'row',
          alignItems: 'center',
          justifyContent: 'center',
          gap: space.sm,
          paddingVertical: space.sm,
          paddingHorizontal: variant === 'quiet' ? space.sm : space.lg,
          borderRadius: radius.md,
          borderWidth: 1,
          borderColor: edge,
          backgroundColor: fill,
        },
        style,
      ]}
    >
      {busy ? <Spinner color={ink} /> : icon && <Icon icon={icon} color={ink} />}
      <Text variant="strong" color={ink} center>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps {
  label: string;
  icon: IconSource;
  onPress: () => void;
  color?: string;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({ icon, color, style, ...rest }: IconButtonProps): ReactElement {
  return (
    <Touchable
      style={[{ alignItems: 'center', justifyContent: 'center', borderRadius: radius.round }, style]}
      {...rest}
    >
      <Icon icon={icon} size={24} color={color} />
    </Touchable>
  );
}
