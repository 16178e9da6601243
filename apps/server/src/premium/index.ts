import { SUBSCRIPTION_STATES } from '@lotto/core/premium';
import type { FastifyInstance } from 'fastify';
import Joi from 'joi';
import type { Context } from '../context.ts';
import { ApiError, perSession, userIdOf } from '../http/index.ts';
import { readSettings } from '../settings.ts';
import { canReach, VENDOR_NAMES, type Vendor } from '../vendors.ts';
import { premiumStatus } from './entitlement.ts';
import { logStoreFailure, recheckSubscriptions, refreshPurchase } from './refresh.ts';
import { APP_STORE_SETTINGS, PLAY_SETTINGS } from './settings.ts';
import { type Store, storeUnavailable } from './store.ts';

const storeName = Joi.string()
  .valid(...VENDOR_NAMES)
  .required();

const STATUS = Joi.object({
  premium: Joi.boolean().required(),
  subscription: Joi.object({
    store: storeName,
    state: Joi.string().valid(...SUBSCRIPTION_STATES),
    expiresAt: Joi.date().iso(),
    renews: Joi.boolean(),
  }).allow(null),
});

const NOTIFICATIONS: Record<Vendor, Joi.Schema> = {
  apple: Joi.object({ signedPayload: Joi.string().required() }).unknown(),
  google: Joi.object({
    message: Joi.object({ data: Joi.string().required() }).unknown().required(),
  }).unknown(),
};

/** A store's library is loaded only when the settings turn that store on. */
async function configureStores(context: Context): Promise<Map<Vendor, Store>> {
  const apple = readSettings(context.env, APP_STORE_SETTINGS);
  const google = readSettings(context.env, PLAY_SETTINGS);
  const stores = new Map<Vendor, Store>();
  if (!canReach(context.vendors, context.settings.OFFLINE)) return stores;
  if (apple.APP_STORE_KEY_ID !== undefined) {
    stores.set('apple', (await import('./app-store.ts')).createAppStore(context, apple));
  }
  if (google.PLAY_PACKAGE_NAME !== undefined) {
    stores.set('google', (await import('./play-store.ts')).createPlayStore(context, google));
  }
  return stores;
}

export async function premium(app: FastifyInstance, context: Context): Promise<void> {
  const stores = await configureStores(context);
  context.capabilities.stores = [...stores.keys()];

  /** Any failure becomes a 503, after which the app and the stores both try again. */
  async function withStore<T>(vendor: Vendor, work: (store: Store) => Promise<T>): Promise<T> {
    const store = stores.get(vendor);
    if (!store)
      throw new ApiError(400, 'storeOff', `Purchases from ${vendor} are not set up on this server.`);
    return work(store).catch((error: unknown) => {
      if (error instanceof ApiError) throw error;
      logStoreFailure(context.log, vendor, error);
      throw storeUnavailable();
    });
  }

  app.get(
    '/v1/premium',
    {
      config: { access: 'user' },
      schema: { summary: 'Whether the player has Premium', response: { 200: STATUS } },
    },
    (request) => premiumStatus(context, userIdOf(request)),
  );

  app.post<{ Body: { store: Vendor; receipt: string } }>(
    '/v1/premium/purchases',
    {
      config: { access: 'user', rateLimit: perSession(60) },
      schema: {
        summary: "Present a purchase: Apple's signed transaction or Google's purchase token",
        body: Joi.object({ store: storeName, receipt: Joi.string().max(32_768).required() }),
        response: { 200: STATUS },
      },
    },
    async (request) => {
      const userId = userIdOf(request);
      const found = await withStore(request.body.store, async (store) => {
        const key = await store.readReceipt(request.body.receipt);
        return key && refreshPurchase(context, store, key, userId);
      });
      if (!found)
        throw new ApiError(400, 'invalidReceipt', 'The store does not know this as a purchase of Premium.');
      if (found.owner !== userId)
        throw new ApiError(409, 'purchaseInUse', 'This purchase serves another account.');
      return premiumStatus(context, userId);
    },
  );

  for (const vendor of VENDOR_NAMES) {
    app.post(
      `/v1/premium/notifications/${vendor}`,
      {
        config: { access: 'public' },
        schema: { summary: "Receive the store's signed notifications", body: NOTIFICATIONS[vendor] },
      },
      (request) =>
        withStore(vendor, async (store) => {
          const key = await store.readNotification(request);
          if (key) await refreshPurchase(context, store, key);
          return {};
        }),
    );
  }

  await context.jobs.define(
    'recheck-subscriptions',
    { cron: '*/10 * * * *', policy: 'stately' },
    async () => {
      for (const [vendor, store] of stores) await recheckSubscriptions(context, vendor, store);
    },
  );
}
