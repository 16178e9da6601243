import { useEffect } from 'react';
import { onErase, useCapabilities } from '@/data';
import { showToast } from '@/ui';
import { photoStore } from './photos/photo-store';
import { restoreScans } from './queue/actions';
import { runQueue } from './queue/runner';
import { useText } from './strings';

onErase(async () => {
  for (const id of await photoStore.ids()) await photoStore.remove(id);
});

export function ScannerShell(): null {
  // The queue needs to know whether the server offers a second reading.
  useCapabilities();
  useEffect(() => {
    restoreScans().catch(() => showToast(useText.now('restoreFailed')));
    return runQueue();
  }, []);
  return null;
}
