import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { TextTone } from './text';
import { useTheme } from './theme/theme';

/** Import each from `lucide-react-native/icons/NAME`: the package's index would bundle them all. */
export type IconSource = LucideIcon;

interface IconProps {
  icon: IconSource;
  size?: number;
  tone?: TextTone;
  color?: string;
}

/** Always decorative: the text or control beside it carries the meaning. */
export function Icon({ icon: Glyph, size = 20, tone = 'text', color }: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={size} color={color ?? colors[tone]} strokeWidth={1.9} />
    </View>
  );
}
