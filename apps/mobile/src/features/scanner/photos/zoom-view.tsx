import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { IconButton, Row, radius } from '@/ui';
import { useText } from '../strings';

const MAX_ZOOM = 5;
const STEP = 1.6;

/** Pinch or press to zoom, and drag to look around. */
export function ZoomView({ children }: { children: ReactNode }): ReactElement {
  const t = useText();
  const zoom = useSharedValue(1);
  const size = useSharedValue({ width: 0, height: 0 });
  const shift = useSharedValue({ x: 0, y: 0 });
  const move = (factor: number, dx = 0, dy = 0): void => {
    'worklet';
    const next = clamp(zoom.value * factor, 1, MAX_ZOOM);
    const reachX = (size.value.width * (next - 1)) / 2;
    const reachY = (size.value.height * (next - 1)) / 2;
    const grown = next / zoom.value;
    shift.value = {
      x: clamp(shift.value.x * grown + dx, -reachX, reachX),
      y: clamp(shift.value.y * grown + dy, -reachY, reachY),
    };
    zoom.value = next;
  };
  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) => move(scaleChange)),
    Gesture.Pan().onChange(({ changeX, changeY }) => move(1, changeX, changeY)),
  );
  const style = useAnimatedStyle(() => ({
    transform: [{ translateX: shift.value.x }, { translateY: shift.value.y }, { scale: zoom.value }],
  }));
  // A modal on Android is outside the app's own gesture root.
  return (
    <GestureHandlerRootView style={{ flexGrow: 0 }}>
      <GestureDetector gesture={gesture}>
        <View
          onLayout={({ nativeEvent: { layout } }) => size.set({ width: layout.width, height: layout.height })}
          style={{ overflow: 'hidden', borderRadius: radius.sm }}
        >
          <Animated.View style={[{ pointerEvents: 'none' }, style]}>{children}</Animated.View>
        </View>
      </GestureDetector>
      <Row gap="xl" justify="center">
        <IconButton icon={ZoomOut} label={t('zoomOut')} onPress={() => move(1 / STEP)} />
        <IconButton icon={ZoomIn} label={t('zoomIn')} onPress={() => move(STEP)} />
      </Row>
    </GestureHandlerRootView>
  );
}
