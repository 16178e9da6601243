import { isPremiumProduct, type SubscriptionState } from '@lotto/core/premium';
import { JWT } from 'google-auth-library';
import Joi from 'joi';
import { createIdTokenVerifier } from '../accounts/id-tokens.ts';
import type { Context } from '../context.ts';
import { bearerToken } from '../http/access.ts';
import { REAL_VENDORS } from '../vendors.ts';
import type { PlaySettings } from './settings.ts';
import { forgedNotification, type Purchase, type PurchaseKey, type Store } from './store.ts';

const STATES: Record<string, SubscriptionState> = {
  SUBSCRIPTION_STATE_ACTIVE: 'active',
  // Cancelled means that it will not renew. It is paid for until it expires.
  SUBSCRIPTION_STATE_CANCELED: 'active',
  SUBSCRIPTION_STATE_IN_GRACE_PERIOD: 'grace',
  SUBSCRIPTION_STATE_PENDING: 'pending',
  SUBSCRIPTION_STATE_ON_HOLD: 'onHold',
  SUBSCRIPTION_STATE_PAUSED: 'onHold',
};

/** The token is malformed, another app's, unknown, or too long expired. */
const NO_SUCH_PURCHASE = [400, 404, 410];

interface AccountIds {
  obfuscatedExternalAccountId?: string;
}

interface PlayPurchase {
  subscriptionState: string;
  acknowledgementState?: string;
  lineItems?: { productId: string; expiryTime?: string; autoRenewingPlan?: { autoRenewEnabled?: boolean } }[];
  linkedPurchaseToken?: string;
  testPurchase?: object;
  externalAccountIdentifiers?: AccountIds;
  outOfAppPurchaseContext?: { expiredExternalAccountIdentifiers?: AccountIds };
}

interface PlayNotification {
  packageName?: string;
  subscriptionNotification?: { purchaseToken: string };
  voidedPurchaseNotification?: { purchaseToken: string };
}

// A token goes into a URL's path, where one made of dots would name another resource.
const PURCHASE_TOKEN = Joi.string()
  .pattern(/^[\w-][\w.-]*$/)
  .required();

function keyOf(token: string | undefined): PurchaseKey | undefined {
  const { error, value } = PURCHASE_TOKEN.validate(token);
  return error ? undefined : { purchaseId: value, sandbox: false };
}

export function createPlayStore(context: Context, settings: PlaySettings): Store {
  const { vendors } = context;
  const purchases = `${vendors.googlePlayApi}/androidpublisher/v3/applications/${settings.PLAY_PACKAGE_NAME}/purchases`;
  const verifyPush = createIdTokenVerifier(context, 'google', [settings.PLAY_PUSH_AUDIENCE]);
  const google = new JWT({
    email: settings.PLAY_SERVICE_ACCOUNT,
    key: settings.PLAY_PRIVATE_KEY,
    scopes: 'https://www.googleapis.com/auth/androidpublisher',
    transporterOptions: {
      timeout: 10_000,
      // The library's token address is fixed.
      fetchImplementation: (url, init) =>
        fetch(String(url).replace(REAL_VENDORS.googleToken, vendors.googleToken), init),
    },
  });

  async function lookUp({ purchaseId }: PurchaseKey): Promise<Purchase | undefined> {
    const { status, data } = await google.request<PlayPurchase>({
      url: `${purchases}/subscriptionsv2/tokens/${purchaseId}`,
      validateStatus: (code) => code === 200 || NO_SUCH_PURCHASE.includes(code),
      retry: true,
    });
    const item = status === 200 && data.lineItems?.find(({ productId }) => isPremiumProduct(productId));
    if (!item) return undefined;

    const state = STATES[data.subscriptionState] ?? 'ended';
    const paid = !data.subscriptionState.includes('PENDING');
    const buyer =
      data.externalAccountIdentifiers ?? data.outOfAppPurchaseContext?.expiredExternalAccountIdentifiers;
    const acknowledge = async (): Promise<void> => {
      const url = `${purchases}/subscriptions/${item.productId}/tokens/${purchaseId}:acknowledge`;
      await google.request({ url, method: 'POST', data: {} });
    };
    return {
      store: 'google',
      purchaseId,
      state,
      sandbox: data.testPurchase !== undefined,
      expiresAt: new Date(item.expiryTime ?? 0),
      renews: item.autoRenewingPlan?.autoRenewEnabled ?? false,
      buyerId: buyer?.obfuscatedExternalAccountId,
      replaces: paid ? data.linkedPurchaseToken : undefined,
      ...(state === 'active' &&
        data.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING' && { acknowledge }),
    };
  }

  return {
    lookUp,
    readReceipt: async (token) => keyOf(token),
    async readNotification(request) {
      // Any Google customer can get a token for our audience, so the sender is checked too.
      const sender = await verifyPush(bearerToken(request) ?? '');
      if (sender?.email !== settings.PLAY_PUSH_ACCOUNT || sender.email_verified !== true)
        throw forgedNotification();
      const { message } = request.body as { message: { data: string } };
      const news: PlayNotification = JSON.parse(Buffer.from(message.data, 'base64').toString());
      if (news.packageName !== settings.PLAY_PACKAGE_NAME) return undefined;
      return keyOf((news.subscriptionNotification ?? news.voidedPurchaseNotification)?.purchaseToken);
    },
  };
}
