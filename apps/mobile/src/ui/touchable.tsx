import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { TOUCH_TARGET } from './theme/tokens';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** What a screen reader says. It must contain the visible text; null has the contents read instead. */
  label: string | null;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The base of everything that can be tapped: labelled, thumb-sized, and visibly pressed. */
export function Touchable({
  label,
  role = 'button',
  style,
  disabled,
  onPress,
  ...rest
}: TouchableProps): ReactElement {
  // react-native-web presses only buttons with the space bar; check boxes and radios expect it too.
  const onKeyDown = (event: { key: string; preventDefault(): void }): void => {
    if (event.key !== ' ' || role === 'button' || disabled) return;
    event.preventDefault();
    onPress();
  };
  return (
    <Pressable
      role={role}
      aria-label={label ?? undefined}
      disabled={disabled}
      onPress={() => onPress()}
      {...{ onKeyDown }}
      style={({ pressed }) => [
        { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
        style,
        pressed && { opacity: 0.65 },
        disabled && { opacity: 0.45 },
      ]}
      {...rest}
    />
  );
}
