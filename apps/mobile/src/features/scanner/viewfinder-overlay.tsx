import * as Haptics from 'expo-haptics';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import { announce, Icon, Row, radius, space, Text, useTheme } from '@/ui';
import type { FrameHint } from './camera/frame-hints';
import { useText } from './strings';

export type Hint = FrameHint | 'starting' | 'notATicket';

const isWarning = (hint: Hint): boolean => hint !== 'ready' && hint !== 'starting';

/** Shown, spoken and felt. */
export function HintPill({ hint }: { hint: Hint }): ReactElement {
  const t = useText();
  const { colors } = useTheme();
  useEffect(() => {
    if (hint !== 'starting') announce(t(hint));
    if (isWarning(hint)) Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning).catch(() => {});
  }, [hint, t]);
  const warns = isWarning(hint);
  return (
    <Row
      style={{
        alignSelf: 'center',
        maxWidth: '100%',
        paddingHorizontal: space.md,
        paddingVertical: space.sm,
        borderRadius: radius.lg,
        backgroundColor: warns ? colors.warning : colors.surface,
      }}
    >
      {warns && <Icon icon={TriangleAlert} size={16} tone="onFill" />}
      <Text variant="label" tone={warns ? 'onFill' : 'text'} center>
        {t(hint)}
      </Text>
    </Row>
  );
}

const CORNERS = [
  { top: 0, left: 0, transform: [{ rotate: '0deg' }] },
  { top: 0, right: 0, transform: [{ rotate: '90deg' }] },
  { bottom: 0, right: 0, transform: [{ rotate: '180deg' }] },
  { bottom: 0, left: 0, transform: [{ rotate: '270deg' }] },
];

export function GuideFrame({ hint }: { hint: Hint }): ReactElement {
  const { colors } = useTheme();
  const bracket = {
    width: 36,
    height: 36,
    borderTopWidth: 4,
    borderLeftWidth: 4,
    borderTopLeftRadius: radius.lg,
    borderColor: isWarning(hint) ? colors.warning : colors.text,
  };
  return (
    <View style={{ flex: 1, marginHorizontal: space.md, overflow: 'hidden', pointerEvents: 'none' }}>
      {CORNERS.map((corner) => (
        <View key={corner.transform[0]?.rotate} style={[{ position: 'absolute' }, bracket, corner]} />
      ))}
    </View>
  );
}
