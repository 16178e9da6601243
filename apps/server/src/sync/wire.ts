import type { SyncRecord } from '@lotto/core/records';
import type { Head, StoredRecord } from './schema.ts';

export function formatCursor({ epoch, version }: Pick<Head, 'epoch' | 'version'>): string {
  return `${epoch}.${version}`;
}

/** The version that a cursor points at, unless it is of another epoch. */
export function versionAt(cursor: string, head: Head): number | undefined {
  const [, epoch, version] = /^(.+)\.(\d{1,15})$/.exec(cursor) ?? [];
  return epoch === head.epoch ? Number(version) : undefined;
}

export function toSyncRecord({ kind, id, stamp, device, schemaVersion, body }: StoredRecord): SyncRecord {
  return { kind, id, stamp, device, schemaVersion, deleted: body === null, body: body && JSON.parse(body) };
}
