import { randomUUID } from 'node:crypto';
import { answerMergeOffer } from '../../../mobile/src/data/records/owners.ts';
import { DAY_MS } from '../../src/clock.ts';
import { Device, ticketBody } from './device.ts';

const PREFERENCE_KEYS = ['budget', 'quietHours'];

const labelOf = (body) => body.paperId ?? body.value;

/**
 * Three devices, two accounts and a history of what the players did. Each write carries a label of
 * its own, so that the end state can be judged without stamps or the merge rule.
 */
export class World {
  accounts = [randomUUID(), randomUUID()];
  /** { key, label (null for a delete), account (once it has one), replaced: the label on screen before } */
  writes = [];
  /** [from, to] for each time that a player agreed to bring another account's rows along. */
  merges = [];
  /** Requests that timed out, and are still on their way to the server. */
  lateRequests = [];
  clocksWereWrong = false;
  labels = 0;

  static async create(server) {
    const world = new World();
    world.server = server;
    world.devices = await Promise.all(['a', 'b', 'c'].map((name) => Device.create(server, name)));
    return world;
  }

  async close() {
    for (const device of this.devices) await device.sqlite.closeAsync();
  }

  /** Read past the app's code, which may be about to die. */
  async stored(device, kind, id) {
    const [row] = await device.sqlite.getAllAsync(
      `SELECT owner, body FROM records WHERE kind = ? AND id = ? AND owner IN ('', ?)`,
      [kind, id, device.records.ownership.shown],
    );
    return row && { account: row.owner || undefined, label: row.body && labelOf(JSON.parse(row.body)) };
  }

  async note(device, kind, id, replaced) {
    const row = await this.stored(device, kind, id);
    this.writes.push({ key: `${kind}/${id}`, ...row, replaced, device });
  }

  /** Rows made while signed out belong to the account that is next signed in on that device. */
  adopt(device) {
    const account = device.sessions.account?.id;
    for (const write of this.writes) if (write.device === device) write.account ??= account;
  }

  async edit(device, { action, pick }) {
    this.server.clock.advance(10);
    const label = `w${this.labels++}`;
    const tickets = await device.list('ticket');
    const ticket = tickets[pick % tickets.length];
    if (action === 'prefer') {
      const key = PREFERENCE_KEYS[pick % 2];
      const before = await this.stored(device, 'preference', key);
      await device.save('preference', { key, value: label });
      await this.note(device, 'preference', key, before?.label);
    } else if (action === 'add' || !ticket) {
      await this.note(device, 'ticket', await device.save('ticket', ticketBody(label)));
    } else if (action === 'change') {
      await device.save('ticket', ticketBody(label), ticket.id);
      await this.note(device, 'ticket', ticket.id, labelOf(ticket.body));
    } else {
      await device.remove('ticket', ticket.id);
      await this.note(device, 'ticket', ticket.id);
    }
  }

  async switchAccount(device, { account, merge }) {
    if (account === 'none') return device.signOut();
    await device.signIn(this.accounts[account]);
    this.adopt(device);
    const { mergeOffer, shown } = device.records.ownership;
    if (mergeOffer && merge) this.merges.push([mergeOffer, shown]);
    await answerMergeOffer(device.records, merge);
  }

  /** `faults` says what becomes of each request of this run, in turn. */
  async sync(device, { faults }) {
    const upcoming = [...faults];
    device.network = async (deliver) => {
      const fault = upcoming.shift();
      if (fault === 'late') this.lateRequests.push(deliver);
      if (fault === 'late' || fault === 'lostRequest') throw new TypeError('no network');
      const reply = await deliver();
      if (fault === 'lostReply') throw new TypeError('no network');
      if (fault?.type) await this[fault.type](device, fault);
      return reply;
    };
    if (device.records.ownership.signedIn) await device.sync();
  }

  async deliverLate(_device, { pick }) {
    await this.lateRequests.splice(pick % this.lateRequests.length, 1)[0]?.();
  }

  async setClock(device, { days }) {
    device.clockError = days * DAY_MS;
    this.clocksWereWrong = true;
  }

  async expireSession(device) {
    const headers = { authorization: `Bearer ${device.sessions.accountToken}` };
    await this.server.app.inject({ method: 'DELETE', url: '/v1/sessions/current', headers });
  }

  async step({ device: index, dieAfter, ...step }) {
    const device = this.devices[index];
    this.server.clock.advance(1000);
    device.statementsLeft = dieAfter ?? Number.POSITIVE_INFINITY;
    try {
      await this[step.type](device, step);
    } catch (error) {
      const expected = ['unreachable', 'sessionExpired'].includes(error.kind) || /killed/.test(error.message);
      if (!expected) throw error;
    }
    if (dieAfter === undefined) return;
    await device.launch();
    this.adopt(device);
  }

  /** With every fault over, all devices sign in to one account and sync. Gives what each then shows. */
  async settle(account) {
    for (const deliver of this.lateRequests.splice(0)) await deliver();
    for (const device of this.devices) await this.switchAccount(device, { account, merge: false });
    for (const device of [...this.devices, ...this.devices.slice(0, -1)])
      await this.sync(device, { faults: [] });
    return Promise.all(
      this.devices.map(async (device) => {
        const shown = {};
        for (const kind of ['ticket', 'preference']) {
          for (const { id, body } of await device.list(kind)) shown[`${kind}/${id}`] = labelOf(body);
        }
        return shown;
      }),
    );
  }
}
