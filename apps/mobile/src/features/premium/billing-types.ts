import type { PremiumPeriod, Subscription } from '@lotto/core/premium';

export interface Plan {
  period: PremiumPeriod;
  productId: string;
  /** As the store words it, in the player's currency. */
  price: string;
  /** Google only: which offer to buy. */
  offerToken?: string;
}

export interface Purchase {
  receipt: string;
  /** Tells the store that it was delivered. Until then the store keeps offering it to the app. */
  finish(): Promise<void>;
}

/** The device's store. */
export interface Billing {
  store: Subscription['store'];
  loadPlans(): Promise<Plan[]>;
  buy(plan: Plan, accountId: string): Promise<Purchase | 'cancelled' | 'pending' | 'alreadyOwned'>;
  owned(): Promise<Purchase[]>;
  /** As `owned`, after a refresh that may ask for the store's password. */
  restore(): Promise<Purchase[]>;
  /** Hears of purchases that complete outside `buy`, such as renewals and approvals. */
  watch(listener: (purchase: Purchase) => void): () => void;
  manage(): Promise<void>;
}
