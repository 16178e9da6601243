import { bigint, integer, jsonb, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/schema.ts';

/** One row for each account. An idle poll reads nothing else, and a push locks it. */
export const syncHeads = pgTable('sync_heads', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  /** Changing it voids every cursor, which makes each device send and pull everything again. */
  epoch: uuid().notNull().defaultRandom(),
  version: bigint({ mode: 'number' }).notNull().default(0),
  /** What the account's records count against its storage limit. */
  size: bigint({ mode: 'number' }).notNull().default(0),
});

export const syncRecords = pgTable(
  'sync_records',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    kind: text().notNull(),
    id: text().notNull(),
    version: bigint({ mode: 'number' }).notNull(),
    stamp: bigint({ mode: 'number' }).notNull(),
    device: text().notNull(),
    schemaVersion: integer().notNull(),
    /** JSON as text, since jsonb refuses some strings that a player can type. Null once deleted. */
    body: text(),
    /** The last write id taken from each device, as [device, writeId], oldest first. */
    writeIds: jsonb().$type<[string, number][]>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.kind, table.id] }),
    uniqueIndex().on(table.userId, table.version),
  ],
);

export type Head = typeof syncHeads.$inferSelect;
export type StoredRecord = Omit<typeof syncRecords.$inferSelect, 'userId'>;
