import type { Day, MainGameCode, Region } from '@lotto/core';
import type { Published } from '../parse/findings.ts';

export interface Request {
  /** The game asked for, which some replies do not name. */
  game?: MainGameCode;
  /** The statuses with which the operator says that it has nothing for this date. */
  nothingOn?: number[];
  isDownload?: boolean;
}

/** Fetches and reads a path on the operator's site. */
export type Get = (path: string, request?: Request) => Promise<Published>;

export type Address = [path: string, game: MainGameCode];

export interface Operator {
  name: string;
  region: Region;
  origin: string;
  /** The setting that replaces `origin`. */
  originSetting: OriginSetting;
  games: MainGameCode[];
  /** Games that it serves by date from their first draw. The others go back a year. */
  deepHistory?: MainGameCode[];
  /** Whole-history files. */
  downloads?: Address[];
  /** May give other draws as well as the one asked for, and gives none before results are posted. */
  fetchDraw(get: Get, game: MainGameCode, date: Day, today: Day): Promise<Published>;
  /** Where the coming jackpots are announced. */
  jackpots: Address[];
}

export type OriginSetting = 'BCLC_URL' | 'WCLC_URL' | 'OLG_URL' | 'LOTO_QUEBEC_URL' | 'ALC_URL';
