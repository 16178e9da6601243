import type { Reading } from '@lotto/core';
import { Mutex } from 'async-mutex';
import { atom } from 'jotai';
import { atoms, getData, isOnline, now, onlineAtom } from '@/data';
import { findJob, jobsAtom, putJob, showJob } from './job-store';
import { readPhoto, setbackOf } from './read-photo';
import { saveReading } from './save-reading';
import { afterSetback, inState, type ScanJob } from './scan-job';

const PARALLEL_READS = 2;

/** How the latest scan ended, for the Scanner to show. */
export const lastScanAtom = atom<{ jobId: string; ticketIds: string[] } | undefined>(undefined);

// One at a time, so that each reading is compared with the tickets saved just before it.
const saving = new Mutex();

async function update(job: ScanJob): Promise<void> {
  await getData()
    .db.transaction(async (tx) => findJob(job.id) && putJob(tx, job))
    // On a full disk the stored job stays as it was, and the queue goes on from memory.
    .catch(() => findJob(job.id) && showJob(job));
}

function withoutTicket(job: ScanJob, reading: Reading): ScanJob | undefined {
  if (reading.engine === 'sample') return afterSetback(job, { kind: 'noBackend' }, now());
  if (reading.status === 'notATicket') return inState(job, { state: 'notATicket', refusal: reading.refusal });
  if (reading.status !== 'unreadable') return undefined;
  const failure = reading.unreadable?.cause === 'tooLarge' ? 'tooLarge' : 'notAnImage';
  return afterSetback(job, { kind: 'badPhoto', failure }, now());
}

async function attempt(job: ScanJob): Promise<void> {
  let ticketIds: string[] = [];
  try {
    const reading = await readPhoto(job.id);
    const next = withoutTicket(job, reading);
    if (next) await update(next);
    else ticketIds = await saving.runExclusive(() => saveReading(job, reading));
  } catch (error) {
    await update(afterSetback(job, setbackOf(error), now()));
  }
  atoms.set(lastScanAtom, { jobId: job.id, ticketIds });
}

/** Reads queued photos, oldest first, until the returned function is called. */
export function runQueue(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const step = (): void => {
    const jobs = atoms.get(jobsAtom);
    if (!isOnline() || jobs.filter(({ state }) => state === 'reading').length >= PARALLEL_READS) return;
    const queued = jobs.flatMap((job) => (job.state === 'queued' ? [job] : [])).reverse();
    // A busy server's Retry-After holds back every photo, not only the one that it refused.
    const pausedUntil = Math.max(
      0,
      ...queued.map((job) => (job.waitingFor === 'busyServer' ? job.notBefore : 0)),
    );
    const candidates = queued.filter((job) => job.waitingFor !== 'backend' || getData().hasBackend);
    const waits = candidates.map((job) => Math.max(job.notBefore, pausedUntil) - now());
    const due = candidates[waits.findIndex((wait) => wait <= 0)];
    if (due) {
      showJob(inState(due, { state: 'reading' }));
      void attempt(due);
    } else if (waits.length > 0) schedule(Math.min(...waits));
  };
  const schedule = (delayMs = 0): void => {
    clearTimeout(timer);
    timer = setTimeout(step, delayMs);
  };
  const subscriptions = [jobsAtom, onlineAtom].map((watched) => atoms.sub(watched, () => schedule()));
  schedule();
  return () => {
    clearTimeout(timer);
    for (const stop of subscriptions) stop();
  };
}
