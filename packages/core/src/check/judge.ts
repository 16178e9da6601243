import type { NumberTier } from '../games/index.ts';
import type { Findings, Win } from './findings.ts';

interface Standing {
  /** The tier met for certain. */
  tier: NumberTier | undefined;
  /** The tier that would be met if a bonus that is not known went the line's way. */
  possibleTier: NumberTier | undefined;
  /** Meeting no tier is no proof of a loss. */
  open: boolean;
  /** What is not known is the ticket's own Grand Number, which is reported as a field. */
  ticketLacksBonus?: boolean;
}

/** Records what one line of numbers won, and whatever could have changed that. */
export function judge(
  findings: Findings,
  line: Pick<Win, 'gameCode' | 'part' | 'lineIndex' | 'addOnIndex'>,
  { tier, possibleTier, open, ticketLacksBonus }: Standing,
): void {
  const { gameCode, part } = line;
  const couldRise = possibleTier !== tier;
  if (couldRise && !ticketLacksBonus) findings.gap({ gameCode, part, cause: 'bonusMissing' });
  if (tier && tier.prize.kind !== 'doubtful') {
    const win: Win = { ...line, tierKey: tier.key, value: tier.prize };
    findings.win(couldRise ? { ...win, atLeast: true } : win);
  } else if (tier || open) {
    findings.gap({ gameCode, part, cause: 'ruleUnknown' });
  }
}

export function pays(tier: NumberTier | undefined): tier is NumberTier {
  return tier !== undefined && tier.prize.kind !== 'doubtful';
}

export function countCommon(numbers: number[], drawn: number[]): number {
  let count = 0;
  for (const number of numbers) if (drawn.includes(number)) count++;
  return count;
}
