import { Mutex } from 'async-mutex';
import { throwAsStorageError } from './errors';

export type SqlValue = string | number | null | Uint8Array;

/** The part of expo-sqlite that is used. Its sync API does not work on the web. */
export interface Driver {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, params: SqlValue[]): Promise<{ changes: number }>;
  getAllAsync<Row>(sql: string, params: SqlValue[]): Promise<Row[]>;
}

export interface Sql {
  all<Row>(sql: string, params?: SqlValue[]): Promise<Row[]>;
  first<Row>(sql: string, params?: SqlValue[]): Promise<Row | undefined>;
  /** Resolves to the number of rows changed. */
  run(sql: string, params?: SqlValue[]): Promise<number>;
}

export interface Transaction extends Sql {
  exec(script: string): Promise<void>;
  /** Runs once the commit has succeeded, before any other work reaches the database. */
  afterCommit(listener: () => void): void;
}

/** All work goes through one queue, since SQLite cannot overlap transactions on one connection. */
export class Database implements Sql {
  private readonly queue = new Mutex();

  constructor(private readonly driver: Driver) {}

  all<Row>(sql: string, params?: SqlValue[]): Promise<Row[]> {
    return this.queue.runExclusive(() => this.statements([]).all<Row>(sql, params));
  }

  async first<Row>(sql: string, params?: SqlValue[]): Promise<Row | undefined> {
    return (await this.all<Row>(sql, params))[0];
  }

  run(sql: string, params?: SqlValue[]): Promise<number> {
    return this.transaction((tx) => tx.run(sql, params));
  }

  /** Inside `work`, use `tx` alone: a call on the database would wait for this transaction for ever. */
  transaction<Result>(work: (tx: Transaction) => Promise<Result>): Promise<Result> {
    return this.queue.runExclusive(async () => {
      const listeners: (() => void)[] = [];
      const tx = this.statements(listeners);
      let result: Result;
      await tx.exec('BEGIN');
      try {
        result = await work(tx);
        await tx.exec('COMMIT');
      } catch (error) {
        // After a full disk SQLite has already rolled back, and this second failure would hide the cause.
        await tx.exec('ROLLBACK').catch(() => {});
        throw error;
      }
      for (const listener of listeners) listener();
      return result;
    });
  }

  /** For statements that cannot run inside a transaction, such as VACUUM. */
  exec(script: string): Promise<void> {
    return this.queue.runExclusive(() => this.statements([]).exec(script));
  }

  private statements(listeners: (() => void)[]): Transaction {
    const { driver } = this;
    const all = <Row>(sql: string, params: SqlValue[] = []): Promise<Row[]> =>
      driver.getAllAsync<Row>(sql, params).catch(throwAsStorageError);
    return {
      all,
      first: async <Row>(sql: string, params?: SqlValue[]) => (await all<Row>(sql, params))[0],
      run: (sql, params = []) =>
        driver.runAsync(sql, params).then(({ changes }) => changes, throwAsStorageError),
      exec: (script) => driver.execAsync(script).catch(throwAsStorageError),
      afterCommit: (listener) => void listeners.push(listener),
    };
  }
}
