import Joi from 'joi';
import { atom } from 'jotai';
import { type Account, accountAtom, api, atoms, endAccountSession, startAccountSession } from '@/data';
import { showToast } from '@/ui';
import { credentials } from './credentials';
import { type Failure, failureOf } from './failures';
import { type Challenge, type Credential, PROVIDER_NAMES, type Provider } from './provider';
import { useAccountText } from './strings';

const SIGN_OUT_WAIT_MS = 4000;

const challengeSchema = Joi.object<Challenge>({ nonce: Joi.string().required(), authorizeUrl: Joi.string() });
const signedInSchema = Joi.object<Omit<Account, 'expired'> & { token: string }>({
  id: Joi.string().required(),
  provider: Joi.string().required(),
  token: Joi.string().required(),
});
const deletedSchema = Joi.object<{ revokeAppleByHand: boolean }>({
  revokeAppleByHand: Joi.boolean().required(),
});

/** Outside any screen, since in a browser a sign-in begins on one and ends on another. */
export const signInAtom = atom<{ busy?: Provider; failure?: Failure }>({});

async function attempt(getCredential: () => Promise<Credential | undefined>): Promise<void> {
  try {
    const credential = await getCredential();
    if (credential) {
      await startAccountSession(await api.json('sign-in', signedInSchema, { json: credential }));
      showToast(useAccountText.now('signedInWith', { provider: PROVIDER_NAMES[credential.provider] }));
    }
    atoms.set(signInAtom, {});
  } catch (error) {
    atoms.set(signInAtom, { failure: failureOf(error) });
  }
}

export async function signIn(provider: Provider): Promise<void> {
  if (atoms.get(signInAtom).busy) return;
  atoms.set(signInAtom, { busy: provider });
  await attempt(async () =>
    credentials.request(provider, await api.json('sign-in/start', challengeSchema, { json: { provider } })),
  );
}

/** Ends a sign-in that took a browser to the provider's page, and gives the screen that it began on. */
export async function finishSignIn(): Promise<string> {
  const returned = credentials.takeReturn();
  if (returned?.failed) atoms.set(signInAtom, { failure: 'failed' });
  else await attempt(async () => returned?.credential);
  return returned?.returnTo ?? '/';
}

async function leaveAccount(accountDeleted: boolean): Promise<void> {
  const account = atoms.get(accountAtom);
  await endAccountSession({ accountDeleted });
  if (account) await credentials.forget(account.provider).catch(() => {});
}

/** Works offline too. The token is then forgotten here, and lapses on the server. */
export async function signOut(): Promise<void> {
  await api
    .request('sessions/current', { method: 'delete', session: 'account', timeoutMs: SIGN_OUT_WAIT_MS })
    .catch(() => {});
  await leaveAccount(false);
}

export async function deleteAccount(): Promise<{ revokeAppleByHand: boolean }> {
  const outcome = await api.json('account', deletedSchema, { method: 'delete', session: 'account' });
  await leaveAccount(true);
  return outcome;
}
