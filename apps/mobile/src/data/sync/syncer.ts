import { Mutex } from 'async-mutex';
import { ApiError } from '../api/errors';
import { type Backlog, readBacklog, requeueSetAside } from '../records/outbox';
import { type SyncParts, SyncRun } from './sync-run';

export const SYNC_TIMING = {
  pollMs: 5000,
  /** The poll slows down once nothing has changed for `idleAfterMs`. */
  idlePollMs: 30_000,
  idleAfterMs: 300_000,
  /** Lets a burst of edits travel together. */
  afterEditMs: 300,
  maxBackoffMs: 300_000,
};

export interface SyncState extends Backlog {
  phase: 'off' | 'syncing' | 'synced' | 'failed';
  /** Records pulled so far in this run. */
  received: number;
  error?: unknown;
}

export const SYNC_OFF: SyncState = { phase: 'off', received: 0, waiting: 0, setAside: 0, examples: [] };

/** Decides when to sync, one run at a time, and reports how it stands. */
export class Syncer {
  private readonly running = new Mutex();
  private state = SYNC_OFF;
  private timer: { id: ReturnType<typeof setTimeout>; dueAt: number } | undefined;
  private next: Promise<void> | undefined;
  private polling = false;
  private failures = 0;
  private lastActivity = 0;
  /** Until when the server asked to be left alone. */
  private quietUntil = 0;

  constructor(
    private readonly parts: SyncParts,
    private readonly onState: (state: SyncState) => void,
  ) {
    parts.records.subscribe((event) => {
      this.lastActivity = performance.now();
      if (event.type === 'ownerChanged') this.report(SYNC_OFF);
      if (event.type !== 'pulled') this.schedule(event.type === 'edited' ? SYNC_TIMING.afterEditMs : 0);
    });
  }

  /** Syncs at once, and then polls. */
  start(): void {
    this.polling = true;
    this.lastActivity = performance.now();
    this.schedule(0);
  }

  stop(): void {
    this.polling = false;
    this.cancelTimer();
  }

  /** Resolves when a run that began after this call has ended, well or badly. */
  syncNow(): Promise<void> {
    this.next ??= this.running.runExclusive(() => {
      this.next = undefined;
      return this.run();
    });
    return this.next;
  }

  /** Also tries again the writes that the server set aside. */
  async retry(): Promise<void> {
    const { db, ownership } = this.parts.records;
    // If this fails, so does the run, which reports why.
    await requeueSetAside(db, ownership.shown).catch(() => {});
    this.report({ phase: 'syncing', error: undefined });
    await this.syncNow();
  }

  /** Of two requests for a run, the earlier one stands. */
  private schedule(delayMs: number): void {
    const dueAt = Math.max(performance.now() + delayMs, this.quietUntil);
    if (!this.polling || (this.timer && this.timer.dueAt <= dueAt)) return;
    this.cancelTimer();
    const id = setTimeout(() => {
      this.timer = undefined;
      void this.syncNow();
    }, dueAt - performance.now());
    this.timer = { id, dueAt };
  }

  private cancelTimer(): void {
    clearTimeout(this.timer?.id);
    this.timer = undefined;
  }

  private async run(): Promise<void> {
    const { db, ownership } = this.parts.records;
    if (!ownership.signedIn) return this.report(SYNC_OFF);
    const report = (change: Partial<SyncState>): void => {
      if (this.parts.records.ownership === ownership) this.report(change);
    };
    let moved = false;
    try {
      const before = await readBacklog(db, ownership.shown);
      // An idle poll shows nothing, and a retry leaves the last failure on show.
      const visible = this.state.phase === 'off' || (before.waiting > 0 && this.state.phase === 'synced');
      report(visible ? { ...before, phase: 'syncing' } : before);
      const wait = this.quietUntil - performance.now();
      if (wait > 0) throw new ApiError('rateLimited', { retryAfterMs: wait });
      await new SyncRun(this.parts, ownership.shown, (received) => {
        moved = true;
        report({ phase: 'syncing', error: undefined, received: this.state.received + received });
      }).run();
      this.failures = 0;
      const after = moved ? await readBacklog(db, ownership.shown) : before;
      report({ ...after, phase: 'synced', received: 0, error: undefined });
      const idle = performance.now() - this.lastActivity > SYNC_TIMING.idleAfterMs;
      this.schedule(idle ? SYNC_TIMING.idlePollMs : SYNC_TIMING.pollMs);
    } catch (error) {
      report({ phase: 'failed', received: 0, error });
      this.backOff(error);
    }
  }

  private backOff(error: unknown): void {
    if (error instanceof ApiError) {
      if (error.retryAfterMs) this.quietUntil = performance.now() + error.retryAfterMs;
      // Signing in or reconnecting starts sync again.
      if (['sessionExpired', 'offline', 'noBackend'].includes(error.kind)) return;
    }
    const ceiling = Math.min(SYNC_TIMING.pollMs * 2 ** this.failures++, SYNC_TIMING.maxBackoffMs);
    // The spread keeps devices from all returning together after an outage.
    this.schedule(ceiling * (0.5 + Math.random() / 2));
  }

  private report(change: Partial<SyncState>): void {
    const state = change === SYNC_OFF ? SYNC_OFF : { ...this.state, ...change };
    const same = state.error === this.state.error && JSON.stringify(state) === JSON.stringify(this.state);
    this.state = state;
    if (!same) this.onState(state);
  }
}
