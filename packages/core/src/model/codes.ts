export const REGIONS = ['ON', 'BC', 'WEST', 'QC', 'ATL'] as const;
export type Region = (typeof REGIONS)[number];

export const MAIN_GAME_CODES = [
  'LMAX',
  'L649',
  'DGRAND',
  'BC49',
  'ON49',
  'W649',
  'WMAX',
  'ATL49',
  'QC49',
  'QCMAX',
] as const;
export type MainGameCode = (typeof MAIN_GAME_CODES)[number];

export const ADD_ON_CODES = ['ENCORE', 'WEXTRA', 'QCEXTRA', 'TAG', 'BCEXTRA', 'TWIST'] as const;
export type AddOnCode = (typeof ADD_ON_CODES)[number];

export const GAME_CODES = [...MAIN_GAME_CODES, ...ADD_ON_CODES] as const;
export type GameCode = (typeof GAME_CODES)[number];

export const LANGUAGES = ['en', 'fr'] as const;
export type Language = (typeof LANGUAGES)[number];

/** A calendar day in Eastern time, as `YYYY-MM-DD`. */
export type Day = string;
