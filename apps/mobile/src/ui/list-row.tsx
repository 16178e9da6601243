import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconSource } from './icon';
import { Text } from './text';
import { useTheme } from './theme/theme';
import { radius, space } from './theme/tokens';
import { Touchable, type TouchableProps } from './touchable';

interface RowText {
  label: string;
  detail?: string;
  icon?: IconSource;
  disabled?: boolean;
}

type RowFrameProps = RowText &
  Omit<TouchableProps, 'children' | 'label'> & { danger?: boolean; children?: ReactNode };

function RowFrame({ label, detail, icon, danger, children, ...rest }: RowFrameProps): ReactElement {
  return (
    <Touchable
      label={detail ? `${label}, ${detail}` : label}
      style={{
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.md,
        minHeight: 52,
        paddingHorizontal: space.lg,
        paddingVertical: space.sm,
      }}
      {...rest}
    >
      {icon && <Icon icon={icon} tone={danger ? 'danger' : 'muted'} />}
      <View style={{ flex: 1 }}>
        <Text tone={danger ? 'danger' : 'text'}>{label}</Text>
        {detail ? (
          <Text variant="caption" tone="muted">
            {detail}
          </Text>
        ) : null}
      </View>
      {children}
    </Touchable>
  );
}

/** A row of a flush Card or Sheet. `leads` marks one that opens another screen. */
export function ListRow({
  leads,
  ...rest
}: RowText & { onPress: () => void; leads?: boolean; danger?: boolean }): ReactElement {
  return <RowFrame {...rest}>{leads && <Icon icon={ChevronRight} tone="muted" />}</RowFrame>;
}

type ToggleProps = RowText & { value: boolean; onChange: (value: boolean) => void };

export function SwitchRow({ value, onChange, ...rest }: ToggleProps): ReactElement {
  const { colors } = useTheme();
  const track = {
    width: 48,
    padding: 3,
    borderRadius: radius.round,
    backgroundColor: value ? colors.primary : colors.outline,
  };
  return (
    <RowFrame role="switch" aria-checked={value} onPress={() => onChange(!value)} {...rest}>
      <View style={[track, { alignItems: value ? 'flex-end' : 'flex-start' }]}>
        <View
          style={{ width: 22, height: 22, borderRadius: radius.round, backgroundColor: colors.surface }}
        />
      </View>
    </RowFrame>
  );
}

/** A check box, or with `radio` one choice of a RadioList. */
export function CheckRow({
  value,
  onChange,
  radio,
  ...rest
}: ToggleProps & { radio?: boolean }): ReactElement {
  const { colors } = useTheme();
  return (
    <RowFrame
      role={radio ? 'radio' : 'checkbox'}
      aria-checked={value}
      onPress={() => onChange(!value)}
      {...rest}
    >
      <View
        style={{
          width: 24,
          height: 24,
          alignItems: 'center',
          justifyContent: 'center',
          borderWidth: 1.5,
          borderRadius: radius[radio ? 'round' : 'sm'],
          borderColor: value ? colors.primary : colors.outline,
          backgroundColor: value ? colors.primary : undefined,
        }}
      >
        {value && <Icon icon={Check} size={16} tone="onFill" />}
      </View>
    </RowFrame>
  );
}
