import { eraOf, type NumberTier } from '../games/index.ts';
import { numberTiers, UNCONFIRMED } from '../games/tiers.ts';
import type { Day } from '../model/index.ts';
import {
  DATE_LENGTH,
  DOUBTFUL_TIER,
  encodeTiers,
  type HistoryIndex,
  PARTIAL,
  ZERO,
} from './history-index.ts';

/** One bit for each draw, newest first, so that 32 draws are compared in one step. */
export type DrawBits = Int32Array;

export interface TierColumn extends Omit<NumberTier, 'prize'> {
  /** The draws in which it paid, and those in which it may have. */
  paid: DrawBits;
  doubtful: DrawBits;
}

export interface Columns {
  dates: Day[];
  words: number;
  /** By number: the draws that had it as a main number, and as the bonus. */
  main: DrawBits[];
  bonus: DrawBits[];
  /** Every tier of every era, best first. */
  tiers: TierColumn[];
  partialDraws: number;
}

function setBit(bits: DrawBits | undefined, place: number): void {
  if (bits) bits[place >> 5] = (bits[place >> 5] ?? 0) | (1 << (place & 31));
}

/** `drawsByTable` holds, for each list of tier keys, the draws that used it. */
function tierColumns(drawsByTable: Map<string, DrawBits>, words: number): TierColumn[] {
  const drawsWith = (entry: string): DrawBits => {
    const bits = new Int32Array(words);
    for (const [table, draws] of drawsByTable) {
      if (!table.split(' ').includes(entry)) continue;
      for (let word = 0; word < words; word++) bits[word] = (bits[word] ?? 0) | (draws[word] ?? 0);
    }
    return bits;
  };
  const keys = [...drawsByTable.keys()].flatMap((table) => table.replaceAll(DOUBTFUL_TIER, '').split(' '));
  return numberTiers(Object.fromEntries(keys.map((key) => [key, UNCONFIRMED]))).map(
    ({ key, matches, needsBonus }) => ({
      key,
      matches,
      needsBonus,
      paid: drawsWith(key),
      doubtful: drawsWith(key + DOUBTFUL_TIER),
    }),
  );
}

export function toColumns({ gameCode, draws }: HistoryIndex): Columns {
  const words = Math.ceil(draws.length / 32);
  let era = eraOf(gameCode);
  let eraTable = encodeTiers(era);
  const byNumber = (): DrawBits[] => Array.from({ length: era.max + 1 }, () => new Int32Array(words));
  const [main, bonus] = [byNumber(), byNumber()];
  const bonusAt = DATE_LENGTH + era.pick;
  const drawsByTable = new Map<string, DrawBits>();
  let partialDraws = 0;

  const dates = draws.map((row, place) => {
    const date = row.slice(0, DATE_LENGTH);
    if (date < era.from) {
      era = eraOf(gameCode, date);
      eraTable = encodeTiers(era);
    }
    for (let at = DATE_LENGTH; at < bonusAt; at++) setBit(main[row.charCodeAt(at) - ZERO], place);
    setBit(bonus[row.charCodeAt(bonusAt) - ZERO], place);
    if (row[bonusAt + 1] === PARTIAL) partialDraws++;
    const table = row.slice(bonusAt + 2) || eraTable;
    if (!drawsByTable.has(table)) drawsByTable.set(table, new Int32Array(words));
    setBit(drawsByTable.get(table), place);
    return date;
  });
  return { dates, words, main, bonus, tiers: tierColumns(drawsByTable, words), partialDraws };
}
