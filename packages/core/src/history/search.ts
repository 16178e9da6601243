import { eraOf } from '../games/index.ts';
import type { Day, MainGameCode } from '../model/index.ts';
import { type Columns, type DrawBits, toColumns } from './columns.ts';
import { coverageOf, type HistoryCoverage } from './coverage.ts';
import { DATE_LENGTH, encodeNumbers, type HistoryIndex, SET_PARTS, type SetPart } from './history-index.ts';

export interface HistoryWin {
  date: Day;
  /** A key of the game's table, or for a side draw the same as `part`. */
  tierKey: string;
  part: 'main' | SetPart;
}

export interface TierSummary extends Omit<HistoryWin, 'date'> {
  count: number;
  latest: Day;
}

export interface HistoryResult {
  /** Best tier first, and newest first within a tier. */
  wins: HistoryWin[];
  byTier: TierSummary[];
  /** Draws where the line made a match that is not known to pay or not to. */
  doubtfulDraws: number;
}

export interface History {
  gameCode: MainGameCode;
  coverage: HistoryCoverage;
  /** Takes a line that is valid today. Without a Grand Number, Daily Grand tiers that need one never match. */
  search: (numbers: number[], grandNumber?: number) => HistoryResult;
}

/** For every draw at once: the count of matches as three binary digits, and whether the bonus matched. */
interface Tally {
  ones: DrawBits;
  twos: DrawBits;
  fours: DrawBits;
  bonus: DrawBits;
  /** Draws not yet given to a better tier. */
  open: DrawBits;
}

function fillTally(
  { ones, twos, fours, bonus, open }: Tally,
  columns: Columns,
  numbers: number[],
  bonusNumbers: number[],
): void {
  for (const bits of [ones, twos, fours, bonus]) bits.fill(0);
  open.fill(-1);
  for (const number of numbers) {
    const drawn = columns.main[number] ?? [];
    for (let word = 0; word < drawn.length; word++) {
      const one = ones[word] ?? 0;
      const two = twos[word] ?? 0;
      const added = drawn[word] ?? 0;
      ones[word] = one ^ added;
      twos[word] = two ^ (one & added);
      fours[word] = (fours[word] ?? 0) | (two & one & added);
    }
  }
  for (const number of bonusNumbers) {
    const drawn = columns.bonus[number] ?? [];
    for (let word = 0; word < drawn.length; word++) bonus[word] = (bonus[word] ?? 0) | (drawn[word] ?? 0);
  }
}

function collectTier(
  { ones, twos, fours, bonus, open }: Tally,
  tier: Columns['tiers'][number],
  dates: Day[],
  result: HistoryResult,
): void {
  const { key: tierKey, matches, paid, doubtful } = tier;
  // All ones where the count's binary digit is 0, so that `^` leaves a 1 wherever the digit agrees.
  const flipOnes = (matches & 1) - 1;
  const flipTwos = ((matches >> 1) & 1) - 1;
  const flipFours = (matches >> 2) - 1;
  const ignoreBonus = tier.needsBonus ? 0 : -1;
  for (let word = 0; word < open.length; word++) {
    const met =
      ((ones[word] ?? 0) ^ flipOnes) &
      ((twos[word] ?? 0) ^ flipTwos) &
      ((fours[word] ?? 0) ^ flipFours) &
      ((bonus[word] ?? 0) | ignoreBonus) &
      (open[word] ?? 0);
    if (met === 0) continue;
    const won = met & (paid[word] ?? 0);
    const unsure = met & (doubtful[word] ?? 0);
    open[word] = (open[word] ?? 0) & ~(won | unsure);
    for (let rest = unsure; rest !== 0; rest &= rest - 1) result.doubtfulDraws++;
    for (let rest = won; rest !== 0; rest &= rest - 1) {
      result.wins.push({
        date: dates[word * 32 + 31 - Math.clz32(rest & -rest)] ?? '',
        tierKey,
        part: 'main',
      });
    }
  }
}

/** The sets that are exactly this line, in the order of `SET_PARTS` and newest first. */
function sideWins(sets: string[], numbers: number[]): HistoryWin[] {
  const line = encodeNumbers(numbers);
  let [low, high] = [0, sets.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((sets[middle] ?? '') < line) low = middle + 1;
    else high = middle;
  }
  while (sets[high]?.startsWith(line)) high++;
  if (high === low) return [];
  const rows = sets.slice(low, high).reverse();
  return SET_PARTS.flatMap((part, place) =>
    rows
      .filter((row) => row[line.length] === String(place))
      .map((row) => ({ date: row.slice(-DATE_LENGTH), tierKey: part, part })),
  );
}

function summariseByTier(wins: HistoryWin[]): TierSummary[] {
  const summaries: TierSummary[] = [];
  let current: TierSummary | undefined;
  for (const { date, tierKey, part } of wins) {
    if (current?.tierKey !== tierKey) {
      current = { tierKey, part, count: 0, latest: date };
      summaries.push(current);
    }
    current.count++;
  }
  return summaries;
}

export function openHistory(index: HistoryIndex): History {
  const { gameCode } = index;
  const { pick, grandMax } = eraOf(gameCode);
  const columns = toColumns(index);
  const bits = (): DrawBits => new Int32Array(columns.words);
  const tally: Tally = { ones: bits(), twos: bits(), fours: bits(), bonus: bits(), open: bits() };
  const fullTiers = columns.tiers.filter(({ matches }) => matches === pick);
  const lowerTiers = columns.tiers.filter(({ matches }) => matches < pick);

  const search = (numbers: number[], grandNumber?: number): HistoryResult => {
    const result: HistoryResult = { wins: [], byTier: [], doubtfulDraws: 0 };
    const grandNumbers = grandNumber ? [grandNumber] : [];
    fillTally(tally, columns, numbers, grandMax ? grandNumbers : numbers);
    for (const tier of fullTiers) collectTier(tally, tier, columns.dates, result);
    result.wins.push(...sideWins(index.sets, numbers));
    for (const tier of lowerTiers) collectTier(tally, tier, columns.dates, result);
    result.byTier = summariseByTier(result.wins);
    return result;
  };
  return { gameCode, coverage: coverageOf(gameCode, columns.dates, columns.partialDraws), search };
}
