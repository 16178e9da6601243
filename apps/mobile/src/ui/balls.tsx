import type { MainGameCode } from '@lotto/core';
import type { ReactElement } from 'react';
import { Text as NativeText, View } from 'react-native';
import { useCommonText } from '@/i18n';
import { Row } from './layout';
import { Text } from './text';
import { useTheme } from './theme/theme';
import { fonts, radius } from './theme/tokens';

const DIAMETERS = { sm: 28, md: 33, lg: 40 } as const;
const MAX_BALL_SCALE = 1.6;

/** `drawn` is a winning number; `matched` and `bonusMatched` are a player's numbers that came up. */
export type BallLook = 'plain' | 'drawn' | 'bonus' | 'matched' | 'bonusMatched';

interface BallProps {
  value: number | string;
  look?: BallLook;
  game?: MainGameCode;
  size?: keyof typeof DIAMETERS;
}

/** Shape carries the meaning as well as colour: a bonus is squared, and a match is ticked. */
export function Ball({ value, look = 'plain', game, size = 'md' }: BallProps): ReactElement {
  const { colors, textScale } = useTheme();
  const diameter = Math.round(DIAMETERS[size] * Math.min(textScale, MAX_BALL_SCALE));
  const accent = game ? colors.games[game] : colors.primary;
  const ticked = look === 'matched' || look === 'bonusMatched';
  const squared = look === 'bonus' || look === 'bonusMatched';
  const filled = ticked || look === 'drawn';
  const ink = look === 'plain' ? colors.text : accent;
  const tick = diameter * 0.42;
  return (
    <View
      style={{
        width: diameter,
        height: diameter,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: squared ? diameter / 4 : radius.round,
        borderWidth: 1.5,
        borderColor: look === 'plain' ? colors.line : accent,
        backgroundColor: filled ? accent : colors.surface,
      }}
    >
      <NativeText
        allowFontScaling={false}
        style={{
          fontFamily: fonts.semibold,
          fontSize: diameter * 0.46,
          fontVariant: ['tabular-nums'],
          color: filled ? colors.onFill : ink,
        }}
      >
        {value}
      </NativeText>
      {ticked && (
        <View
          style={{
            position: 'absolute',
            top: -4,
            right: -4,
            width: tick,
            height: tick,
            alignItems: 'center',
            justifyContent: 'center',
            borderRadius: radius.round,
            backgroundColor: colors.text,
            borderWidth: 1,
            borderColor: colors.surface,
          }}
        >
          <View
            style={{
              width: tick * 0.28,
              height: tick * 0.48,
              marginTop: -1,
              borderRightWidth: 1.5,
              borderBottomWidth: 1.5,
              borderColor: colors.surface,
              transform: [{ rotate: '45deg' }],
            }}
          />
        </View>
      )}
    </View>
  );
}

interface BallRowProps extends Pick<BallProps, 'game' | 'size'> {
  numbers: readonly number[];
  /** These are a draw's winning numbers. */
  drawn?: boolean;
  /** Those of `numbers` that came up. */
  matched?: readonly number[];
  /** The one of `numbers` that is the draw's bonus. */
  matchedBonus?: number;
  /** A ball set apart: a draw's bonus, or for Daily Grand the Grand Number. */
  extra?: number;
  extraMatched?: boolean;
}

/** A line of numbers, which a screen reader says as one phrase. */
export function BallRow({
  numbers,
  drawn,
  matched,
  matchedBonus,
  extra,
  extraMatched,
  game,
  size,
}: BallRowProps): ReactElement {
  const t = useCommonText();
  const lookOf = (number: number): BallLook => {
    if (matched?.includes(number)) return 'matched';
    if (number === matchedBonus) return 'bonusMatched';
    return drawn ? 'drawn' : 'plain';
  };
  const balls = numbers.map((number, position) => ({ number, position, look: lookOf(number) }));
  const spoken = balls.map(({ number, look }) =>
    look === 'matched' || look === 'bonusMatched' ? t(look, { number }) : String(number),
  );
  if (extra !== undefined) {
    const name = t(game === 'DGRAND' ? 'grandNumber' : 'bonus', { number: extra });
    spoken.push(extraMatched ? t('matched', { number: name }) : name);
  }
  return (
    <Row
      wrap
      gap="xs"
      accessible
      role="img"
      aria-label={t('numbers', { numbers: spoken.join(', ') })}
      style={{ flexShrink: 1 }}
    >
      {balls.map(({ number, position, look }) => (
        <Ball key={position} value={number} look={look} game={game} size={size} />
      ))}
      {extra !== undefined && (
        <Row gap="xxs">
          <Text variant="label" tone="muted">
            +
          </Text>
          <Ball value={extra} look={extraMatched ? 'bonusMatched' : 'bonus'} game={game} size={size} />
        </Row>
      )}
    </Row>
  );
}
