import type { RefusalCause } from '@lotto/core';

export const RETRY_DELAYS_MS = [5000, 30_000, 120_000];

export type ScanFailure = 'unreachable' | 'server' | 'storage' | 'notAnImage' | 'tooLarge';

export type ScanState =
  | { state: 'queued'; notBefore: number; waitingFor?: 'retry' | 'busyServer' | 'backend' }
  /** Never stored, so that a scan cut short by a restart is queued again. */
  | { state: 'reading' }
  | { state: 'failed'; failure: ScanFailure }
  | { state: 'notATicket'; refusal?: RefusalCause }
  /** Its tickets are saved, and the player has yet to say whether they are copies. */
  | { state: 'duplicate'; ticketIds: string[] };

export type ScanJob = ScanState & {
  id: string;
  createdAt: number;
  /** Failed tries so far. */
  attempts: number;
  /** It is the bundled sample photo. */
  sample?: boolean;
};

export function isUnderWay(job: ScanJob): boolean {
  return job.state === 'queued' || job.state === 'reading';
}

export function inState({ id, createdAt, attempts, sample }: ScanJob, state: ScanState): ScanJob {
  return { id, createdAt, attempts, sample, ...state };
}

/** What went wrong with a try. Only `failure` uses up a retry. */
export type Setback =
  | { kind: 'offline' }
  | { kind: 'noBackend' }
  | { kind: 'busy'; retryAfterMs: number }
  | { kind: 'badPhoto' | 'failure'; failure: ScanFailure };

export function afterSetback(job: ScanJob, setback: Setback, now: number): ScanJob {
  switch (setback.kind) {
    case 'offline':
      return inState(job, { state: 'queued', notBefore: 0 });
    case 'noBackend':
      return inState(job, { state: 'queued', notBefore: 0, waitingFor: 'backend' });
    case 'busy':
      return inState(job, {
        state: 'queued',
        notBefore: now + setback.retryAfterMs,
        waitingFor: 'busyServer',
      });
    case 'badPhoto':
      return inState(job, { state: 'failed', failure: setback.failure });
    case 'failure': {
      const delay = RETRY_DELAYS_MS[job.attempts];
      const tried = { ...job, attempts: job.attempts + 1 };
      return delay === undefined
        ? inState(tried, { state: 'failed', failure: setback.failure })
        : inState(tried, { state: 'queued', notBefore: now + delay, waitingFor: 'retry' });
    }
  }
}
