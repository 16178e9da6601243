import type { Day, DrawCheck, Prize, TicketCheck } from '@lotto/core';
import type { TicketBody } from '@lotto/core/records';
import { getData } from '@/data';
import type { Correction } from './types';

interface ToldDraw {
  prizes: string[];
  fixedCents: number;
  /** Nothing was unchecked or still to come. */
  complete: boolean;
  /** Results typed by the player were used. */
  own: boolean;
}

/** What the player has been told about one version of a ticket. */
export interface Told {
  /** An edit of the ticket changes its verdict too, and is no correction. */
  basis: string;
  draws: Record<Day, ToldDraw>;
  correction?: Correction;
}

function prizeName({ gameCode, tierKey, lineIndex, addOnIndex, raffleNumber }: Prize): string {
  return [gameCode, tierKey, lineIndex ?? addOnIndex ?? raffleNumber].join(' ');
}

function toldDraw({ prizes, unchecked, awaiting, usesOwnResults }: DrawCheck): ToldDraw {
  const final = prizes.filter((prize) => !prize.atLeast && prize.part !== 'unlabelledSets');
  return {
    prizes: final.map(prizeName),
    fixedCents: final.reduce((sum, { value }) => sum + (value.kind === 'cash' ? value.cents : 0), 0),
    complete: unchecked.length === 0 && !awaiting,
    own: usesOwnResults,
  };
}

/** Results that only fill a gap, such as a late add-on or prize table, correct nothing. */
function isCorrected(before: ToldDraw, draw: DrawCheck): boolean {
  const after = toldDraw(draw);
  const playerChangedOwnResults = before.own && (after.own || draw.verdict === 'unverified');
  if (playerChangedOwnResults) return false;
  if (before.prizes.length === 0) return before.complete && draw.verdict !== 'noPrize';
  return (
    before.prizes.some((name) => !after.prizes.includes(name)) ||
    after.fixedCents < before.fixedCents ||
    (before.complete && after.prizes.length !== before.prizes.length)
  );
}

export function tell(before: Told | undefined, body: TicketBody, check: TicketCheck): Told {
  const basis = JSON.stringify([body.draft, body.retailerCheck]);
  const earlier = before?.basis === basis ? before : undefined;
  const told: Told = { basis, draws: {}, correction: earlier?.correction };
  for (const draw of check.draws) {
    const was = earlier?.draws[draw.date];
    if (was && isCorrected(was, draw)) {
      told.correction = { date: draw.date, was: was.prizes.length > 0 ? 'won' : 'noPrize' };
    }
    if (draw.verdict === 'won' || draw.verdict === 'noPrize') told.draws[draw.date] = toldDraw(draw);
  }
  return told;
}

export async function readTold(ticketIds: string[]): Promise<Map<string, string>> {
  const rows = await getData().db.all<{ id: string; told: string }>(
    'SELECT ticket_id AS id, told FROM told_verdicts WHERE ticket_id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(ticketIds)],
  );
  return new Map(rows.map(({ id, told }) => [id, told]));
}

export async function writeTold(rows: [ticketId: string, told: string][]): Promise<void> {
  if (rows.length === 0) return;
  await getData().db.run(
    'INSERT OR REPLACE INTO told_verdicts SELECT value ->> 0, value ->> 1 FROM json_each(?)',
    [JSON.stringify(rows)],
  );
}

export async function clearCorrection(ticketId: string): Promise<void> {
  await getData().db.run(
    `UPDATE told_verdicts SET told = json_remove(told, '$.correction') WHERE ticket_id = ?`,
    [ticketId],
  );
}

/** The rows hold the ticket's numbers, so they go when it does. */
export async function forgetDeletedTickets(): Promise<void> {
  await getData().db.run(
    `DELETE FROM told_verdicts WHERE NOT EXISTS (
       SELECT 1 FROM records WHERE kind = 'ticket' AND id = ticket_id AND body IS NOT NULL)`,
  );
}
