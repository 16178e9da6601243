import { Mutex } from 'async-mutex';
import { atom } from 'jotai';
import { atoms, getData, now } from '@/data';
import { photoStore } from '../photos/photo-store';
import { dropJob, findJob, loadJobs, putJob } from './job-store';
import { inState, type ScanJob } from './scan-job';
import { putNotes, sweepPhotos } from './scan-notes';

/** Photos that were taken and are not yet in the queue. */
export const arrivingAtom = atom(0);

// Decoding several full-size photos at once would exhaust a phone's memory.
const intake = new Mutex();

export function restoreScans(): Promise<void> {
  return intake.runExclusive(async () => {
    await loadJobs();
    await sweepPhotos().catch(() => {});
  });
}

/** Counts the photo at once, and queues it when it is safely stored. */
export async function addScan(
  sourceUri: Promise<string> | string,
  { sample }: { sample?: boolean } = {},
): Promise<void> {
  const { db, records } = getData();
  const job: ScanJob = {
    id: records.newId(),
    createdAt: now(),
    attempts: 0,
    sample,
    state: 'queued',
    notBefore: 0,
  };
  atoms.set(arrivingAtom, (count) => count + 1);
  try {
    const uri = await sourceUri;
    await intake.runExclusive(async () => {
      await photoStore.keep(job.id, uri);
      await db.transaction((tx) => putJob(tx, job));
    });
  } finally {
    atoms.set(arrivingAtom, (count) => count - 1);
  }
}

export function retryScan(job: ScanJob): Promise<void> {
  return getData().db.transaction((tx) =>
    putJob(tx, inState({ ...job, attempts: 0 }, { state: 'queued', notBefore: 0 })),
  );
}

/** Resolves to a function that puts it back. The photo goes at the next start, unless a ticket has it. */
export async function dismissScan(job: ScanJob): Promise<() => Promise<void>> {
  const { db } = getData();
  await db.transaction((tx) => dropJob(tx, job.id));
  return () => (job.state === 'reading' ? retryScan(job) : db.transaction((tx) => putJob(tx, job)));
}

/** The player typed the ticket in, so the photo now belongs to that ticket. */
export function finishScanByHand(photoId: string, ticketId: string): Promise<void> {
  return getData().db.transaction(async (tx) => {
    await putNotes(tx, ticketId, { photoId, doubts: [] });
    if (findJob(photoId)) await dropJob(tx, photoId);
  });
}
