import {
  type Imports,
  type ResultFolders,
  resultFolders,
  type Saved,
  saveImported,
} from '@lotto/feeds/store';
import { Mutex } from 'async-mutex';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../context.ts';
import { ChangeFeed } from './change-feed.ts';
import { FolderLoader } from './folder-loader.ts';
import { addRoutes } from './routes.ts';

export { readDraws } from './queries.ts';

const CATCH_UP_EVERY_MS = 1000;

interface DrawService {
  folders: ResultFolders;
  feed: ChangeFeed;
  turns: Mutex;
  /** Loads what changed in the folders, and notices what other instances wrote. */
  catchUp(): Promise<void>;
}

const services = new WeakMap<Context, DrawService>();

function serviceOf(context: Context): DrawService {
  const known = services.get(context);
  if (known) return known;
  const { db, log, settings } = context;
  const folders = resultFolders({ drawsDir: settings.DRAWS_DIR, dataDir: settings.DATA_DIR });
  const loader = new FolderLoader(db, folders, log);
  const feed = new ChangeFeed(db);
  const turns = new Mutex();
  const catchUp = (): Promise<void> => turns.runExclusive(() => loader.load().finally(() => feed.refresh()));
  const service = { folders, feed, turns, catchUp };
  services.set(context, service);
  return service;
}

/** Saves to the imported folder and the table. Devices can pull the result once this resolves. */
export async function importDraws(context: Context, imports: Imports): Promise<Saved> {
  const { folders, catchUp } = serviceOf(context);
  const saved = await saveImported(folders, imports, context.clock.now());
  await catchUp();
  return saved;
}

export async function draws(app: FastifyInstance, context: Context): Promise<void> {
  const { feed, turns, catchUp } = serviceOf(context);
  await catchUp();
  addRoutes(app, feed);

  let isFailing = false;
  const timer = setInterval(async () => {
    if (turns.isLocked()) return;
    try {
      await catchUp();
      isFailing = false;
    } catch (err) {
      if (!isFailing) context.log.error({ err }, 'Could not load the result folders; trying again');
      isFailing = true;
    }
  }, CATCH_UP_EVERY_MS).unref();
  app.addHook('onClose', () => {
    clearInterval(timer);
    return turns.waitForUnlock();
  });
}
