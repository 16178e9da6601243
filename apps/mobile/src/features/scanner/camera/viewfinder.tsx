import { type ReactElement, useEffect, useImperativeHandle } from 'react';
import { Linking, StyleSheet } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import {
  Camera,
  useCameraDevice,
  useCameraPermission,
  useFrameOutput,
  usePhotoOutput,
} from 'react-native-vision-camera';
import { scheduleOnRN } from 'react-native-worklets';
import { GRID, SAMPLE_INTERVAL_MS } from './frame-hints';
import type { ViewfinderProps } from './viewfinder-type';

export const openCameraSettings: (() => void) | undefined = () => void Linking.openSettings();

export function Viewfinder({ ref, torch, onState, onFrame }: ViewfinderProps): ReactElement | null {
  const { hasPermission, canRequestPermission, requestPermission } = useCameraPermission();
  const device = useCameraDevice('back');
  const photoOutput = usePhotoOutput({ containerFormat: 'jpeg', qualityPrioritization: 'balanced' });
  const sampledAt = useSharedValue(0);
  const frameOutput = useFrameOutput({
    pixelFormat: 'yuv',
    onFrame: (frame) => {
      'worklet';
      try {
        if (Date.now() - sampledAt.value < SAMPLE_INTERVAL_MS) return;
        sampledAt.value = Date.now();
        // The first plane of a YUV frame is its brightness.
        const plane = frame.getPlanes()[0];
        if (!plane) return;
        const pixels = new Uint8Array(plane.getPixelBuffer());
        const samples: number[] = [];
        for (let cell = 0; cell < GRID * GRID; cell++) {
          const x = Math.floor((((cell % GRID) + 0.5) * plane.width) / GRID);
          const y = Math.floor(((Math.floor(cell / GRID) + 0.5) * plane.height) / GRID);
          samples.push(pixels[y * plane.bytesPerRow + x] ?? 0);
        }
        scheduleOnRN(onFrame, samples);
      } finally {
        frame.dispose();
      }
    },
  });

  useImperativeHandle(ref, () => ({
    capture: async () =>
      `file://${(await photoOutput.capturePhotoToFile({ flashMode: 'off' }, {})).filePath}`,
  }));

  useEffect(() => {
    if (hasPermission) onState(device ? 'starting' : 'unavailable');
    else if (canRequestPermission) void requestPermission().then((granted) => granted || onState('denied'));
    else onState('denied');
  }, [hasPermission, canRequestPermission, requestPermission, device, onState]);

  if (!hasPermission || !device) return null;
  return (
    <Camera
      isActive
      device={device}
      outputs={[photoOutput, frameOutput]}
      torchMode={device.hasTorch ? (torch ? 'on' : 'off') : undefined}
      enableNativeTapToFocusGesture
      onStarted={() => onState('live', device.hasTorch)}
      onError={() => onState('unavailable')}
      style={StyleSheet.absoluteFill}
    />
  );
}
