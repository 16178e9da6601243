import { type Day, type Draw, eraOf, type PublishedSidePrize } from '@lotto/core';

export type MaxSets = Pick<Draw, 'maxmillions' | 'maxplus' | 'unlabelledSets'>;

/** There is a MAXPLUS set for each million of the jackpot, which starts at 10. Maxmillions begin at 50. */
const FEWEST_MAXPLUS = 10;
export const MAXMILLIONS_FROM_MILLIONS = 50;

export function hasMaxplus(date: Day): boolean {
  return eraOf('LMAX', date).setDraws.some(({ name }) => name === 'maxplus');
}

/** For a source that is not known to say which sets are which, or whether it lists them all. */
export function unlabelledMaxSets(date: Day, sets: number[][]): MaxSets {
  if (sets.length === 0) return {};
  return hasMaxplus(date) ? { unlabelledSets: sets } : { maxmillions: sets };
}

function comesBefore(set: number[], other: number[]): boolean {
  const index = set.findIndex((number, at) => number !== other[at]);
  return (set[index] ?? 0) < (other[index] ?? 0);
}

/**
 * BCLC lists the Maxmillions and then the MAXPLUS sets with no label, each group in ascending order.
 * They are labelled only where the order falls back once and the counts fit the rules.
 */
export function splitByOrder(date: Day, sets: number[][]): MaxSets {
  if (!hasMaxplus(date)) return { maxmillions: sets };
  const falls = sets.flatMap((set, index) => (comesBefore(set, sets[index - 1] ?? []) ? [index] : []));
  const [fall] = falls;
  if (fall === undefined && sets.length >= FEWEST_MAXPLUS && sets.length < MAXMILLIONS_FROM_MILLIONS) {
    return { maxmillions: [], maxplus: sets };
  }
  if (fall !== undefined && falls.length === 1 && sets.length - fall >= MAXMILLIONS_FROM_MILLIONS) {
    return { maxmillions: sets.slice(0, fall), maxplus: sets.slice(fall) };
  }
  return unlabelledMaxSets(date, sets);
}

/** Labels sets by what each paid in all. A kind of which none is seen stays unknown. */
export function splitByPrize(date: Day, sets: (PublishedSidePrize & { numbers: number[] })[]): MaxSets {
  const worth = (dollars: number): number[][] =>
    sets
      .filter(({ amount = 0, winners }) => Math.round(amount * (winners || 1)) === dollars)
      .map(({ numbers }) => numbers);
  const [maxmillions, maxplus] = [worth(1_000_000), worth(100_000)];
  const isSettled = maxplus.length > 0 && maxmillions.length + maxplus.length === sets.length;
  if (isSettled) return { maxplus, maxmillions: maxmillions.length > 0 ? maxmillions : undefined };
  return unlabelledMaxSets(
    date,
    sets.map(({ numbers }) => numbers),
  );
}
