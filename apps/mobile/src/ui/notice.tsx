import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconSource } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { useTheme } from './theme/theme';
import { radius, space } from './theme/tokens';
import { type Tone, toneColors } from './theme/tones';

const TONE_ICONS: Record<Tone, IconSource> = {
  neutral: Info,
  info: Info,
  win: Trophy,
  warning: TriangleAlert,
  danger: CircleAlert,
};

interface NoticeProps {
  tone?: Tone;
  icon?: IconSource;
  title?: string;
  message: string;
  /** Buttons. */
  children?: ReactNode;
}

/** A message inside a screen. A `danger` one is announced as it appears. */
export function Notice({ tone = 'info', icon, title, message, children }: NoticeProps): ReactElement {
  const { ink, fill } = toneColors(useTheme().colors, tone);
  return (
    <Column
      role={tone === 'danger' ? 'alert' : undefined}
      style={{ backgroundColor: fill, borderRadius: radius.md, padding: space.md }}
    >
      <Row align="flex-start">
        <Icon icon={icon ?? TONE_ICONS[tone]} color={ink} />
        <Column grow gap="xxs">
          {title ? (
            <Text variant="strong" color={ink}>
              {title}
            </Text>
          ) : null}
          <Text variant="caption">{message}</Text>
        </Column>
      </Row>
      {children ? <Row wrap>{children}</Row> : null}
    </Column>
  );
}

export function Pill({
  tone = 'neutral',
  icon,
  label,
}: {
  tone?: Tone;
  icon?: IconSource;
  label: string;
}): ReactElement {
  const { ink, fill } = toneColors(useTheme().colors, tone);
  const shape = { borderRadius: radius.md, paddingHorizontal: space.sm, paddingVertical: space.xxs };
  return (
    <Row gap="xs" style={[shape, { backgroundColor: fill, alignSelf: 'flex-start', maxWidth: '100%' }]}>
      {icon && <Icon icon={icon} size={14} color={ink} />}
      <Text variant="label" color={ink}>
        {label}
      </Text>
    </Row>
  );
}

/** Fills a screen or list that is empty, offline or failed, and says what to do next. */
export function EmptyState({
  tone = 'info',
  icon,
  title,
  message,
  children,
}: NoticeProps & { title: string }): ReactElement {
  const { ink, fill } = toneColors(useTheme().colors, tone);
  return (
    <Column gap="md" align="center" style={{ paddingVertical: space.xxl, paddingHorizontal: space.sm }}>
      <View style={{ backgroundColor: fill, borderRadius: radius.round, padding: 20 }}>
        <Icon icon={icon ?? TONE_ICONS[tone]} size={32} color={ink} />
      </View>
      <Text variant="heading" level={2} center>
        {title}
      </Text>
      <Text tone="muted" center>
        {message}
      </Text>
      {children ? <Column style={{ alignSelf: 'stretch', marginTop: space.sm }}>{children}</Column> : null}
    </Column>
  );
}
