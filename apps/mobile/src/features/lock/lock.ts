import Joi from 'joi';
import { atom } from 'jotai';
import { atoms, defineDeviceSetting } from '@/data';
import { useCommonText } from '@/i18n';
import { guard } from './guard';
import type { Answer, Method } from './guard-types';
import { useLockText } from './strings';

const FAILURES_BEFORE_PASSCODE = 3;

export const lockSetting = defineDeviceSetting('biometricLock', Joi.boolean(), false);

const confirmedAtom = atom(false);
const failuresAtom = atom(0);
const askingAtom = atom(false);

export const lockedAtom = atom((get) => guard !== undefined && get(lockSetting.atom) && !get(confirmedAtom));
export const methodAtom = atom(
  (get): Method => (get(failuresAtom) < FAILURES_BEFORE_PASSCODE ? 'biometrics' : 'passcode'),
);

async function ask(method: Method): Promise<Answer> {
  // Removing the screen lock takes the passcode, and must not shut its owner out of their tickets.
  if (!guard || !(await guard.isSetUp())) return 'passed';
  const { now: t } = useLockText;
  return guard.ask(method, {
    prompt: t('prompt'),
    usePasscode: t('usePasscode'),
    cancel: useCommonText.now('cancel'),
  });
}

async function askWithFallback(): Promise<boolean> {
  const method = atoms.get(methodAtom);
  const answer = await ask(method).catch((): Answer => 'usePasscode');
  if (answer === 'passed') return true;
  // A cancel counts: Android's prompt stays up through failed tries, and reports only that.
  atoms.set(failuresAtom, (failures) => (answer === 'usePasscode' ? FAILURES_BEFORE_PASSCODE : failures + 1));
  return answer !== 'cancelled' && method !== atoms.get(methodAtom) && askWithFallback();
}

/** Asks the player to prove who they are, and unlocks if they do. */
export async function confirmOwner(): Promise<boolean> {
  if (atoms.get(askingAtom)) return false;
  atoms.set(askingAtom, true);
  const passed = await askWithFallback();
  atoms.set(askingAtom, false);
  if (passed) {
    atoms.set(confirmedAtom, true);
    atoms.set(failuresAtom, 0);
  }
  return passed;
}

/** Locks, unless the app left the screen only because Android's passcode page covers it. */
export function lockOnLeaving(): boolean {
  if (atoms.get(askingAtom)) return false;
  atoms.set(confirmedAtom, false);
  return true;
}
