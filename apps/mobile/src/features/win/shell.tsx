import { useAtom } from 'jotai';
import { type ReactElement, useEffect } from 'react';
import { celebrationAtom } from './celebrate';
import { watchCorrections } from './correction-toasts';
import { WinOverlay } from './win-overlay';

export function WinShell(): ReactElement | null {
  const [celebration, setCelebration] = useAtom(celebrationAtom);
  useEffect(watchCorrections, []);
  return celebration ? <WinOverlay {...celebration} onClose={() => setCelebration(undefined)} /> : null;
}
