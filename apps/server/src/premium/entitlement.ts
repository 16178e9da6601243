import { givesPremium, type PremiumStatus } from '@lotto/core/premium';
import { desc, eq } from 'drizzle-orm';
import type { Context } from '../context.ts';
import { subscriptions } from './schema.ts';

type Needs = Pick<Context, 'db' | 'clock'>;

export async function premiumStatus({ db, clock }: Needs, userId: string): Promise<PremiumStatus> {
  const { store, state, expiresAt, renews } = subscriptions;
  const owned = await db
    .select({ store, state, expiresAt, renews })
    .from(subscriptions)
    .where(eq(subscriptions.userId, userId))
    .orderBy(desc(expiresAt));
  const paid = owned.find((subscription) => givesPremium(subscription, clock.now()));
  return { premium: paid !== undefined, subscription: paid ?? owned[0] ?? null };
}

export async function isPremium(context: Needs, userId: string | null): Promise<boolean> {
  return userId !== null && (await premiumStatus(context, userId)).premium;
}
