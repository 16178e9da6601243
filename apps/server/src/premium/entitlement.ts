import { desc, eq } from 'drizzle-orm';
import type { Context } from '../context.ts';
import type { Vendor } from '../vendors.ts';
import { type SubscriptionState, subscriptions } from './schema.ts';

export interface PremiumStatus {
  premium: boolean;
  subscription: { store: Vendor; state: SubscriptionState; expiresAt: Date; renews: boolean } | null;
}

type Needs = Pick<Context, 'db' | 'clock'>;

/** The subscription that gives Premium, or else the player's latest. */
export async function premiumStatus({ db, clock }: Needs, userId: string): Promise<PremiumStatus> {
  const { store, state, expiresAt, renews } = subscriptions;
  const owned = await db
    .select({ store, state, expiresAt, renews })
    .from(subscriptions)
    .where(eq(subscriptions.userId, userId))
    .orderBy(desc(expiresAt));
  const paid = owned.find((row) => ['active', 'grace'].includes(row.state) && row.expiresAt > clock.now());
  return { premium: paid !== undefined, subscription: paid ?? owned[0] ?? null };
}

export async function isPremium(context: Needs, userId: string | null): Promise<boolean> {
  return userId !== null && (await premiumStatus(context, userId)).premium;
}
