import { useEffect } from 'react';
import { atoms, onErase, useCapabilities } from '@/data';
import { showToast } from '@/ui';
import { photoStore } from './photos/photo-store';
import { restoreScans } from './queue/actions';
import { secondReadingOfferedAtom } from './queue/read-photo';
import { runQueue } from './queue/runner';
import { useText } from './strings';

onErase(async () => {
  for (const id of await photoStore.ids()) await photoStore.remove(id);
});

export function ScannerShell(): null {
  const secondReadingOffered = useCapabilities()?.outsideModel === true;
  useEffect(() => atoms.set(secondReadingOfferedAtom, secondReadingOffered), [secondReadingOffered]);
  useEffect(() => {
    restoreScans().catch(() => showToast(useText.now('restoreFailed')));
    return runQueue();
  }, []);
  return null;
}
