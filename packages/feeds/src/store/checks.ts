import { type GameCode, type JackpotNotice, validateDraw } from '@lotto/core';
import { noticeSchema } from '@lotto/core/draw-feed';
import type { StoredDraw } from '../reconcile/index.ts';

/** When it was imported tells which of two copies is the later, where instances share a database. */
export type Imported<T> = T & { importedAt?: string };

export function checkDraw(json: unknown, gameCode: GameCode): Imported<StoredDraw> {
  const { draw, errors } = validateDraw(json);
  if (!draw) throw new Error(`${errors.map((error) => error.message).join('; ')}.`);
  if (draw.gameCode !== gameCode) throw new Error(`This file is for ${gameCode}, not ${draw.gameCode}.`);
  const { provenance, importedAt } = json as Imported<StoredDraw>;
  return { ...draw, ...(provenance && { provenance }), ...(importedAt && { importedAt }) };
}

export function checkNotice(json: unknown): Imported<JackpotNotice> {
  const { value, error } = noticeSchema.required().validate(json);
  if (error) throw new Error(`${error.message}.`);
  const { importedAt } = json as Imported<JackpotNotice>;
  return { ...value, ...(importedAt && { importedAt }) };
}

export function withoutStamp<T extends object>({ importedAt: _, ...facts }: Imported<T>): T {
  return facts as T;
}
