import Joi from 'joi';
import { splitList } from '../settings.ts';

export interface HttpSettings {
  /** Addresses or ranges of the proxies whose `X-Forwarded-For` is believed, separated by commas. */
  TRUST_PROXY?: string;
  CORS_ORIGINS?: string;
  REQUESTS_PER_MINUTE: number;
}

const PROXY = Joi.alternatives(Joi.string().ip(), Joi.valid('loopback', 'linklocal', 'uniquelocal'));

function listOf(item: Joi.Schema, expected: string): Joi.StringSchema {
  return Joi.string().custom((list: string, helpers) =>
    splitList(list).some((entry) => item.validate(entry).error)
      ? helpers.message({ custom: `{{#label}} must list ${expected}` })
      : list,
  );
}

export const HTTP_SETTINGS = Joi.object<HttpSettings>({
  TRUST_PROXY: listOf(PROXY, 'IP addresses or ranges, such as 10.0.0.0/8'),
  CORS_ORIGINS: listOf(Joi.string().uri(), 'origins, such as http://localhost:8081'),
  // A mobile carrier puts thousands of phones behind one address.
  REQUESTS_PER_MINUTE: Joi.number().integer().min(1).default(30_000),
});
