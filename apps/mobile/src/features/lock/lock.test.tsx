import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { authenticateAsync } from 'expo-local-authentication';
import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { AppState, Platform, Text } from 'react-native';
import { openTestData } from '../../../test/data';
import { lockOnLeaving, lockSetting } from './lock';
import { LockGate } from './lock-gate';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0 },
  getEnrolledLevelAsync: async () => 3,
  authenticateAsync: jest.fn(),
}));
jest.mock('expo-screen-capture', () => ({
  enableAppSwitcherProtectionAsync: jest.fn(),
  disableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
  allowScreenCaptureAsync: jest.fn(),
}));

const PASSED = { success: true };
const FAILED = { success: false, error: 'authentication_failed' };
const goTo = (state) => act(async () => AppState.addEventListener.mock.calls.at(-1)[1](state));
const passcodeAllowed = () => authenticateAsync.mock.calls.map(([options]) => !options.disableDeviceFallback);

async function launch(...answers) {
  await openTestData();
  await lockSetting.set(true);
  lockOnLeaving();
  authenticateAsync.mockReset();
  for (const answer of answers) authenticateAsync.mockResolvedValueOnce(answer);
  render(
    <LockGate>
      <Text>My tickets</Text>
    </LockGate>,
  );
  await goTo('active');
}

test('the app is locked at launch, and asks for the passcode after three failures', async () => {
  await launch(FAILED, FAILED, FAILED, PASSED);
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Unlock' })));
  expect(screen.queryByText('My tickets', { includeHiddenElements: true })).toBeNull();
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Unlock' })));
  expect(passcodeAllowed()).toEqual([false, false, false, true]);
  expect(screen.getByText('My tickets')).toBeTruthy();
});

test('it locks again on leaving, and is hidden in the app switcher', async () => {
  await launch(PASSED, { success: false, error: 'lockout' }, PASSED);
  await goTo('inactive');
  expect(screen.getByText('My tickets')).toBeTruthy();
  await goTo('background');
  expect(screen.queryByText('My tickets')).toBeNull();
  await goTo('active');
  expect(passcodeAllowed()).toEqual([false, false, true]);
  expect(screen.getByText('My tickets')).toBeTruthy();
  expect(
    Platform.OS === 'ios' ? enableAppSwitcherProtectionAsync : preventScreenCaptureAsync,
  ).toHaveBeenCalled();
});
