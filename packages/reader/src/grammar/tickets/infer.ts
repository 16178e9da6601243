import type { Day, Doubt, MainGameCode, Region } from '@lotto/core';
import { hasUnreadInk, isCutOff, type Slip } from '../slip/slip.ts';
import { isUnmarked } from './add-ons.ts';
import { type Assembly, assemble, type Guess } from './assemble.ts';
import { costOf } from './cross-checks.ts';
import { layoutsOf, type Part } from './layouts.ts';
import { type Schedule, scheduleFor } from './schedule.ts';

/** A faint total could be misread into agreeing with a slip that lacks a line. */
const LEGIBLE_TOTAL = 0.5;

function guessesAt(slip: Slip, region: Region | undefined): Guess[] {
  const marked = slip.addOns.filter((addOn) => !isUnmarked(addOn));
  const addOnLists = marked.length < slip.addOns.length ? [slip.addOns, marked] : [marked];
  const freePlays = slip.labels.has('freePlay') ? [true, false] : [false];
  return layoutsOf(slip, region).flatMap((layout) =>
    addOnLists.flatMap((addOns) =>
      freePlays.flatMap((freePlay) =>
        [false, true].map((combination) => ({ layout, region, addOns, freePlay, combination })),
      ),
    ),
  );
}

/** A combination play needs evidence: its name on the paper, or its price. */
function isPlausible({ guess, tickets }: Assembly, slip: Slip): boolean {
  if (!guess.combination) return true;
  const isPriced = slip.totalCents !== undefined && costOf(tickets) === slip.totalCents.value;
  return tickets.some((ticket) => ticket.combination) && (isPriced || slip.labels.has('combination'));
}

/** The total's doubts count once, and a second game needs a reason. */
function misfit({ doubts, tickets }: Assembly): number {
  const others = doubts.filter(({ cause }) => cause !== 'totalDisagrees');
  return (
    others.length + (others.length < doubts.length ? 2 : 0) + (doubts.length > 0 ? tickets.length / 2 : 0)
  );
}

function gameDoubts(best: Assembly, rivals: Assembly[], slip: Slip): Doubt[] {
  const addsUp = !best.doubts.some(({ cause }) => cause === 'totalDisagrees' || cause === 'lineMayBeMissing');
  const tied = rivals.some((rival) => misfit(rival) === misfit(best));
  return best.guess.layout.flatMap(({ isNamed }, ticketIndex): Doubt[] => {
    const isSettled = isNamed || (addsUp && !tied && slip.region.isCanadian);
    if (!isSettled) return [{ ticketIndex, field: 'gameCode', cause: 'ambiguous' }];
    return tied && best.doubts.length === 0 ? [{ ticketIndex, field: 'lines', cause: 'ambiguous' }] : [];
  });
}

/** What could be missing although the total agrees, because it costs nothing. */
function blindSpots({ guess, tickets }: Assembly, slip: Slip): Doubt[] {
  const doubts: Doubt[] = [];
  const [firstRow = 0, lastRow = 0] = [slip.lines[0]?.row, slip.lines.at(-1)?.row];

  const hasGap = hasUnreadInk(slip, firstRow, lastRow + 1);
  if ((guess.freePlay && (isCutOff(slip) || hasGap)) || (slip.totalCents?.confidence ?? 1) < LEGIBLE_TOTAL) {
    doubts.push({ ticketIndex: 0, field: 'lines', cause: 'lineMayBeMissing' });
  }
  if (guess.region === 'BC' && slip.labels.has('extra') && !tickets[0]?.addOns?.length) {
    const isDeclined = slip.rows.some(({ labels }) => labels.has('extra') && labels.has('notPlayed'));
    if (!isDeclined) doubts.push({ ticketIndex: 0, field: 'addOns', cause: 'missing' });
  }
  return doubts;
}

/** Tries every reading that the paper leaves open, and keeps the one that best adds up. */
export function inferTickets(slip: Slip, region: Region | undefined, today: Day | undefined): Assembly {
  const schedules = new Map<MainGameCode, Schedule>();
  const scheduleOf = ({ gameCode }: Part): Schedule => {
    const schedule = schedules.get(gameCode) ?? scheduleFor(gameCode, slip, today);
    schedules.set(gameCode, schedule);
    return schedule;
  };
  const assemblies = guessesAt(slip, region)
    .map((guess) => assemble(guess, slip, scheduleOf))
    .filter((assembly) => isPlausible(assembly, slip));
  const best = assemblies.reduce((leader, next) => (misfit(next) < misfit(leader) ? next : leader));
  const rivals = assemblies.filter((assembly) => assembly !== best);
  return { ...best, doubts: [...gameDoubts(best, rivals, slip), ...best.doubts, ...blindSpots(best, slip)] };
}
