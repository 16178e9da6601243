import { router } from 'expo-router';
import CameraOff from 'lucide-react-native/icons/camera-off';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Button, EmptyState } from '@/ui';
import { openCameraSettings } from './camera/viewfinder';
import { scanFromLibrary } from './sources';
import { useText } from './strings';

export function NoCamera({
  reason,
  children,
}: {
  reason: 'denied' | 'unavailable';
  children: ReactNode;
}): ReactElement {
  const t = useText();
  const openSettings = reason === 'denied' ? openCameraSettings : undefined;
  return (
    <ScrollView contentContainerStyle={{ flexGrow: 1, justifyContent: 'center' }}>
      <EmptyState
        icon={CameraOff}
        title={t(`${reason}Title`)}
        message={t(reason === 'denied' && !openSettings ? 'deniedInBrowser' : reason)}
      >
        {openSettings && <Button label={t('openSettings')} onPress={openSettings} />}
        <Button
          variant={openSettings ? 'secondary' : 'primary'}
          label={t('choosePhoto')}
          onPress={scanFromLibrary}
        />
        <Button variant="quiet" label={t('typeInstead')} onPress={() => router.push('/editor')} />
      </EmptyState>
      {children}
    </ScrollView>
  );
}
