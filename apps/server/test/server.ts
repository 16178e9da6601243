import { randomUUID } from 'node:crypto';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { users } from '../src/accounts/schema.ts';
import { DAY_MS } from '../src/clock.ts';
import { subscriptions } from '../src/premium/schema.ts';
import { createServer, type ServerOptions } from '../src/server.ts';
import { createSessionStore } from '../src/sessions/store.ts';
import { createPostgresDatabase, openMemoryDatabase } from './database.ts';

/** A clock that stands still until it is moved. */
export function testClock(start: string | Date = new Date()) {
  let time = new Date(start).getTime();
  return {
    now: () => new Date(time),
    set(to: string | Date) {
      time = new Date(to).getTime();
    },
    advance(ms: number) {
      time += ms;
    },
  };
}

export const bearer = (token: string) => ({ authorization: `Bearer ${token}` });

type TestServerOptions = Partial<Pick<ServerOptions, 'env' | 'features' | 'vendors'>> & {
  now?: string | Date;
};

/**
 * The real server on a database of its own: PostgreSQL when TEST_DATABASE_URL is set, and otherwise
 * PGlite in memory. Its results folder is empty, and no job runs unless the test runs it.
 */
export async function startTestServer({ env, now, ...options }: TestServerOptions = {}) {
  const folder = await mkdtemp(join(tmpdir(), 'lotto-test-'));
  await mkdir(join(folder, 'results'));
  const postgres = process.env.TEST_DATABASE_URL ? await createPostgresDatabase() : undefined;
  const clock = testClock(now);
  const logs: string[] = [];
  const server = await createServer({
    ...options,
    clock,
    connection: postgres ? undefined : await openMemoryDatabase(),
    logTo: { write: (line) => logs.push(line) },
    env: {
      OFFLINE: '1',
      PORT: '0',
      LOG_LEVEL: 'debug',
      DATA_DIR: join(folder, 'data'),
      DRAWS_DIR: join(folder, 'results'),
      WEB_DIR: join(folder, 'web'),
      DATABASE_URL: postgres?.url,
      ...env,
    },
  });
  const { db } = server.context;
  const sessions = createSessionStore(db, clock);

  async function startSession(userId?: string) {
    const { id, token } = await sessions.create(userId);
    return { sessionId: id, token, headers: bearer(token) };
  }

  return {
    ...server,
    db,
    clock,
    logs,
    anonymous: () => startSession(),
    /** A session of a new player, or another session of the player given. */
    async signedIn(userId: string = randomUUID()) {
      await db
        .insert(users)
        .values({ id: userId, provider: 'google', subject: userId, createdAt: clock.now() })
        .onConflictDoNothing();
      return { ...(await startSession(userId)), userId };
    },
    async grantPremium(userId: string) {
      await db.insert(subscriptions).values({
        userId,
        store: 'google',
        purchaseId: randomUUID(),
        state: 'active',
        renews: true,
        sandbox: true,
        checkedAt: clock.now(),
        expiresAt: new Date(clock.now().getTime() + 30 * DAY_MS),
      });
    },
    async close() {
      await server.close();
      await postgres?.drop();
      await rm(folder, { recursive: true, force: true });
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
