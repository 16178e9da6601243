import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useTheme } from './theme/theme';

const BALLS = [0, 1, 2].flatMap((row) => [0, 1, 2, 3, 4].map((column) => ({ row, column })));

/** A ticket in a viewfinder, with one line matched. */
export function TicketArt({ size = 120 }: { size?: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 120 120">
        <Path
          d="M4 28V14A10 10 0 0 1 14 4h14M92 4h14a10 10 0 0 1 10 10v14M116 92v14a10 10 0 0 1-10 10H92M28 116H14a10 10 0 0 1-10-10V92"
          fill="none"
          stroke={colors.primary}
          strokeWidth={4}
          strokeLinecap="round"
        />
        <G transform="rotate(-6 60 60)">
          <Path
            d="M31 18h58a5 5 0 0 1 5 5v16a5 5 0 0 0 0 10v48a5 5 0 0 1-5 5H31a5 5 0 0 1-5-5V49a5 5 0 0 0 0-10V23a5 5 0 0 1 5-5Z"
            fill={colors.surface}
            stroke={colors.outline}
            strokeWidth={1.5}
          />
          <Rect x={42} y={27} width={36} height={7} rx={3.5} fill={colors.primary} />
          <Path d="M35 44h50" stroke={colors.outline} strokeWidth={1.5} strokeDasharray="3 3" />
          {BALLS.map(({ row, column }) => (
            <Circle
              key={`${row}-${column}`}
              cx={38 + column * 11}
              cy={59 + row * 14}
              r={4.4}
              fill={row === 1 ? colors.gold : colors.line}
            />
          ))}
        </G>
      </Svg>
    </View>
  );
}
