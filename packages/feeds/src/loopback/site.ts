import type { Day, Draw, GameCode, JackpotNotice, MainGameCode, PublishedPrize } from '@lotto/core';

/** What one stand-in operator has posted. */
export interface Board {
  draw(gameCode: GameCode, date: Day): Draw | undefined;
  /** Newest first. */
  draws(gameCode: GameCode): Draw[];
  notice(gameCode: MainGameCode): JackpotNotice | undefined;
  today: Day;
}

/** A body, or a bare HTTP status. */
export type Answer = string | Uint8Array | number;

export type Site = (url: URL, board: Board) => Answer;

export function gameWithKey(
  keys: Partial<Record<MainGameCode, string>>,
  key: unknown,
): MainGameCode | undefined {
  return Object.entries(keys).find(([, known]) => known === key)?.[0] as MainGameCode | undefined;
}

export function money(dollars: number): string {
  return dollars.toLocaleString('en-US', { style: 'currency', currency: 'USD' });
}

export function prizeWords({ freePlay, shareText, amount }: PublishedPrize): string {
  return freePlay ? 'FREE PLAY' : (shareText ?? (amount ? money(amount) : 'NOT WON'));
}

export function dateWords(day: Day, style: 'medium' | 'full'): string {
  return new Date(day).toLocaleDateString('en-US', { dateStyle: style, timeZone: 'UTC' });
}

/** `5+B` as one operator words it: `of` goes before the count drawn, and `bonus` after. */
export function tierWords(tierKey: string, drawn: number, of: string, bonus: string): string {
  return /^\d/.test(tierKey) ? `${tierKey[0]}${of}${drawn}${tierKey.length > 1 ? bonus : ''}` : tierKey;
}

export function setsWithPrizes({ maxmillions = [], maxplus = [] }: Draw): [set: number[], dollars: number][] {
  return [
    ...maxmillions.map((set): [number[], number] => [set, 1_000_000]),
    ...maxplus.map((set): [number[], number] => [set, 100_000]),
  ];
}
