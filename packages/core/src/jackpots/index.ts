import { areResultsDue, latestDrawDay, previousDrawDay } from '../calendar/index.ts';
import { eraOf, GAMES, type RecordPeak, toCents } from '../games/index.ts';
import type { Day, Draw, MainGameCode } from '../model/index.ts';

/** A draw's top prize, as far as it was published. */
export interface Jackpot {
  cents?: number;
  won?: boolean;
}

/** In the Gold Ball era, 6/49's jackpot is the Gold Ball's, and its six numbers pay a fixed prize. */
export function jackpotOf(gameCode: MainGameCode, draw: Draw): Jackpot {
  const era = eraOf(gameCode, draw.date);
  if (era.raffle?.kind === 'goldBall') {
    const won = draw.goldBall && draw.goldBall === 'gold';
    const dollars = draw.goldBallJackpot ?? (won ? draw.goldBallPrize : undefined);
    return { cents: dollars && toCents(dollars), won };
  }
  const winners = draw.prizes?.find(({ tierKey }) => tierKey === era.tiers[0]?.key)?.winners;
  return {
    cents: draw.jackpotEstimate && toCents(draw.jackpotEstimate),
    won: draw.jackpotWon ?? (winners === undefined ? undefined : winners > 0),
  };
}

/** The known jackpots among these draws, in their order. */
export function jackpotsIn(gameCode: MainGameCode, draws: Draw[]): RecordPeak[] {
  return draws.flatMap((draw) => {
    const { cents } = jackpotOf(gameCode, draw);
    return cents && !draw.disputed ? [{ cents, date: draw.date }] : [];
  });
}

/** The record in the game's rules, unless one of these draws passed it. A fixed-prize game has none. */
export function recordPeakOf(gameCode: MainGameCode, draws: Draw[]): RecordPeak | undefined {
  const { recordPeak } = GAMES[gameCode];
  if (!recordPeak) return undefined;
  return jackpotsIn(gameCode, draws).reduce(
    (peak, next) => (next.cents > peak.cents ? next : peak),
    recordPeak,
  );
}

/** Whether a later draw than `newest` should have its result by now. */
export function areResultsLate(gameCode: MainGameCode, newest: Day | undefined, now: Date): boolean {
  const held = latestDrawDay(gameCode, now);
  const due = held && !areResultsDue(held, now) ? previousDrawDay(gameCode, held) : held;
  return due !== undefined && (newest === undefined || newest < due);
}
