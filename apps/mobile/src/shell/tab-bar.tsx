import type { BottomTabBarProps } from 'expo-router/js-tabs';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import House from 'lucide-react-native/icons/house';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, radius, space, Text, Touchable, useTheme } from '@/ui';
import { useText } from './strings';

const TABS = [
  { name: 'index', icon: House },
  { name: 'results', icon: CalendarCheck },
  { name: 'scan', icon: ScanLine },
  { name: 'vault', icon: Ticket },
] as const;

/** Five labels share one row, so they keep their size at large text, as the system's tab bars do. */
const LABEL = { fontSize: 12, lineHeight: 16 };

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { colors } = useTheme();
  const t = useText();
  const current = state.routes[state.index]?.name;
  const slot = { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round } as const;
  const raised = {
    width: 56,
    height: 56,
    marginTop: -26,
    borderWidth: 3,
    borderColor: colors.surface,
    backgroundColor: colors.primary,
  };
  return (
    <View
      role="tablist"
      aria-label={t('tabs')}
      style={{
        flexDirection: 'row',
        paddingBottom: insets.bottom,
        backgroundColor: colors.surface,
        borderTopWidth: 1,
        borderTopColor: colors.line,
      }}
    >
      {TABS.map(({ name, icon }) => {
        const selected = name === current;
        const tone = selected ? 'primary' : 'muted';
        // Beside the open Scanner's shutter, a raised button would look like a second one.
        const isRaised = name === 'scan' && !selected;
        const flat = { width: 52, height: 30, backgroundColor: selected ? colors.infoSoft : undefined };
        return (
          <Touchable
            key={name}
            role="tab"
            label={t(name)}
            aria-selected={selected}
            onPress={() => navigation.navigate(name)}
            style={{ flex: 1, alignItems: 'center', gap: space.xxs, paddingVertical: space.sm }}
          >
            <View style={[slot, isRaised ? raised : flat]}>
              <Icon icon={icon} size={isRaised ? 26 : 22} tone={isRaised ? 'onFill' : tone} />
            </View>
            <Text variant={selected ? 'label' : 'caption'} tone={tone} style={LABEL}>
              {t(name)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
