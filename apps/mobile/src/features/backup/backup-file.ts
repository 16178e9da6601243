import {
  type Bodies,
  bodyProblem,
  idSchema,
  isRecordKind,
  type RecordKind,
  SCHEMA_VERSION,
} from '@lotto/core/records';
import Joi from 'joi';
import { mapInSlices } from '@/data/slices';

const FORMAT = 'lottery-ticket-checker';

export const MAX_BACKUP_MEGABYTES = 50;

export interface BackupRecord<K extends RecordKind = RecordKind> {
  kind: K;
  id: string;
  body: Bodies[K];
}

export type BackupFault = 'empty' | 'tooLarge' | 'notABackup' | 'cutShort' | 'newerVersion' | 'damaged';

export class BackupError extends Error {
  override name = 'BackupError';
  constructor(
    readonly fault: BackupFault,
    /** Which record is damaged, counting from 1. */
    readonly position?: number,
  ) {
    super(fault);
  }
}

/** One record to a line, so that a person can read and search the file. */
export async function formatBackup(records: BackupRecord[], exportedAt: Date): Promise<string> {
  const lines = await mapInSlices(records, (record) => JSON.stringify(record));
  const head = JSON.stringify({ format: FORMAT, version: SCHEMA_VERSION, exportedAt }).slice(0, -1);
  return `${head},"records":[\n${lines.join(',\n')}\n]}\n`;
}

const fileSchema = Joi.object<{ format: string; version: number; records: unknown[] }>({
  format: Joi.valid(FORMAT).required(),
  version: Joi.number().integer().min(1).required(),
  records: Joi.array().required(),
}).unknown();

// Shorter than the limit on ids, to leave room for the suffixes that restoring adds.
const recordSchema = Joi.object({ kind: Joi.string().required(), id: idSchema.max(100).required() })
  .unknown()
  .required();

function checkRecord(input: unknown, index: number): BackupRecord {
  const { error, value } = recordSchema.validate(input, { convert: false });
  if (error || !isRecordKind(value.kind) || bodyProblem(value.kind, value.body)) {
    throw new BackupError('damaged', index + 1);
  }
  return { kind: value.kind, id: value.id, body: value.body };
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new BackupError(text.slice(0, 200).includes(FORMAT) ? 'cutShort' : 'notABackup');
  }
}

export async function parseBackup(fileText: string): Promise<BackupRecord[]> {
  // This also drops the byte order mark that some editors add.
  const text = fileText.trim();
  if (!text) throw new BackupError('empty');
  const { error, value } = fileSchema.validate(parseJson(text));
  if (value?.format !== FORMAT) throw new BackupError('notABackup');
  if (value.version > SCHEMA_VERSION) throw new BackupError('newerVersion');
  if (error) throw new BackupError('cutShort');
  return mapInSlices(value.records, checkRecord);
}
