import { addDays, drawInstant, easternDay } from '@lotto/core';
import { AppState } from 'react-native';
import { atoms, isOnline, now, onlineAtom } from '@/data';
import { type DrawFeed, feedAtom, refreshDraws } from './feed';

const DRAW_NIGHT_POLL_MS = 10_000;
const QUIET_POLL_MS = 60_000;
const FIRST_RETRY_MS = 3000;
/** Numbers, side draws and prize tables arrive over these hours. */
const DRAW_NIGHT_MS = 5 * 3_600_000;
/** Spreads out devices that all woke at the draw. */
const JITTER = 0.2;

function isDrawNight(time: number): boolean {
  const today = easternDay(new Date(time));
  return [addDays(today, -1), today].some((day) => {
    const sinceDraw = time - drawInstant(day).getTime();
    return sinceDraw >= -QUIET_POLL_MS && sinceDraw < DRAW_NIGHT_MS;
  });
}

export function pollDelay(time: number, feed: Pick<DrawFeed, 'failures' | 'retryAfterMs'>): number {
  if (feed.failures === 0) return isDrawNight(time) ? DRAW_NIGHT_POLL_MS : QUIET_POLL_MS;
  return Math.max(Math.min(FIRST_RETRY_MS * 2 ** (feed.failures - 1), QUIET_POLL_MS), feed.retryAfterMs ?? 0);
}

/** Polls while the app is in front, and at once when it returns or reconnects. Returns the way to stop. */
export function startPolling(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let stopped = false;

  async function poll(): Promise<void> {
    clearTimeout(timer);
    await refreshDraws();
    clearTimeout(timer);
    if (stopped || AppState.currentState === 'background') return;
    timer = setTimeout(poll, pollDelay(now(), atoms.get(feedAtom)) * (1 + JITTER * Math.random()));
  }

  void poll();
  const returning = AppState.addEventListener('change', (state) => state === 'active' && poll());
  const stopWatchingNetwork = atoms.sub(onlineAtom, () => isOnline() && poll());
  return () => {
    stopped = true;
    clearTimeout(timer);
    returning.remove();
    stopWatchingNetwork();
  };
}
