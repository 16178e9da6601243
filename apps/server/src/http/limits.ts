import rateLimit, { type RateLimitOptions } from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';
import { MINUTE_MS } from '../clock.ts';
import { sessionOf } from './access.ts';
import { ApiError } from './errors.ts';

export const BODY_LIMIT_BYTES = 1024 * 1024;
export const JSON_DEPTH_LIMIT = 32;
const TRACKED_CLIENTS = 100_000;

/** A route's `config.rateLimit`, counted for each session rather than each address. */
export function perSession(max: number, timeWindow: number = MINUTE_MS): RateLimitOptions {
  return { max, timeWindow, cache: TRACKED_CLIENTS, keyGenerator: (request) => sessionOf(request).id };
}

/** A route's `config.rateLimit`, counted for each client address. */
export function perAddress(max: number, timeWindow: number = MINUTE_MS): RateLimitOptions {
  return { max, timeWindow, cache: TRACKED_CLIENTS };
}

function tooManyRequests(waitMs: number): ApiError {
  return new ApiError(429, 'rateLimited', 'Too many requests. Try again shortly.', waitMs / 1000);
}

function nestsDeeperThan(value: unknown, levels: number): boolean {
  if (typeof value !== 'object' || value === null) return false;
  if (levels === 0) return true;
  const children = Array.isArray(value) ? value : Object.values(value);
  return children.some((child) => nestsDeeperThan(child, levels - 1));
}

export async function limitRequests(app: FastifyInstance, requestsPerMinute: number): Promise<void> {
  await app.register(rateLimit, {
    global: false,
    errorResponseBuilder: (_request, { ttl }) => tooManyRequests(ttl),
  });
  // Ahead of the session check, so that guessing tokens is limited too.
  const countRequest = app.createRateLimit(perAddress(requestsPerMinute));
  app.addHook('onRequest', async (request) => {
    const limit = await countRequest(request);
    if (!limit.isAllowed && limit.isExceeded) throw tooManyRequests(limit.ttl);
  });

  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, text, done) => {
    parseJson(request, text, (error, body) => {
      if (!nestsDeeperThan(body, JSON_DEPTH_LIMIT)) return done(error, body);
      done(new ApiError(400, 'tooDeep', `JSON may nest ${JSON_DEPTH_LIMIT} levels at most.`));
    });
  });
}
