import { useAtomValue } from 'jotai';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { AppState, Keyboard, View } from 'react-native';
import { atoms } from '@/data';
import { guard } from './guard';
import { confirmOwner, lockedAtom, lockOnLeaving, lockSetting } from './lock';
import { LockScreen } from './lock-screen';

/** Locks on leaving and asks on return. The prompt itself makes the app `inactive`, which is not leaving. */
function watchAppState(): () => void {
  let askOnReturn = true;
  const onChange = (state: string): void => {
    if (state === 'background' && lockOnLeaving()) {
      askOnReturn = true;
      Keyboard.dismiss();
    }
    if (state !== 'active' || !askOnReturn) return;
    askOnReturn = false;
    if (atoms.get(lockedAtom)) void confirmOwner();
  };
  onChange(AppState.currentState);
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

export function LockGate({ children }: { children: ReactNode }): ReactElement {
  const enabled = lockSetting.use();
  const locked = useAtomValue(lockedAtom);
  // Nothing is drawn before the first unlock. Later the screens stay mounted, keeping what was typed.
  const [opened, setOpened] = useState(!locked);
  if (!locked && !opened) setOpened(true);

  useEffect(() => {
    if (!guard || !enabled) return;
    const stopWatching = watchAppState();
    void guard.hideInSwitcher(true);
    return () => {
      stopWatching();
      void guard?.hideInSwitcher(false);
    };
  }, [enabled]);

  return (
    <>
      <View aria-hidden={locked} style={{ flex: 1, opacity: locked ? 0 : 1 }}>
        {opened && children}
      </View>
      {locked && <LockScreen />}
    </>
  );
}
