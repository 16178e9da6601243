import type { SyncRecord } from './envelope.ts';

type Version = Pick<SyncRecord, 'stamp' | 'device' | 'deleted'>;

/** The one merge rule: a delete beats any edit, then the later stamp wins, then the greater device id. */
export function supersedes(candidate: Version, current: Version | undefined): boolean {
  if (!current) return true;
  if (candidate.deleted !== current.deleted) return candidate.deleted;
  if (candidate.stamp !== current.stamp) return candidate.stamp > current.stamp;
  return candidate.device > current.device;
}

/** Later than the version it replaces, so that a slow clock cannot lose an edit. */
export function nextStamp(now: number, replaced: Pick<Version, 'stamp'> | undefined): number {
  return Math.max(now, (replaced?.stamp ?? 0) + 1);
}
