import { type Day, daysBetween, type MainGameCode } from '@lotto/core';
import { asProblem, combine, type Published } from '../../parse/findings.ts';
import type { Get, Operator } from '../operator.ts';

const LOTTO_649 = 'lotto-6-49-resultats?widget=resultats&action=detailles&noproduit=212';
const LOTTO_MAX = 'lotto-max-resultats?widget=resultats&action=detailles&noproduit=223';

/** A Québec game is shown on its national twin's page. */
const PAGES: Partial<Record<MainGameCode, string>> = {
  L649: LOTTO_649,
  QC49: LOTTO_649,
  LMAX: LOTTO_MAX,
  QCMAX: LOTTO_MAX,
  DGRAND: 'grande-vie-resultats?widget=resultats&action=detailles&noproduit=239',
};

const QUEBEC_MAX_SUMMARY = 'loteries-endpoints/en/resultats/sommaires/noproduits?noProduits=228';

async function fetchDraw(get: Get, game: MainGameCode, date: Day, today: Day): Promise<Published> {
  const request = get(`en/lotteries/${PAGES[game]}&date=${date}`, { game });
  if (game !== 'QCMAX' || daysBetween(date, today) > 4) return request;
  // That Québec Max is on the Lotto Max page is a guess; the summary of its latest draw is known to exist.
  const page = await request.catch(asProblem);
  if (page.draws.some((draw) => draw.gameCode === game && draw.date === date)) return page;
  return combine([page, await get(QUEBEC_MAX_SUMMARY, { game })]);
}

export const LOTO_QUEBEC: Operator = {
  name: 'Loto-Québec',
  region: 'QC',
  origin: 'https://loteries.lotoquebec.com',
  originSetting: 'LOTO_QUEBEC_URL',
  games: Object.keys(PAGES) as MainGameCode[],
  jackpots: [],
  fetchDraw,
};
