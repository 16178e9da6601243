import type { SubscriptionState } from '@lotto/core/premium';
import { boolean, index, pgTable, primaryKey, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/schema.ts';
import type { Vendor } from '../vendors.ts';

/** One row for each purchase, so that a purchase can serve only one account. */
export const subscriptions = pgTable(
  'subscriptions',
  {
    store: text().$type<Vendor>().notNull(),
    /** Apple's original transaction id, or Google's purchase token. */
    purchaseId: text().notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    state: text().$type<SubscriptionState>().notNull(),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
    renews: boolean().notNull(),
    /** Bought with a store's test account. */
    sandbox: boolean().notNull(),
    /** When the store was asked. An answer to an earlier question never replaces this one. */
    checkedAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.store, table.purchaseId] }), index().on(table.userId)],
);
