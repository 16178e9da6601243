import { atom, createStore, useAtom } from 'jotai';
import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Row } from './layout';
import { Text } from './text';
import { useTheme } from './theme/theme';
import { radius, space } from './theme/tokens';
import { Touchable } from './touchable';

interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

const SHOWN_MS = 4000;
const SHOWN_WITH_ACTION_MS = 10_000;
const ABOVE_TAB_BAR = 96;

const store = createStore();
const toastAtom = atom<Toast | undefined>(undefined);

/** A passing message, such as "Ticket deleted" with Undo. */
export function showToast(message: string, action?: Toast['action']): void {
  store.set(toastAtom, { message, action });
  AccessibilityInfo.announceForAccessibility(message);
}

export function ToastHost(): ReactElement {
  const [toast, setToast] = useAtom(toastAtom, { store });
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(undefined), toast.action ? SHOWN_WITH_ACTION_MS : SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast, setToast]);
  const act = (): void => {
    setToast(undefined);
    toast?.action?.onPress();
  };
  return (
    <View
      role="status"
      style={{
        position: 'absolute',
        left: space.lg,
        right: space.lg,
        bottom: insets.bottom + ABOVE_TAB_BAR,
        pointerEvents: toast?.action ? 'auto' : 'none',
      }}
    >
      {toast && (
        <Row
          wrap
          justify="space-between"
          style={{
            minHeight: 48,
            paddingHorizontal: space.lg,
            borderRadius: radius.md,
            backgroundColor: colors.text,
          }}
        >
          <Text tone="onFill" style={{ paddingVertical: space.md }}>
            {toast.message}
          </Text>
          {toast.action && (
            <Touchable label={toast.action.label} onPress={act} style={{ justifyContent: 'center' }}>
              <Text variant="strong" tone="onFill" style={{ textDecorationLine: 'underline' }}>
                {toast.action.label}
              </Text>
            </Touchable>
          )}
        </Row>
      )}
    </View>
  );
}
