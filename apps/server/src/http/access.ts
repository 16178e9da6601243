import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Session, SessionStore } from '../sessions/store.ts';
import { ApiError } from './errors.ts';

/** Who may call a route: anyone, any session (anonymous too), or a signed-in player. */
export type Access = 'public' | 'session' | 'user';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
  }
  interface FastifyRequest {
    session: Session | null;
  }
}

export function sessionOf(request: FastifyRequest): Session {
  if (!request.session) throw new ApiError(401, 'sessionRequired', 'This route needs a session token.');
  return request.session;
}

export function userIdOf(request: FastifyRequest): string {
  const { userId } = sessionOf(request);
  if (!userId) throw new ApiError(403, 'signInRequired', 'Sign in to use this route.');
  return userId;
}

export function bearerToken(request: FastifyRequest): string | undefined {
  return /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
}

/** Checks sessions before a body is read. An API route that does not state its access stops start-up. */
export function guardRoutes(app: FastifyInstance, sessions: SessionStore): void {
  app.decorateRequest('session', null);
  app.addHook('onRoute', ({ url, config }) => {
    if (url.startsWith('/v1/') && !config?.access) throw new Error(`${url} must set config.access`);
  });
  app.addHook('onRequest', async (request, reply) => {
    const { access = 'public' } = request.routeOptions.config;
    if (access === 'public') return;
    reply.header('cache-control', 'no-store');
    const token = bearerToken(request);
    if (token) {
      request.session = await sessions.verify(token);
      if (!request.session) throw new ApiError(401, 'sessionExpired', 'This session has ended.');
    }
    if (access === 'user') userIdOf(request);
    else sessionOf(request);
  });
}
