import { jsonb, pgTable, text, timestamp, unique, uuid } from 'drizzle-orm/pg-core';
import type { Vendor } from '../vendors.ts';

/** Every row that belongs to a player refers to this table and is deleted with it. */
export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    provider: text().$type<Vendor>().notNull(),
    /** The provider's own id for the player. No name or email address is kept. */
    subject: text().notNull(),
    /** Refresh tokens by client id, kept only to be revoked when the account is deleted. */
    appleGrants: jsonb().$type<Record<string, string>>().notNull().default({}),
    createdAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [unique().on(table.provider, table.subject)],
);
