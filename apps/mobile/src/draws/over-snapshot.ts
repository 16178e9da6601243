import type { Draw } from '@lotto/core';

function contradicts(bundled: Draw, served: Draw): boolean {
  return (['numbers', 'bonus', 'digits'] as const).some(
    (field) => field in bundled && field in served && String(bundled[field]) !== String(served[field]),
  );
}

/**
 * The server has the last word. Where it gives the same numbers but knows less, as one that is still
 * backfilling does, the snapshot's side draws and prize table stay.
 */
export function overSnapshot(bundled: Draw | undefined, served: Draw): Draw {
  if (!bundled) return served;
  if (!served.numbers?.length && !served.digits) return { ...served, ...bundled };
  if (contradicts(bundled, served)) return served;
  const { disputed: _, unlabelledSets, ...facts } = bundled;
  const keepsUnlabelled = unlabelledSets && !(served.maxmillions && served.maxplus);
  return { ...facts, ...(keepsUnlabelled && { unlabelledSets }), ...served };
}
