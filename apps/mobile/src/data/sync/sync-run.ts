import {
  BATCH_LIMITS,
  envelopeSchema,
  firstBatch,
  keyText,
  type PushReply,
  type PushRequest,
  pullReplySchema,
  pushReplySchema,
  type SyncRecord,
  supersedes,
  type Write,
} from '@lotto/core/records';
import type { ApiClient } from '../api/client';
import { ApiError } from '../api/errors';
import type { Transaction } from '../database/database';
import { readValue, writeValue } from '../database/device-values';
import {
  acknowledge,
  dequeue,
  findQueued,
  oldestQueued,
  type QueuedRow,
  requeueAll,
  setAside,
} from '../records/outbox';
import { cursorKey } from '../records/owners';
import type { RecordStore } from '../records/record-store';
import { isUnderstood, putRows, type Row } from '../records/rows';
import { mapInSlices } from '../slices';

/** Differences below this come from the network's delay, and are not worth a write. */
const CLOCK_TOLERANCE_MS = 2000;

export interface SyncParts {
  records: RecordStore;
  api: ApiClient;
}

function toWrite({ writeId, owner: _owner, understood: _understood, ...record }: QueuedRow): Write {
  return { writeId, record };
}

/** One pull and one push for one account. Runs must not overlap. */
export class SyncRun {
  private cursor: string | undefined;

  constructor(
    private readonly parts: SyncParts,
    private readonly owner: string,
    /** Called after each page or batch that moved records. */
    private readonly onProgress: (received: number) => void = () => {},
  ) {}

  async run(): Promise<void> {
    this.cursor = (await readValue<string | null>(this.parts.records.db, cursorKey(this.owner))) ?? undefined;
    while (await this.pullPage());
    while (await this.pushBatch());
  }

  private async pullPage(): Promise<boolean> {
    const { api, records } = this.parts;
    const query = { cursor: this.cursor };
    const page = await api.json('sync', pullReplySchema, {
      query,
      session: 'account',
      accountId: this.owner,
    });
    const drift = page.now - records.now();
    if (Math.abs(drift) > CLOCK_TOLERANCE_MS) await records.correctClock(drift);
    if (page.cursor === this.cursor) return false;

    const rows = await mapInSlices(page.records, (record) => this.toRow(record));
    await this.commit(page.cursor, async (tx) => {
      if (page.reset) await requeueAll(tx, this.owner, records.now());
      await this.adopt(tx, rows);
    });
    this.onProgress(rows.length);
    return page.more;
  }

  private async pushBatch(): Promise<boolean> {
    const queued = await oldestQueued(this.parts.records.db, this.owner, BATCH_LIMITS.records);
    if (queued.length === 0) return false;
    await this.push(firstBatch(queued, ({ body }) => JSON.stringify(body).length));
    this.onProgress(0);
    return true;
  }

  private async push(batch: QueuedRow[]): Promise<void> {
    const reply = await this.send(batch);
    if (!reply && batch.length > 1) {
      // Halving finds the row that spoils the whole request, so that it cannot jam the queue.
      const half = batch.length >> 1;
      await this.push(batch.slice(0, half));
      return this.push(batch.slice(half));
    }
    const { results, cursor }: PushReply = reply ?? { results: [{ rejection: 'invalid' }] };
    const instead = await mapInSlices(
      results.flatMap(({ stored }) => stored ?? []),
      (record) => this.toRow(record),
    );
    await this.commit(cursor ?? this.cursor, async (tx) => {
      const taken: QueuedRow[] = [];
      for (const [index, row] of batch.entries()) {
        const rejection = results[index]?.rejection;
        if (rejection) await setAside(tx, row, rejection);
        else taken.push(row);
      }
      await acknowledge(tx, this.owner, taken);
      await this.adopt(tx, instead);
    });
  }

  /** Undefined when the server refuses the request for what it holds. */
  private async send(batch: QueuedRow[]): Promise<PushReply | undefined> {
    const { api, records } = this.parts;
    const json: PushRequest = { device: records.device, cursor: this.cursor, writes: batch.map(toWrite) };
    try {
      const reply = await api.json('sync', pushReplySchema, {
        json,
        session: 'account',
        accountId: this.owner,
      });
      if (reply.results.length !== batch.length) throw new ApiError('server', { code: 'unexpectedReply' });
      return reply;
    } catch (error) {
      if (error instanceof ApiError && (error.status === 400 || error.status === 413)) return undefined;
      throw error;
    }
  }

  private toRow(record: SyncRecord): Row {
    const { error } = envelopeSchema.required().validate(record, { convert: false, allowUnknown: true });
    if (error) throw new ApiError('server', { code: 'unexpectedReply' });
    return { ...record, owner: this.owner, understood: isUnderstood(record) };
  }

  /** The server's version replaces this device's, unless that is a newer write still to be sent. */
  private async adopt(tx: Transaction, incoming: Row[]): Promise<void> {
    if (incoming.length === 0) return;
    const { records } = this.parts;
    const queued = await findQueued(tx, this.owner, incoming);
    const contested = incoming.filter((row) => queued.has(keyText(row)));
    const unsent = contested.length > 0 ? await records.find(tx, contested) : undefined;
    const rows = incoming.filter((row) => supersedes(row, unsent?.get(keyText(row))));
    await dequeue(
      tx,
      this.owner,
      rows.filter((row) => queued.has(keyText(row))),
    );
    await putRows(tx, rows);
    records.announce(tx, { type: 'pulled', rows });
  }

  /** Rows commit with their cursor. A reply that arrives after the account changed is dropped. */
  private async commit(cursor: string | undefined, work: (tx: Transaction) => Promise<void>): Promise<void> {
    const { records } = this.parts;
    await records.db.transaction(async (tx) => {
      const { shown, signedIn } = records.ownership;
      if (!signedIn || shown !== this.owner) throw new ApiError('sessionExpired');
      await work(tx);
      await writeValue(tx, cursorKey(this.owner), cursor ?? null);
    });
    this.cursor = cursor;
  }
}
