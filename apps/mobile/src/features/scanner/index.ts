import { useAtomValue } from 'jotai';
import { jobsAtom } from './queue/job-store';
import type { ScanJob } from './queue/scan-job';

export { finishScanByHand } from './queue/actions';
export type { ScanJob } from './queue/scan-job';
export { type ScanNotes, useScanNotes } from './queue/scan-notes';
export { ScanJobCard } from './scan-job-card';
export { TicketPhoto } from './ticket-photo';

/** Newest first. */
export function useScanJobs(): ScanJob[] {
  return useAtomValue(jobsAtom);
}
