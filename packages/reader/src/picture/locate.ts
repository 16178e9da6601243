import type { OcrEngine } from '../ocr/engine.ts';
import { patchesAbove } from './filters.ts';
import { clamp, type Plane, type Point, quantile, resample, valueAt } from './plane.ts';

/** Where the print is, in pixels of the photo. */
export interface PrintRegion {
  /** Points spread over all that looks like text. */
  points: Point[];
  /** The direction of the rows, in radians clockwise. They may run either way. */
  angle: number;
  /** The direction to try next: in a block of numbers the detector may follow the columns. */
  crossAngle: number;
  /** Light text on a dark ground, as in a dark-mode screenshot. */
  inverted: boolean;
}

export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

interface TextPatch {
  points: Point[];
  angle: number;
  /** Length over thickness. */
  elongation: number;
}

const TEXT_LIKELIHOOD = 0.25;
const SMALLEST_PATCH = 8;

export function boundsOf(points: Point[]): Box {
  const box = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const { x, y } of points) {
    box.left = Math.min(box.left, x);
    box.top = Math.min(box.top, y);
    box.right = Math.max(box.right, x);
    box.bottom = Math.max(box.bottom, y);
  }
  return box;
}

/** The detector only has to find the print roughly, so it runs on a thumbnail of `side` pixels. */
export async function locatePrint(
  engine: OcrEngine,
  grey: Plane,
  side: number,
): Promise<PrintRegion | undefined> {
  const whole = { left: 0, top: 0, right: grey.width, bottom: grey.height };
  let patches = await findPatches(engine, grey, whole, side);
  if (patches.length === 0) return undefined;

  const found = boundsOf(patches.flatMap((patch) => patch.points));
  const size = Math.max(found.right - found.left, found.bottom - found.top);
  const photoSize = Math.max(grey.width, grey.height);
  if (size < 0.38 * photoSize) {
    // Distant print is too small for the thumbnail to show all of it.
    const margin = Math.max(0.3 * size, 0.1 * photoSize);
    const closer = {
      left: Math.max(0, found.left - margin),
      top: Math.max(0, found.top - margin),
      right: Math.min(grey.width, found.right + margin),
      bottom: Math.min(grey.height, found.bottom + margin),
    };
    patches = await findPatches(engine, grey, closer, side);
    if (patches.length === 0) return undefined;
  }
  const points = patches.flatMap((patch) => patch.points);
  return { points, ...commonAngles(patches), inverted: isInverted(grey, points) };
}

async function findPatches(engine: OcrEngine, grey: Plane, box: Box, side: number): Promise<TextPatch[]> {
  const [boxWidth, boxHeight] = [box.right - box.left, box.bottom - box.top];
  // Sized by area, so that a tall screenshot is not left too narrow to see.
  const scale = side / Math.sqrt(boxWidth * boxHeight);
  const fit = (length: number): number => 32 * clamp(Math.round((length * scale) / 32), 1, 40);
  const [width, height] = [fit(boxWidth), fit(boxHeight)];
  const toPhoto = (x: number, y: number): Point => ({
    x: box.left + (x * boxWidth) / width,
    y: box.top + (y * boxHeight) / height,
  });
  const thumbnail = resample(grey, width, height, (x) => [toPhoto(x, 0), toPhoto(x, height)]);
  const white = Math.max(0.05, quantile(thumbnail.data, 0.99));
  const likelihood = await engine.detect({
    width,
    height,
    data: thumbnail.data.map((value) => value / white),
  });
  return patchesAbove(likelihood, TEXT_LIKELIHOOD)
    .filter((patch) => patch.length >= SMALLEST_PATCH)
    .map((patch) => describe(patch.map((at) => toPhoto((at % width) + 0.5, Math.floor(at / width) + 0.5))));
}

function describe(points: Point[]): TextPatch {
  const mean = (term: (point: Point) => number): number =>
    points.reduce((sum, point) => sum + term(point), 0) / points.length;
  const [centreX, centreY] = [mean(({ x }) => x), mean(({ y }) => y)];
  const xx = mean(({ x }) => (x - centreX) ** 2);
  const yy = mean(({ y }) => (y - centreY) ** 2);
  const xy = mean(({ x, y }) => (x - centreX) * (y - centreY));
  const spread = Math.hypot(xx - yy, 2 * xy);
  return {
    points,
    angle: Math.atan2(2 * xy, xx - yy) / 2,
    elongation: Math.sqrt((xx + yy + spread + 1) / (xx + yy - spread + 1)),
  };
}

const isAlong = (angle: number, patch: TextPatch): boolean => Math.cos(2 * (patch.angle - angle)) > 0.8;

function commonAngles(patches: TextPatch[]): Pick<PrintRegion, 'angle' | 'crossAngle'> {
  const { angle } = commonAngle(patches);
  const cross = commonAngle(patches.filter((patch) => Math.cos(2 * (patch.angle - angle)) < 0.2));
  return { angle, crossAngle: cross.support > 2 ? cross.angle : angle + Math.PI / 2 };
}

/** The direction that most long patches share. */
function commonAngle(patches: TextPatch[]): { angle: number; support: number } {
  const total = (angle: number, term: (patch: TextPatch) => number): number =>
    patches
      .filter((patch) => isAlong(angle, patch))
      .reduce((sum, patch) => sum + clamp(patch.elongation - 1.5, 0.01, 10) * term(patch), 0);
  const supports = patches.map(({ angle }) => total(angle, () => 1));
  const support = Math.max(0, ...supports);
  const likeliest = patches[supports.indexOf(support)]?.angle ?? 0;
  const sine = total(likeliest, ({ angle }) => Math.sin(2 * angle));
  const cosine = total(likeliest, ({ angle }) => Math.cos(2 * angle));
  return { angle: Math.atan2(sine, cosine) / 2, support };
}

/** Around text most pixels are ground, so the mean leans from the median towards the ink. */
function isInverted(grey: Plane, points: Point[]): boolean {
  const reach = Math.max(grey.width, grey.height) / 60;
  const stride = Math.ceil(points.length / 150);
  let lean = 0;
  for (const { x, y } of points.filter((_, index) => index % stride === 0)) {
    const around = Array.from({ length: 49 }, (_, at) =>
      valueAt(grey, x + (((at % 7) - 3) * reach) / 3, y + ((Math.floor(at / 7) - 3) * reach) / 3),
    );
    lean += around.reduce((sum, value) => sum + value) / around.length - quantile(around, 0.5);
  }
  return lean > 0;
}
