import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { signInAsync } from 'expo-apple-authentication';
import { accountAtom, atoms } from '@/data';
import { openTestData, setOnline } from '../../../test/data';
import { signIn, signInAtom, signOut } from './actions';

jest.mock('expo-apple-authentication', () => ({ signInAsync: jest.fn() }));
jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: { configure: jest.fn(), hasPlayServices: jest.fn(), signIn: jest.fn(), signOut: jest.fn() },
}));

const reply = (body, status = 200) => new Response(JSON.stringify(body), { status });

beforeEach(() =>
  openTestData({
    async fetch(request) {
      if (request.url.endsWith('/sessions')) return reply({ token: 'anonymous' });
      if (request.url.endsWith('/start')) return reply({ nonce: 'fresh' });
      const { provider, idToken } = await request.json();
      if (idToken !== 'fresh') return reply({ error: { code: 'signInRefused' } }, 400);
      return reply({ id: 'player', provider, token: 'signed-in' });
    },
  }),
);

test("Apple is given the server's nonce", async () => {
  signInAsync.mockImplementation(async ({ nonce }) => ({ identityToken: nonce, authorizationCode: 'code' }));
  await signIn('apple');
  expect(atoms.get(accountAtom)).toEqual({ id: 'player', provider: 'apple', expired: false });
});

test('cancelling is no failure, a refusal is one, and neither signs in', async () => {
  signInAsync.mockRejectedValue({ code: 'ERR_REQUEST_CANCELED' });
  await signIn('apple');
  expect(atoms.get(signInAtom)).toEqual({});
  GoogleSignin.signIn.mockResolvedValue({ type: 'success', data: { idToken: 'stale' } });
  await signIn('google');
  expect([atoms.get(signInAtom), atoms.get(accountAtom)]).toEqual([{ failure: 'failed' }, null]);
});

test('signing out works offline', async () => {
  GoogleSignin.signIn.mockResolvedValue({ type: 'success', data: { idToken: 'fresh' } });
  await signIn('google');
  setOnline(false);
  await signOut();
  expect(atoms.get(accountAtom)).toBeNull();
  expect(GoogleSignin.signOut).toHaveBeenCalled();
});
