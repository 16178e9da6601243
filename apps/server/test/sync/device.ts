import { ApiClient } from '../../../mobile/src/data/api/client.ts';
import { Sessions } from '../../../mobile/src/data/api/sessions.ts';
import { Database } from '../../../mobile/src/data/database/database.ts';
import { migrate } from '../../../mobile/src/data/database/migrate.ts';
import { MIGRATIONS } from '../../../mobile/src/data/database/migrations/index.ts';
import { removeRecord, saveRecord } from '../../../mobile/src/data/records/edits.ts';
import { readBacklog } from '../../../mobile/src/data/records/outbox.ts';
import { setAccount } from '../../../mobile/src/data/records/owners.ts';
import { RecordStore } from '../../../mobile/src/data/records/record-store.ts';
import { SyncRun } from '../../../mobile/src/data/sync/sync-run.ts';
import { openDatabaseAsync } from '../../../mobile/test/expo-sqlite.ts';
import { memorySecrets } from '../../../mobile/test/secrets.ts';

export const ticketBody = (paperId: string) => ({
  draft: { gameCode: 'L649', lines: [[4, 9, 17, 23, 31, 45]] },
  source: 'manual',
  status: 'ready',
  createdAt: 1,
  paperId,
});

/** The app's own storage and sync code on a real SQLite, talking to a test server. */
export class Device {
  clockError = 0;
  /** The app dies once this many more statements have run. */
  statementsLeft = Number.POSITIVE_INFINITY;
  /** Stands between the app and the server. `deliver` takes the request there and gives the reply. */
  network = (deliver, _request) => deliver();
  secrets = memorySecrets();
  ids = 0;

  constructor(
    readonly server,
    readonly name: string,
  ) {}

  static async create(server, name: string) {
    const device = new Device(server, name);
    device.sqlite = await openDatabaseAsync();
    await device.launch();
    return device;
  }

  /** Starts the app on what the last launch left on disk. */
  async launch() {
    this.statementsLeft = Number.POSITIVE_INFINITY;
    // As SQLite does when it opens a file whose writer died.
    await this.sqlite.execAsync('ROLLBACK').catch(() => {});
    const mortal =
      (method) =>
      async (...args) => {
        if (this.statementsLeft-- <= 0) throw new Error('killed');
        return this.sqlite[method](...args);
      };
    const db = new Database({
      execAsync: mortal('execAsync'),
      runAsync: mortal('runAsync'),
      getAllAsync: mortal('getAllAsync'),
    });
    await migrate(db, MIGRATIONS);
    this.records = await RecordStore.open({
      db,
      now: () => this.server.clock.now().getTime() + this.clockError,
      newId: () => `${this.name}-${this.ids++}`,
    });
    this.sessions = await Sessions.open(this.secrets);
    await setAccount(this.records, this.sessions.account?.id);
    const fetch = (request) => this.fetch(request);
    this.api = new ApiClient({
      baseUrl: 'http://127.0.0.1',
      sessions: this.sessions,
      isOnline: () => true,
      fetch,
    });
  }

  async fetch(request: Request) {
    const { method, url } = request;
    const sent = { method, url, headers: Object.fromEntries(request.headers), body: await request.text() };
    return this.network(async () => {
      const reply = await this.server.app.inject(sent);
      return new Response(reply.body, { status: reply.statusCode, headers: reply.headers });
    }, sent);
  }

  async signIn(userId?: string) {
    const session = await this.server.signedIn(userId);
    await this.sessions.setAccount({ id: session.userId, provider: 'google', token: session.token });
    await setAccount(this.records, session.userId);
    return session;
  }

  async signOut() {
    await this.sessions.setAccount(undefined);
    await setAccount(this.records, undefined);
  }

  sync(onProgress?) {
    return new SyncRun(this, this.records.ownership.shown, onProgress).run();
  }

  save(kind, body, id?) {
    return this.records.db.transaction((tx) => saveRecord(this.records, tx, kind, body, id));
  }

  remove(kind, id) {
    return removeRecord(this.records, kind, id);
  }

  /** What the player sees. */
  list(kind) {
    return this.records.page(this.records.db, kind, '', 1e6);
  }

  backlog() {
    return readBacklog(this.records.db, this.records.ownership.shown);
  }
}
