import type { FieldRef } from '@lotto/core';
import { useWording } from '@/tickets';
import { useEditing } from './editing';
import type { Place } from './marks';
import { useText } from './strings';

const WHEN_MISSING = {
  gameCode: 'chooseGame',
  firstDrawDate: 'chooseDate',
  lines: 'noLines',
  grandNumbers: 'chooseGrandNumber',
} as const;

/** The message for a control's first error. A line's row names `field`, as it holds two. */
export function useError(place: Place, field?: FieldRef['field']): string | undefined {
  const t = useText();
  const words = useWording();
  const error = useEditing().errors.find((each) => each.place === place && (!field || each.field === field));
  if (!error) return undefined;
  return error.code === 'missing' && error.field in WHEN_MISSING
    ? t(WHEN_MISSING[error.field as keyof typeof WHEN_MISSING])
    : words.problem(error);
}
