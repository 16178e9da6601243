import Joi from 'joi';
import { privateKey } from '../settings.ts';

export interface AppleSettings {
  APPLE_BUNDLE_ID: string;
  APPLE_TEAM_ID: string;
  APPLE_KEY_ID: string;
  APPLE_PRIVATE_KEY: string;
  /** The client id for browsers. */
  APPLE_SERVICES_ID?: string;
}

export type SignInSettings = (AppleSettings | { APPLE_KEY_ID?: undefined }) & {
  /** The web client's id first, then any others that tokens may be addressed to. */
  GOOGLE_CLIENT_IDS?: string;
};

// Apple is all or nothing, since without the key its access could not be revoked.
export const SIGN_IN_SETTINGS: Joi.ObjectSchema<SignInSettings> = Joi.object({
  APPLE_BUNDLE_ID: Joi.string(),
  APPLE_TEAM_ID: Joi.string(),
  APPLE_KEY_ID: Joi.string(),
  APPLE_PRIVATE_KEY: privateKey,
  APPLE_SERVICES_ID: Joi.string(),
  GOOGLE_CLIENT_IDS: Joi.string(),
})
  .and('APPLE_TEAM_ID', 'APPLE_KEY_ID', 'APPLE_PRIVATE_KEY')
  .with('APPLE_KEY_ID', 'APPLE_BUNDLE_ID')
  .with('APPLE_SERVICES_ID', 'APPLE_KEY_ID');
