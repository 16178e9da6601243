import {
  bodyProblem,
  isRecordKind,
  nextStamp,
  type Rejection,
  type SyncRecord,
  supersedes,
  type Write,
  writeSchema,
} from '@lotto/core/records';
import type { StoredRecord } from './schema.ts';
import { toSyncRecord } from './wire.ts';

const REMEMBERED_DEVICES = 20;

export function checkWrite(input: unknown): Write | Rejection {
  const { error, value } = writeSchema.required().validate(input, { convert: false });
  if (error) return 'invalid';
  const { kind, body, deleted } = value.record;
  if (!isRecordKind(kind) || deleted !== (body === null)) return 'invalid';
  return (body && bodyProblem(kind, body)?.code) ?? value;
}

/** An older build leaves out the fields that it does not know, which must not erase them. */
function bodyKeepingNewerFields(incoming: SyncRecord, current: SyncRecord | undefined): string | null {
  if (!incoming.body) return null;
  const fromOlderBuild = current && incoming.schemaVersion < current.schemaVersion;
  return JSON.stringify(fromOlderBuild ? { ...current.body, ...incoming.body } : incoming.body);
}

export interface Settled {
  row: StoredRecord;
  /** The write replaced the stored record, which therefore needs a new version. */
  won: boolean;
}

/** What a row becomes after one write from `sender`. */
export function settle(row: StoredRecord | undefined, write: Write, sender: string, now: number): Settled {
  const earlier = row?.writeIds ?? [];
  if (row && earlier.some(([device, writeId]) => device === sender && writeId >= write.writeId)) {
    return { row, won: false };
  }
  const writeIds: StoredRecord['writeIds'] = [
    ...earlier.filter(([device]) => device !== sender).slice(1 - REMEMBERED_DEVICES),
    [sender, write.writeId],
  ];

  const { record } = write;
  const current = row && toSyncRecord(row);
  if (row && !supersedes(record, current)) return { row: { ...row, writeIds }, won: false };
  return {
    won: true,
    row: {
      kind: record.kind,
      id: record.id,
      device: record.device,
      // A fast clock would otherwise win against every edit until real time caught up with it.
      stamp: Math.min(record.stamp, nextStamp(now, current)),
      schemaVersion: Math.max(record.schemaVersion, current?.schemaVersion ?? 0),
      body: bodyKeepingNewerFields(record, current),
      version: 0,
      writeIds,
    },
  };
}
