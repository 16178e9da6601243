import { ApiError } from '@/data';
import type { Credentials, Provider } from './provider';

const PENDING_KEY = 'pending-sign-in';
const RETURN_PATH = '/sign-in';
const CANCELLATIONS = ['access_denied', 'user_cancelled_authorize'];

interface Pending {
  provider: Provider;
  state: string;
  returnTo: string;
}

// Read at load, before the router rewrites the address.
const answer = new URLSearchParams(location.hash.slice(1));
const redirectUri = `${location.origin}${RETURN_PATH}`;

/** OpenID Connect by redirect, so that no script of Apple's or Google's runs in the app. */
export const credentials: Credentials = {
  providers: ['apple', 'google'],

  async request(provider, { nonce, authorizeUrl }) {
    if (!authorizeUrl) throw new ApiError('server', { code: 'providerOff' });
    const pending: Pending = { provider, state: nonce, returnTo: location.pathname };
    sessionStorage.setItem(PENDING_KEY, JSON.stringify(pending));
    // Replaced, since a page kept for the Back button would hold on to the database.
    location.replace(
      `${authorizeUrl}&${new URLSearchParams({ nonce, state: nonce, redirect_uri: redirectUri })}`,
    );
    return new Promise(() => {});
  },

  takeReturn() {
    const pending: Pending | null = JSON.parse(sessionStorage.getItem(PENDING_KEY) ?? 'null');
    sessionStorage.removeItem(PENDING_KEY);
    // A link that this tab did not ask for must not sign it in to someone else's account.
    if (!pending || answer.get('state') !== pending.state) return undefined;
    const { provider, returnTo } = pending;
    const idToken = answer.get('id_token');
    if (!idToken) return { returnTo, failed: !CANCELLATIONS.includes(answer.get('error') ?? '') };
    const authorizationCode = answer.get('code') ?? undefined;
    return { returnTo, failed: false, credential: { provider, idToken, authorizationCode, redirectUri } };
  },

  forget: async () => {},
};
