import { type Day, daysBetween, type MainGameCode } from '@lotto/core';
import { asProblem, combine, type Published } from '../../parse/findings.ts';
import type { Get, Operator } from '../operator.ts';

export const GAME_SLUGS: Partial<Record<MainGameCode, string>> = {
  LMAX: 'lotto-max',
  L649: 'lotto-649',
  DGRAND: 'daily-grand',
  WMAX: 'western-max',
  W649: 'western-649',
};

const monthNumber = (day: Day): number => Number(day.slice(0, 4)) * 12 + Number(day.slice(5, 7));

/** The latest eight draws span over three weeks. Unlike this month's page, they are never empty on the 1st. */
function listingPath(game: MainGameCode, date: Day, today: Day): string {
  const isRecent = daysBetween(date, today) <= 21;
  const page = `${GAME_SLUGS[game]}-extra.htm`;
  return isRecent ? `winning-numbers/${page}` : `${page}?back=${monthNumber(today) - monthNumber(date)}`;
}

/** Prize details are addressed by draw number, which only the listing gives. */
async function fetchDraw(get: Get, game: MainGameCode, date: Day, today: Day): Promise<Published> {
  const listing = await get(listingPath(game, date, today), { game });
  const drawNumber = listing.draws.find((draw) => draw.gameCode === game && draw.date === date)?.drawNumber;
  if (!drawNumber) return listing;
  const path = `${GAME_SLUGS[game]}-prize-details.htm?drawNumber=${drawNumber}`;
  // Numbers in hand are not thrown away because their prize table is out of reach.
  return combine([listing, await get(path, { game, nothingOn: [404] }).catch(asProblem)]);
}

export const WCLC: Operator = {
  name: 'WCLC',
  region: 'WEST',
  origin: 'https://www.wclc.com',
  originSetting: 'WCLC_URL',
  games: Object.keys(GAME_SLUGS) as MainGameCode[],
  jackpots: [['winning-numbers/lotto-649-extra.htm', 'L649']],
  fetchDraw,
};
