import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { type ReactElement, useEffect } from 'react';
import { ActivityIndicator, type DimensionValue, View } from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useCommonText } from '@/i18n';
import { Icon } from './icon';
import { Card, Column } from './layout';
import { useTheme } from './theme/theme';
import { radius } from './theme/tokens';

export function Spinner({ color }: { color?: string }): ReactElement {
  const { colors, reducedMotion } = useTheme();
  const ink = color ?? colors.primary;
  return (
    <View aria-hidden>
      {reducedMotion ? <Icon icon={Ellipsis} color={ink} /> : <ActivityIndicator color={ink} />}
    </View>
  );
}

interface ShimmerProps {
  width?: DimensionValue;
  height?: number;
  round?: boolean;
}

/** A placeholder for content that is on its way. */
export function Shimmer({ width = '100%', height = 16, round }: ShimmerProps): ReactElement {
  const { colors, reducedMotion } = useTheme();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.value = reducedMotion ? 1 : withRepeat(withTiming(0.4, { duration: 800 }), -1, true);
    return () => cancelAnimation(opacity);
  }, [opacity, reducedMotion]);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.value }));
  const shape = {
    width,
    height,
    borderRadius: round ? radius.round : radius.sm,
    backgroundColor: colors.sunken,
  };
  return <Animated.View style={[shape, pulse]} />;
}

export function LoadingCards({ count = 3 }: { count?: number }): ReactElement {
  const t = useCommonText();
  return (
    <Column gap="md" accessible role="progressbar" aria-label={t('loading')}>
      {Array.from({ length: count }, (_, position) => position).map((position) => (
        <Card key={position}>
          <Shimmer width="45%" />
          <Shimmer height={32} />
        </Card>
      ))}
    </Column>
  );
}
