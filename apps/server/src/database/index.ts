import { join } from 'node:path';
import type { FastifyBaseLogger } from 'fastify';
import type { Settings } from '../settings.ts';
import type { Connection } from './connection.ts';

export type { Connection, Database } from './connection.ts';

/** Opens and migrates PostgreSQL when `DATABASE_URL` is set, and the embedded database otherwise. */
export async function openDatabase(settings: Settings, log: FastifyBaseLogger): Promise<Connection> {
  if (settings.DATABASE_URL) {
    const { openPostgres } = await import('./postgres.ts');
    return openPostgres(settings.DATABASE_URL, settings.DATABASE_POOL_SIZE, log);
  }
  const { openEmbedded } = await import('./embedded.ts');
  return openEmbedded(join(settings.DATA_DIR, 'database'), log);
}
