import { and, eq, lte, ne, type SQL } from 'drizzle-orm';
import Joi from 'joi';
import { users } from '../accounts/schema.ts';
import type { Database } from '../database/index.ts';
import type { Vendor } from '../vendors.ts';
import { subscriptions } from './schema.ts';
import type { Purchase } from './store.ts';

const KEY = [subscriptions.store, subscriptions.purchaseId];
const USER_ID = Joi.string().guid({ separator: '-', wrapper: false }).required();

export function isPurchase(store: Vendor, purchaseId: string): SQL | undefined {
  return and(eq(subscriptions.store, store), eq(subscriptions.purchaseId, purchaseId));
}

async function ownerOf(db: Database, store: Vendor, purchaseId?: string): Promise<string | undefined> {
  if (!purchaseId) return undefined;
  const [row] = await db
    .select({ userId: subscriptions.userId })
    .from(subscriptions)
    .where(isPurchase(store, purchaseId));
  return row?.userId;
}

async function livingUser(db: Database, id: string | undefined): Promise<string | undefined> {
  const { error, value } = USER_ID.validate(id);
  if (error) return undefined;
  const [user] = await db.select({ id: users.id }).from(users).where(eq(users.id, value));
  return user?.id;
}

/**
 * Stores a purchase and gives its owner: the account that it was bought for, or if there is none
 * (any longer), the first to present it. A purchase that nobody owns is not stored.
 */
export function recordPurchase(
  db: Database,
  purchase: Purchase,
  checkedAt: Date,
  presentedBy?: string,
): Promise<string | undefined> {
  const { store, purchaseId, state, expiresAt, renews, sandbox, replaces } = purchase;
  return db.transaction(async (tx) => {
    const buyer = await livingUser(tx, purchase.buyerId);
    const userId =
      buyer ?? (await ownerOf(tx, store, purchaseId)) ?? (await ownerOf(tx, store, replaces)) ?? presentedBy;
    if (!userId) return undefined;

    const present = { state, expiresAt, renews, sandbox, checkedAt };
    await tx
      .insert(subscriptions)
      .values({ store, purchaseId, userId, ...present })
      .onConflictDoUpdate({
        target: KEY,
        // Apple keeps the id when someone subscribes again, perhaps for another account.
        set: { ...present, userId: buyer },
        setWhere: and(lte(subscriptions.checkedAt, checkedAt), ne(subscriptions.state, 'replaced')),
      });
    if (replaces) {
      const withdrawn = { state: 'replaced', renews: false, expiresAt: new Date(0) } as const;
      await tx
        .insert(subscriptions)
        .values({ store, purchaseId: replaces, userId, ...present, ...withdrawn })
        .onConflictDoUpdate({ target: KEY, set: withdrawn });
    }
    return ownerOf(tx, store, purchaseId);
  });
}
