import type { Doubt, RetakeTip } from '@lotto/core';
import { useQuery } from '@tanstack/react-query';
import { getData, type Sql } from '@/data';
import { photoStore } from '../photos/photo-store';

export interface ScanNotes {
  photoId: string;
  /** Those of this ticket alone. */
  doubts: Doubt[];
  tip?: RetakeTip;
  rotation?: number;
}

/** A ticket brought back by Undo has its old id with `~1` after it, and keeps its photo. */
const firstIdOf = (ticketId: string): string => ticketId.replace(/~\d+$/, '');

export async function putNotes(sql: Sql, ticketId: string, notes: ScanNotes): Promise<void> {
  await sql.run('INSERT OR REPLACE INTO scan_notes (ticket_id, notes) VALUES (?, ?)', [
    firstIdOf(ticketId),
    JSON.stringify(notes),
  ]);
}

export async function readNotes(ticketId: string): Promise<ScanNotes | null> {
  const row = await getData().db.first<{ notes: string }>(
    'SELECT notes FROM scan_notes WHERE ticket_id = ?',
    [firstIdOf(ticketId)],
  );
  return row ? JSON.parse(row.notes) : null;
}

/** Undefined while loading, and null for a ticket that was typed, or scanned on another device. */
export function useScanNotes(ticketId: string | undefined): ScanNotes | null | undefined {
  const { data, isError } = useQuery({
    queryKey: ['scanNotes', ticketId],
    queryFn: () => (ticketId ? readNotes(ticketId) : null),
    gcTime: 0,
  });
  return isError ? null : data;
}

/** Removes the photos of deleted tickets. It must not run while a photo is being added. */
export async function sweepPhotos(): Promise<void> {
  const stored = await photoStore.ids();
  if (stored.length === 0) return;
  const used = await getData().db.transaction(async (tx) => {
    await tx.run(`DELETE FROM scan_notes WHERE NOT EXISTS
      (SELECT 1 FROM records WHERE kind = 'ticket' AND id BETWEEN ticket_id AND ticket_id || '~~'
        AND body IS NOT NULL)`);
    return tx.all<{ id: string }>(
      `SELECT notes ->> 'photoId' AS id FROM scan_notes UNION SELECT id FROM scan_jobs`,
    );
  });
  const keep = new Set(used.map(({ id }) => id));
  for (const id of stored) if (!keep.has(id)) await photoStore.remove(id);
}
