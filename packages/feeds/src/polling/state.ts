import type { Day, MainGameCode } from '@lotto/core';

/** One kind of request to an operator. Each fails and backs off by itself. Times are ISO instants. */
export interface Lane {
  failures?: number;
  retryAt?: string;
  lastSuccessAt?: string;
  lastError?: { at: string; message: string };
}

export interface GameState extends Lane {
  /** When each recent draw was last asked for. */
  askedAt: Record<Day, string>;
  /** The span of older days that has been gone through. It grows at both ends. */
  swept?: { from: Day; to: Day };
  history: Lane;
}

/** All that the importer remembers of one operator. It is plain JSON, saved after each round. */
export interface SourceState {
  games: Partial<Record<MainGameCode, GameState>>;
  jackpots: Lane;
  downloads: Record<string, Lane>;
  /** Set when the operator refuses or asks for a wait, and holds for every request to it. */
  pausedUntil?: string;
}

export function newSourceState(): SourceState {
  return { games: {}, jackpots: {}, downloads: {} };
}
