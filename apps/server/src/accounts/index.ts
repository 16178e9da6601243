import type { FastifyInstance } from 'fastify';
import type { Context } from '../context.ts';
import { VENDOR_NAMES } from '../vendors.ts';
import { addDeletionRoute } from './deletion.ts';
import { configureProviders } from './providers.ts';
import { addSignInRoutes } from './sign-in.ts';

export async function accounts(app: FastifyInstance, context: Context): Promise<void> {
  const providers = configureProviders(context);
  context.capabilities.signIn = VENDOR_NAMES.filter((name) => providers[name]);
  addSignInRoutes(app, context, providers);
  addDeletionRoute(app, context, providers.apple?.grants);
}
