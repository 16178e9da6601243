import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { radius, useTheme } from '@/ui';

const NOTCH = 14;

/** The tear line between a ticket's stub and its body, with a notch in each edge. */
export function Perforation(): ReactElement {
  const { colors } = useTheme();
  const notch = {
    position: 'absolute',
    top: -NOTCH / 2,
    width: NOTCH,
    height: NOTCH,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.ground,
  } as const;
  return (
    <View aria-hidden style={{ height: 1, zIndex: 1 }}>
      <Svg width="100%" height={1}>
        <Line x1="0" x2="100%" y1={0.5} y2={0.5} stroke={colors.outline} strokeDasharray="4 4" />
      </Svg>
      <View style={[notch, { left: -NOTCH / 2 }]} />
      <View style={[notch, { right: -NOTCH / 2 }]} />
    </View>
  );
}
