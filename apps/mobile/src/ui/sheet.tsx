import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCommonText } from '@/i18n';
import { IconButton } from './button';
import { Column, Row } from './layout';
import { Text } from './text';
import { useTheme } from './theme/theme';
import { COLUMN_WIDTH, radius, space } from './theme/tokens';

interface SheetProps {
  title: string;
  open: boolean;
  onClose: () => void;
  footer?: ReactNode;
  children: ReactNode;
}

/** A modal panel at the bottom of the screen. */
export function Sheet({ title, open, onClose, footer, children }: SheetProps): ReactElement | null {
  const { colors, reducedMotion } = useTheme();
  const insets = useSafeAreaInsets();
  const t = useCommonText();
  if (!open) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      aria-label={title}
      animationType={reducedMotion ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={{
          flex: 1,
          justifyContent: 'flex-end',
          alignItems: 'center',
          paddingTop: insets.top + space.xl,
        }}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
        />
        <View
          style={{
            width: '100%',
            maxWidth: COLUMN_WIDTH,
            flexShrink: 1,
            backgroundColor: colors.ground,
            borderTopLeftRadius: radius.lg,
            borderTopRightRadius: radius.lg,
            borderWidth: 1,
            borderBottomWidth: 0,
            borderColor: colors.line,
            paddingBottom: insets.bottom,
          }}
        >
          <Row justify="space-between" style={{ padding: space.sm, paddingLeft: space.lg }}>
            <Text variant="heading" level={2}>
              {title}
            </Text>
            <IconButton icon={X} label={t('close')} onPress={onClose} />
          </Row>
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ gap: space.lg, padding: space.lg, paddingTop: 0 }}
          >
            {children}
          </ScrollView>
          {footer ? <Column style={{ padding: space.lg, paddingTop: space.sm }}>{footer}</Column> : null}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
