import { sql } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import Joi from 'joi';
import type { Context } from '../context.ts';
import { ApiError, perSession, sessionOf } from '../http/index.ts';
import { createSessionStore } from '../sessions/store.ts';
import { VENDOR_NAMES, type Vendor } from '../vendors.ts';
import type { Provider, Providers } from './providers.ts';
import { users } from './schema.ts';

interface Credential {
  provider: Vendor;
  idToken: string;
  authorizationCode?: string;
  redirectUri?: string;
}

const providerName = Joi.string()
  .valid(...VENDOR_NAMES)
  .required();

const CREDENTIAL = Joi.object<Credential>({
  provider: providerName,
  idToken: Joi.string().max(8192).required(),
  authorizationCode: Joi.string().max(1024),
  redirectUri: Joi.string().uri().max(1024),
});

export function addSignInRoutes(app: FastifyInstance, { db, clock }: Context, providers: Providers): void {
  const sessions = createSessionStore(db, clock);

  function configured(name: Vendor): Provider {
    const provider = providers[name];
    if (!provider)
      throw new ApiError(400, 'providerOff', `Sign-in with ${name} is not set up on this server.`);
    return provider;
  }

  async function findOrCreateUser(user: Omit<typeof users.$inferInsert, 'createdAt'>): Promise<string> {
    const [saved] = await db
      .insert(users)
      .values({ ...user, createdAt: clock.now() })
      .onConflictDoUpdate({
        target: [users.provider, users.subject],
        set: { appleGrants: sql`${users.appleGrants} || excluded.apple_grants` },
      })
      .returning({ id: users.id });
    if (!saved) throw new Error('An upsert returned no row');
    return saved.id;
  }

  app.post<{ Body: { provider: Vendor } }>(
    '/v1/sign-in/start',
    {
      config: { access: 'session', rateLimit: perSession(30) },
      schema: {
        summary: 'Get the nonce for a sign-in, and the address at which a browser signs in',
        body: Joi.object({ provider: providerName }),
        response: { 200: Joi.object({ nonce: Joi.string().required(), authorizeUrl: Joi.string() }) },
      },
    },
    async (request) => {
      const { authorizeUrl } = configured(request.body.provider);
      return { nonce: await sessions.issueNonce(sessionOf(request).id), authorizeUrl };
    },
  );

  app.post<{ Body: Credential }>(
    '/v1/sign-in',
    {
      config: { access: 'session', rateLimit: perSession(30) },
      schema: {
        summary: "Trade Apple's or Google's identity token for a signed-in session",
        body: CREDENTIAL,
        response: {
          200: Joi.object({ id: Joi.string().uuid(), provider: providerName, token: Joi.string() }),
        },
      },
    },
    async (request) => {
      const { provider, idToken, authorizationCode, redirectUri } = request.body;
      const { verify, requiresNonce, grants } = configured(provider);
      const claims = await verify(idToken);
      const fresh =
        typeof claims?.nonce === 'string'
          ? await sessions.spendNonce(sessionOf(request).id, claims.nonce)
          : !requiresNonce;
      if (!claims || !fresh) throw new ApiError(400, 'signInRefused', 'The identity token was not accepted.');

      const clientId = String(claims.aud);
      const grant = authorizationCode && (await grants?.redeem(clientId, authorizationCode, redirectUri));
      const id = await findOrCreateUser({
        provider,
        subject: claims.sub,
        appleGrants: grant ? { [clientId]: grant } : {},
      });
      return { id, provider, token: (await sessions.create(id)).token };
    },
  );
}
