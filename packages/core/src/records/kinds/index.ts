import { MAX_BODY_CHARACTERS } from '../envelope.ts';
import { type AiSessionBody, aiSession } from './ai-session.ts';
import { type CelebrationBody, celebration } from './celebration.ts';
import { type ClaimBody, claim } from './claim.ts';
import { type FavouriteBody, favourite } from './favourite.ts';
import type { Kind } from './kind.ts';
import { type PreferenceBody, preference } from './preference.ts';
import { type TicketBody, ticket } from './ticket.ts';

export interface Bodies {
  ticket: TicketBody;
  favourite: FavouriteBody;
  preference: PreferenceBody;
  aiSession: AiSessionBody;
  celebration: CelebrationBody;
  claim: ClaimBody;
}
export type RecordKind = keyof Bodies;

export const KINDS: { [K in RecordKind]: Kind<Bodies[K]> } = {
  ticket,
  favourite,
  preference,
  aiSession,
  celebration,
  claim,
};

export const RECORD_KINDS = Object.keys(KINDS) as RecordKind[];

/** Kinds keyed by ticket and draw. They are deleted and restored with their ticket. */
export const TICKET_DRAW_KINDS = ['celebration', 'claim'] as const;

export function isRecordKind(kind: string): kind is RecordKind {
  return Object.hasOwn(KINDS, kind);
}

export interface BodyProblem {
  code: 'invalid' | 'tooLarge';
  /** The field at fault, such as `draft.lines.0`. */
  path: string;
}

/** Unknown fields pass, since they may come from a newer build. */
export function bodyProblem(kind: RecordKind, body: unknown): BodyProblem | undefined {
  const { error } = KINDS[kind].schema.validate(body ?? null, { convert: false, allowUnknown: true });
  if (error) return { code: 'invalid', path: error.details[0]?.path.join('.') ?? '' };
  return bodySizeProblem(body);
}

const MAX_BODY_DEPTH = 8;

function isDeeperThan(value: unknown, depth: number): boolean {
  if (typeof value !== 'object' || value === null) return false;
  return depth === 0 || Object.values(value).some((child) => isDeeperThan(child, depth - 1));
}

/** The limits that hold for every kind, known or not. */
export function bodySizeProblem(body: unknown): BodyProblem | undefined {
  const tooLarge = isDeeperThan(body, MAX_BODY_DEPTH) || JSON.stringify(body).length > MAX_BODY_CHARACTERS;
  return tooLarge ? { code: 'tooLarge', path: '' } : undefined;
}
