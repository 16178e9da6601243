import type { Reading } from '@lotto/core';
import type { TicketBody } from '@lotto/core/records';
import { getData, tickets } from '@/data';
import { dropJob, findJob, putJob } from './job-store';
import { haveSameSerial, mayBeSamePaper } from './same-paper';
import { inState, type ScanJob } from './scan-job';
import { putNotes } from './scan-notes';

/** Turns a job into its tickets in one commit, and resolves to their ids. */
export async function saveReading(job: ScanJob, reading: Reading): Promise<string[]> {
  const { db, records } = getData();
  const { paperId, tip, rotation } = reading;
  const status = reading.status === 'ready' ? 'ready' : 'needsReview';
  const earlier = await tickets.list();
  const drafts = reading.tickets.length > 0 ? reading.tickets : [{}];

  return db.transaction(async (tx) => {
    // The player removed the scan, or typed it in, while it was being read.
    if (!findJob(job.id)) return [];
    const ids: string[] = [];
    const copies: string[] = [];
    for (const [index, draft] of drafts.entries()) {
      const body: TicketBody = {
        draft,
        source: 'scan',
        status,
        createdAt: job.createdAt,
        paperId,
        ...(job.sample && { sample: true }),
      };
      // A clear retake settles the unconfirmed reading of the same paper.
      const retaken = earlier.find(
        (item) => status === 'ready' && item.body.status === 'needsReview' && haveSameSerial(item.body, body),
      );
      const id = await tickets.save(body, {
        id: retaken?.id ?? (index === 0 ? job.id : records.newId()),
        tx,
      });
      const doubts = reading.doubts.filter(({ ticketIndex }) => ticketIndex === index);
      await putNotes(tx, id, { photoId: job.id, doubts, tip, rotation });
      ids.push(id);
      if (!retaken && earlier.some((item) => mayBeSamePaper(item.body, body))) copies.push(id);
    }
    if (copies.length > 0) await putJob(tx, inState(job, { state: 'duplicate', ticketIds: copies }));
    else await dropJob(tx, job.id);
    return ids;
  });
}
