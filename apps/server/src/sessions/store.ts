import { createHash, randomBytes } from 'node:crypto';
import { and, eq, lte, sql } from 'drizzle-orm';
import { type Clock, DAY_MS } from '../clock.ts';
import type { Database } from '../database/index.ts';
import { sessions } from './schema.ts';

/** A session ends when it has not been used for this long. */
export const SESSION_LIFE_MS = 180 * DAY_MS;

export interface Session {
  id: string;
  userId: string | null;
}

export interface SessionStore {
  create(userId?: string): Promise<{ id: string; token: string }>;
  verify(token: string): Promise<Session | null>;
  issueNonce(id: string): Promise<string>;
  /** True once, and only for the session that the nonce was issued to. */
  spendNonce(id: string, nonce: string): Promise<boolean>;
  revoke(id: string): Promise<void>;
  purgeExpired(): Promise<void>;
}

const randomToken = (): string => randomBytes(32).toString('base64url');

// Tokens are 256 random bits, so a fast hash is enough.
const hash = (token: string): string => createHash('sha256').update(token).digest('base64url');

export function createSessionStore(db: Database, clock: Clock): SessionStore {
  const nextExpiry = (): Date => new Date(clock.now().getTime() + SESSION_LIFE_MS);
  const findByHash = db
    .select({ id: sessions.id, userId: sessions.userId, expiresAt: sessions.expiresAt })
    .from(sessions)
    .where(eq(sessions.tokenHash, sql.placeholder('hash')))
    .prepare('session_by_hash');

  return {
    async create(userId) {
      const session = { id: crypto.randomUUID(), token: randomToken() };
      await db
        .insert(sessions)
        .values({ id: session.id, userId, tokenHash: hash(session.token), expiresAt: nextExpiry() });
      return session;
    },
    async verify(token) {
      const [found] = await findByHash.execute({ hash: hash(token) });
      if (!found || found.expiresAt <= clock.now()) return null;
      const expiresAt = nextExpiry();
      // Extended once a week at most, so that polling does not write.
      if (expiresAt.getTime() - found.expiresAt.getTime() > 7 * DAY_MS) {
        await db.update(sessions).set({ expiresAt }).where(eq(sessions.id, found.id));
      }
      return { id: found.id, userId: found.userId };
    },
    async issueNonce(id) {
      const nonce = randomToken();
      await db.update(sessions).set({ nonce }).where(eq(sessions.id, id));
      return nonce;
    },
    async spendNonce(id, nonce) {
      const spent = await db
        .update(sessions)
        .set({ nonce: null })
        .where(and(eq(sessions.id, id), eq(sessions.nonce, nonce)))
        .returning({ id: sessions.id });
      return spent.length > 0;
    },
    async revoke(id) {
      await db.delete(sessions).where(eq(sessions.id, id));
    },
    async purgeExpired() {
      await db.delete(sessions).where(lte(sessions.expiresAt, clock.now()));
    },
  };
}
