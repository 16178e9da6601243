import { dilate, erode, patchesAbove, pool } from './filters.ts';
import { boundsOf } from './locate.ts';
import {
  blankPlane,
  clamp,
  type Plane,
  type Point,
  quantile,
  resample,
  spansAbove,
  valueAt,
} from './plane.ts';

/** The printed part of a photo, turned so that its rows run across, with the lighting taken out. */
export interface Sheet {
  /** From 0 for paper to 1 for the darkest print. */
  ink: Plane;
  /** The usual height of a character, in pixels of the sheet. */
  textHeight: number;
  /** How much darker than its paper the print is, from 0 to 1. */
  contrast: number;
  toPhoto(x: number, y: number): Point;
  /** How bright bare paper is at this place. */
  paperAt(x: number, y: number): number;
}

const SHEET_PIXELS = 420_000;
const PAPER_CELL = 4;
/** Marks fainter than this share of the print are grain, watermark or show-through. */
const FAINTEST_INK = 0.2;

export function cutSheet(grey: Plane, points: Point[], angle: number): Sheet {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const turned = points.map(({ x, y }) => ({ x: x * cos + y * sin, y: y * cos - x * sin }));
  const box = boundsOf(turned);
  const margin = 8 + 0.07 * Math.sqrt((box.right - box.left) * (box.bottom - box.top));
  const [left, top] = [box.left - margin, box.top - margin];
  const [fullWidth, fullHeight] = [box.right + margin - left, box.bottom + margin - top];
  const scale = Math.min(2, Math.sqrt(SHEET_PIXELS / (fullWidth * fullHeight)));
  const [width, height] = [Math.ceil(fullWidth * scale), Math.ceil(fullHeight * scale)];
  const toPhoto = (x: number, y: number): Point => {
    const [along, down] = [left + x / scale, top + y / scale];
    return { x: along * cos - down * sin, y: along * sin + down * cos };
  };

  const picture = resample(grey, width, height, (x) => [toPhoto(x, 0), toPhoto(x, height)]);
  const paper = barePaper(picture);
  const paperAt = (x: number, y: number): number => valueAt(paper, x / PAPER_CELL, y / PAPER_CELL) + 0.01;
  const text = turned.map(({ x, y }) => ({ x: (x - left) * scale, y: (y - top) * scale }));
  const ink = blankPlane(width, height);
  const reach = outlineOf(text, margin * scale);
  for (let y = 0; y < height; y++) {
    const [start, end] = reach(y);
    for (let x = Math.max(0, start); x < Math.min(width, end); x++) {
      ink.data[y * width + x] = 1 - (picture.data[y * width + x] ?? 0) / paperAt(x + 0.5, y + 0.5);
    }
  }

  const underText = text.map(({ x, y }) => valueAt(ink, x, y));
  const grain = Math.max(0, quantile(underText, 0.2));
  const contrast = Math.max(0.05, quantile(underText, 0.95) - grain);
  for (let index = 0; index < ink.data.length; index++) {
    const strength = ((ink.data[index] ?? 0) - grain) / contrast;
    ink.data[index] = clamp((strength - FAINTEST_INK) / (1 - FAINTEST_INK), 0, 1);
  }
  const textHeight = measureTextHeight(ink);
  wipeNonText(ink, textHeight);
  return { ink, textHeight, contrast, toPhoto, paperAt };
}

/** A closing fills the strokes and keeps the edges of shadows and of the paper where they are. */
function barePaper(picture: Plane): Plane {
  const cells = pool(picture, PAPER_CELL, PAPER_CELL, 'max');
  return erode(dilate(cells, 3, 3), 4, 4);
}

/** For each height, the columns within `margin` of the text's convex outline. */
function outlineOf(text: Point[], margin: number): (y: number) => [number, number] {
  const sides = Array.from({ length: 24 }, (_, index) => {
    const [dx, dy] = [Math.cos(((index + 0.5) * Math.PI) / 12), Math.sin(((index + 0.5) * Math.PI) / 12)];
    return {
      dx,
      dy,
      limit: margin + text.reduce((most, { x, y }) => Math.max(most, x * dx + y * dy), -Infinity),
    };
  });
  return (y) => {
    let [start, end] = [-Infinity, Infinity];
    for (const { dx, dy, limit } of sides) {
      const x = Math.round((limit - y * dy) / dx);
      if (dx > 0) end = Math.min(end, x);
      else start = Math.max(start, x);
    }
    return [start, end];
  };
}

/** Measured in narrow columns, so that it holds for broken, joined and slanting characters alike. */
function measureTextHeight(ink: Plane): number {
  const { data, width, height } = pool(ink, 10, 1, 'max');
  const lengths: number[] = [];
  for (let x = 0; x < width; x++) {
    const column = Float32Array.from({ length: height }, (_, y) => data[y * width + x] ?? 0);
    for (const { start, end } of spansAbove(column, 0.3)) if (end - start > 4) lengths.push(end - start);
  }
  return clamp(quantile(lengths, 0.55), 7, 60);
}

/** Wipes specks, and lines that run down the paper: its edges, stripes and folds. */
function wipeNonText(ink: Plane, textHeight: number): void {
  for (const patch of patchesAbove(ink, 0.05)) {
    let [top, bottom, darkest] = [Infinity, 0, 0];
    for (const index of patch) {
      top = Math.min(top, index);
      bottom = Math.max(bottom, index);
      darkest = Math.max(darkest, ink.data[index] ?? 0);
    }
    const height = (bottom - top) / ink.width;
    const isLine = height > 4 * textHeight && patch.length / height < 1.2 * textHeight;
    if (isLine || darkest < 0.2 || patch.length < 3) for (const index of patch) ink.data[index] = 0;
  }
}
