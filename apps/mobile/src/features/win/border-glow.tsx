import { type ReactElement, useMemo, useState } from 'react';
import { type LayoutRectangle, StyleSheet, View } from 'react-native';
import { useTheme } from '@/ui';
import { CORNER_RADIUS, glowAnimation } from './glow-animation';
import { LottieView } from './lottie-view';

/** A gold border that fills its parent. It is still under reduced motion, and until the animation loads. */
export function BorderGlow(): ReactElement {
  const { colors, reducedMotion } = useTheme();
  const [size, setSize] = useState<LayoutRectangle>();
  const animation = useMemo(
    () => size && glowAnimation(Math.round(size.width), Math.round(size.height), colors.gold),
    [size, colors.gold],
  );
  return (
    <View
      aria-hidden
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      style={[
        StyleSheet.absoluteFill,
        { pointerEvents: 'none', borderRadius: CORNER_RADIUS, overflow: 'hidden' },
      ]}
    >
      <View
        testID="win-border"
        style={[
          StyleSheet.absoluteFill,
          { borderWidth: 5, borderColor: colors.gold, borderRadius: CORNER_RADIUS },
        ]}
      />
      {animation && !reducedMotion && (
        <LottieView
          autoPlay
          loop
          source={animation}
          style={StyleSheet.absoluteFill}
          webStyle={{ position: 'absolute', width: '100%', height: '100%' }}
        />
      )}
    </View>
  );
}
