import { createPrivateKey } from 'node:crypto';
import Joi from 'joi';
import { DEFAULT_DATA_DIR, DEFAULT_WEB_DIR } from './paths.ts';

export type Environment = Readonly<Record<string, string | undefined>>;

export interface Settings {
  PORT: number;
  HOST: string;
  DATA_DIR: string;
  DRAWS_DIR?: string;
  WEB_DIR: string;
  DATABASE_URL?: string;
  DATABASE_POOL_SIZE: number;
  OFFLINE: boolean;
  LOG_LEVEL: string;
}

/** An on/off setting, off unless set. */
export const flag = Joi.boolean().truthy('1', 'yes', 'on').falsy('0', 'no', 'off').default(false);

export function splitList(list: string | undefined): string[] {
  return list?.split(/[\s,]+/).filter(Boolean) ?? [];
}

/** A private key in PEM form. Many hosts can only store its line breaks as `\n`. */
export const privateKey = Joi.string().custom((text: string) => {
  const pem = text.replaceAll('\\n', '\n');
  createPrivateKey(pem);
  return pem;
});

const SETTINGS = Joi.object<Settings>({
  PORT: Joi.number().port().default(3000),
  HOST: Joi.string().hostname().default('127.0.0.1'),
  DATA_DIR: Joi.string().default(DEFAULT_DATA_DIR),
  DRAWS_DIR: Joi.string(),
  WEB_DIR: Joi.string().default(DEFAULT_WEB_DIR),
  DATABASE_URL: Joi.string().pattern(/^postgres(ql)?:\/\//, 'postgres://user:password@host/database'),
  DATABASE_POOL_SIZE: Joi.number().integer().min(2).default(10),
  OFFLINE: flag,
  LOG_LEVEL: Joi.string().lowercase().valid('silent', 'error', 'warn', 'info', 'debug').default('info'),
});

// joi's own wording repeats the value, which may be a secret.
const MESSAGES = {
  'any.custom': '{{#label}} could not be read',
  'object.and': '{{#missingWithLabels}} must be set together with {{#presentWithLabels}}',
  'object.with': '{{#mainWithLabel}} needs {{#peerWithLabel}}',
  'string.pattern.base': '{{#label}} is not in the expected form',
  'string.pattern.name': '{{#label}} must look like {{#name}}',
};

/** Reads the settings that `schema` declares. A blank value counts as unset. */
export function readSettings<T>(env: Environment, schema: Joi.ObjectSchema<T>): T {
  const given = Object.entries(env)
    .map(([name, value]) => [name, value?.trim()])
    .filter(([, value]) => value);
  const { value, error } = schema.validate(Object.fromEntries(given), {
    abortEarly: false,
    stripUnknown: true,
    messages: MESSAGES,
    errors: { wrap: { label: false, array: false } },
  });
  if (error) throw new Error(`Check the settings: ${error.message}.`);
  return value;
}

export function loadSettings(env: Environment = process.env): Settings {
  return readSettings(env, SETTINGS);
}
