import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { FastifyBaseLogger } from 'fastify';
import pg from 'pg';
import { MIGRATIONS_DIR } from '../paths.ts';
import type { Connection } from './connection.ts';

const START_UP_LOCK = 649_649;

export async function openPostgres(
  url: string,
  poolSize: number,
  log: FastifyBaseLogger,
): Promise<Connection> {
  const pool = new pg.Pool({ connectionString: url, max: poolSize, connectionTimeoutMillis: 5000 });
  // Unheard, the errors that a database restart raises on open connections would end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', (err) => log.warn({ err }, 'Database connection lost')));
  const db = drizzle(pool, { casing: 'snake_case' });

  async function exclusively(work: () => Promise<void>): Promise<void> {
    const holder = await pool.connect().catch((error: NodeJS.ErrnoException) => {
      throw new Error(`Cannot reach the database in DATABASE_URL: ${error.message || error.code}`);
    });
    try {
      await holder.query('select pg_advisory_lock($1)', [START_UP_LOCK]);
      await work();
    } finally {
      // Closing the connection frees the lock, as a crash would.
      holder.release(true);
    }
  }

  await exclusively(() => migrate(db, { migrationsFolder: MIGRATIONS_DIR }));
  return { db, exclusively, executeSql: (text, values) => pool.query(text, values), close: () => pool.end() };
}
