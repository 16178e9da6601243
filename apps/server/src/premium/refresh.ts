import { and, asc, eq, inArray, lt, lte, or } from 'drizzle-orm';
import { DAY_MS, MINUTE_MS } from '../clock.ts';
import type { Context } from '../context.ts';
import type { Vendor } from '../vendors.ts';
import { isPurchase, recordPurchase } from './ledger.ts';
import { subscriptions } from './schema.ts';
import type { PurchaseKey, Store } from './store.ts';

const RECHECKS_PER_RUN = 2000;

/** Asks the store about a purchase and stores the answer. Undefined when the store does not know it. */
export async function refreshPurchase(
  { db, clock }: Context,
  store: Store,
  key: PurchaseKey,
  presentedBy?: string,
): Promise<{ owner?: string } | undefined> {
  const askedAt = clock.now();
  const purchase = await store.lookUp(key);
  if (!purchase) return undefined;
  const owner = await recordPurchase(db, purchase, askedAt, presentedBy);
  if (owner) await purchase.acknowledge?.();
  return { owner };
}

/** Notifications can be lost, so a live subscription is checked daily, and as soon as its time is up. */
export async function recheckSubscriptions(context: Context, vendor: Vendor, store: Store): Promise<void> {
  const { db, clock, log } = context;
  const { purchaseId, sandbox, state, checkedAt, expiresAt } = subscriptions;
  const now = clock.now();
  const checkedBefore = (ms: number): ReturnType<typeof lt> => lt(checkedAt, new Date(now.getTime() - ms));
  const due = await db
    .select({ purchaseId, sandbox })
    .from(subscriptions)
    .where(
      and(
        eq(subscriptions.store, vendor),
        inArray(state, ['active', 'grace', 'pending', 'onHold']),
        or(
          checkedBefore(DAY_MS),
          and(inArray(state, ['active', 'grace']), lte(expiresAt, now), checkedBefore(MINUTE_MS)),
        ),
      ),
    )
    .orderBy(asc(checkedAt))
    .limit(RECHECKS_PER_RUN);

  for (const key of due) {
    try {
      if (await refreshPurchase(context, store, key)) continue;
      await db
        .update(subscriptions)
        .set({ state: 'ended', checkedAt: now })
        .where(isPurchase(vendor, key.purchaseId));
    } catch (error) {
      logStoreFailure(log, vendor, error);
    }
  }
}

/** Only the status is logged: the libraries' messages can quote a purchase token. */
export function logStoreFailure(log: Context['log'], vendor: Vendor, error: unknown): void {
  const { name, status, httpStatusCode } = error as {
    name?: string;
    status?: number;
    httpStatusCode?: number;
  };
  log.warn({ vendor, type: name, status: httpStatusCode ?? status }, 'A purchase could not be checked');
}
