import * as Haptics from 'expo-haptics';
import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import { type ReactElement, useCallback, useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { preferences } from '@/data';
import { announce, Column, Icon, Row, space, Text, ThemeProvider, Touchable, useTheme } from '@/ui';
import { Viewfinder } from './camera/viewfinder';
import type { CameraHandle, CameraState } from './camera/viewfinder-type';
import { LastScan } from './last-scan';
import { NoCamera } from './no-camera';
import { ScannerControls } from './scanner-controls';
import { scanPhoto, scanSample } from './sources';
import { useText } from './strings';
import { useHint } from './use-hint';
import { GuideFrame, HintPill } from './viewfinder-overlay';

function Scanner(): ReactElement {
  const t = useText();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const camera = useRef<CameraHandle>(null);
  const [{ state, hasTorch }, setCamera] = useState<{ state: CameraState; hasTorch?: boolean }>({
    state: 'starting',
  });
  const [torch, setTorch] = useState(false);
  const { hint, onFrame } = useHint();
  const onState = useCallback((state: CameraState, hasTorch?: boolean) => setCamera({ state, hasTorch }), []);

  const shoot = (): void => {
    if (!camera.current) return;
    void scanPhoto(camera.current.capture());
    Haptics.impactAsync().catch(() => {});
    announce(t('captured'));
  };

  const isBlind = state === 'denied' || state === 'unavailable';
  const shownHint = state === 'starting' && hint === 'ready' ? 'starting' : hint;
  return (
    <View style={{ flex: 1, paddingTop: insets.top, backgroundColor: colors.ground }}>
      <StatusBar style="light" />
      <Row justify="space-between" style={{ minHeight: 60, paddingLeft: space.lg, paddingRight: space.sm }}>
        <Text variant="title" level={1}>
          {t('title')}
        </Text>
        {hasTorch && (
          <Touchable
            role="switch"
            label={t('torch')}
            aria-checked={torch}
            onPress={() => setTorch(!torch)}
            style={{ alignItems: 'center', justifyContent: 'center' }}
          >
            <Icon icon={torch ? Flashlight : FlashlightOff} size={24} />
          </Touchable>
        )}
      </Row>
      <View style={{ flex: 1 }}>
        <Viewfinder ref={camera} torch={torch} onState={onState} onFrame={onFrame} />
        <Column grow gap="md" style={{ padding: space.md, pointerEvents: 'box-none' }}>
          {(!isBlind || hint === 'notATicket') && <HintPill hint={shownHint} />}
          {isBlind ? (
            <NoCamera reason={state}>
              <LastScan />
            </NoCamera>
          ) : (
            <>
              <GuideFrame hint={shownHint} />
              <ScrollView style={{ flexGrow: 0, maxHeight: '50%' }}>
                <LastScan />
              </ScrollView>
            </>
          )}
        </Column>
      </View>
      <ScannerControls onShutter={state === 'live' ? shoot : undefined} />
    </View>
  );
}

/** Always dark, like any camera, and running only while it is in view. */
export function ScannerScreen(): ReactElement | null {
  const { sample } = useLocalSearchParams<{ sample?: string }>();
  const highContrast = preferences.highContrast.use();
  useEffect(() => {
    if (!sample) return;
    router.setParams({ sample: undefined });
    void scanSample();
  }, [sample]);
  if (!useIsFocused()) return null;
  return (
    <ThemeProvider appearance="dark" highContrast={highContrast}>
      <Scanner />
    </ThemeProvider>
  );
}
