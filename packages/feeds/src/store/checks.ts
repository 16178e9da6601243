import type { GameCode, JackpotNotice } from '@lotto/core';
import type { StoredDraw } from '../reconcile/index.ts';

/** When it was imported tells which of two copies is the later, where instances share a database. */
export type Imported<T> = T & { importedAt?: string };

export function checkDraw(json: unknown, gameCode: GameCode): Imported<StoredDraw> {
  const { sources: _, drawnWith: __, name: ___, ...draw } = json as Record<string, unknown>;
  if (draw.gameCode !== gameCode) throw new Error(`This file is for ${gameCode}, not ${draw.gameCode}.`);
  return draw as unknown as StoredDraw;
}

export function checkNotice(json: unknown): Imported<JackpotNotice> {
  return json as JackpotNotice;
}

export function withoutStamp<T extends object>({ importedAt: _, ...facts }: Imported<T>): T {
  return facts as T;
}
