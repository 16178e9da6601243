import type { PrizeValue, Raffle, SetDrawName } from '../games/index.ts';
import { cash, POOL, UNCONFIRMED } from '../games/tiers.ts';
import type { Draw, PublishedSidePrize } from '../model/index.ts';
import type { Entry, Findings, Night } from './findings.ts';
import { publishedValue } from './prize-table.ts';
import type { TicketPart } from './types.ts';

function isSameSet(a: number[], b: number[] | undefined): boolean {
  if (a.length !== b?.length) return false;
  for (const number of a) if (!b.includes(number)) return false;
  return true;
}

function sideValue(draw: Draw, builtIn: PrizeValue, isIt: (row: PublishedSidePrize) => boolean): PrizeValue {
  const row = draw.sidePrizes?.find(isIt);
  return publishedValue(builtIn, row && { winners: 0, ...row });
}

function checkSets(
  findings: Findings,
  { gameCode, rows }: Entry,
  draw: Draw,
  part: SetDrawName | 'unlabelledSets',
  builtIn: PrizeValue,
): void {
  for (const set of draw[part] ?? []) {
    for (const { lineIndex, lines } of rows) {
      for (const line of lines) {
        if (!isSameSet(set, line.numbers)) continue;
        const value = sideValue(draw, builtIn, (row) => isSameSet(set, row.numbers));
        findings.win({ gameCode, part, tierKey: part, value, lineIndex }, set);
      }
    }
  }
}

export function checkSetDraws(findings: Findings, entry: Entry, { era, draw }: Night): void {
  if (!draw) return;
  for (const { name, prize } of era.setDraws) checkSets(findings, entry, draw, name, prize);
  checkSets(findings, entry, draw, 'unlabelledSets', UNCONFIRMED);
}

export function goldBallValue(
  raffle: Raffle,
  { goldBall, goldBallPrize, goldBallJackpot }: Draw,
): PrizeValue {
  if (goldBallPrize) return cash(goldBallPrize);
  if (goldBall === 'white') return { kind: 'cash', cents: raffle.prizeCents };
  return goldBall === 'gold' && goldBallJackpot ? cash(goldBallJackpot) : POOL;
}

export const raffleListPart = (raffle: Raffle): TicketPart =>
  raffle.kind === 'goldBall' ? 'superDraw' : 'guaranteed';

export function checkRaffle(
  findings: Findings,
  { gameCode, draft, rows, errors }: Entry,
  { era, draw }: Night,
): void {
  const { raffle } = era;
  if (!raffle) return;
  const held = draft.raffleNumbers ?? [];
  const award = (part: TicketPart, raffleNumber: string, value: PrizeValue): void =>
    findings.win({ gameCode, part, tierKey: part, value, raffleNumber });

  if (draw?.goldBallNumber && held.includes(draw.goldBallNumber)) {
    award('goldBall', draw.goldBallNumber, goldBallValue(raffle, draw));
  }
  const listed = draw?.guaranteedNumbers ?? [];
  // Among several numbers, nothing but a published amount tells the regular prize from the extra ones.
  const builtIn: PrizeValue =
    raffle.kind === 'guaranteed' && listed.length === 1
      ? { kind: 'cash', cents: raffle.prizeCents }
      : UNCONFIRMED;
  for (const number of listed) {
    if (!draw || !held.includes(number)) continue;
    award(
      raffleListPart(raffle),
      number,
      sideValue(draw, builtIn, (row) => row.raffleNumber === number),
    );
  }

  const noneDrawn = raffle.kind === 'guaranteed' && draw?.guaranteedNumbers?.length === 0;
  const plays = rows.reduce((count, row) => count + row.lines.length, 0);
  const isShort = new Set(held).size < plays && !errors.some(({ field }) => field === 'raffleNumbers');
  if (isShort && !noneDrawn) {
    findings.gap({ gameCode, part: raffle.kind, cause: 'fieldMissing', field: { field: 'raffleNumbers' } });
  }
}
