import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { View } from 'react-native';
import Swipeable, {
  type SwipeableMethods,
  SwipeDirection,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import type { Action } from './action-menu';
import { Icon } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { useTheme } from './theme/theme';
import { radius, space } from './theme/tokens';
import { Touchable } from './touchable';

const ACTION_WIDTH = 84;

function ActionTile({ action, onPress }: { action: Action; onPress: () => void }): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      label={action.label}
      onPress={onPress}
      style={{
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: space.xs,
        borderRadius: radius.md,
        backgroundColor: action.danger ? colors.danger : colors.primary,
      }}
    >
      <Icon icon={action.icon} tone="onFill" />
      <Text variant="label" tone="onFill" center>
        {action.label}
      </Text>
    </Touchable>
  );
}

interface SwipeRowProps {
  /** Runs when the row is swiped right. */
  swipeRight: Action;
  /** Revealed when the row is swiped left. */
  swipeLeft: readonly Action[];
  /** Should hold an ActionMenu with the same actions, for players who cannot swipe. */
  children: ReactNode;
}

export function SwipeRow({ swipeRight, swipeLeft, children }: SwipeRowProps): ReactElement {
  const row = useRef<SwipeableMethods>(null);
  // Tiles exist only during a swipe, so that lists stay light and hidden buttons take no focus.
  const [swiping, setSwiping] = useState(false);
  const tileWidth = ACTION_WIDTH * Math.min(useTheme().textScale, 1.5);
  const run = (action: Action): void => {
    row.current?.close();
    action.onPress();
  };
  const tiles = (actions: readonly Action[]): ReactElement => (
    <Row gap="xs" align="stretch" style={{ width: tileWidth * actions.length, paddingHorizontal: space.xs }}>
      {swiping &&
        actions.map((action) => (
          <ActionTile key={action.label} action={action} onPress={() => run(action)} />
        ))}
    </Row>
  );
  return (
    <Swipeable
      ref={row}
      overshootLeft={false}
      overshootRight={false}
      renderLeftActions={() => tiles([swipeRight])}
      renderRightActions={() => tiles(swipeLeft)}
      onSwipeableOpenStartDrag={() => setSwiping(true)}
      onSwipeableWillOpen={(direction) => direction === SwipeDirection.RIGHT && run(swipeRight)}
      onSwipeableClose={() => setSwiping(false)}
    >
      <View style={{ pointerEvents: swiping ? 'box-only' : 'auto' }}>{children}</View>
    </Swipeable>
  );
}
