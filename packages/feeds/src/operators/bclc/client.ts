import type { MainGameCode } from '@lotto/core';
import type { Operator } from '../operator.ts';

export const GAME_KEYS: Partial<Record<MainGameCode, string>> = {
  L649: 'six49',
  BC49: 'bc49',
  LMAX: 'lmax',
  DGRAND: 'dgrd',
};

const DOWNLOADS = 'resources/documents/downloadable-numbers';

export const BCLC: Operator = {
  name: 'BCLC',
  region: 'BC',
  origin: 'https://www.playnow.com',
  originSetting: 'BCLC_URL',
  games: Object.keys(GAME_KEYS) as MainGameCode[],
  deepHistory: ['BC49'],
  downloads: [
    [`${DOWNLOADS}/649.zip`, 'L649'],
    [`${DOWNLOADS}/LOTTOMAX.zip`, 'LMAX'],
    [`${DOWNLOADS}/DailyGrand.zip`, 'DGRAND'],
    [`${DOWNLOADS}/649GPs.zip`, 'L649'],
  ],
  jackpots: [['services2/lotto/jackpot/lmax', 'LMAX']],
  fetchDraw: (get, game, date) =>
    get(`services2/lotto/draw/${GAME_KEYS[game]}/${date}`, { game, nothingOn: [400] }),
};
