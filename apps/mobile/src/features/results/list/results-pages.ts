import {
  addDays,
  addOnsOf,
  areResultsDue,
  type Day,
  type Draw,
  drawDaysBetween,
  latestDrawDay,
  type MainGameCode,
  type Region,
} from '@lotto/core';
import { drawId } from '@lotto/core/draw-feed';
import { hasResult, loadGameDraws, loadLatestDraws } from '@/draws';

const DRAWS_IN_A_PAGE = 24;

export interface DrawItem {
  type: 'draw';
  key: string;
  game: MainGameCode;
  draw: Draw;
  addOns: Draw[];
}

export interface GapItem {
  type: 'gap';
  key: string;
  game: MainGameCode;
  from: Day;
  to: Day;
  count: number;
}

export type ResultsItem = DrawItem | GapItem;

export interface ResultsPage {
  items: DrawItem[];
  /** Where the next page starts, if there may be one. */
  next?: Day;
}

/** The newest draws up to a day. A page ends on a whole day, so that the next can start from the day before. */
export async function loadResultsPage(
  games: MainGameCode[],
  region: Region,
  until: Day | undefined,
): Promise<ResultsPage> {
  const ofEachGame = await Promise.all(
    games.map(async (game) =>
      (await loadLatestDraws(game, DRAWS_IN_A_PAGE, until)).map((draw) => ({ game, draw })),
    ),
  );
  const newestFirst = ofEachGame.flat().sort((a, b) => b.draw.date.localeCompare(a.draw.date));
  const lastDay = newestFirst[DRAWS_IN_A_PAGE - 1]?.draw.date;
  const page = newestFirst.filter(({ draw }) => !lastDay || draw.date >= lastDay);
  if (page.length === 0) return { items: [] };

  const span = { from: page.at(-1)?.draw.date, to: page[0]?.draw.date };
  const addOns = (await Promise.all(addOnsOf(region).map((code) => loadGameDraws(code, span))))
    .flat()
    .filter(hasResult);
  const items = page.map(({ game, draw }): DrawItem => {
    const sold: string[] = addOnsOf(region, game);
    const ofDraw = addOns.filter((addOn) => addOn.date === draw.date && sold.includes(addOn.gameCode));
    return { type: 'draw', key: drawId(draw), game, draw, addOns: ofDraw };
  });
  return { items, next: lastDay && addDays(lastDay, -1) };
}

/** Draws that were just held, whose results are neither in nor late. */
export function awaitedDraws(games: MainGameCode[], listed: DrawItem[], now: Date): DrawItem[] {
  return games.flatMap((game): DrawItem[] => {
    const date = latestDrawDay(game, now);
    if (!date || areResultsDue(date, now)) return [];
    const draw = { gameCode: game, date };
    const key = drawId(draw);
    return listed.some((item) => item.key === key) ? [] : [{ type: 'draw', key, game, draw, addOns: [] }];
  });
}

/** One game's draws, with a row wherever scheduled draws are missing between them or after `until`. */
export function withGaps(items: DrawItem[], until: Day | undefined): ResultsItem[] {
  return items.flatMap((item, position): ResultsItem[] => {
    const later = items[position - 1];
    const upTo = later ? addDays(later.draw.date, -1) : until;
    const missing = upTo ? drawDaysBetween(item.game, addDays(item.draw.date, 1), upTo) : [];
    const [from, to] = [missing[0], missing.at(-1)];
    if (!from || !to) return [item];
    return [
      { type: 'gap', key: `after ${item.key}`, game: item.game, from, to, count: missing.length },
      item,
    ];
  });
}
