import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createIssuer } from '../../demo/stand-ins/keys.ts';
import { bearer } from '../../test/server.ts';
import { startServerWithStandIns } from '../../test/stand-ins.ts';
import { accounts } from './index.ts';
import { users } from './schema.ts';

let server;
beforeAll(async () => {
  server = await startServerWithStandIns([accounts]);
});
afterAll(() => server.close());

const post = (url, headers, payload) => server.app.inject({ method: 'POST', url, headers, payload });
const deleteAccount = (token) =>
  server.app.inject({ method: 'DELETE', url: '/v1/account', headers: bearer(token) });

async function begin(provider, player, claims = {}) {
  const { headers } = await server.anonymous();
  const { nonce } = (await post('/v1/sign-in/start', headers, { provider })).json();
  const credential = {
    provider,
    ...(await server.standIns.providers[provider].signIn(player, { nonce, ...claims })),
  };
  return {
    credential,
    finish: (changes = {}, as = headers) => post('/v1/sign-in', as, { ...credential, ...changes }),
  };
}
const signIn = async (provider, player, claims = {}) => (await begin(provider, player, claims)).finish();
const expectRefused = (reply) => expect(reply.json().error?.code).toBe('signInRefused');

describe.each(['apple', 'google'])('%s', (provider) => {
  test('the same person gets the same account, and another person does not', async () => {
    const { id } = (await signIn(provider, 'one')).json();
    expect((await signIn(provider, 'one')).json()).toMatchObject({ id, provider });
    expect((await signIn(provider, 'two')).json().id).not.toBe(id);
  });

  test.each([{ aud: 'another.app' }, { iss: 'https://issuer.example' }, { exp: 1 }, { nonce: 'guess' }])(
    'a token with %o is refused',
    async (claims) => expectRefused(await signIn(provider, 'one', claims)),
  );

  test('a token that is altered, unsigned or signed with another key is refused', async () => {
    const { credential, finish } = await begin(provider, 'one');
    const [header, body, signature] = credential.idToken.split('.');
    const claims = JSON.parse(Buffer.from(body, 'base64url').toString());
    const encode = (part) => Buffer.from(JSON.stringify(part)).toString('base64url');
    const forgeries = [
      `${header}.${encode({ ...claims, sub: 'two' })}.${signature}`,
      `${encode({ alg: 'none' })}.${body}.`,
      await createIssuer(claims.iss, server.clock).sign(claims),
    ];
    for (const idToken of forgeries) expectRefused(await finish({ idToken }));
    expect((await finish()).statusCode).toBe(200);
  });

  test('a token works once, and only for the session that asked for it', async () => {
    const { credential, finish } = await begin(provider, 'one');
    expectRefused(await finish({}, (await server.anonymous()).headers));
    const { token } = (await finish()).json();
    expectRefused(await finish());
    for (const secret of [token, credential.idToken]) expect(server.logs.join()).not.toContain(secret);
  });
});

test('only Google may leave out the nonce', async () => {
  expectRefused(await signIn('apple', 'one', { nonce: undefined }));
  expect((await signIn('google', 'one', { nonce: undefined })).statusCode).toBe(200);
});

test("deleting an account revokes Apple's token and ends its sessions, and nobody else's", async () => {
  const phone = (await signIn('apple', 'leaver')).json();
  const browser = (await signIn('apple', 'leaver', { aud: server.standIns.env.APPLE_SERVICES_ID })).json();
  const other = (await signIn('apple', 'stayer')).json();
  const granted = () =>
    [...server.standIns.providers.apple.grants.values()].filter(({ player }) => player === 'leaver');
  expect(granted()).toHaveLength(2);
  expect((await deleteAccount(phone.token)).json()).toEqual({ revokeAppleByHand: false });
  expect(granted()).toEqual([]);
  expect((await deleteAccount(browser.token)).statusCode).toBe(401);
  expect(await server.db.$count(users, eq(users.id, phone.id))).toBe(0);
  expect(await server.db.$count(users, eq(users.id, other.id))).toBe(1);
});

test('when Apple is down the deletion goes ahead, and the player is told to revoke by hand', async () => {
  const { id, token } = (await signIn('apple', 'unlucky')).json();
  server.standIns.outage = /revoke/;
  expect((await deleteAccount(token)).json()).toEqual({ revokeAppleByHand: true });
  expect(await server.db.$count(users, eq(users.id, id))).toBe(0);
});
