import { readFileSync } from 'node:fs';
import Joi from 'joi';
import { privateKey } from '../settings.ts';

export interface AppStoreSettings {
  APPLE_BUNDLE_ID: string;
  APP_STORE_APP_ID: number;
  APP_STORE_ISSUER_ID: string;
  APP_STORE_KEY_ID: string;
  APP_STORE_PRIVATE_KEY: string;
  APP_STORE_ROOT_CERTIFICATES: Buffer[];
}

export interface PlaySettings {
  PLAY_PACKAGE_NAME: string;
  PLAY_SERVICE_ACCOUNT: string;
  PLAY_PRIVATE_KEY: string;
  PLAY_PUSH_ACCOUNT: string;
  PLAY_PUSH_AUDIENCE: string;
}

type AllOrNone<T> = T | { [Name in keyof T]?: undefined };

function allOrNone<T>(settings: Record<string, Joi.Schema>): Joi.ObjectSchema<AllOrNone<T>> {
  return Joi.object(settings).and(...Object.keys(settings));
}

export const APP_STORE_SETTINGS = allOrNone<AppStoreSettings>({
  APP_STORE_APP_ID: Joi.number().integer(),
  APP_STORE_ISSUER_ID: Joi.string(),
  APP_STORE_KEY_ID: Joi.string(),
  APP_STORE_PRIVATE_KEY: privateKey,
  APP_STORE_ROOT_CERTIFICATES: Joi.string().custom((paths: string) =>
    paths.split(',').map((path) => readFileSync(path.trim())),
  ),
})
  .keys({ APPLE_BUNDLE_ID: Joi.string() })
  .with('APP_STORE_KEY_ID', 'APPLE_BUNDLE_ID');

export const PLAY_SETTINGS = allOrNone<PlaySettings>({
  PLAY_PACKAGE_NAME: Joi.string(),
  PLAY_SERVICE_ACCOUNT: Joi.string().email({ tlds: false }),
  PLAY_PRIVATE_KEY: privateKey,
  PLAY_PUSH_ACCOUNT: Joi.string().email({ tlds: false }),
  PLAY_PUSH_AUDIENCE: Joi.string(),
});
