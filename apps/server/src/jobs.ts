import type { FastifyBaseLogger } from 'fastify';
import PgBoss from 'pg-boss';
import type { Connection } from './database/index.ts';

export interface JobOptions extends Omit<PgBoss.Queue, 'name'> {
  /** A cron line in Eastern time. However many instances there are, each tick runs once. */
  cron?: string;
}

type Handler = (data: never) => Promise<unknown>;

/** Background work, kept in the database so that it survives restarts and is shared by instances. */
export class Jobs {
  readonly #boss: PgBoss;
  readonly #log: FastifyBaseLogger;
  readonly #jobs = new Map<string, Handler>();

  constructor(connection: Connection, log: FastifyBaseLogger) {
    this.#log = log;
    this.#boss = new PgBoss({ db: connection });
    this.#boss.on('error', (err) => log.error({ err }, 'The job queue failed'));
  }

  async start(): Promise<void> {
    await this.#boss.start();
  }

  /** Declares a job while its feature is registered. One that throws is retried as `options` say. */
  async define<Data = void>(
    name: string,
    options: JobOptions,
    handle: (data: Data) => Promise<unknown>,
  ): Promise<void> {
    const { cron, ...queue } = options;
    await this.#boss.createQueue(name, { name, ...queue });
    if (cron) await this.#boss.schedule(name, cron, {}, { tz: 'America/Toronto' });
    this.#jobs.set(name, handle);
  }

  async send(name: string, data: object = {}, options: PgBoss.SendOptions = {}): Promise<void> {
    await this.#boss.send(name, data, options);
  }

  /** Runs a job here and now, outside the queue. */
  async run(name: string, data: unknown = {}): Promise<void> {
    const handle = this.#jobs.get(name);
    if (!handle) throw new Error(`No job is named ${name}`);
    await handle(data as never);
  }

  /** Runs what is due in one queue, for a server whose workers are not started. */
  async drain(name: string): Promise<void> {
    for (const job of await this.#boss.fetch(name, { batchSize: 1000 })) {
      await this.run(name, job.data);
      await this.#boss.complete(name, job.id);
    }
  }

  async startWorkers(): Promise<void> {
    for (const name of this.#jobs.keys()) {
      await this.#boss.work(name, async ([job]) => {
        await this.run(name, job?.data).catch((err: unknown) => {
          this.#log.error({ err, job: name }, 'A job failed');
          // The queue stores what is thrown, and the original may quote a player's data.
          throw new Error('See the server log');
        });
      });
    }
  }

  async stop(): Promise<void> {
    await this.#boss.stop({ graceful: true, timeout: 10_000, close: false });
  }
}
