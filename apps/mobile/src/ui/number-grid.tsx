import type { MainGameCode } from '@lotto/core';
import { type ReactElement, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Text } from './text';
import { useTheme } from './theme/theme';
import { COLUMN_WIDTH, radius, space, TOUCH_TARGET } from './theme/tokens';
import { Touchable } from './touchable';

interface NumberGridProps {
  label: string;
  /** Offers 1 to `max`. */
  max: number;
  value: readonly number[];
  /** Gets the picked numbers in rising order. The caller judges how many is right. */
  onChange: (numbers: number[]) => void;
  game?: MainGameCode;
}

export function NumberGrid({ label, max, value, onChange, game }: NumberGridProps): ReactElement {
  const { colors, textScale } = useTheme();
  const likelyWidth = Math.min(useWindowDimensions().width, COLUMN_WIDTH) - 2 * space.lg;
  const [width, setWidth] = useState(likelyWidth);
  const columns = Math.max(1, Math.floor(width / (TOUCH_TARGET * Math.max(1, textScale * 0.7))));
  const cell = Math.floor(width / columns);
  const accent = game ? colors.games[game] : colors.primary;
  const toggle = (number: number): void =>
    onChange(
      value.includes(number)
        ? value.filter((other) => other !== number)
        : [...value, number].sort((a, b) => a - b),
    );
  return (
    <View
      role="group"
      aria-label={label}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || likelyWidth)}
      style={{ flexDirection: 'row', flexWrap: 'wrap' }}
    >
      {Array.from({ length: max }, (_, position) => position + 1).map((number) => {
        const picked = value.includes(number);
        return (
          <Touchable
            key={number}
            role="checkbox"
            label={String(number)}
            aria-checked={picked}
            onPress={() => toggle(number)}
            style={{ width: cell, height: cell, padding: space.xxs }}
          >
            <View
              style={{
                flex: 1,
                alignItems: 'center',
                justifyContent: 'center',
                borderRadius: radius.round,
                borderWidth: 1,
                borderColor: picked ? accent : colors.line,
                backgroundColor: picked ? accent : colors.surface,
              }}
            >
              <Text variant={picked ? 'strong' : 'body'} tone={picked ? 'onFill' : 'text'}>
                {number}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
