import Joi from 'joi';
import { FormatError } from './findings.ts';

export const count = Joi.number().integer().min(0);
export const amount = Joi.number().min(0);
export const balls = Joi.array().items(count).max(20);

/** Feeds write an absent value as null or as an empty string. */
export function optional<S extends Joi.AnySchema>(schema: S): S {
  return schema.empty(Joi.valid(null, '')) as S;
}

export function listOf(item: Joi.Schema): Joi.ArraySchema {
  return optional(Joi.array().items(item).max(1000));
}

/** Numbers written as text are converted, and fields that the schema does not name are kept. */
export function shaped<T>(schema: Joi.Schema<T>, json: unknown): T {
  const { value, error } = schema.validate(json ?? null, { allowUnknown: true });
  if (error) throw new FormatError(`unexpected content (${error.message.slice(0, 120)})`);
  return value;
}

export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new FormatError('this is not whole, valid JSON; it may have been cut off');
  }
}
