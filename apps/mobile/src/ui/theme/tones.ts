import type { Palette } from './palettes';

export type Tone = 'neutral' | 'info' | 'win' | 'warning' | 'danger';

export function toneColors(colors: Palette, tone: Tone): { ink: string; fill: string } {
  return tone === 'neutral'
    ? { ink: colors.muted, fill: colors.sunken }
    : { ink: colors[tone], fill: colors[`${tone}Soft`] };
}
