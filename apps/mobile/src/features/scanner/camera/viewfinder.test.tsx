import { act, render } from '@testing-library/react-native';
import { createRef } from 'react';
import { createHinter, GRID } from './frame-hints';
import { Viewfinder } from './viewfinder';

const mockCamera = {};
jest.mock('react-native-vision-camera', () => ({
  Camera: (props) => {
    mockCamera.props = props;
    return null;
  },
  useCameraDevice: () => mockCamera.device,
  useCameraPermission: () => mockCamera.permission,
  usePhotoOutput: () => ({ capturePhotoToFile: async () => ({ filePath: '/tmp/1.jpg' }) }),
  useFrameOutput: ({ onFrame }) => {
    mockCamera.onFrame = onFrame;
    return {};
  },
}));

function mount(permission, torch = false) {
  Object.assign(mockCamera, { permission, device: { hasTorch: true }, props: undefined });
  const props = { ref: createRef(), torch, onState: jest.fn(), onFrame: jest.fn() };
  render(<Viewfinder {...props} />);
  return props;
}

test('a refused permission is reported, and the camera stays off', async () => {
  const { onState } = mount({ canRequestPermission: true, requestPermission: async () => false });
  await act(async () => {});
  expect(onState).toHaveBeenLastCalledWith('denied');
  expect(mockCamera.props).toBeUndefined();
});

test('it lights the torch, captures to a file and samples padded frames', async () => {
  const { ref, onState, onFrame } = mount({ hasPermission: true }, true);
  mockCamera.props.onStarted();
  expect(onState).toHaveBeenLastCalledWith('live', true);
  expect(mockCamera.props.torchMode).toBe('on');
  expect(await ref.current.capture()).toBe('file:///tmp/1.jpg');

  const pixels = new Uint8Array(128 * 96).map((_, at) => (at % 128 < 100 ? 200 : 0));
  const plane = { width: 100, height: 96, bytesPerRow: 128, getPixelBuffer: () => pixels.buffer };
  const frame = { getPlanes: () => [plane], dispose: jest.fn() };
  await act(async () => {
    mockCamera.onFrame(frame);
    mockCamera.onFrame(frame);
  });
  expect(onFrame).toHaveBeenCalledWith(Array(GRID * GRID).fill(200));
  expect(frame.dispose).toHaveBeenCalledTimes(2);
});

test('hints follow light and motion, and ignore a single odd frame or a change of exposure', () => {
  const frame = (paper, offset = 0) =>
    Array.from({ length: GRID * GRID }, (_, at) => ((at + offset) % GRID < 12 ? paper : paper / 3));
  const hints = (...frames) => frames.map(createHinter()).at(-1);
  expect(hints(frame(30), frame(30))).toBe('tooDark');
  expect(hints(frame(200), frame(200), frame(30))).toBe('ready');
  expect(hints(frame(200), frame(200, 4), frame(200, 8))).toBe('holdSteady');
  expect(hints(frame(150), frame(180), frame(210))).toBe('ready');
});
