import type { PhotoArea } from '@lotto/core';
import { type Band, extentOf, findBands, heightOf } from './bands.ts';
import { type FlatInk, flatten } from './flatten.ts';
import { boundsOf, type PrintRegion } from './locate.ts';
import { isBarcode, isRule } from './non-text.ts';
import { clamp, type Plane, type Point } from './plane.ts';
import { cutSheet, type Sheet } from './sheet.ts';

/** The rows of a photo, and the way back from each to its pixels. */
export interface Layout {
  grey: Plane;
  sheet: Sheet;
  flat: FlatInk;
  /** In reading order. */
  bands: Band[];
  angle: number;
  /** The sheet was cut upside down, so its rows are read from the far corner. */
  flipped: boolean;
}

export function layOut(grey: Plane, { points, angle, crossAngle }: PrintRegion): Layout {
  const along = layOutAlong(grey, points, angle);
  if (clearRows(along) >= Math.max(7, 0.7 * along.bands.length)) return along;
  const across = layOutAlong(grey, points, crossAngle);
  return clearRows(across) > clearRows(along) ? across : along;
}

/** Cut the wrong way, the headings run across the columns and leave no bare paper between them. */
function clearRows({ bands }: Layout): number {
  return bands.filter((band) => band.standsClear && band.marks.length > 1).length;
}

function layOutAlong(grey: Plane, points: Point[], angle: number): Layout {
  const sheet = cutSheet(grey, points, angle);
  const flat = flatten(sheet.ink, sheet.textHeight);
  // The sheet reaches well past the text, so what its own border cuts is something else.
  const isWhole = (band: Band): boolean => {
    const { start, end } = extentOf(band);
    return [start, end].every(
      (x) => flat.toSheetY(x, band.body.start) > 2 && flat.toSheetY(x, band.body.end) < sheet.ink.height - 2,
    );
  };
  const bands = findBands(flat.ink, sheet.textHeight).filter(
    (band) => isWhole(band) && !isBarcode(flat.ink, band) && !isRule(flat.ink, band, sheet.textHeight),
  );
  return { grey, sheet, flat, bands, angle, flipped: false };
}

export function turnedOver(layout: Layout): Layout {
  return { ...layout, bands: layout.bands.toReversed(), flipped: !layout.flipped };
}

export function toPhoto({ sheet, flat }: Layout, x: number, y: number): Point {
  return sheet.toPhoto(x, flat.toSheetY(x, y));
}

/** The band's corners on the photo, `margin` text heights further out. */
export function cornersOf(layout: Layout, band: Band, margin: number): Point[] {
  const { start, end } = extentOf(band);
  const extra = margin * heightOf(band);
  return [start - extra, end + extra].flatMap((x) => [
    toPhoto(layout, x, band.body.start - extra),
    toPhoto(layout, x, band.body.end + extra),
  ]);
}

export function areaOf(layout: Layout, band: Band): PhotoArea {
  const box = boundsOf(cornersOf(layout, band, 0.3));
  const share = (value: number, whole: number): number => Math.round(clamp(value / whole, 0, 1) * 1e4) / 1e4;
  const { width, height } = layout.grey;
  const [left, top] = [share(box.left, width), share(box.top, height)];
  return { left, top, width: share(box.right, width) - left, height: share(box.bottom, height) - top };
}

/** Clockwise degrees that turn the photo upright. */
export function rotationOf({ angle, flipped }: Layout): number {
  return (Math.round((-angle * 180) / Math.PI) + (flipped ? 540 : 360)) % 360;
}
