import { useCallback, useEffect, useState } from 'react';
import { atoms } from '@/data';
import { createHinter, type FrameHint } from './camera/frame-hints';
import { findJob } from './queue/job-store';
import { lastScanAtom } from './queue/runner';

const REFUSAL_SHOWN_MS = 6000;

/** What to tell the player: a fresh refusal, or else what the frames show. */
export function useHint(): { hint: FrameHint | 'notATicket'; onFrame: (samples: number[]) => void } {
  const [hinter] = useState(createHinter);
  const [frameHint, setFrameHint] = useState<FrameHint>('ready');
  const [refused, setRefused] = useState(false);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const stop = atoms.sub(lastScanAtom, () => {
      if (findJob(atoms.get(lastScanAtom)?.jobId ?? '')?.state !== 'notATicket') return;
      setRefused(true);
      clearTimeout(timer);
      timer = setTimeout(() => setRefused(false), REFUSAL_SHOWN_MS);
    });
    return () => {
      stop();
      clearTimeout(timer);
    };
  }, []);
  const onFrame = useCallback((samples: number[]) => setFrameHint(hinter(samples)), [hinter]);
  return { hint: refused ? 'notATicket' : frameHint, onFrame };
}
