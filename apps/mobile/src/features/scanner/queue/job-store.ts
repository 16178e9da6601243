import { atom } from 'jotai';
import { atoms, getData, type Transaction } from '@/data';
import type { ScanJob } from './scan-job';

/** Newest first. */
export const jobsAtom = atom<ScanJob[]>([]);

export function findJob(id: string): ScanJob | undefined {
  return atoms.get(jobsAtom).find((job) => job.id === id);
}

/** Changes what the screens see, and not what is stored. */
export function showJob(job: ScanJob): void {
  const others = atoms.get(jobsAtom).filter(({ id }) => id !== job.id);
  atoms.set(
    jobsAtom,
    [job, ...others].sort((a, b) => b.createdAt - a.createdAt || a.id.localeCompare(b.id)),
  );
}

export async function loadJobs(): Promise<void> {
  const rows = await getData().db.all<{ job: string }>('SELECT job FROM scan_jobs');
  atoms.set(jobsAtom, []);
  for (const { job } of rows) showJob(JSON.parse(job));
}

export async function putJob(tx: Transaction, job: ScanJob): Promise<void> {
  await tx.run('INSERT OR REPLACE INTO scan_jobs (id, job) VALUES (?, ?)', [job.id, JSON.stringify(job)]);
  tx.afterCommit(() => showJob(job));
}

export async function dropJob(tx: Transaction, id: string): Promise<void> {
  await tx.run('DELETE FROM scan_jobs WHERE id = ?', [id]);
  tx.afterCommit(() => atoms.set(jobsAtom, (jobs) => jobs.filter((job) => job.id !== id)));
}
