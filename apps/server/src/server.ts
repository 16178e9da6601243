import compress from '@fastify/compress';
import cors from '@fastify/cors';
import Fastify, { type FastifyInstance, LogController } from 'fastify';
import { type Clock, systemClock } from './clock.ts';
import type { Context, Feature } from './context.ts';
import { type Connection, openDatabase } from './database/index.ts';
import { FEATURES } from './features.ts';
import { guardRoutes } from './http/access.ts';
import { sendError } from './http/errors.ts';
import { BODY_LIMIT_BYTES, limitRequests } from './http/limits.ts';
import { useJoiSchemas } from './http/openapi.ts';
import { HTTP_SETTINGS, type HttpSettings } from './http/settings.ts';
import { serveWebApp } from './http/web-app.ts';
import { Jobs } from './jobs.ts';
import { type LogDestination, loggerOptions } from './logging.ts';
import { createSessionStore } from './sessions/store.ts';
import { type Environment, loadSettings, readSettings, splitList } from './settings.ts';
import { REAL_VENDORS, type Vendors } from './vendors.ts';

export interface ServerOptions {
  env: Environment;
  clock?: Clock;
  features?: Feature[];
  vendors?: Vendors;
  /** Replaces the database that the settings name. */
  connection?: Connection;
  logTo?: LogDestination;
}

export interface Server {
  app: FastifyInstance;
  context: Context;
  /** Opens the port and gives the address. */
  listen(): Promise<string>;
  /** Lets requests and jobs in progress finish, then closes the database. */
  close(): Promise<void>;
}

async function addSharedParts(app: FastifyInstance, context: Context, http: HttpSettings): Promise<void> {
  app.setErrorHandler(sendError);
  if (http.CORS_ORIGINS) {
    await app.register(cors, {
      origin: splitList(http.CORS_ORIGINS),
      methods: ['GET', 'POST', 'PUT', 'DELETE'],
      exposedHeaders: ['retry-after', 'etag', 'date'],
    });
  }
  await app.register(compress, { encodings: ['br', 'gzip'], globalDecompression: false });
  await serveWebApp(app, context.settings.WEB_DIR);
  await limitRequests(app, http.REQUESTS_PER_MINUTE);
  guardRoutes(app, createSessionStore(context.db, context.clock));
  await useJoiSchemas(app);
}

export async function createServer(options: ServerOptions): Promise<Server> {
  const { env, clock = systemClock, features = FEATURES, vendors = REAL_VENDORS } = options;
  const settings = loadSettings(env);
  const http = readSettings(env, HTTP_SETTINGS);
  const app = Fastify({
    logger: loggerOptions(settings.LOG_LEVEL, options.logTo),
    logController: new LogController({ disableRequestLogging: settings.LOG_LEVEL !== 'debug' }),
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: 120_000,
    trustProxy: http.TRUST_PROXY ? splitList(http.TRUST_PROXY) : false,
    frameworkErrors: sendError,
    // Loading every draw into a new database can take longer than the default allows.
    pluginTimeout: 0,
  });
  const connection = options.connection ?? (await openDatabase(settings, app.log));
  const jobs = new Jobs(connection, app.log);
  const context: Context = {
    env,
    settings,
    clock,
    vendors,
    jobs,
    db: connection.db,
    log: app.log,
    capabilities: { signIn: [], stores: [], outsideModel: false, demo: false },
    health: new Map(),
  };

  // Added first, so that it runs after the features' own hooks for closing.
  app.addHook('onClose', () => connection.close());
  app.addHook('preClose', () => jobs.stop());
  try {
    await addSharedParts(app, context, http);
    await connection.exclusively(async () => {
      await jobs.start();
      for (const feature of features) await app.register((scope) => feature(scope, context));
    });
  } catch (error) {
    await app.close();
    throw error;
  }

  return {
    app,
    context,
    listen: () => app.listen({ port: settings.PORT, host: settings.HOST, listenTextResolver: () => 'Ready' }),
    close: () => app.close(),
  };
}
