import { useState } from 'react';

const BROWSER_DEFAULT_PX = 16;

/** Follows the browser's font size setting, which react-native-web ignores. */
export function useSystemTextScale(): number {
  const [scale] = useState(
    () => Number.parseFloat(getComputedStyle(document.documentElement).fontSize) / BROWSER_DEFAULT_PX,
  );
  return scale;
}
