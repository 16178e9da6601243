import { eq, sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { answerMergeOffer, countOffered, releaseAccount } from '../../../mobile/src/data/records/owners.ts';
import { startTestServer, type TestServer } from '../../test/server.ts';
import { Device, ticketBody } from '../../test/sync/device.ts';
import { DAY_MS } from '../clock.ts';
import { sessions } from '../sessions/index.ts';
import { sync } from './index.ts';
import { syncHeads, syncRecords } from './schema.ts';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({ features: [sessions, sync] });
});
afterAll(() => server.close());

async function twoDevices() {
  const [a, b] = [await Device.create(server, 'a'), await Device.create(server, 'b')];
  const session = await a.signIn();
  await b.signIn(session.userId);
  return { a, b, ...session };
}

const papers = async (device) => (await device.list('ticket')).map(({ body }) => body.paperId).sort();
const syncAll = async (...devices) => {
  for (const device of devices) await device.sync();
};
const loseReplyToPush = async (deliver, { method }) => {
  const reply = await deliver();
  if (method === 'POST') throw new TypeError('no network');
  return reply;
};

test('a first sync of 10,000 tickets is paged, and resumes after the app is killed', async () => {
  const { a, b } = await twoDevices();
  const edits = Array.from({ length: 10_000 }, (_, n) => ({
    kind: 'ticket',
    id: `t${n}`,
    body: ticketBody(`p${n}`),
  }));
  await a.records.db.transaction((tx) => a.records.write(tx, edits));
  await a.sync();
  await a.sync(() => expect.unreachable('a device does not pull its own writes'));

  const pages = [];
  b.statementsLeft = 100;
  await expect(b.sync((received) => pages.push(received))).rejects.toThrow('killed');
  await b.launch();
  expect((await b.list('ticket')).length).toBe(pages.length * 200);
  expect(pages.length).toBeGreaterThan(5);
  await b.sync((received) => pages.push(received));
  expect(pages).toEqual(Array(50).fill(200));
  expect((await b.list('ticket')).length).toBe(10_000);
});

test('an idle poll is one request and writes nothing on the device', async () => {
  const { a } = await twoDevices();
  await a.save('ticket', ticketBody('p'));
  await a.sync();
  const changes = () => a.sqlite.getAllAsync('SELECT total_changes()');
  const before = await changes();
  const requests = [];
  a.network = (deliver, { method }) => requests.push(method) && deliver();
  await a.sync();
  expect([requests, await changes()]).toEqual([['GET'], before]);
});

test('a repeat of a write from a fast clock does not undo the edit that followed it', async () => {
  const { a, b } = await twoDevices();
  a.clockError = DAY_MS;
  const id = await a.save('ticket', ticketBody('first'));
  a.network = loseReplyToPush;
  await expect(a.sync()).rejects.toMatchObject({ kind: 'unreachable' });
  await b.sync();
  await b.save('ticket', ticketBody('second'), id);
  await b.sync();
  server.clock.advance(60_000);
  a.network = (deliver) => deliver();
  await syncAll(a, b);
  expect([await papers(a), await papers(b)]).toEqual([['second'], ['second']]);
});

test('a device whose clock is a day slow still wins with the later edit', async () => {
  const { a, b } = await twoDevices();
  b.clockError = -DAY_MS;
  const id = await a.save('ticket', ticketBody('first'));
  await syncAll(a, b);
  server.clock.advance(1000);
  await a.save('ticket', ticketBody('earlier'), id);
  server.clock.advance(1000);
  await b.save('ticket', ticketBody('later'), id);
  await syncAll(a, b, a);
  expect(await papers(a)).toEqual(['later']);
});

test('a row that spoils its whole request is set aside, and the rest go through', async () => {
  const { a, b } = await twoDevices();
  await a.save('ticket', ticketBody('before'));
  await a.save('preference', { key: 'odd', value: JSON.parse('{"__proto__": {}}') });
  await a.save('ticket', ticketBody('after'));
  await syncAll(a, b);
  expect(await papers(b)).toEqual(['after', 'before']);
  expect(await a.backlog()).toMatchObject({ waiting: 0, examples: [{ id: 'odd', rejection: 'invalid' }] });

  await a.save('preference', { key: 'odd', value: 'mended' });
  await a.sync();
  expect(await a.backlog()).toMatchObject({ waiting: 0, setAside: 0 });
});

test('an expired session keeps the queue until the player signs in again', async () => {
  const { a, b, userId, headers } = await twoDevices();
  await server.app.inject({ method: 'DELETE', url: '/v1/sessions/current', headers });
  await a.save('ticket', ticketBody('queued'));
  await expect(a.sync()).rejects.toMatchObject({ kind: 'sessionExpired' });
  expect(a.sessions.account).toMatchObject({ id: userId, expired: true });
  await a.signIn(userId);
  await syncAll(a, b);
  expect(await papers(b)).toEqual(['queued']);
});

test("the next account gets rows made while signed out, and another account's only by agreeing", async () => {
  const { a, userId: first } = await twoDevices();
  await a.save('ticket', ticketBody('of the first account'));
  await a.save('preference', { key: 'region', value: 'QC' });
  await a.save('preference', { key: 'outsideAi', value: 'yes' });
  await a.signOut();
  await a.save('ticket', ticketBody('made signed out'));
  expect(await papers(a)).toHaveLength(2);

  await a.signIn();
  expect(await papers(a)).toEqual(['made signed out']);
  expect(await countOffered(a.records, a.records.db)).toEqual({ ticket: 1 });
  await answerMergeOffer(a.records, true);
  expect(await papers(a)).toEqual(['made signed out', 'of the first account']);
  expect((await a.list('preference')).map(({ id }) => id)).toEqual(['region']);

  await a.signIn(first);
  expect(await papers(a)).toEqual(['of the first account']);
});

test("a deleted account's rows stay on the device, and go to the next account", async () => {
  const { a, b } = await twoDevices();
  await a.save('ticket', ticketBody('kept'));
  await a.sync();
  await releaseAccount(a.records);
  await b.signIn((await a.signIn()).userId);
  await syncAll(a, b);
  expect(await papers(b)).toEqual(['kept']);
});

test('devices give back what a server restored from an older backup has lost', async () => {
  const { a, b, userId } = await twoDevices();
  await a.save('ticket', ticketBody('in the backup'));
  await syncAll(a, b);
  await a.save('ticket', ticketBody('after the backup'));
  await a.sync();
  await server.db.delete(syncRecords).where(sql`user_id = ${userId} AND version > 1`);
  await server.db.update(syncHeads).set({ version: 1 }).where(eq(syncHeads.userId, userId));
  await syncAll(a, b);
  expect(await papers(b)).toEqual(['after the backup', 'in the backup']);
});

test('a record from a newer build is kept out of sight, and does not stop the others', async () => {
  const { a, b, userId } = await twoDevices();
  await a.save('ticket', ticketBody('known'));
  const id = await a.save('ticket', ticketBody('newer'));
  await a.sync();
  const body = JSON.stringify({ ...ticketBody('newer'), draft: { gameCode: 'NEWGAME' } });
  await server.db
    .update(syncRecords)
    .set({ body, schemaVersion: 2 })
    .where(sql`user_id = ${userId} AND id = ${id}`);
  await b.sync();
  expect(await papers(b)).toEqual(['known']);
  expect((await b.records.findOne(b.records.db, { kind: 'ticket', id })).body).toEqual(JSON.parse(body));
});
