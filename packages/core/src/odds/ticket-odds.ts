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

/**
 * Counts the draws from `pool` that leave every line short. It walks the pool once, merging partial
 * draws that have the same size and leave each line needing the same number of matches.
 */
function losingDraws(
  pool: number[],
  pick: number,
  lines: PlayedLine[],
  needs: number[],
  budget: { steps: number },
): number {
  if (needs.includes(0)) return 0;
  let states = new Map([[`0${needs.join('')}`, 1]]);
  for (const number of pool) {
    const holders = lines.map((line) => line.numbers.includes(number));
    const next = new Map(states);
    budget.steps -= states.size * lines.length;
    if (budget.steps < 0) return Number.NaN;
    for (const [state, count] of states) {
      const size = Number(state[0]);
      const left = holders.map((holds, index) => Number(state[index + 1]) - Number(holds));
      if (size === pick || left.includes(0)) continue;
      const key = `${size + 1}${left.join('')}`;
      next.set(key, (next.get(key) ?? 0) + count);
    }
    states = next;
  }
  return [...states].reduce((sum, [state, count]) => (Number(state[0]) === pick ? sum + count : sum), 0);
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
