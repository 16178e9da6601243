import { line } from 'd3-shape';
import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '@/ui';

const HEIGHT = 10;
const GAP = 3;
const SEGMENT_CENTS = 10_000_000_00;
const MOST_SEGMENTS = 20;
const FILL_MS = 900;

/** The bar from zero to the record, broken at every $10 million. */
function segmentedPath(width: number, recordCents: number): string {
  const segments = Math.min(recordCents / SEGMENT_CENTS, MOST_SEGMENTS);
  const pitch = (width + GAP) / segments;
  const stops = Array.from({ length: Math.ceil(segments) }, (_, index) => [
    index * pitch,
    Math.min((index + 1) * pitch - GAP, width),
    Number.NaN,
  ]);
  return line<number>((x) => x, HEIGHT / 2).defined(Number.isFinite)(stops.flat()) ?? '';
}

interface JackpotBarProps {
  label: string;
  cents: number;
  recordCents: number;
  color: string;
}

export function JackpotBar({ label, cents, recordCents, color }: JackpotBarProps): ReactElement {
  const { colors, reducedMotion } = useTheme();
  const [width, setWidth] = useState(0);
  const target = width * Math.min(cents / recordCents, 1);
  const filled = useSharedValue(0);
  useEffect(() => {
    filled.value = reducedMotion
      ? target
      : withTiming(target, { duration: FILL_MS, easing: Easing.out(Easing.cubic) });
  }, [filled, target, reducedMotion]);
  const fill = useAnimatedStyle(() => ({ width: filled.value }));

  const path = width > 0 ? segmentedPath(width, recordCents) : '';
  const bar = (stroke: string): ReactElement => (
    <Svg width={width} height={HEIGHT} style={{ position: 'absolute' }}>
      <Path d={path} stroke={stroke} strokeWidth={HEIGHT} />
    </Svg>
  );
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={{ height: HEIGHT, borderRadius: HEIGHT / 2, overflow: 'hidden' }}
    >
      {bar(colors.sunken)}
      <Animated.View style={[{ height: HEIGHT, overflow: 'hidden' }, fill]}>{bar(color)}</Animated.View>
    </View>
  );
}
