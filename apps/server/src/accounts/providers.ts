import type { Context } from '../context.ts';
import { readSettings, splitList } from '../settings.ts';
import { canReach, type Vendor } from '../vendors.ts';
import { type AppleGrants, createAppleGrants } from './apple-grants.ts';
import { createIdTokenVerifier, type IdTokenVerifier } from './id-tokens.ts';
import { SIGN_IN_SETTINGS } from './settings.ts';

export interface Provider {
  verify: IdTokenVerifier;
  /** Google's phone library cannot set a nonce, so its tokens may come without one. */
  requiresNonce: boolean;
  /** Where a browser signs in. It adds `redirect_uri`, `state` and `nonce`. */
  authorizeUrl?: string;
  grants?: AppleGrants;
}

export type Providers = Partial<Record<Vendor, Provider>>;

const withQuery = (url: string, query: Record<string, string>): string =>
  `${url}?${new URLSearchParams(query)}`;

/** The providers that the settings turn on. Neither is asked for a name or an email address. */
export function configureProviders(context: Context): Providers {
  const { env, vendors } = context;
  const settings = readSettings(env, SIGN_IN_SETTINGS);
  const providers: Providers = {};
  if (!canReach(vendors, context.settings.OFFLINE)) return providers;

  if (settings.APPLE_KEY_ID !== undefined) {
    const { APPLE_BUNDLE_ID: app, APPLE_SERVICES_ID: web } = settings;
    providers.apple = {
      verify: createIdTokenVerifier(context, 'apple', web ? [app, web] : [app]),
      requiresNonce: true,
      grants: createAppleGrants(context, settings),
      authorizeUrl:
        web &&
        withQuery(`${vendors.appleId}/auth/authorize`, {
          client_id: web,
          response_type: 'code id_token',
          response_mode: 'fragment',
        }),
    };
  }

  const googleClients = splitList(settings.GOOGLE_CLIENT_IDS);
  if (googleClients[0]) {
    providers.google = {
      verify: createIdTokenVerifier(context, 'google', googleClients),
      requiresNonce: false,
      authorizeUrl: withQuery(vendors.googleAuthorize, {
        client_id: googleClients[0],
        response_type: 'id_token',
        scope: 'openid',
        prompt: 'select_account',
      }),
    };
  }
  return providers;
}
