import { eraOf, type MainEra } from '../games/index.ts';
import type { Ticket } from '../model/index.ts';
import { choose, expandRow, oneTo, type PlayedLine } from '../tickets/index.ts';

/** For the main draw alone, by the rules of the ticket's first draw. Each is "1 in". */
export interface TicketOdds {
  /** Different lines in each draw, with combinations counted in full. */
  distinctLines: number;
  topPrize: { perDraw: number; overAllDraws: number };
  /** Counted exactly, overlaps between lines included. Absent when there are too many lines to count. */
  anyPrize?: { perDraw: number; overAllDraws: number };
}

/** Keeps the count to a fraction of a second on a phone. */
const MOST_STEPS = 400_000;

function fewestPayingMatches({ tiers }: MainEra, hasBonus: boolean): number {
  const paying = tiers.filter((tier) => tier.prize.kind !== 'doubtful' && (hasBonus || !tier.needsBonus));
  return Math.min(...paying.map(({ matches }) => matches));
}

/** Partial draws by state: their size, then how many more matches each line needs. */
type States = Map<string, number>;

function countInto(states: States, state: string, count: number): void {
  states.set(state, (states.get(state) ?? 0) + count);
}

/** Decides one number: left out, or drawn without making a winner. `finished` lines hold no later number. */
function decide(states: States, pick: number, holds: boolean[], finished: boolean[]): States {
  const next: States = new Map();
  for (const [state, count] of states) {
    const size = Number(state[0]);
    let leftOut = `${size}`;
    let drawn = `${size + 1}`;
    let canDraw = size < pick;
    for (const [line, isHeld] of holds.entries()) {
      const need = state[line + 1];
      if (isHeld && need === '1') canDraw = false;
      leftOut += finished[line] ? '-' : need;
      drawn += finished[line] ? '-' : isHeld ? Number(need) - 1 : need;
    }
    countInto(next, leftOut, count);
    if (canDraw) countInto(next, drawn, count);
  }
  return next;
}

/** The draws from `pool` that leave every line short, or NaN once the budget is spent. */
function losingDraws(
  pool: number[],
  pick: number,
  lines: PlayedLine[],
  needs: number[],
  budget: { steps: number },
): number {
  if (needs.includes(0)) return 0;
  // Line by line, so that lines finish early and their states merge.
  const played = [...new Set(lines.flatMap(({ numbers }) => numbers))].filter((number) =>
    pool.includes(number),
  );
  let states: States = new Map([[`0${needs.join('')}`, 1]]);
  for (const [place, number] of played.entries()) {
    budget.steps -= states.size * lines.length;
    if (budget.steps < 0) return Number.NaN;
    const holds = lines.map(({ numbers }) => numbers.includes(number));
    const finished = lines.map(({ numbers }) => numbers.every((each) => played.indexOf(each) <= place));
    states = decide(states, pick, holds, finished);
  }
  const unplayed = pool.length - played.length;
  return [...states].reduce(
    (sum, [state, count]) => sum + count * choose(unplayed, pick - Number(state[0])),
    0,
  );
}

function losingChance(era: MainEra, lines: PlayedLine[]): number {
  const { pick, max, grandMax } = era;
  const [plain, withBonus] = [fewestPayingMatches(era, false), fewestPayingMatches(era, true)];
  // 0 is no number: it stands for every bonus where the bonus cannot turn a loss into a win.
  const bonuses = plain === withBonus ? [0] : oneTo(grandMax ?? max);
  const budget = { steps: MOST_STEPS };
  const chances = bonuses.map((bonus) => {
    const pool = oneTo(max).filter((number) => grandMax || number !== bonus);
    const needs = lines.map((line) =>
      (grandMax ? line.grandNumber === bonus : line.numbers.includes(bonus)) ? withBonus : plain,
    );
    return losingDraws(pool, pick, lines, needs, budget) / choose(pool.length, pick);
  });
  return chances.reduce((sum, chance) => sum + chance, 0) / bonuses.length;
}

export function ticketOdds(ticket: Ticket): TicketOdds {
  const era = eraOf(ticket.gameCode, ticket.firstDrawDate);
  const played = ticket.lines.flatMap((row, index) => expandRow(era, row, ticket.grandNumbers?.[index]));
  const keyOf = (line: PlayedLine): string =>
    `${[...line.numbers].sort((a, b) => a - b)}+${line.grandNumber}`;
  const lines = [...new Map(played.map((line) => [keyOf(line), line])).values()];
  const oneIn = (chance: number): TicketOdds['topPrize'] => ({
    perDraw: 1 / chance,
    overAllDraws: -1 / Math.expm1(ticket.drawCount * Math.log1p(-chance)),
  });
  const losing = losingChance(era, lines);
  return {
    distinctLines: lines.length,
    topPrize: oneIn(lines.length / (choose(era.max, era.pick) * (era.grandMax ?? 1))),
    ...(!Number.isNaN(losing) && { anyPrize: oneIn(1 - losing) }),
  };
}
