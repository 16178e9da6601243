import {
  type Bodies,
  bodyProblem,
  idSchema,
  keyText,
  nextStamp,
  type RecordKey,
  type RecordKind,
  SCHEMA_VERSION,
} from '@lotto/core/records';
import type { Database, Sql, Transaction } from '../database/database';
import { readValue, writeValue } from '../database/device-values';
import { StorageError } from '../database/errors';
import { enqueue } from './outbox';
import { findRows, isUnderstood, NOBODY, putRows, type Row, selectRows } from './rows';

export interface Item<K extends RecordKind> {
  id: string;
  body: Bodies[K];
}

/** A new body for a record, or null to delete it. */
export interface Edit {
  kind: RecordKind;
  id: string;
  body: object | null;
  /** A copy of unknown age, as from a backup file, which must lose to any version in the account. */
  undated?: boolean;
}

export interface Ownership {
  /** The account signed in last, whose rows are shown together with those that have no owner. */
  shown: string;
  signedIn: boolean;
  /** The account before it, whose rows stay out of sight unless the player brings them along. */
  mergeOffer?: string;
  mergeDeclined?: boolean;
}

export type RecordEvent = { type: 'edited' | 'pulled'; rows: Row[] } | { type: 'ownerChanged' };

export interface RecordStoreOptions {
  db: Database;
  now(): number;
  newId(): string;
}

export function toItem<K extends RecordKind>(row: Row | undefined): Item<K> | null {
  return row?.body && row.understood ? { id: row.id, body: row.body as Bodies[K] } : null;
}

/** One device's copy of the synced records. */
export class RecordStore {
  private readonly listeners = new Set<(event: RecordEvent) => void>();
  private readonly edited = new WeakMap<Transaction, Row[]>();
  readonly db: Database;
  readonly newId: () => string;

  private constructor(
    private readonly options: RecordStoreOptions,
    readonly device: string,
    public ownership: Ownership,
    /** Server time minus this device's time, as last seen. */
    private clockOffset: number,
  ) {
    this.db = options.db;
    this.newId = options.newId;
  }

  static open(options: RecordStoreOptions): Promise<RecordStore> {
    return options.db.transaction(async (tx) => {
      let device = await readValue<string>(tx, 'device');
      if (!device) {
        device = options.newId();
        await writeValue(tx, 'device', device);
      }
      const nowUnderstood = (await selectRows(tx, 'WHERE NOT understood', [])).filter(isUnderstood);
      if (nowUnderstood.length > 0) {
        await putRows(
          tx,
          nowUnderstood.map((row) => ({ ...row, understood: true })),
        );
      }
      const ownership = (await readValue<Ownership>(tx, 'ownership')) ?? { shown: NOBODY, signedIn: false };
      return new RecordStore(options, device, ownership, (await readValue<number>(tx, 'clockOffset')) ?? 0);
    });
  }

  /** The server's time, as well as this device knows it. */
  now(): number {
    return Math.round(this.options.now() + this.clockOffset);
  }

  async correctClock(driftMs: number): Promise<void> {
    this.clockOffset += driftMs;
    await writeValue(this.db, 'clockOffset', this.clockOffset);
  }

  subscribe(listener: (event: RecordEvent) => void): () => void {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  announce(tx: Transaction, event: RecordEvent): void {
    tx.afterCommit(() => {
      for (const listener of this.listeners) listener(event);
    });
  }

  /** The shown rows with these keys, deleted ones included. */
  find(sql: Sql, keys: RecordKey[]): Promise<Map<string, Row>> {
    return findRows(sql, this.ownership.shown, keys);
  }

  async findOne(sql: Sql, key: RecordKey): Promise<Row | undefined> {
    return (await this.find(sql, [key])).get(keyText(key));
  }

  /** Shown records in id order, from just after `afterId`. */
  async page<K extends RecordKind>(sql: Sql, kind: K, afterId: string, limit: number): Promise<Item<K>[]> {
    const rows = await selectRows(
      sql,
      `WHERE kind = ? AND id > ? AND owner IN ('', ?) AND body IS NOT NULL AND understood ORDER BY id LIMIT ?`,
      [kind, afterId, this.ownership.shown, limit],
    );
    return rows.flatMap((row) => toItem<K>(row) ?? []);
  }

  /** Writes rows with their outbox entries. Edits that change nothing, or a deleted row, are dropped. */
  async write(tx: Transaction, edits: Edit[]): Promise<void> {
    for (const { kind, id, body } of edits) {
      const problem = idSchema.validate(id).error
        ? { code: 'invalid', path: 'id' }
        : body && bodyProblem(kind, body);
      if (problem) throw new StorageError('invalidRecord', `${kind} ${problem.path}: ${problem.code}`);
    }
    const replaced = await this.find(tx, edits);
    const rows = edits.flatMap(({ undated, ...edit }): Row[] => {
      const old = replaced.get(keyText(edit));
      if (old?.deleted || JSON.stringify(edit.body) === JSON.stringify(old?.body ?? null)) return [];
      const owner = old?.owner ?? (this.ownership.signedIn ? this.ownership.shown : NOBODY);
      const version = {
        stamp: nextStamp(undated ? 0 : this.now(), old),
        device: this.device,
        schemaVersion: SCHEMA_VERSION,
      };
      return [{ ...edit, ...version, owner, deleted: edit.body === null, understood: true }];
    });
    if (rows.length === 0) return;
    await putRows(tx, rows);
    await enqueue(tx, rows, this.now());
    // Listeners hear once for each commit, however many batches it holds.
    const earlier = this.edited.get(tx);
    if (earlier) return void earlier.push(...rows);
    this.edited.set(tx, rows);
    this.announce(tx, { type: 'edited', rows });
  }
}
