import type { Format, useCommonText } from '@/i18n';
import type { useText } from './strings';

/** One language's words and formats. */
export interface Voice {
  t: ReturnType<typeof useText>;
  common: ReturnType<typeof useCommonText>;
  format: Format;
}

export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
