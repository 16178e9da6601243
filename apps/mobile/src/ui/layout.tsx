import type { ReactElement, ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { Text } from './text';
import { useTheme } from './theme/theme';
import { radius, type Space, space } from './theme/tokens';

interface BoxProps extends ViewProps {
  gap?: Space;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

export function Column({ gap = 'sm', align, justify, grow, style, ...rest }: BoxProps): ReactElement {
  return (
    <View
      style={[{ gap: space[gap], alignItems: align, justifyContent: justify }, grow && { flex: 1 }, style]}
      {...rest}
    />
  );
}

export function Row({ wrap, align = 'center', style, ...rest }: BoxProps & { wrap?: boolean }): ReactElement {
  return (
    <Column align={align} style={[{ flexDirection: 'row' }, wrap && { flexWrap: 'wrap' }, style]} {...rest} />
  );
}

/** `flush` drops the padding, for rows that bring their own. */
export function Card({ flush, gap = 'md', style, ...rest }: BoxProps & { flush?: boolean }): ReactElement {
  const { colors } = useTheme();
  const surface = {
    backgroundColor: colors.surface,
    borderColor: colors.line,
    borderWidth: 1,
    borderRadius: radius.md,
  };
  return (
    <Column
      gap={gap}
      style={[surface, flush ? { gap: 0, overflow: 'hidden' } : { padding: space.lg }, style]}
      {...rest}
    />
  );
}

export function Divider(): ReactElement {
  return <View style={{ height: 1, backgroundColor: useTheme().colors.line }} />;
}

interface SectionProps {
  title: string;
  /** Sits opposite the title, such as a "See all" button. */
  action?: ReactNode;
  footnote?: string;
  children: ReactNode;
}

export function Section({ title, action, footnote, children }: SectionProps): ReactElement {
  return (
    <Column>
      <Row wrap justify="space-between">
        <Text variant="heading" level={2}>
          {title}
        </Text>
        {action}
      </Row>
      {children}
      {footnote ? (
        <Text variant="caption" tone="muted">
          {footnote}
        </Text>
      ) : null}
    </Column>
  );
}
