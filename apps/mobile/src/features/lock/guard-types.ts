export type Method = 'biometrics' | 'passcode';

/** `usePasscode` means that trying biometrics again cannot help. */
export type Answer = 'passed' | 'failed' | 'cancelled' | 'usePasscode';

/** The device's own check of its owner. */
export interface Guard {
  /** False when the device has no screen lock. */
  isSetUp(): Promise<boolean>;
  ask(method: Method, words: { prompt: string; cancel: string; usePasscode: string }): Promise<Answer>;
  hideInSwitcher(hidden: boolean): Promise<void>;
}
