import type { Draw, MainGameCode } from '@lotto/core';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useCommonText } from '@/i18n';
import { BallRow, COLUMN_WIDTH } from '@/ui';

type Size = 'sm' | 'md' | 'lg';

/** A ball with the gap after it, and what the screen's margins, a card's padding and the "+" take. */
const BALL_PITCH = { lg: 44, md: 37 };
const TAKEN_WIDTH = 74;

interface WinningNumbersProps {
  game: MainGameCode;
  draw: Draw;
  largest?: Size;
}

/** The largest balls that keep a draw and its bonus on one line of a card. */
export function WinningNumbers({ game, draw, largest = 'md' }: WinningNumbersProps): ReactElement {
  const { numbers = [], bonus } = draw;
  const room = (Math.min(useWindowDimensions().width, COLUMN_WIDTH) - TAKEN_WIDTH) / (numbers.length + 1);
  const allowed = { lg: ['lg', 'md'], md: ['md'], sm: [] } as const;
  const size = allowed[largest].find((candidate) => BALL_PITCH[candidate] <= room) ?? 'sm';
  return <BallRow drawn game={game} numbers={numbers} extra={bonus} size={size} />;
}

/** For the label of a button that shows a draw, since a screen reader does not look inside one. */
export function useSpokenDraw(): (draw: Draw) => string {
  const common = useCommonText();
  return ({ gameCode, numbers = [], bonus }) => {
    const extra =
      bonus === undefined ? [] : [common(gameCode === 'DGRAND' ? 'grandNumber' : 'bonus', { number: bonus })];
    return common('numbers', { numbers: [...numbers, ...extra].join(', ') });
  };
}
