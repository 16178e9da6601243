import {
  ADD_ON_CODES,
  type AddOnCode,
  type Day,
  type GameCode,
  MAIN_GAME_CODES,
  type MainGameCode,
  type Region,
} from '../model/index.ts';
import { ENCORE, QCEXTRA, TAG, WEXTRA } from './digit-add-ons.ts';
import { DGRAND, L649, LMAX } from './national.ts';
import { BCEXTRA, TWIST } from './number-add-ons.ts';
import { ATL49, BC49, ON49, QC49, W649 } from './regional-49.ts';
import { QCMAX, WMAX } from './regional-max.ts';
import type { AddOnEra, AddOnGame, MainEra, MainGame } from './types.ts';

export const GAMES: Record<MainGameCode, MainGame> & Record<AddOnCode, AddOnGame> = {
  LMAX,
  L649,
  DGRAND,
  BC49,
  ON49,
  W649,
  WMAX,
  ATL49,
  QC49,
  QCMAX,
  ENCORE,
  WEXTRA,
  QCEXTRA,
  TAG,
  BCEXTRA,
  TWIST,
};

export function isMainGameCode(code: unknown): code is MainGameCode {
  return MAIN_GAME_CODES.includes(code as MainGameCode);
}

export function isAddOnCode(code: unknown): code is AddOnCode {
  return ADD_ON_CODES.includes(code as AddOnCode);
}

/** The rules in force on a day: the newest when no day is given, the first for a day before the game began. */
export function eraOf(code: MainGameCode, day?: Day): MainEra;
export function eraOf(code: AddOnCode, day?: Day): AddOnEra;
export function eraOf(code: GameCode, day?: Day): MainEra | AddOnEra;
export function eraOf(code: GameCode, day?: Day): MainEra | AddOnEra {
  const { eras } = GAMES[code];
  let inForce = eras[0];
  for (const era of eras) {
    if (day === undefined || era.from <= day) inForce = era;
  }
  return inForce;
}

export function firstDrawDay(code: GameCode): Day {
  return GAMES[code].eras[0].from;
}

/** The main games sold in a region, national ones first. */
export function gamesOf(region: Region): MainGameCode[] {
  return MAIN_GAME_CODES.filter((code) => GAMES[code].regions.includes(region));
}

/** The add-ons sold in a region, or only those sold there with one game. */
export function addOnsOf(region: Region, host?: MainGameCode): AddOnCode[] {
  return ADD_ON_CODES.filter(
    (code) =>
      GAMES[code].regions.includes(region) && (host === undefined || GAMES[code].hosts.includes(host)),
  );
}
