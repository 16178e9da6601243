import { createPrivateKey } from 'node:crypto';
import { SignJWT } from 'jose';
import ky, { type KyResponse } from 'ky';
import type { Context } from '../context.ts';
import { APPLE_ISSUER } from './id-tokens.ts';
import type { AppleSettings } from './settings.ts';

/** Neither call throws: a failure at Apple must stop neither a sign-in nor a deletion. */
export interface AppleGrants {
  /** Trades a sign-in's one-time code for the refresh token that can later be revoked. */
  redeem(clientId: string, code: string, redirectUri?: string): Promise<string | undefined>;
  revoke(clientId: string, refreshToken: string): Promise<boolean>;
}

export function createAppleGrants({ vendors, clock, log }: Context, settings: AppleSettings): AppleGrants {
  const key = createPrivateKey(settings.APPLE_PRIVATE_KEY);

  async function post(path: string, clientId: string, fields: Record<string, string>): Promise<KyResponse> {
    const now = clock.now().getTime() / 1000;
    const secret = await new SignJWT({ iss: settings.APPLE_TEAM_ID, sub: clientId, aud: APPLE_ISSUER })
      .setProtectedHeader({ alg: 'ES256', kid: settings.APPLE_KEY_ID })
      .setIssuedAt(Math.floor(now))
      .setExpirationTime(Math.floor(now) + 300)
      .sign(key);
    return ky.post(`${vendors.appleId}/auth/${path}`, {
      body: new URLSearchParams({ client_id: clientId, client_secret: secret, ...fields }),
      retry: { limit: 2, methods: ['post'], maxRetryAfter: 2000 },
      timeout: 5000,
    });
  }

  return {
    async redeem(clientId, code, redirectUri) {
      try {
        const fields = {
          grant_type: 'authorization_code',
          code,
          ...(redirectUri && { redirect_uri: redirectUri }),
        };
        return (await (await post('token', clientId, fields)).json<{ refresh_token?: string }>())
          .refresh_token;
      } catch (err) {
        log.warn({ err }, 'Apple gave no refresh token');
        return undefined;
      }
    },
    async revoke(clientId, token) {
      try {
        await post('revoke', clientId, { token, token_type_hint: 'refresh_token' });
        return true;
      } catch (err) {
        log.warn({ err }, 'Apple did not revoke a token');
        return false;
      }
    },
  };
}
