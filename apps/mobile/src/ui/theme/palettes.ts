import type { MainGameCode } from '@lotto/core';

export interface Palette {
  ground: string;
  surface: string;
  /** A well inside a surface: tracks, placeholders, quiet buttons. */
  sunken: string;
  /** Hairlines that only decorate. */
  line: string;
  /** The edge of a control. */
  outline: string;
  text: string;
  muted: string;
  primary: string;
  /** Text on any solid fill: primary, a status colour or a game's accent. */
  onFill: string;
  info: string;
  infoSoft: string;
  win: string;
  winSoft: string;
  /** The win's glow and trim. Never text. */
  gold: string;
  warning: string;
  warningSoft: string;
  danger: string;
  dangerSoft: string;
  scrim: string;
  games: Record<MainGameCode, string>;
}

const light: Palette = {
  ground: '#F1F4F7',
  surface: '#FFFFFF',
  sunken: '#E6EBF1',
  line: '#D9E0E8',
  outline: '#77869A',
  text: '#0E1C2E',
  muted: '#4D5C6E',
  primary: '#12355B',
  onFill: '#FFFFFF',
  info: '#14487F',
  infoSoft: '#E2EDFA',
  win: '#6B4A00',
  winSoft: '#FFF1C7',
  gold: '#E9A800',
  warning: '#8F3A00',
  warningSoft: '#FFEBDC',
  danger: '#A81C24',
  dangerSoft: '#FDE7E8',
  scrim: 'rgba(6, 12, 20, 0.6)',
  games: {
    LMAX: '#136F3C',
    L649: '#1657B5',
    DGRAND: '#9E4700',
    BC49: '#006C77',
    ON49: '#B0223B',
    W649: '#6B3FB3',
    WMAX: '#566A00',
    ATL49: '#04668F',
    QC49: '#4448B8',
    QCMAX: '#9A2A80',
  },
};

const dark: Palette = {
  ground: '#0A111A',
  surface: '#141F2C',
  sunken: '#212F40',
  line: '#2A394B',
  outline: '#73849A',
  text: '#EEF3F8',
  muted: '#A3B2C3',
  primary: '#BBD8FA',
  onFill: '#0A111A',
  info: '#A9CEFA',
  infoSoft: '#13294A',
  win: '#FFD666',
  winSoft: '#382B05',
  gold: '#FFC933',
  warning: '#FFB885',
  warningSoft: '#3D210D',
  danger: '#FFA3A8',
  dangerSoft: '#431619',
  scrim: 'rgba(0, 0, 0, 0.7)',
  games: {
    LMAX: '#68D596',
    L649: '#8AB9FF',
    DGRAND: '#FFAE6B',
    BC49: '#5CD1DC',
    ON49: '#FF9FAE',
    W649: '#C7ABFF',
    WMAX: '#BCD45A',
    ATL49: '#74CBF5',
    QC49: '#B1B4FF',
    QCMAX: '#F5A0DF',
  },
};

const lightContrast: Palette = {
  ...light,
  ground: '#FFFFFF',
  sunken: '#EFF2F6',
  line: '#0E1C2E',
  outline: '#000000',
  text: '#000000',
  muted: '#222C38',
  primary: '#001F42',
  win: '#523800',
  warning: '#702C00',
  danger: '#861017',
  games: {
    LMAX: '#07522A',
    L649: '#0A418F',
    DGRAND: '#763400',
    BC49: '#004F58',
    ON49: '#8A1028',
    W649: '#512994',
    WMAX: '#3E4D00',
    ATL49: '#004B6B',
    QC49: '#30349A',
    QCMAX: '#781762',
  },
};

const darkContrast: Palette = {
  ...dark,
  ground: '#000000',
  surface: '#000000',
  sunken: '#16202C',
  line: '#D5DEE8',
  outline: '#FFFFFF',
  text: '#FFFFFF',
  muted: '#DCE4ED',
  primary: '#DCECFF',
  onFill: '#000000',
};

export const palettes = {
  light: { normal: light, high: lightContrast },
  dark: { normal: dark, high: darkContrast },
};
