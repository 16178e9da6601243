import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { Column, radius, space, Text, Touchable, useTheme } from '@/ui';
import { useText } from './strings';

/** Beyond this, the words need the whole width. */
const LARGEST_TEXT_WITH_PICTURE = 1.4;
const BALLS = [30, 42, 54].flatMap((x) => [41, 53].map((y) => ({ x, y })));

export function ScanBanner(): ReactElement {
  const [t, { colors, textScale }] = [useText(), useTheme()];
  return (
    <Touchable
      label={`${t('scan')}. ${t('scanDetail')}`}
      onPress={() => router.navigate('/scan')}
      style={{
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.md,
        padding: space.lg,
        borderRadius: radius.md,
        backgroundColor: colors.primary,
      }}
    >
      <Column grow gap="xs">
        <Text variant="title" tone="onFill">
          {t('scan')}
        </Text>
        <Text variant="caption" tone="onFill">
          {t('scanDetail')}
        </Text>
      </Column>
      {textScale <= LARGEST_TEXT_WITH_PICTURE && (
        <TicketInViewfinder paper={colors.onFill} ink={colors.primary} />
      )}
    </Touchable>
  );
}

function TicketInViewfinder({ paper, ink }: { paper: string; ink: string }): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={84} height={84} viewBox="0 0 84 84">
        <Path
          d="M2 18V9a7 7 0 0 1 7-7h9M66 2h9a7 7 0 0 1 7 7v9M82 66v9a7 7 0 0 1-7 7h-9M18 82H9a7 7 0 0 1-7-7v-9"
          fill="none"
          stroke={paper}
          strokeWidth={2.5}
          strokeLinecap="round"
        />
        <G transform="rotate(-6 42 42)">
          <Path
            d="M20 16a3 3 0 0 1 3-3h38a3 3 0 0 1 3 3v55l-5.5-4-5.5 4-5.5-4-5.5 4-5.5-4-5.5 4-5.5-4-5.5 4z"
            fill={paper}
          />
          <Path d="M28 22h28M28 29h16" stroke={ink} strokeWidth={2.5} strokeLinecap="round" />
          {BALLS.map(({ x, y }, index) => (
            <Circle
              key={`${x} ${y}`}
              cx={x}
              cy={y}
              r={4}
              stroke={ink}
              strokeWidth={1.5}
              fill={index % 3 === 0 ? ink : paper}
            />
          ))}
        </G>
      </Svg>
    </View>
  );
}
