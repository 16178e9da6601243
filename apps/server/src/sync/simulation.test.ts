import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer, type TestServer } from '../../test/server.ts';
import { World } from '../../test/sync/world.ts';
import { sessions } from '../sessions/index.ts';
import { sync } from './index.ts';

const SCHEDULES = Number(process.env.SYNC_SCHEDULES ?? 40);
const SEED = Number(process.env.SYNC_SEED ?? 649);

let server: TestServer;
beforeAll(async () => {
  const env = { REQUESTS_PER_MINUTE: '10000000', LOG_LEVEL: 'error' };
  server = await startTestServer({ features: [sessions, sync], env });
});
afterAll(() => server.close());

const step = (type, fields = {}) => fc.record({ type: fc.constant(type), ...fields });
const weighted = (...pairs) => fc.oneof(...pairs.map(([weight, arbitrary]) => ({ weight, arbitrary })));

const pick = fc.nat(5);
const edit = step('edit', {
  pick,
  action: fc.constantFrom('add', 'change', 'change', 'change', 'prefer', 'prefer', 'delete'),
});
const switchAccount = step('switchAccount', {
  account: fc.constantFrom(0, 0, 0, 1, 'none'),
  merge: fc.boolean(),
});
// An edit or a switch among the faults happens while the reply is on its way back.
const fault = weighted(
  [8, fc.constant('none')],
  [4, fc.constantFrom('lostReply', 'lostReply', 'late', 'lostRequest')],
  [2, edit],
  [1, switchAccount],
);
const anyStep = weighted(
  [12, edit],
  [14, step('sync', { faults: fc.array(fault, { minLength: 2, maxLength: 3 }) })],
  [2, switchAccount],
  [2, step('deliverLate', { pick })],
  [2, step('setClock', { days: fc.constantFrom(-1, 1) })],
  [1, step('expireSession')],
);
const dieAfter = weighted([7, fc.constant(undefined)], [1, fc.nat(20)]);
const schedule = fc.record({
  wrongClocks: fc.boolean(),
  steps: fc.array(
    fc
      .tuple(anyStep, fc.nat(2), dieAfter)
      .map(([chosen, device, dieAfter]) => ({ ...chosen, device, dieAfter })),
    { maxLength: 80, size: 'max' },
  ),
});

function judge(world: World, account: string, shown: Record<string, string>) {
  const byLabel = new Map(world.writes.map((write) => [write.label, write]));
  const own = world.writes.filter((write) => write.account === account);
  const tookOthers = world.merges.some(([, to]) => to === account);

  for (const [key, label] of Object.entries(shown)) {
    expect(byLabel.get(label)?.key, 'every value shown was written to that record').toBe(key);
    if (!tookOthers) expect(byLabel.get(label).account, 'no row crosses accounts unasked').toBe(account);
  }
  for (const key of new Set(own.map((write) => write.key))) {
    const writes = own.filter((write) => write.key === key);
    if (writes.some(({ label }) => label === null)) {
      expect(shown[key], `deleted ${key} stays deleted`).toBeUndefined();
      continue;
    }
    expect(shown[key], `${key} is not lost`).toBeDefined();
    if (byLabel.get(shown[key]).account !== account) continue;
    const replaced = writes.map((write) => write.replaced);
    expect(replaced, `${key} never goes back to a value that a player replaced`).not.toContain(shown[key]);
    if (!world.clocksWereWrong) expect(shown[key], `the last write to ${key} wins`).toBe(writes.at(-1).label);
  }
}

test(`three devices agree, and keep the right write, in ${SCHEDULES} schedules of faults`, {
  timeout: 0,
}, async () => {
  const property = fc.asyncProperty(schedule, async ({ wrongClocks, steps }) => {
    const world = await World.create(server);
    try {
      for (const device of world.devices.slice(0, 2))
        await world.switchAccount(device, { account: 0, merge: false });
      for (const next of steps) if (wrongClocks || next.type !== 'setClock') await world.step(next);
      for (const [index, account] of world.accounts.entries()) {
        const [first, ...others] = await world.settle(index);
        expect(others).toEqual([first, first]);
        for (const device of world.devices)
          expect(await device.backlog()).toMatchObject({ waiting: 0, setAside: 0 });
        judge(world, account, first);
      }
    } finally {
      await world.close();
    }
  });
  await fc.assert(property, { numRuns: SCHEDULES, seed: SEED, endOnFailure: true });
});
