import { setTimeout } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { bearer, startTestServer } from '../test/server.ts';
import { FEATURES } from './features.ts';
import { SESSION_LIFE_MS } from './sessions/store.ts';
import { loadSettings } from './settings.ts';

let server;
beforeAll(async () => {
  const failingQuery = async (app, { db }) => {
    app.post('/fail', ({ body }) => db.execute(sql`select ${body.digits}::uuid`));
  };
  server = await startTestServer({ features: [...FEATURES, failingQuery] });
});
afterAll(() => server.close());

test("every private route refuses a missing, expired, forged or deleted player's token", async () => {
  const expired = await server.signedIn();
  server.clock.advance(SESSION_LIFE_MS);
  const [live, deleted, anonymous] = [
    await server.signedIn(),
    await server.signedIn(),
    await server.anonymous(),
  ];
  await server.app.inject({ method: 'DELETE', url: '/v1/account', headers: deleted.headers });
  const forged = bearer([...live.token].reverse().join(''));

  const { paths } = (await server.app.inject('/openapi.json')).json();
  const routes = Object.entries(paths)
    .flatMap(([path, methods]) =>
      Object.entries(methods).map(([method, route]) => ({
        method,
        url: path.replace(/{\w+}/g, 'x'),
        ...route,
      })),
    )
    .filter(({ security }) => security.length > 0);
  expect(routes.map(({ url }) => url)).toEqual(expect.arrayContaining(['/v1/scans', '/v1/premium']));
  for (const { method, url, 'x-access': access } of routes) {
    const status = async (headers) => (await server.app.inject({ method, url, headers })).statusCode;
    for (const headers of [{}, expired.headers, forged, deleted.headers])
      expect(await status(headers), url).toBe(401);
    if (access === 'user') expect(await status(anonymous.headers), url).toBe(403);
  }
});

test('every column that names a user or a session is deleted with it', async () => {
  const { rows } = await server.db.execute(sql`
    select c.relname, a.attname, k.confdeltype::text as on_delete from pg_attribute a
    join pg_class c on c.oid = a.attrelid and c.relkind = 'r' and c.relnamespace = 'public'::regnamespace
    left join pg_constraint k on k.conrelid = c.oid and k.contype = 'f' and a.attnum = any(k.conkey)
    where a.attname in ('user_id', 'session_id')`);
  expect(rows.length).toBeGreaterThan(1);
  expect(rows.filter((row) => row.on_delete !== 'c')).toEqual([]);
});

test.each([
  ['{"a":', 400, 'invalidRequest'],
  [`${'['.repeat(100_000)}${']'.repeat(100_000)}`, 400, 'tooDeep'],
  [JSON.stringify('x'.repeat(2 ** 20)), 413, 'tooLarge'],
])('bad JSON %# is refused with its cause', async (payload, status, code) => {
  const reply = await server.app.inject({
    method: 'POST',
    url: '/fail',
    payload,
    headers: { 'content-type': 'application/json' },
  });
  expect([reply.statusCode, reply.json().error.code]).toEqual([status, code]);
});

test("a failed query reaches the log without the player's data", async () => {
  const reply = await server.app.inject({
    method: 'POST',
    url: '/fail?digits=31415926-01',
    payload: { digits: '31415926-01' },
  });
  expect(reply.json().error.code).toBe('internal');
  expect(server.logs.join()).toContain('22P02');
  expect(server.logs.join() + reply.body).not.toContain('31415926-01');
});

test('by default no provider, store or demo is on', async () => {
  expect((await server.app.inject('/v1/capabilities')).json()).toMatchObject({
    signIn: [],
    stores: [],
    demo: false,
  });
  expect((await server.app.inject({ method: 'POST', url: '/demo/buy' })).statusCode).toBe(404);
});

test('a bad setting is named, and its value is not repeated', () => {
  expect(() => loadSettings({ PORT: 'many', DATABASE_URL: 'mysql://secret' })).toThrow(
    /^(?!.*secret).*PORT.*DATABASE_URL/,
  );
});

test('closing lets a request in progress finish, with its database still open', async () => {
  let closing: Promise<void> | undefined;
  const slow = async (app, { db }) => {
    const begun = new Promise((resolve) => app.addHook('preClose', async () => resolve(undefined)));
    app.post('/slow', async (_request, reply) => {
      closing = stopping.close();
      await begun;
      await setTimeout(200);
      reply.header('connection', 'close');
      return (await db.execute(sql`select 'saved' as outcome`)).rows[0];
    });
  };
  const stopping = await startTestServer({ features: [slow] });
  const reply = await fetch(`${await stopping.listen()}/slow`, { method: 'POST' });
  expect(await reply.json()).toEqual({ outcome: 'saved' });
  await closing;
});
