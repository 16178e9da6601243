import { eraOf, GAMES, gamesOf, MAIN_GAME_CODES, type MainGameCode, type Region } from '@lotto/core';
import type { Line } from '../rows/entries.ts';
import type { ScannedRow } from '../rows/scan-row.ts';
import { gamesHintedBy, gamesNamedBy } from '../slip/logos.ts';
import type { Slip } from '../slip/slip.ts';
import { type Found, preferring } from '../slip/vote.ts';

/** One game's share of a slip. */
export interface Part {
  gameCode: MainGameCode;
  /** Its logo was read whole. */
  isNamed: boolean;
  lines: Found<Line>[];
}

/** One way to share the slip's lines among games. */
export type Layout = Part[];

const MOST_BREAKS = 8;

const isNational = (code: MainGameCode): boolean => GAMES[code].regions.length > 1;

function areTwins(a: MainGameCode, b: MainGameCode): boolean {
  return isNational(a) !== isNational(b) && eraOf(a).pick === eraOf(b).pick;
}

function partsFor(lines: Found<Line>[], above: ScannedRow[], region: Region | undefined): Part[] {
  const named = gamesNamedBy(above);
  const hinted = gamesHintedBy(above);
  const onSale = region
    ? gamesOf(region)
    : MAIN_GAME_CODES.filter((code) => isNational(code) || hinted.includes(code));
  const games = named.length > 0 ? named : preferring(onSale, (code) => hinted.includes(code));
  return games.map((gameCode) => ({ gameCode, isNamed: named.length > 0, lines }));
}

function twoGameLayouts({ rows, lines }: Slip, region: Region | undefined): Layout[] {
  const breaks = lines.flatMap(({ row }, at) => {
    const previous = lines[at - 1]?.row ?? row;
    return row - previous > 1 ? [{ at, previous, row }] : [];
  });
  return breaks.slice(0, MOST_BREAKS).flatMap(({ at, previous, row }) => {
    const seconds = partsFor(lines.slice(at), rows.slice(previous + 1, row), region);
    return partsFor(lines.slice(0, at), rows.slice(0, previous), region).flatMap((first) =>
      seconds
        .filter((second) => first.gameCode !== second.gameCode)
        .filter((second) => (first.isNamed && second.isNamed) || areTwins(first.gameCode, second.gameCode))
        .map((second) => [first, second]),
    );
  });
}

/** Every layout that the logos allow: one game, two in turn, or two that share their lines. */
export function layoutsOf(slip: Slip, region: Region | undefined): Layout[] {
  const { rows, lines } = slip;
  const aboveLastLine = rows.slice(0, lines.at(-1)?.row);
  const named = gamesNamedBy(aboveLastLine);
  const hasLogoAbove = named.length > 0 || gamesHintedBy(aboveLastLine).length > 0;
  const singles = partsFor(lines, hasLogoAbove ? aboveLastLine : rows, region);
  const [first, second] = singles;
  // Logos further apart may have had a line between them.
  const sharesLines = rows
    .slice(0, lines[0]?.row)
    .some(({ index }) => gamesNamedBy(rows.slice(Math.max(0, index - 1), index + 1)).length === 2);
  const layouts = [
    ...singles.map((part) => [part]),
    ...twoGameLayouts(slip, region),
    ...(sharesLines && first && second && areTwins(first.gameCode, second.gameCode) ? [[first, second]] : []),
  ];
  return preferring(layouts, (parts) => named.every((code) => parts.some((part) => part.gameCode === code)));
}
