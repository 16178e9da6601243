export const space = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type Space = keyof typeof space;

export const radius = { sm: 8, md: 12, lg: 20, round: 999 } as const;

export const TOUCH_TARGET = 44;
export const COLUMN_WIDTH = 560;

export const fonts = { regular: 'PlexSans', semibold: 'PlexSansSemiBold' } as const;

/** `maxScale` keeps type that is already large from pushing words off the screen. */
export const typeScale = {
  display: { size: 34, leading: 1.2, font: fonts.semibold, maxScale: 1.2 },
  title: { size: 26, leading: 1.25, font: fonts.semibold, maxScale: 1.35 },
  heading: { size: 18, leading: 1.35, font: fonts.semibold, maxScale: 1.8 },
  body: { size: 16, leading: 1.4, font: fonts.regular, maxScale: 2 },
  strong: { size: 16, leading: 1.4, font: fonts.semibold, maxScale: 2 },
  caption: { size: 13, leading: 1.4, font: fonts.regular, maxScale: 2.2 },
  label: { size: 13, leading: 1.4, font: fonts.semibold, maxScale: 2.2 },
} as const;
export type TextVariant = keyof typeof typeScale;
