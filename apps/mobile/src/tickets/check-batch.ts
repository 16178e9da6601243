import { checkTicket, type DrawKey, type TicketCheck } from '@lotto/core';
import type { TicketBody } from '@lotto/core/records';
import { type Item, now } from '@/data';
import { loadDraws } from '@/draws';
import { readTold, type Told, tell, writeTold } from './corrections';
import type { Correction } from './types';

export interface Job extends Item<'ticket'> {
  /** The draws that the ticket's verdict depends on. */
  keys: DrawKey[];
}

export interface Outcome {
  /** The version of the ticket that was checked. */
  body: TicketBody;
  /** Absent when the draws could not be loaded. */
  check?: TicketCheck;
  correction?: Correction;
}

/** Resolves at once, or after other work has had a turn. */
export type Pause = () => Promise<void>;

export const drawKeyText = ({ gameCode, date }: DrawKey): string => `${gameCode} ${date}`;

async function checkTogether(jobs: Job[], pause: Pause): Promise<[string, Outcome][]> {
  const keys = new Map(jobs.flatMap((job) => job.keys.map((key) => [drawKeyText(key), key])));
  const [lookup, stored] = await Promise.all([
    loadDraws([...keys.values()]),
    readTold(jobs.map(({ id }) => id)),
  ]);
  const time = new Date(now());
  const outcomes: [string, Outcome][] = [];
  const changed: [string, string][] = [];
  for (const { id, body } of jobs) {
    await pause();
    const check = checkTicket(body.draft, lookup, time, body.retailerCheck);
    const before = stored.get(id);
    const told = tell(before === undefined ? undefined : (JSON.parse(before) as Told), body, check);
    const after = JSON.stringify(told);
    if (after !== before) changed.push([id, after]);
    outcomes.push([id, { body, check, correction: told.correction }]);
  }
  // A full disk must not hide verdicts. The older rows stay, so a correction is found again next time.
  await writeTold(changed).catch(console.warn);
  return outcomes;
}

/** Never rejects. A draw that cannot be loaded fails only the tickets that need it. */
export async function checkBatch(jobs: Job[], pause: Pause): Promise<[string, Outcome][]> {
  try {
    return await checkTogether(jobs, pause);
  } catch {
    if (jobs.length === 1) return jobs.map(({ id, body }) => [id, { body }]);
    const outcomes: [string, Outcome][] = [];
    for (const job of jobs) {
      await pause();
      outcomes.push(...(await checkBatch([job], pause)));
    }
    return outcomes;
  }
}
