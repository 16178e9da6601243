import { bestTier } from '../games/index.ts';
import type { PlayedLine } from '../tickets/index.ts';
import type { Entry, Findings, Night, Row } from './findings.ts';
import { countCommon, judge, pays } from './judge.ts';
import { drawTiers } from './prize-table.ts';
import type { LineCheck } from './types.ts';

/** Undefined when the draw's bonus, or the line's Grand Number, is not known. */
function holdsBonus({ era, draw }: Night, { numbers, grandNumber }: PlayedLine): boolean | undefined {
  const bonus = draw?.bonus;
  if (bonus === undefined) return undefined;
  if (!era.grandMax) return numbers.includes(bonus);
  return grandNumber === undefined ? undefined : grandNumber === bonus;
}

function checkRow(
  findings: Findings,
  { gameCode }: Entry,
  night: Night,
  drawn: number[],
  row: Row,
): LineCheck {
  const { era, draw } = night;
  const { tiers, open } = drawTiers(era, draw?.prizes);
  const { lineIndex } = row;
  let best = { matches: -1, hasBonus: false };
  let bonusMatched = false;

  for (const line of row.lines) {
    const matches = countCommon(line.numbers, drawn);
    const bonus = holdsBonus(night, line);
    const hasBonus = bonus === true;
    const tier = bestTier(tiers, matches, hasBonus);
    const possibleTier = bonus === undefined ? bestTier(tiers, matches, true) : tier;
    const ticketLacksBonus = draw?.bonus !== undefined;
    if (tier || possibleTier || open) {
      judge(findings, { gameCode, part: 'main', lineIndex }, { tier, possibleTier, open, ticketLacksBonus });
    }
    if (matches > best.matches || (matches === best.matches && hasBonus)) best = { matches, hasBonus };
    bonusMatched ||= hasBonus && (Boolean(era.grandMax) || row.numbers.includes(draw?.bonus ?? 0));
  }

  const check: LineCheck = {
    lineIndex,
    matched: row.numbers.filter((number) => drawn.includes(number)),
    bonusMatched,
  };
  const won = bestTier(tiers, best.matches, best.hasBonus);
  const next = bestTier(tiers, best.matches + 1, best.hasBonus);
  if (pays(won)) check.tierKey = won.key;
  if (pays(next)) check.nearMissTierKey = next.key;
  return check;
}

export function checkMainDraw(findings: Findings, entry: Entry, night: Night): LineCheck[] {
  const drawn = night.draw?.numbers;
  return drawn?.length ? entry.rows.map((row) => checkRow(findings, entry, night, drawn, row)) : [];
}
