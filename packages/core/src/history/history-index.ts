import { drawTiers } from '../check/prize-table.ts';
import { bestTier, eraOf, type MainEra } from '../games/index.ts';
import type { Day, Draw, MainGameCode, PublishedPrize } from '../model/index.ts';
import { oneTo } from '../tickets/index.ts';
import { missingDrawParts } from '../validation/index.ts';

export const SET_PARTS = ['maxmillions', 'extraSets', 'bonusDraws', 'unlabelledSets', 'maxplus'] as const;
export type SetPart = (typeof SET_PARTS)[number];

/** All that a search needs of one game's draws, as plain JSON with one character for each number. */
export interface HistoryIndex {
  gameCode: MainGameCode;
  /** Newest first: date, numbers, bonus, a mark for a partial draw, then tiers if its table changed them. */
  draws: string[];
  /** Side-draw sets in text order, for binary search: numbers, place in `SET_PARTS`, date. */
  sets: string[];
}

export const DATE_LENGTH = 10;
export const PARTIAL = '?';
export const DOUBTFUL_TIER = '?';
/** The character code of the number 0, which stands for a bonus that is not known. */
export const ZERO = 48;

export function encodeNumbers(numbers: number[]): string {
  return String.fromCharCode(...numbers.map((number) => ZERO + number).sort((a, b) => a - b));
}

export function encodeTiers(era: MainEra, published?: PublishedPrize[]): string {
  const { tiers, open } = drawTiers(era, published);
  const keys = tiers.map(({ key, prize }) => (prize.kind === 'doubtful' ? key + DOUBTFUL_TIER : key));
  const unlisted = open
    ? oneTo(era.pick)
        .map((count) => count - 1)
        .filter((matches) => !bestTier(tiers, matches, false))
    : [];
  return [...keys, ...unlisted.map((matches) => matches + DOUBTFUL_TIER)].join(' ');
}

function encodeDraw(gameCode: MainGameCode, draw: Draw): string {
  const era = eraOf(gameCode, draw.date);
  const ownTiers = draw.prizes && encodeTiers(era, draw.prizes);
  // Raffle numbers are issued, not chosen, so a search loses nothing without them.
  const isPartial = missingDrawParts(draw).some(
    (part) => part !== 'goldBallNumber' && part !== 'guaranteedNumbers',
  );
  return [
    draw.date,
    encodeNumbers(draw.numbers ?? []),
    encodeNumbers([draw.bonus ?? 0]),
    isPartial ? PARTIAL : '.',
    ownTiers && ownTiers !== encodeTiers(era) ? ownTiers : '',
  ].join('');
}

function encodeSets(draw: Draw): string[] {
  return SET_PARTS.flatMap((part, place) =>
    (draw[part] ?? []).map((set) => `${encodeNumbers(set)}${place}${draw.date}`),
  );
}

const sorted = (gameCode: MainGameCode, draws: string[], sets: string[]): HistoryIndex => ({
  gameCode,
  draws: draws.sort((a, b) => (a < b ? 1 : -1)),
  sets: sets.sort(),
});

/** Draws that are disputed or have no numbers yet are left out, and so count as missing. */
export function buildHistoryIndex(gameCode: MainGameCode, draws: Draw[]): HistoryIndex {
  const usable = draws.filter((draw) => draw.gameCode === gameCode && draw.numbers?.length && !draw.disputed);
  return sorted(
    gameCode,
    usable.map((draw) => encodeDraw(gameCode, draw)),
    usable.flatMap(encodeSets),
  );
}

/** The index with later draws added, and corrected ones replaced. */
export function updateHistoryIndex(index: HistoryIndex, newer: Draw[]): HistoryIndex {
  const { gameCode } = index;
  const replaced = new Set<Day>(newer.filter((draw) => draw.gameCode === gameCode).map((draw) => draw.date));
  if (replaced.size === 0) return index;
  const added = buildHistoryIndex(gameCode, newer);
  return sorted(
    gameCode,
    added.draws.concat(index.draws.filter((row) => !replaced.has(row.slice(0, DATE_LENGTH)))),
    added.sets.concat(index.sets.filter((row) => !replaced.has(row.slice(-DATE_LENGTH)))),
  );
}
