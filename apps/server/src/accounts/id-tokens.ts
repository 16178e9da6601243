import { createRemoteJWKSet, errors, type JWTPayload, jwtVerify } from 'jose';
import type { Context } from '../context.ts';
import { ApiError } from '../http/index.ts';
import type { Vendor } from '../vendors.ts';

export type IdClaims = JWTPayload & { sub: string };

/** Gives a token's claims, or undefined when it is not to be believed. */
export type IdTokenVerifier = (token: string) => Promise<IdClaims | undefined>;

export const APPLE_ISSUER = 'https://appleid.apple.com';
const GOOGLE_ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];

/** These say nothing about the token: the provider's keys could not be fetched. */
const KEYS_UNAVAILABLE = [errors.JOSEError.code, errors.JWKSTimeout.code, errors.JWKSInvalid.code];

/** Checks signature, issuer, audience and expiry. Keys are cached, and fetched again for an unknown one. */
export function createIdTokenVerifier(
  { vendors, clock, log }: Context,
  vendor: Vendor,
  audience: string[],
): IdTokenVerifier {
  const [keysUrl, issuer] =
    vendor === 'apple'
      ? [`${vendors.appleId}/auth/keys`, APPLE_ISSUER]
      : [vendors.googleKeys, GOOGLE_ISSUERS];
  const keys = createRemoteJWKSet(new URL(keysUrl));
  return async (token) => {
    try {
      const { payload } = await jwtVerify<IdClaims>(token, keys, {
        issuer,
        audience,
        algorithms: ['RS256'],
        requiredClaims: ['sub', 'exp'],
        currentDate: clock.now(),
        clockTolerance: 60,
      });
      return payload;
    } catch (err) {
      if (err instanceof errors.JOSEError && !KEYS_UNAVAILABLE.includes(err.code)) return undefined;
      log.warn({ err, vendor }, 'Signing keys could not be fetched');
      throw new ApiError(503, 'providerUnavailable', 'The sign-in provider cannot be reached.', 30);
    }
  };
}
