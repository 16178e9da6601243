import {
  APIException,
  AppStoreServerAPIClient,
  Environment,
  SignedDataVerifier,
  Status,
  VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library';
import { isPremiumProduct, type SubscriptionState } from '@lotto/core/premium';
import type { Context } from '../context.ts';
import type { AppStoreSettings } from './settings.ts';
import { forgedNotification, type Purchase, type PurchaseKey, type Store } from './store.ts';

const STATES: Record<number, SubscriptionState> = {
  [Status.ACTIVE]: 'active',
  [Status.BILLING_GRACE_PERIOD]: 'grace',
  [Status.BILLING_RETRY]: 'onHold',
};

type FetchRequest = AppStoreServerAPIClient['makeFetchRequest'];

interface Side {
  verifier: SignedDataVerifier;
  client: AppStoreServerAPIClient;
}

// Never Xcode or LocalTesting: for those the library checks no signature.
function connect(
  { vendors }: Context,
  settings: AppStoreSettings,
  environment: Environment.PRODUCTION | Environment.SANDBOX,
): Side {
  const { APPLE_BUNDLE_ID: bundleId } = settings;
  /** The library's own request has a fixed host and no time limit. */
  class Client extends AppStoreServerAPIClient {
    protected override makeFetchRequest: FetchRequest = (path, query, method, _body, headers) =>
      fetch(`${vendors.appStoreApi[environment]}${path}?${query}`, {
        method,
        headers,
        signal: AbortSignal.timeout(10_000),
      }) as unknown as ReturnType<FetchRequest>;
  }
  return {
    verifier: new SignedDataVerifier(
      settings.APP_STORE_ROOT_CERTIFICATES,
      vendors.appleRevocationChecks,
      environment,
      bundleId,
      settings.APP_STORE_APP_ID,
    ),
    client: new Client(
      settings.APP_STORE_PRIVATE_KEY,
      settings.APP_STORE_KEY_ID,
      settings.APP_STORE_ISSUER_ID,
      bundleId,
      environment,
    ),
  };
}

export function createAppStore(context: Context, settings: AppStoreSettings): Store {
  // App Review and TestFlight buy in the sandbox, against the production server.
  const production = connect(context, settings, Environment.PRODUCTION);
  const sandbox = connect(context, settings, Environment.SANDBOX);

  async function verified<T>(verify: (verifier: SignedDataVerifier) => Promise<T>): Promise<T | undefined> {
    for (const { verifier } of [production, sandbox]) {
      try {
        return await verify(verifier);
      } catch (error) {
        if (!(error instanceof VerificationException)) throw error;
        if (error.status === VerificationStatus.RETRYABLE_VERIFICATION_FAILURE) throw error;
      }
    }
    return undefined;
  }

  async function readReceipt(signed: string): Promise<PurchaseKey | undefined> {
    const transaction = await verified((verifier) => verifier.verifyAndDecodeTransaction(signed));
    if (!transaction?.originalTransactionId || !isPremiumProduct(transaction.productId)) return undefined;
    return {
      purchaseId: transaction.originalTransactionId,
      sandbox: transaction.environment === Environment.SANDBOX,
    };
  }

  async function lookUp(key: PurchaseKey): Promise<Purchase | undefined> {
    const { client, verifier } = key.sandbox ? sandbox : production;
    const statuses = await client.getAllSubscriptionStatuses(key.purchaseId).catch((error: unknown) => {
      if (error instanceof APIException && error.httpStatusCode === 404) return undefined;
      throw error;
    });
    const latest = statuses?.data
      ?.flatMap((group) => group.lastTransactions ?? [])
      .find(({ originalTransactionId }) => originalTransactionId === key.purchaseId);
    if (!latest?.signedTransactionInfo || !latest.signedRenewalInfo) return undefined;

    const transaction = await verifier.verifyAndDecodeTransaction(latest.signedTransactionInfo);
    const renewal = await verifier.verifyAndDecodeRenewalInfo(latest.signedRenewalInfo);
    if (!isPremiumProduct(transaction.productId)) return undefined;
    const state = (!transaction.revocationDate && STATES[latest.status ?? Status.EXPIRED]) || 'ended';
    return {
      ...key,
      store: 'apple',
      state,
      expiresAt: new Date(
        (state === 'grace' ? renewal.gracePeriodExpiresDate : transaction.expiresDate) ?? 0,
      ),
      renews: renewal.autoRenewStatus === 1,
      buyerId: transaction.appAccountToken,
    };
  }

  return {
    readReceipt,
    lookUp,
    async readNotification({ body }) {
      const { signedPayload } = body as { signedPayload: string };
      const notification = await verified((verifier) => verifier.verifyAndDecodeNotification(signedPayload));
      if (!notification) throw forgedNotification();
      const signed = notification.data?.signedTransactionInfo;
      return signed ? readReceipt(signed) : undefined;
    },
  };
}
