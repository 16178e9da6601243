import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';
import { useTheme } from './theme/theme';
import { type TextVariant, typeScale } from './theme/tokens';

export type TextTone = 'text' | 'muted' | 'primary' | 'onFill' | 'info' | 'win' | 'warning' | 'danger';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: TextTone;
  /** A colour from the theme that is not a tone, such as a game's accent. */
  color?: string;
  center?: boolean;
  /** Makes it a heading for screen readers. */
  level?: 1 | 2 | 3;
}

export function useTextStyle(variant: TextVariant): TextStyle {
  const { size, leading, font, maxScale } = typeScale[variant];
  const fontSize = size * Math.min(useTheme().textScale, maxScale);
  return {
    fontFamily: font,
    fontSize,
    lineHeight: Math.round(fontSize * leading),
    fontVariant: ['tabular-nums'],
  };
}

export function Text({
  variant = 'body',
  tone = 'text',
  color,
  center,
  level,
  style,
  ...rest
}: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      allowFontScaling={false}
      {...(level && { role: 'heading', 'aria-level': level })}
      style={[
        useTextStyle(variant),
        { color: color ?? colors[tone], flexShrink: 1 },
        center && { textAlign: 'center' },
        style,
      ]}
      {...rest}
    />
  );
}
