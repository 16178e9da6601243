import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

let source = (): number => Date.now();

/** Epoch milliseconds. The app reads the time only here, so that a test can set it. */
export function now(): number {
  return source();
}

export function setClock(clock: () => number): void {
  source = clock;
}

/** The time, renewed at each interval and when the app returns to the front. */
export function useNow(intervalMs = 60_000): number {
  const [time, setTime] = useState(now);
  useEffect(() => {
    const tick = (): void => setTime(now());
    const timer = setInterval(tick, intervalMs);
    const returning = AppState.addEventListener('change', tick);
    return () => {
      clearInterval(timer);
      returning.remove();
    };
  }, [intervalMs]);
  return time;
}
