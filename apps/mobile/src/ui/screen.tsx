import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, type ScrollViewProps, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCommonText } from '@/i18n';
import { IconButton } from './button';
import { Column, Row } from './layout';
import { Text } from './text';
import { useTheme } from './theme/theme';
import { space } from './theme/tokens';

/** Goes back, or to Home when the screen was opened by a link or notification. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

interface ScreenProps {
  title: string;
  subtitle?: string;
  /** A screen above the tabs. It gets a back button, which calls this if it is a function. */
  back?: boolean | (() => void);
  /** Icon buttons opposite the title. */
  actions?: ReactNode;
  /** Stays in view below the content and above the keyboard. */
  footer?: ReactNode;
  /** False when the child is a list that scrolls itself; it then brings its own margins. */
  scroll?: boolean;
  refreshControl?: ScrollViewProps['refreshControl'];
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

export function Screen({
  title,
  subtitle,
  back,
  actions,
  footer,
  scroll = true,
  refreshControl,
  scrollRef,
  children,
}: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const t = useCommonText();
  // Under a tab screen, the tab bar clears the home bar.
  const bottomInset = back ? insets.bottom : 0;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={{ flex: 1, backgroundColor: colors.ground, paddingTop: insets.top }}
    >
      <Row
        gap="xs"
        style={{
          minHeight: 60,
          paddingVertical: space.xs,
          paddingLeft: back ? space.xs : space.lg,
          paddingRight: space.sm,
        }}
      >
        {back ? (
          <IconButton icon={ChevronLeft} label={t('back')} onPress={back === true ? goBack : back} />
        ) : null}
        <View style={{ flex: 1 }}>
          <Text variant={back ? 'heading' : 'title'} level={1}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" tone="muted">
              {subtitle}
            </Text>
          ) : null}
        </View>
        {actions}
      </Row>
      {scroll ? (
        <ScrollView
          ref={scrollRef}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={{
            gap: space.lg,
            padding: space.lg,
            paddingTop: space.xs,
            paddingBottom: space.xxl + (footer ? 0 : bottomInset),
          }}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={{ flex: 1 }}>{children}</View>
      )}
      {footer ? (
        <Column
          style={{
            padding: space.md,
            paddingHorizontal: space.lg,
            paddingBottom: space.md + bottomInset,
            backgroundColor: colors.surface,
            borderTopWidth: 1,
            borderTopColor: colors.line,
          }}
        >
          {footer}
        </Column>
      ) : null}
    </KeyboardAvoidingView>
  );
}
