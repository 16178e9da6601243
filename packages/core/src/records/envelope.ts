import Joi from 'joi';

/** Raise it when a body gains a field, so that the server keeps that field when an older build writes. */
export const SCHEMA_VERSION = 1;

export const MAX_BODY_CHARACTERS = 65_536;

/** One version of one synced record. `kind` is open, since a newer build may know more kinds. */
export interface SyncRecord {
  kind: string;
  id: string;
  /** Epoch milliseconds. It picks the winner and is never a pull cursor. */
  stamp: number;
  /** The device that wrote this version. */
  device: string;
  deleted: boolean;
  schemaVersion: number;
  /** Null once deleted. */
  body: object | null;
}

export const idSchema = Joi.string()
  .max(128)
  .pattern(/^[\w.:~-]+$/);

/** Epoch milliseconds within the range of `Date`. */
export const momentSchema = Joi.number().integer().min(0).max(8.64e15);

export const daySchema = Joi.string().pattern(/^\d{4}-\d{2}-\d{2}$/);

/** Wide enough for a misread number. Whether a line obeys its game is for the rules to say. */
export const numbersSchema = Joi.array().items(Joi.number().integer().min(0)).max(100);

export const envelopeSchema = Joi.object<SyncRecord>({
  kind: idSchema.required(),
  id: idSchema.required(),
  stamp: momentSchema.required(),
  device: idSchema.required(),
  deleted: Joi.boolean().required(),
  schemaVersion: Joi.number().integer().min(1).max(10_000).required(),
  body: Joi.object().unknown().allow(null).required(),
});

/** A deleted id is never used again, so a restored record takes the next one in line. */
export function successorId(id: string): string {
  const [, base = id, generation = '0'] = /^(.*)~(\d{1,9})$/.exec(id) ?? [];
  return `${base}~${Number(generation) + 1}`;
}

export type RecordKey = Pick<SyncRecord, 'kind' | 'id'>;

export function keyText({ kind, id }: RecordKey): string {
  return `${kind}/${id}`;
}
