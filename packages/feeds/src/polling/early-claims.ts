import { areResultsDue, type Draw, type JackpotNotice } from '@lotto/core';

const LISTS = ['maxmillions', 'maxplus', 'bonusDraws', 'extraSets', 'guaranteedNumbers'] as const;

/**
 * On draw night an operator posts in stages, so an empty or short list may only mean "not yet", and a
 * draw that looked complete would call winning tickets losers. Until the prize table is out or the results
 * are due, such a list is believed only if it matches what was announced.
 */
export function withoutEarlyClaims(draw: Draw, notice: JackpotNotice | undefined, now: Date): Draw {
  if (draw.prizes || areResultsDue(draw.date, now)) return draw;
  const announced: Partial<Record<(typeof LISTS)[number], number>> = {
    maxmillions: notice?.maxmillionsCount,
    maxplus: notice?.maxplusCount,
  };
  const believed = { ...draw };
  const isShort = (list: (typeof LISTS)[number]): boolean =>
    (draw[list]?.length ?? Infinity) < (announced[list] ?? 1);
  for (const list of LISTS) if (isShort(list)) delete believed[list];

  // BCLC's labels rest on its list being whole, so one short group puts both in doubt.
  if (!isShort('maxmillions') && !isShort('maxplus')) return believed;
  const { maxmillions: _, maxplus: __, ...rest } = believed;
  const sets = [draw.maxmillions, draw.maxplus, draw.unlabelledSets].flatMap((list) => list ?? []);
  return sets.length > 0 ? { ...rest, unlabelledSets: sets } : rest;
}
