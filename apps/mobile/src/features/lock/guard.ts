import * as LocalAuthentication from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';
import type { Answer, Guard } from './guard-types';

const ANSWERS: Partial<Record<LocalAuthentication.LocalAuthenticationError, Answer>> = {
  authentication_failed: 'failed',
  user_cancel: 'cancelled',
  app_cancel: 'cancelled',
  system_cancel: 'cancelled',
  timeout: 'cancelled',
};

export const guard: Guard | undefined = {
  isSetUp: async () =>
    (await LocalAuthentication.getEnrolledLevelAsync()) !== LocalAuthentication.SecurityLevel.NONE,

  async ask(method, words) {
    const result = await LocalAuthentication.authenticateAsync({
      promptMessage: words.prompt,
      cancelLabel: words.cancel,
      fallbackLabel: words.usePasscode,
      disableDeviceFallback: method === 'biometrics',
    });
    return result.success ? 'passed' : (ANSWERS[result.error] ?? 'usePasscode');
  },

  // The system takes its picture before JavaScript could cover the screen. On Android the only way
  // to blank it blocks screenshots too.
  hideInSwitcher(hidden) {
    if (Platform.OS === 'ios') {
      return hidden
        ? ScreenCapture.enableAppSwitcherProtectionAsync(1)
        : ScreenCapture.disableAppSwitcherProtectionAsync();
    }
    return hidden ? ScreenCapture.preventScreenCaptureAsync() : ScreenCapture.allowScreenCaptureAsync();
  },
};
