import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';
import helmet from '@fastify/helmet';
import staticFiles from '@fastify/static';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { ApiError } from './errors.ts';

const HASHED_NAME = /[.-][0-9a-f]{32}(@\dx)?\./;

const CONTENT_POLICY = {
  defaultSrc: ["'self'"],
  // SQLite and the win animation are WebAssembly, and photos are blob: or data: addresses.
  scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
  workerSrc: ["'self'", 'blob:'],
  styleSrc: ["'self'", "'unsafe-inline'"],
  imgSrc: ["'self'", 'blob:', 'data:'],
  mediaSrc: ["'self'", 'blob:'],
  fontSrc: ["'self'", 'data:'],
  connectSrc: ["'self'", 'blob:', 'data:'],
  objectSrc: ["'none'"],
  baseUri: ["'self'"],
  formAction: ["'self'"],
  frameAncestors: ["'none'"],
};

export function asksForPage({ method, url }: FastifyRequest): boolean {
  return (method === 'GET' || method === 'HEAD') && !/^\/v1\/|^[^?]*\.\w+(\?|$)/.test(url);
}

/** Serves the web build. Any other address that could be one of its screens gets `index.html`. */
export async function serveWebApp(app: FastifyInstance, folder: string): Promise<void> {
  const root = resolve(folder);
  await app.register(helmet, { contentSecurityPolicy: { useDefaults: false, directives: CONTENT_POLICY } });
  await app.register(staticFiles, {
    root,
    preCompressed: true,
    cacheControl: false,
    setHeaders(response, path) {
      response.setHeader(
        'cache-control',
        HASHED_NAME.test(path) ? 'max-age=31536000, immutable' : 'no-cache',
      );
    },
  });
  app.setNotFoundHandler((request, reply) => {
    if (!asksForPage(request)) throw new ApiError(404, 'notFound', 'There is nothing at this address.');
    if (!existsSync(join(root, 'index.html'))) {
      throw new ApiError(
        404,
        'notFound',
        'The web app is not built. Run "npm run build:web", or set WEB_DIR.',
      );
    }
    return reply.code(200).sendFile('index.html');
  });
}
