import { isPremiumProduct, PREMIUM_PRODUCTS, type PremiumPeriod } from '@lotto/core/premium';
import Constants from 'expo-constants';
import * as Iap from 'expo-iap';
import { Platform } from 'react-native';
import type { Billing, Plan, Purchase } from './billing-types';

type Outcome = Awaited<ReturnType<Billing['buy']>>;

const OUTCOMES: Partial<Record<string, Outcome>> = {
  [Iap.ErrorCode.UserCancelled]: 'cancelled',
  [Iap.ErrorCode.DeferredPayment]: 'pending',
  [Iap.ErrorCode.Pending]: 'pending',
  [Iap.ErrorCode.AlreadyOwned]: 'alreadyOwned',
};

function toPurchase(purchase: Iap.Purchase): Purchase | undefined {
  const { productId, purchaseState, purchaseToken } = purchase;
  if (!isPremiumProduct(productId) || purchaseState === 'pending' || !purchaseToken) return undefined;
  return {
    receipt: purchaseToken,
    finish: async () => void (await Iap.finishTransaction({ purchase, isConsumable: false })),
  };
}

function toPlan(period: PremiumPeriod, product: Iap.ProductSubscription | undefined): Plan | undefined {
  if (!product) return undefined;
  if (product.platform === 'ios') return { period, productId: product.id, price: product.displayPrice };
  // The base plan has one price. Offers with a trial have more, and terms that the paywall does not state.
  for (const { pricingPhasesAndroid, offerTokenAndroid: offerToken } of product.subscriptionOffers) {
    const [phase, later] = pricingPhasesAndroid?.pricingPhaseList ?? [];
    if (phase && !later && offerToken)
      return { period, productId: product.id, price: phase.formattedPrice, offerToken };
  }
  return undefined;
}

async function loadPlans(): Promise<Plan[]> {
  await Iap.initConnection();
  const skus = Object.values(PREMIUM_PRODUCTS);
  const products = ((await Iap.fetchProducts({ skus, type: 'subs' })) ?? []) as Iap.ProductSubscription[];
  return (['month', 'year'] as const).flatMap(
    (period) =>
      toPlan(
        period,
        products.find(({ id }) => id === PREMIUM_PRODUCTS[period]),
      ) ?? [],
  );
}

/** The stores answer through events, not through the call that starts the purchase. */
async function buy({ productId, offerToken }: Plan, accountId: string): Promise<Outcome> {
  await Iap.initConnection();
  const listeners: { remove(): void }[] = [];
  return new Promise<Outcome>((resolve, reject) => {
    const settle = (error: { code?: string }): void => {
      const outcome = OUTCOMES[error.code ?? ''];
      if (outcome) resolve(outcome);
      else reject(error);
    };
    listeners.push(
      Iap.purchaseErrorListener(settle),
      Iap.purchaseUpdatedListener((purchase) => {
        if (purchase.productId === productId) resolve(toPurchase(purchase) ?? 'pending');
      }),
    );
    const subscriptionOffers = offerToken ? [{ sku: productId, offerToken }] : [];
    Iap.requestPurchase({
      type: 'subs',
      request: {
        apple: { sku: productId, appAccountToken: accountId },
        google: { skus: [productId], obfuscatedAccountId: accountId, subscriptionOffers },
      },
    }).catch(settle);
  }).finally(() => {
    for (const listener of listeners) listener.remove();
  });
}

async function owned(): Promise<Purchase[]> {
  await Iap.initConnection();
  return (await Iap.getAvailablePurchases()).flatMap((purchase) => toPurchase(purchase) ?? []);
}

export const billing: Billing | undefined = {
  store: Platform.OS === 'ios' ? 'apple' : 'google',
  loadPlans,
  buy,
  owned,
  async restore() {
    await Iap.initConnection();
    await Iap.restorePurchases();
    return owned();
  },
  watch(listener) {
    const subscription = Iap.purchaseUpdatedListener((update) => {
      const purchase = toPurchase(update);
      if (purchase) listener(purchase);
    });
    return () => subscription.remove();
  },
  async manage() {
    const purchases = await Iap.getAvailablePurchases();
    await Iap.deepLinkToSubscriptions({
      packageNameAndroid: Constants.expoConfig?.android?.package,
      skuAndroid: purchases[0]?.productId ?? PREMIUM_PRODUCTS.month,
    });
  },
};
