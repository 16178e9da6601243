import type { MainGameCode } from '@lotto/core';
import type { Operator } from '../operator.ts';

export const GAME_IDS: Partial<Record<MainGameCode, string>> = {
  LMAX: 'LottoMax30',
  L649: 'Lotto649',
  DGRAND: 'DailyGrand',
  ATL49: 'Atlantic49',
};

const servlet = (game: MainGameCode): string => `services/WinningNumbersServlet?game=${GAME_IDS[game]}`;

export const ALC: Operator = {
  name: 'ALC',
  region: 'ATL',
  origin: 'https://www.alc.ca',
  originSetting: 'ALC_URL',
  games: Object.keys(GAME_IDS) as MainGameCode[],
  jackpots: [
    [servlet('LMAX'), 'LMAX'],
    [servlet('L649'), 'L649'],
  ],
  fetchDraw: (get, game, date) => get(`${servlet(game)}&date=${date}`, { game, nothingOn: [204, 400, 404] }),
};
