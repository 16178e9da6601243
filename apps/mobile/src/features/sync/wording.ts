import { currentFormat } from '@/i18n';
import { useText } from './strings';

const NAMED_KINDS = ['ticket', 'favourite', 'aiSession'] as const;

export function counted(count: number): { count: number; number: string } {
  return { count, number: currentFormat().number(count) };
}

/** `12 tickets, 1 favourite`. Empty when there are none of the kinds that a player knows by name. */
export function describeCounts(counts: Partial<Record<string, number>>): string {
  return NAMED_KINDS.flatMap((kind) => (counts[kind] ? useText.now(kind, counted(counts[kind])) : [])).join(
    ', ',
  );
}
