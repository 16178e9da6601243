import Joi from 'joi';
import { envelopeSchema, idSchema, momentSchema, type SyncRecord } from './envelope.ts';

/** A page or a batch ends at whichever of these it reaches first. */
export const BATCH_LIMITS = { records: 200, characters: 256_000 } as const;

/** The longest start of a list that fits in one batch, and never less than one item. */
export function firstBatch<Item>(items: Item[], charactersOf: (item: Item) => number): Item[] {
  let characters = 0;
  const end = items.findIndex((item, index) => {
    characters += charactersOf(item);
    return index === BATCH_LIMITS.records || (index > 0 && characters > BATCH_LIMITS.characters);
  });
  return end === -1 ? items : items.slice(0, end);
}

/** Opaque to the device. */
export const cursorSchema = Joi.string().max(64);

export interface PullReply {
  /** The server's clock. */
  now: number;
  records: SyncRecord[];
  /** Absent while the account has no records. */
  cursor?: string;
  more: boolean;
  /** The server lost writes, as after a restore. The device sends all that it has and starts again. */
  reset?: boolean;
}

export interface Write {
  /** Rises with each write on a device, so that a repeat changes nothing. */
  writeId: number;
  record: SyncRecord;
}

export interface PushRequest {
  device: string;
  cursor?: string;
  writes: Write[];
}

export type Rejection = 'invalid' | 'tooLarge' | 'accountFull';

/** Empty when the write was stored as sent. */
export interface WriteResult {
  /** What the server holds instead, for the device to adopt. */
  stored?: SyncRecord;
  rejection?: Rejection;
}

export interface PushReply {
  /** One for each write, in order. */
  results: WriteResult[];
  /** Given when nothing else changed since the cursor sent, so that a device need not pull its own writes. */
  cursor?: string;
}

export const writeSchema = Joi.object<Write>({
  writeId: momentSchema.required(),
  record: envelopeSchema.required(),
});

// The items of both lists are checked one by one: a bad write must not fail its batch, and a page
// must not hold up the screen.
export const pushRequestSchema = Joi.object<PushRequest>({
  device: idSchema.required(),
  cursor: cursorSchema,
  writes: Joi.array().min(1).max(BATCH_LIMITS.records).required().description('Each is { writeId, record }'),
});

export const pullReplySchema = Joi.object<PullReply>({
  now: momentSchema.required(),
  records: Joi.array().required(),
  cursor: cursorSchema,
  more: Joi.boolean().required(),
  reset: Joi.boolean(),
});

export const pushReplySchema = Joi.object<PushReply>({
  results: Joi.array()
    .items(Joi.object({ stored: envelopeSchema, rejection: Joi.string() }))
    .required(),
  cursor: cursorSchema,
});
