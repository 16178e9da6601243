import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer, type TestServer } from '../../test/server.ts';
import { ticketBody } from '../../test/sync/device.ts';
import { users } from '../accounts/schema.ts';
import { DAY_MS } from '../clock.ts';
import { sync } from './index.ts';
import { syncHeads, syncRecords } from './schema.ts';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({ features: [sync], env: { SYNC_MEGABYTES_PER_ACCOUNT: '1' } });
});
afterAll(() => server.close());

let writeId = 0;
const write = (id, fields = {}) => ({
  writeId: ++writeId,
  record: {
    kind: 'ticket',
    id,
    stamp: writeId,
    device: 'a',
    deleted: false,
    schemaVersion: 1,
    body: ticketBody(id),
    ...fields,
  },
});
const deletion = (id, fields = {}) => write(id, { deleted: true, body: null, ...fields });
const note = (id, length) => write(id, { kind: 'preference', body: { key: id, value: 'x'.repeat(length) } });

const post = ({ headers }, writes) =>
  server.app.inject({ method: 'POST', url: '/v1/sync', headers, body: { device: 'a', writes } });
const push = async (player, ...writes) => (await post(player, writes)).json().results;
const pull = async ({ headers }, cursor?) =>
  (await server.app.inject({ url: '/v1/sync', headers, query: cursor ? { cursor } : {} })).json();

test("a player reaches only their own rows, even with another's ids and cursor", async () => {
  const [owner, other] = [await server.signedIn(), await server.signedIn()];
  await push(owner, write('t1'), write('t2'));
  const before = await pull(owner);
  expect((await pull(other)).records).toEqual([]);
  expect(await push(other, deletion('t1'))).toEqual([{}]);
  expect(await pull(other, before.cursor.replace(/\d+$/, '0'))).toMatchObject({ records: [], reset: true });
  expect(await pull(owner)).toEqual(before);
  expect((await pull(await server.anonymous())).error.code).toBe('signInRequired');
});

test('each write gets its own answer, and a bad one does not stop the rest', async () => {
  const player = await server.signedIn();
  const bad = [
    null,
    write('t', { kind: 'toString' }),
    write('t', { body: {} }),
    write('t', { deleted: true }),
    write('a b'),
  ];
  const results = await push(player, ...bad, note('long', 70_000), write('good'));
  expect(results).toEqual([...bad.map(() => ({ rejection: 'invalid' })), { rejection: 'tooLarge' }, {}]);
  expect((await pull(player)).records.map(({ id }) => id)).toEqual(['good']);
});

test('an oversized batch is refused whole', async () => {
  const player = await server.signedIn();
  expect((await post(player, Array(201).fill(write('t')))).statusCode).toBe(400);
  expect((await post(player, Array(20).fill(note('n', 60_000)))).statusCode).toBe(413);
  expect((await pull(player)).records).toEqual([]);
});

test('a delete erases the content and beats a later edit', async () => {
  const player = await server.signedIn();
  await push(player, write('secret'));
  await push(player, deletion('secret', { stamp: 0 }));
  expect(await push(player, write('secret'))).toMatchObject([{ stored: { deleted: true, body: null } }]);
  expect(
    await server.db.select().from(syncRecords).where(eq(syncRecords.userId, player.userId)),
  ).toMatchObject([{ body: null }]);
});

test('a stamp from the future is capped', async () => {
  const now = server.clock.now().getTime();
  const results = await push(await server.signedIn(), write('t', { stamp: now + DAY_MS }));
  expect(results).toMatchObject([{ stored: { stamp: now } }]);
});

test('an older build does not erase fields that it does not know', async () => {
  const player = await server.signedIn();
  await push(player, write('t', { schemaVersion: 2, body: { ...ticketBody('old'), pool: 'Office' } }));
  const [{ stored }] = await push(player, write('t', { body: ticketBody('edited') }));
  expect(stored).toMatchObject({ schemaVersion: 2, body: { paperId: 'edited', pool: 'Office' } });
});

test('any text comes back as it was sent, and reaches no log', async () => {
  const player = await server.signedIn();
  const paperId = `'"\\\u0000\ud83c é🎟 57357280-01`;
  expect(await push(player, write('t', { body: ticketBody(paperId) }))).toEqual([{}]);
  expect((await pull(player)).records[0].body.paperId).toBe(paperId);
  expect(server.logs.join()).not.toContain('57357280');
});

test('pulls that race with parallel pushes miss no row', async () => {
  const player = await server.signedIn();
  const seen = new Set();
  let cursor = '';
  const follow = async () => {
    const page = await pull(player, cursor);
    for (const { id } of page.records) seen.add(id);
    cursor = page.cursor;
  };
  const pushing = Promise.all(Array.from({ length: 40 }, (_, n) => push(player, write(`t${n}`))));
  for (let round = 0; round < 20; round++) await follow();
  await pushing;
  await follow();
  expect(seen.size).toBe(40);
});

test('large records make shorter pages, and a full account takes deletes but nothing new', async () => {
  const player = await server.signedIn();
  await push(player, ...Array.from({ length: 16 }, (_, n) => note(`n${n}`, 60_000)));
  const page = await pull(player);
  expect([page.records.length, page.more]).toEqual([4, true]);
  expect(await push(player, note('more', 60_000))).toEqual([{ rejection: 'accountFull' }]);
  expect(await push(player, deletion('n0', { kind: 'preference' }), note('more', 60_000))).toEqual([{}, {}]);
});

test('deleting an account deletes its records', async () => {
  const player = await server.signedIn();
  await push(player, write('t'));
  await server.db.delete(users).where(eq(users.id, player.userId));
  for (const table of [syncRecords, syncHeads])
    expect(await server.db.$count(table, eq(table.userId, player.userId))).toBe(0);
});
