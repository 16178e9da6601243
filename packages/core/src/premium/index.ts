/** The subscriptions' product ids, the same in both stores. */
export const PREMIUM_PRODUCTS = { month: 'premium_monthly', year: 'premium_yearly' } as const;
export type PremiumPeriod = keyof typeof PREMIUM_PRODUCTS;

export function isPremiumProduct(productId: string | undefined): boolean {
  return Object.values<string | undefined>(PREMIUM_PRODUCTS).includes(productId);
}

/** `replaced` is a Google purchase whose place another has taken. It never gives Premium again. */
export const SUBSCRIPTION_STATES = ['active', 'grace', 'pending', 'onHold', 'ended', 'replaced'] as const;
export type SubscriptionState = (typeof SUBSCRIPTION_STATES)[number];

export interface Subscription {
  store: 'apple' | 'google';
  state: SubscriptionState;
  expiresAt: Date;
  renews: boolean;
}

export interface PremiumStatus {
  premium: boolean;
  /** The subscription that gives Premium, or else the player's latest. */
  subscription: Subscription | null;
}

export function givesPremium({ state, expiresAt }: Subscription, now: Date): boolean {
  return (state === 'active' || state === 'grace') && expiresAt > now;
}
