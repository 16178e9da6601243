import { areResultsDue, type DrawKey, drawKeysOf, easternDay, isDrawHeld } from '@lotto/core';
import type { TicketBody } from '@lotto/core/records';
import type { Item } from '@/data';
import { checkBatch, drawKeyText, type Job, type Outcome, type Pause } from './check-batch';

/** The first batch is one screenful, so that the Vault shows verdicts at once. */
const FIRST_BATCH_TICKETS = 12;
const BATCH_TICKETS = 200;
const BATCH_DRAWS = 600;
const SLICE_MS = 8;
const PUBLISH_EVERY_MS = 400;

function timeSlicer(): Pause {
  let sliceStart = performance.now();
  return async () => {
    if (performance.now() - sliceStart < SLICE_MS) return;
    await new Promise((resolve) => setTimeout(resolve));
    sliceStart = performance.now();
  };
}

/** A failure is worth another try, and a verdict moves on at a draw, a results deadline or an expiry. */
function isStale({ check }: Outcome, now: Date, today: string): boolean {
  if (!check) return true;
  const { awaiting, claimBy, expired } = check;
  if (claimBy !== undefined && !expired && claimBy < today) return true;
  if (!awaiting) return false;
  return (awaiting.what === 'draw' ? isDrawHeld : areResultsDue)(awaiting.date, now);
}

/** Keeps an outcome for each confirmed ticket, checking in short slices and only what has changed. */
export class Checker {
  readonly outcomes = new Map<string, Outcome>();
  private bodies = new Map<string, TicketBody>();
  private readonly ticketsByDraw = new Map<string, Set<string>>();
  private readonly waiting = new Set<string>();
  /** Tickets that go ahead of all others, with the callers that wait for each. */
  private readonly urgent = new Map<string, (() => void)[]>();
  private running: Promise<void> | undefined;

  constructor(private readonly publish: () => void) {}

  setTickets(tickets: readonly Item<'ticket'>[]): void {
    const before = this.bodies;
    this.bodies = new Map();
    for (const { id, body } of tickets) {
      if (body.status === 'needsReview') continue;
      this.bodies.set(id, body);
      if (before.get(id) !== body) this.waiting.add(id);
    }
    for (const id of before.keys()) if (!this.bodies.has(id)) this.outcomes.delete(id);
    this.start();
  }

  drawsChanged(keys: readonly DrawKey[]): void {
    for (const key of keys) {
      for (const id of this.ticketsByDraw.get(drawKeyText(key)) ?? []) this.waiting.add(id);
    }
    this.start();
  }

  clockMoved(now: Date): void {
    const today = easternDay(now);
    for (const [id, outcome] of this.outcomes) if (isStale(outcome, now, today)) this.waiting.add(id);
    this.start();
  }

  /** Checks a ticket again, ahead of all others, and resolves once the outcome is published. */
  checkNow(id: string): Promise<void> {
    return new Promise((resolve) => {
      this.urgent.set(id, [...(this.urgent.get(id) ?? []), resolve]);
      this.start();
    });
  }

  async settled(): Promise<void> {
    while (this.running) await this.running;
  }

  stop(): void {
    this.bodies.clear();
  }

  private start(): void {
    if (this.waiting.size + this.urgent.size > 0) this.running ??= this.run();
  }

  private async run(): Promise<void> {
    const pause = timeSlicer();
    let publishedAt = Number.NEGATIVE_INFINITY;
    for (let size = FIRST_BATCH_TICKETS; this.waiting.size + this.urgent.size > 0; size = BATCH_TICKETS) {
      const hurried = new Map(this.urgent);
      this.urgent.clear();
      await this.checkNext(hurried.size > 0 ? new Set(hurried.keys()) : this.waiting, size, pause);
      if (hurried.size > 0 || this.waiting.size === 0 || performance.now() - publishedAt > PUBLISH_EVERY_MS) {
        this.publish();
        publishedAt = performance.now();
      }
      for (const resolve of [...hurried.values()].flat()) resolve();
    }
    this.running = undefined;
  }

  private async checkNext(queue: Set<string>, size: number, pause: Pause): Promise<void> {
    const jobs: Job[] = [];
    let draws = 0;
    for (const id of queue) {
      if (queue === this.waiting && (jobs.length >= size || draws >= BATCH_DRAWS)) break;
      queue.delete(id);
      const body = this.bodies.get(id);
      if (!body) continue;
      const keys = drawKeysOf(body.draft);
      // Watched before loading, so that a draw arriving meanwhile queues the ticket again.
      for (const key of keys) this.watch(drawKeyText(key), id);
      jobs.push({ id, body, keys });
      draws += keys.length;
      await pause();
    }
    for (const [id, outcome] of await checkBatch(jobs, pause)) {
      if (this.bodies.get(id) === outcome.body) this.outcomes.set(id, outcome);
    }
  }

  private watch(draw: string, id: string): void {
    this.ticketsByDraw.set(draw, (this.ticketsByDraw.get(draw) ?? new Set<string>()).add(id));
  }
}
