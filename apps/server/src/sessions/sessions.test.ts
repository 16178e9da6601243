import { afterAll, beforeAll, expect, test } from 'vitest';
import { bearer, startTestServer, type TestServer } from '../../test/server.ts';
import { DAY_MS } from '../clock.ts';
import { sessions } from './index.ts';
import { sessions as table } from './schema.ts';
import { createSessionStore, SESSION_LIFE_MS } from './store.ts';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({ features: [sessions], env: { SESSIONS_PER_HOUR: '3' } });
});
afterAll(() => server.close());

const start = (remoteAddress: string, headers = {}) =>
  server.app.inject({ method: 'POST', url: '/v1/sessions', remoteAddress, headers });
const end = (token: string) =>
  server.app.inject({ method: 'DELETE', url: '/v1/sessions/current', headers: bearer(token) });

test('a token is stored only as a hash, and stops working when its session is ended', async () => {
  const { token } = (await start('192.0.2.1')).json();
  const rows = await server.db.select().from(table);
  expect(JSON.stringify(rows)).not.toContain(token);
  expect((await end(rows[0].tokenHash)).statusCode).toBe(401);
  expect((await end(token)).statusCode).toBe(204);
  expect((await end(token)).json().error.code).toBe('sessionExpired');
});

test('a session in use lives on, and an unused one expires and is purged', async () => {
  const store = createSessionStore(server.db, server.clock);
  const [used, unused] = [await server.anonymous(), await server.anonymous()];
  server.clock.advance(SESSION_LIFE_MS - DAY_MS);
  await store.verify(used.token);
  server.clock.advance(2 * DAY_MS);
  expect(await store.verify(unused.token)).toBeNull();
  await server.context.jobs.send('purge-sessions');
  await server.context.jobs.drain('purge-sessions');
  expect(await server.db.select({ id: table.id }).from(table)).toEqual([{ id: used.sessionId }]);
});

test('one address can make only so many sessions, whatever it claims to forward', async () => {
  for (let made = 0; made < 3; made++) expect((await start('192.0.2.2')).statusCode).toBe(201);
  const refused = await start('192.0.2.2', { 'x-forwarded-for': '192.0.2.99' });
  expect(refused.json().error.code).toBe('rateLimited');
  expect(Number(refused.headers['retry-after'])).toBeGreaterThan(0);
  expect((await start('192.0.2.3')).statusCode).toBe(201);
});
