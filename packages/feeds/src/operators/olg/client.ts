import type { MainGameCode } from '@lotto/core';
import type { Operator } from '../operator.ts';

export const GAME_KEYS: Partial<Record<MainGameCode, string>> = {
  LMAX: 'lottomax',
  L649: 'lotto649',
  DGRAND: 'dailygrand',
  ON49: 'ontario49',
};

const comingDraws = (product: string): string =>
  `bede-middleware/lottery/drawinformation?productId=${product}&startingDrawNumber=0&numberOfDraws=2`;

export const OLG: Operator = {
  name: 'OLG',
  region: 'ON',
  origin: 'https://gateway.www.olg.ca',
  originSetting: 'OLG_URL',
  games: Object.keys(GAME_KEYS) as MainGameCode[],
  jackpots: [
    [comingDraws('LMAX'), 'LMAX'],
    [comingDraws('649'), 'L649'],
  ],
  fetchDraw: (get, game, date) =>
    get(`feeds/past-winning-numbers?game=${GAME_KEYS[game]}&startDate=${date}&endDate=${date}`, { game }),
};
