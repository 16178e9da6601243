import Joi from 'joi';
import { idSchema } from '../envelope.ts';
import type { Kind } from './kind.ts';

/** One record for each key, so that edits to different preferences never collide. */
export interface PreferenceBody {
  key: string;
  /** Checked by whoever defines the key. */
  value: unknown;
}

export const preference: Kind<PreferenceBody> = {
  schema: Joi.object<PreferenceBody>({ key: idSchema.required(), value: Joi.any().required() }),
  keyOf: ({ key }) => key,
};
