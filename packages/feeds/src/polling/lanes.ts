import { FetchError } from '../operators/http.ts';
import { FormatError, type Published } from '../parse/findings.ts';
import { withoutEarlyClaims } from './early-claims.ts';
import type { RoundOptions } from './round.ts';
import type { Lane, SourceState } from './state.ts';
import { backoffMs, HOUR, MINUTE } from './timetable.ts';

/** `unreachable` also stands for a request that was not made, because its lane is waiting. */
export type Outcome = 'read' | 'unreadable' | 'unreachable';

const REFUSAL_PAUSE = 6 * HOUR;
const LONGEST_PAUSE = 24 * HOUR;

/** A refusal is respected, and not probed every few minutes. */
function pauseAskedBy({ status, retryAfterSeconds }: FetchError): number {
  if (retryAfterSeconds) return Math.min(retryAfterSeconds * 1000, LONGEST_PAUSE);
  if (status === 429) return 15 * MINUTE;
  return status === 401 || status === 403 ? REFUSAL_PAUSE : 0;
}

/** Makes requests, saves what they bring, and keeps each lane's record of success and failure. */
export class Lanes {
  readonly #state: SourceState;
  readonly #options: RoundOptions;
  /** A lane counts one failure a round, and its wait begins with the next round. */
  readonly #failed = new Set<Lane>();

  constructor(state: SourceState, options: RoundOptions) {
    this.#state = state;
    this.#options = options;
  }

  async attempt(lane: Lane, fetch: () => Promise<Published>, longestWait = 30 * MINUTE): Promise<Outcome> {
    const { now, stop } = this.#options;
    const isWaiting = (until?: string): boolean => until !== undefined && now < new Date(until);
    const isBackingOff = isWaiting(lane.retryAt) && !this.#failed.has(lane);
    if (stop.aborted || isWaiting(this.#state.pausedUntil) || isBackingOff) return 'unreachable';

    let published: Published;
    try {
      published = await fetch();
    } catch (error) {
      if (!(error instanceof FetchError || error instanceof FormatError)) throw error;
      if (stop.aborted) return 'unreachable';
      this.#fail(lane, error.message, longestWait);
      if (error instanceof FormatError) return 'unreadable';
      const pause = pauseAskedBy(error);
      if (pause > 0) this.#state.pausedUntil = this.#after(pause);
      return 'unreachable';
    }

    const { draws, notices, problems } = published;
    if (draws.length + notices.length > 0) await this.#save(published);
    if (problems[0] && draws.length + notices.length === 0) {
      this.#fail(lane, problems[0], longestWait);
      return 'unreadable';
    }
    if (problems[0]) this.#report(lane, problems[0]);
    lane.lastSuccessAt = now.toISOString();
    Object.assign(lane, { failures: 0, retryAt: undefined });
    return 'read';
  }

  async #save(published: Published): Promise<void> {
    const { store, now } = this.#options;
    const notices = await store.notices();
    const draws = published.draws.map((draw) => {
      const notice = notices.find(({ gameCode, date }) => gameCode === draw.gameCode && date === draw.date);
      return withoutEarlyClaims(draw, notice, now);
    });
    await store.save({ ...published, draws });
  }

  #fail(lane: Lane, message: string, longestWait: number): void {
    if (!this.#failed.has(lane)) lane.failures = (lane.failures ?? 0) + 1;
    this.#failed.add(lane);
    lane.retryAt = this.#after(backoffMs(lane.failures || 1, longestWait));
    this.#report(lane, message);
  }

  #report(lane: Lane, message: string): void {
    lane.lastError = { at: this.#options.now.toISOString(), message };
    this.#options.onError(message);
  }

  #after(ms: number): string {
    return new Date(this.#options.now.getTime() + ms).toISOString();
  }
}
