import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';
import type PgBoss from 'pg-boss';

/** A database or a transaction in one. */
export type Database = PgDatabase<PgQueryResultHKT>;

export interface Connection extends PgBoss.Db {
  db: Database;
  /** Runs start-up work that two instances must not do at the same moment. */
  exclusively(work: () => Promise<void>): Promise<void>;
  close(): Promise<void>;
}
