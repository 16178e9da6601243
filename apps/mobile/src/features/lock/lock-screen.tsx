import { useAtomValue } from 'jotai';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactElement } from 'react';
import { BackHandler, Modal, Platform, ScrollView, StyleSheet } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { Button, EmptyState, space, useTheme } from '@/ui';
import { confirmOwner, methodAtom } from './lock';
import { useLockText } from './strings';

/** Covers the whole window, open sheets included. */
export function LockScreen(): ReactElement {
  const t = useLockText();
  const { colors } = useTheme();
  const method = useAtomValue(methodAtom);
  const cover = (
    <ScrollView
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.ground }]}
      contentContainerStyle={{ flexGrow: 1, justifyContent: 'center', padding: space.xl }}
    >
      <EmptyState icon={LockKeyhole} title={t('locked')} message={t('lockedDetail')}>
        <Button label={t(method === 'passcode' ? 'usePasscode' : 'unlock')} onPress={confirmOwner} />
      </EmptyState>
    </ScrollView>
  );
  // iOS shows no second Modal while a sheet is open.
  if (Platform.OS === 'ios')
    return <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{cover}</FullWindowOverlay>;
  return (
    <Modal statusBarTranslucent navigationBarTranslucent onRequestClose={BackHandler.exitApp}>
      {cover}
    </Modal>
  );
}
