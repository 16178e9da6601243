import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useOnline } from '@/data';
import { onDrawsChanged } from './device-draws';
import { startPolling } from './polling';
import { DRAW_QUERIES } from './use-draw-query';

/** Keeps the device's draws current, and the screens in step with them. */
export function DrawsShell(): null {
  const queries = useQueryClient();
  const online = useOnline();

  useEffect(() => {
    return onDrawsChanged(async () => {
      // A first load that is still running would otherwise be kept, with what it read before the change.
      await queries.cancelQueries({ queryKey: [DRAW_QUERIES] });
      await queries.invalidateQueries({ queryKey: [DRAW_QUERIES] });
    });
  }, [queries]);

  useEffect(() => {
    if (!online) return;
    void queries.refetchQueries({
      queryKey: [DRAW_QUERIES],
      predicate: ({ state }) => state.status === 'error',
    });
  }, [queries, online]);

  useEffect(startPolling, []);

  return null;
}
