import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { startStandIns } from '../../demo/stand-ins/index.ts';
import { startServerWithStandIns } from '../../test/stand-ins.ts';
import { users } from '../accounts/schema.ts';
import { DAY_MS } from '../clock.ts';
import { premium } from './index.ts';

let server;
let impostor;
beforeAll(async () => {
  server = await startServerWithStandIns([premium]);
  impostor = await startStandIns(server.clock);
});
afterAll(() => Promise.all([server.close(), impostor.close()]));

const hasPremium = async ({ headers }) =>
  (await server.app.inject({ url: '/v1/premium', headers })).json().premium;
const notify = (store, request) =>
  server.app.inject({ method: 'POST', url: `/v1/premium/notifications/${store}`, ...request });

async function present(store, { headers }, receipt) {
  const reply = await server.app.inject({
    method: 'POST',
    url: '/v1/premium/purchases',
    headers,
    payload: { store, receipt },
  });
  return reply.json().error?.code ?? reply.json().premium;
}

async function buy(store, details = {}) {
  const player = await server.signedIn();
  const shop = server.standIns.shops[store];
  const { sale, receipt } = await shop.buy({ buyerId: player.userId, ...details });
  async function change(changes) {
    const request = await shop.notification(Object.assign(sale, changes));
    expect((await notify(store, request)).statusCode).toBe(200);
    return request;
  }
  return { player, sale, receipt, change };
}

describe.each(['apple', 'google'])('%s', (store) => {
  test('a purchase serves its buyer alone, whoever presents it first', async () => {
    const { player, receipt } = await buy(store);
    const other = await server.signedIn();
    expect(await present(store, other, receipt)).toBe('purchaseInUse');
    expect(await present(store, player, receipt)).toBe(true);
    expect(await hasPremium(other)).toBe(false);
  });

  test('once the buyer is deleted, exactly one account can restore the purchase', async () => {
    const { player, receipt } = await buy(store);
    await present(store, player, receipt);
    await server.db.delete(users).where(eq(users.id, player.userId));
    const rivals = [await server.signedIn(), await server.signedIn()];
    const answers = await Promise.all(rivals.map((rival) => present(store, rival, receipt)));
    expect(answers.sort()).toEqual(['purchaseInUse', true]);
  });

  test('forged, wrong-app, wrong-product and refunded receipts give no Premium', async () => {
    const { player, sale, receipt } = await buy(store);
    const invalid = [
      { receipt: '..' },
      await impostor.shops[store].buy(),
      await buy(store, { appId: 'another.app' }),
      await buy(store, { productId: 'coins' }),
    ];
    for (const bad of invalid) expect(await present(store, player, bad.receipt)).toBe('invalidReceipt');
    sale.state = 'refunded';
    expect(await present(store, player, receipt)).toBe(false);
  });

  test('Premium follows cancellation, grace, hold, renewal and refund, in whatever order they are told', async () => {
    const { player, sale, change } = await buy(store);
    const told = [];
    async function expectAfter(changes, expected) {
      told.unshift(await change(changes));
      expect(await hasPremium(player)).toBe(expected);
      for (const repeat of told) await notify(store, repeat);
      expect(await hasPremium(player)).toBe(expected);
    }
    const paidUntil = sale.expiresAt;
    await expectAfter({ renews: false }, true);
    await expectAfter({ state: 'grace', renews: true, expiresAt: server.clock.now().getTime() - 1 }, true);
    await expectAfter({ state: 'onHold' }, false);
    await expectAfter({ state: 'expired' }, false);
    await expectAfter({ state: 'active', expiresAt: paidUntil }, true);
    await expectAfter({ state: 'refunded' }, false);
  });

  test('a notification that the store did not sign is refused', async () => {
    const { sale } = await buy(store);
    expect((await notify(store, await impostor.shops[store].notification(sale))).statusCode).toBe(403);
  });

  test('an outage asks for a retry, and logs no receipt', async () => {
    const { player, receipt } = await buy(store);
    server.standIns.outage = /subscriptions/;
    expect(await present(store, player, receipt)).toBe('storeUnavailable');
    server.standIns.outage = undefined;
    expect(await present(store, player, receipt)).toBe(true);
    expect(server.logs.join()).not.toContain(receipt);
  });

  test('Premium lapses by itself, and the recheck finds a renewal that was never notified', async () => {
    const { player, sale, receipt } = await buy(store);
    await present(store, player, receipt);
    server.clock.advance(31 * DAY_MS);
    expect(await hasPremium(player)).toBe(false);
    sale.expiresAt += 30 * DAY_MS;
    await server.context.jobs.run('recheck-subscriptions');
    expect(await hasPremium(player)).toBe(true);
  });
});

test("Apple's sandbox is accepted, and Xcode's unchecked environment is not", async () => {
  for (const [environment, expected] of [
    ['Sandbox', true],
    ['Xcode', 'invalidReceipt'],
  ]) {
    const { player, receipt } = await buy('apple', { environment });
    expect(await present('apple', player, receipt)).toBe(expected);
  }
});

test('a Google purchase is acknowledged once paid, and withdraws the one that it replaces', async () => {
  const old = await buy('google');
  await present('google', old.player, old.receipt);
  const next = await buy('google', { replaces: old.sale.id, state: 'pending' });
  expect(await present('google', next.player, next.receipt)).toBe(false);
  expect([next.sale.acknowledged, await hasPremium(old.player)]).toEqual([false, true]);
  await next.change({ state: 'active' });
  expect([next.sale.acknowledged, await hasPremium(next.player)]).toEqual([true, true]);
  expect(await present('google', old.player, old.receipt)).toBe(false);
});
