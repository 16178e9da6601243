import { ApiError, api } from '@/data';
import type { Billing, Plan, Purchase } from './billing-types';
import { statusSchema } from './status';

/** All but the first two are keys of the sentences that explain them. */
export type Outcome =
  | 'premium'
  | 'cancelled'
  | 'pending'
  | 'nothingToRestore'
  | 'purchaseInUse'
  | 'invalidReceipt'
  | 'notConfirmed';

/** A purchase is finished only once the server has it, so the store offers a lost one again. */
export async function deliver({ store }: Billing, { receipt, finish }: Purchase): Promise<Outcome> {
  try {
    const { premium } = await api.json('premium/purchases', statusSchema, {
      json: { store, receipt },
      session: 'account',
    });
    // The server has acknowledged it already, and it may have been delivered twice.
    await finish().catch(() => {});
    return premium ? 'premium' : 'nothingToRestore';
  } catch (error) {
    const code = error instanceof ApiError ? error.code : undefined;
    return code === 'purchaseInUse' || code === 'invalidReceipt' ? code : 'notConfirmed';
  }
}

export async function deliverAll(billing: Billing, purchases: Purchase[]): Promise<Outcome> {
  const outcomes = await Promise.all(purchases.map((purchase) => deliver(billing, purchase)));
  if (outcomes.includes('premium')) return 'premium';
  return outcomes.find((outcome) => outcome !== 'nothingToRestore') ?? 'nothingToRestore';
}

export async function restore(billing: Billing): Promise<Outcome> {
  return deliverAll(billing, await billing.restore());
}

export async function subscribe(billing: Billing, plan: Plan, accountId: string): Promise<Outcome> {
  // Google would sell the other plan as a second subscription.
  const earlier = await deliverAll(billing, await billing.owned());
  if (earlier !== 'nothingToRestore' && earlier !== 'invalidReceipt') return earlier;
  const bought = await billing.buy(plan, accountId);
  if (bought === 'alreadyOwned') return restore(billing);
  return typeof bought === 'string' ? bought : deliver(billing, bought);
}
