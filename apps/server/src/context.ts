import type { FastifyBaseLogger, FastifyInstance } from 'fastify';
import type { Clock } from './clock.ts';
import type { Database } from './database/index.ts';
import type { Jobs } from './jobs.ts';
import type { Environment, Settings } from './settings.ts';
import type { Vendor, Vendors } from './vendors.ts';

/** What this server has configured, so that the app offers only what will work. */
export interface Capabilities {
  signIn: Vendor[];
  stores: Vendor[];
  outsideModel: boolean;
  demo: boolean;
}

export interface Context {
  /** The raw environment, from which each feature reads its own settings. */
  env: Environment;
  settings: Settings;
  db: Database;
  jobs: Jobs;
  clock: Clock;
  log: FastifyBaseLogger;
  vendors: Vendors;
  /** Features set their own fields while they are registered. */
  capabilities: Capabilities;
  /** Reports that `/health` shows by name. One that throws makes the server unhealthy. */
  health: Map<string, () => unknown>;
}

export type Feature = (app: FastifyInstance, context: Context) => Promise<void>;
