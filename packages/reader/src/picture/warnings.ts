import type { PictureWarning } from '../grammar/index.ts';
import { type Band, extentOf, heightOf } from './bands.ts';
import { cornersOf, type Layout } from './layout.ts';
import { distance, quantile } from './plane.ts';

/** Below these the print may still be read; they only choose the tip when it is not. */
const DIM_PAPER = 0.4;
const SMALL_TEXT_PIXELS = 14;
const SOFT_EDGES = 0.2;
const CURL = 0.25;

/** Whether a row is as long and as tall as print that could hold a ticket's numbers. */
export function isSubstantial({ sheet }: Layout, band: Band): boolean {
  const inked = band.marks.reduce((sum, { start, end }) => sum + end - start, 0);
  return heightOf(band) > 0.6 * sheet.textHeight && inked > 2.5 * sheet.textHeight;
}

/** Whether the photo ends so close to this row that part of it, or the next row, may lie outside. */
export function touchesFrame(layout: Layout, band: Band): boolean {
  const { width, height } = layout.grey;
  return cornersOf(layout, band, 0.25).some(({ x, y }) => x < 0 || y < 0 || x > width || y > height);
}

export function qualityWarnings(layout: Layout): PictureWarning[] {
  const { sheet, bands } = layout;
  const median = (measure: (band: Band) => number): number => quantile(bands.map(measure), 0.5);
  const paper = median((band) => sheet.paperAt(extentOf(band).start, band.body.start));
  const textPixels = distance(sheet.toPhoto(0, 0), sheet.toPhoto(0, sheet.textHeight));
  const faults = {
    dark: paper < DIM_PAPER,
    small: textPixels < SMALL_TEXT_PIXELS,
    blurred: edgeWidth(layout) > SOFT_EDGES,
    creased: median((band) => curlOf(layout, band)) > CURL,
  };
  return (['dark', 'small', 'blurred', 'creased'] as const)
    .filter((kind) => faults[kind])
    .map((kind) => ({ kind }));
}

/** How far ink takes to rise from paper to print, in text heights. */
function edgeWidth({ sheet: { ink, textHeight } }: Layout): number {
  let [rise, squares] = [0, 1e-6];
  for (let at = 1; at < ink.data.length; at++) {
    const step = Math.abs((ink.data[at] ?? 0) - (ink.data[at - 1] ?? 0));
    rise += step;
    squares += step * step;
  }
  return rise / squares / textHeight;
}

/** How far a row strays from a straight line, in text heights. */
function curlOf({ flat, sheet }: Layout, band: Band): number {
  const { start, end } = extentOf(band);
  const heightAt = (share: number): number => flat.toSheetY(start + share * (end - start), band.body.start);
  const strays = [0.25, 0.5, 0.75].map((share) =>
    Math.abs(heightAt(share) - (1 - share) * heightAt(0) - share * heightAt(1)),
  );
  return Math.max(...strays) / sheet.textHeight;
}
