import { SOURCE_SETTINGS, type Source, sourcesFor } from '@lotto/feeds/operators';
import { newSourceState, type ResultStore, Round } from '@lotto/feeds/polling';
import type { FastifyInstance } from 'fastify';
import { MINUTE_MS } from '../clock.ts';
import type { Context } from '../context.ts';
import { importDraws, readDraws } from '../draws/index.ts';
import { jackpotNotices } from '../draws/schema.ts';
import { readSettings } from '../settings.ts';
import { createReport, readStates } from './report.ts';
import { importSources } from './schema.ts';
import { writeStateFile } from './state-file.ts';

const LONGEST_ROUND_MS = 4 * MINUTE_MS;

// One queued and one running, whatever the number of instances. The next minute's turn is the retry.
const QUEUE = {
  cron: '* * * * *',
  policy: 'stately',
  retryLimit: 0,
  expireInSeconds: 300,
  retentionMinutes: 60,
} as const;

type ReachableSource = Source & { off?: undefined };

/** Each operator has a queue of its own, so that a slow one holds up no other. */
export const jobOf = ({ operator }: Source): string => `import-results-${operator.region.toLowerCase()}`;

const sourcesOf = ({ env }: Context): Source[] => sourcesFor(readSettings(env, SOURCE_SETTINGS));
const isReachable = (source: Source): source is ReachableSource => !source.off;

function resultStore(context: Context): ResultStore {
  const { db, log } = context;
  return {
    draw: async ({ gameCode, date }) => (await readDraws(db, gameCode, { from: date, to: date }))[0],
    notices: async () => (await db.select().from(jackpotNotices)).map((row) => row.notice),
    async save(published) {
      for (const { draw, change } of (await importDraws(context, published)).outcomes) {
        const facts = { gameCode: draw.gameCode, date: draw.date, dissent: draw.provenance?.dissent };
        if (change === 'corrected') log.warn(facts, 'An operator corrected a draw');
        if (change === 'disputed') log.warn(facts, 'Operators disagree on a draw');
      }
    },
  };
}

async function runRound(context: Context, source: ReachableSource, closing: AbortSignal): Promise<void> {
  const { db, clock, log, settings } = context;
  const operator = source.operator.name;
  const state = (await readStates(db))[operator] ?? newSourceState();
  const round = new Round(state, {
    ...source,
    store: resultStore(context),
    now: clock.now(),
    stop: AbortSignal.any([closing, AbortSignal.timeout(LONGEST_ROUND_MS)]),
    onError: (cause) => log.warn({ operator, cause }, 'A results source failed'),
  });
  try {
    await round.run();
  } finally {
    await db
      .insert(importSources)
      .values({ operator, state })
      .onConflictDoUpdate({ target: importSources.operator, set: { state } });
    await writeStateFile(settings.DATA_DIR, await readStates(db));
  }
}

/** Runs every operator's round at once and outside the queue, for a server whose clock is driven. */
export async function importNow(context: Context): Promise<void> {
  await Promise.all(
    sourcesOf(context)
      .filter(isReachable)
      .map((source) => context.jobs.run(jobOf(source))),
  );
}

export async function imports(app: FastifyInstance, context: Context): Promise<void> {
  const sources = sourcesOf(context);
  const closing = new AbortController();
  const rounds = new Map<Source, Promise<void>>();
  app.addHook('preClose', async () => {
    closing.abort();
    await Promise.allSettled(rounds.values());
  });
  context.health.set('results', createReport(context, sources));
  for (const source of sources.filter(isReachable)) {
    await context.jobs.define(jobOf(source), QUEUE, () => {
      const round =
        rounds.get(source) ?? runRound(context, source, closing.signal).finally(() => rounds.delete(source));
      rounds.set(source, round);
      return round;
    });
    await context.jobs.send(jobOf(source));
  }
}
