import { eraOf, isMainGameCode, type MainEra, type SetDraw, type SetDrawName } from '../games/index.ts';
import type { Draw } from '../model/index.ts';

/** Each names the field of a Draw that holds it. */
export type DrawPart = 'numbers' | 'bonus' | 'digits' | SetDrawName | 'goldBallNumber' | 'guaranteedNumbers';

function lacksSets(draw: Draw, { name, required, count = 0 }: SetDraw): boolean {
  const sets = draw[name];
  // An empty list says that none were drawn, whereas a short one was cut off.
  return required && (sets === undefined || (sets.length > 0 && sets.length < count));
}

function missingMainParts(era: MainEra, draw: Draw): DrawPart[] {
  const parts: DrawPart[] = [];
  if (!draw.numbers?.length) parts.push('numbers');
  if (draw.bonus === undefined) parts.push('bonus');
  for (const setDraw of era.setDraws) if (lacksSets(draw, setDraw)) parts.push(setDraw.name);
  if (era.raffle?.kind === 'goldBall' && !draw.goldBallNumber) parts.push('goldBallNumber');
  if (era.raffle && !draw.guaranteedNumbers) parts.push('guaranteedNumbers');
  return parts;
}

/** The parts without which some ticket could not be called a loser. Prize tables are not among them. */
export function missingDrawParts(draw: Draw): DrawPart[] {
  const { gameCode, date } = draw;
  if (isMainGameCode(gameCode)) return missingMainParts(eraOf(gameCode, date), draw);
  const era = eraOf(gameCode, date);
  if (era.entry === 'digits') return draw.digits ? [] : ['digits'];
  return era.usesHostDraw || draw.numbers?.length ? [] : ['numbers'];
}

export function isDrawComplete(draw: Draw): boolean {
  return missingDrawParts(draw).length === 0;
}
