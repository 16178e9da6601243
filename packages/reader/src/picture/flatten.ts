import { blur, pool } from './filters.ts';
import { blankPlane, clamp, type Plane, valueAt } from './plane.ts';

/** A sheet's ink with every row made level, whatever the perspective, curl or creases. */
export interface FlatInk {
  ink: Plane;
  /** The height on the sheet of a place on the level ink. Columns do not move. */
  toSheetY(x: number, y: number): number;
}

const ROUNDS = 4;

/**
 * Smeared sideways, rows become ridges. Their slope is measured everywhere and followed outward from
 * the middle, and what slope is left is measured again.
 */
export function flatten(ink: Plane, textHeight: number): FlatInk {
  const across = Math.round(textHeight / 2);
  const down = Math.max(1, Math.round(textHeight / 7));
  const coarse = pool(ink, across, down, 'max');
  let drop = blankPlane(coarse.width, coarse.height);
  for (let round = 0; round < ROUNDS; round++) {
    const earlier = drop;
    const level = shifted(coarse, (x, y) => valueAt(earlier, x, y));
    const extra = followSlopes(slopesOf(level, Math.round(textHeight / down)));
    drop = shifted(earlier, (x, y) => valueAt(extra, x, y));
    for (let at = 0; at < drop.data.length; at++)
      drop.data[at] = (drop.data[at] ?? 0) + (extra.data[at] ?? 0);
  }
  const dropAt = (x: number, y: number): number => down * valueAt(drop, x / across, y / down);
  return { ink: shifted(ink, dropAt), toSheetY: (x, y) => y + dropAt(x, y) };
}

function shifted(source: Plane, dropAt: (x: number, y: number) => number): Plane {
  const result = blankPlane(source.width, source.height);
  for (let y = 0.5, index = 0; y < source.height; y++) {
    for (let x = 0.5; x < source.width; x++) result.data[index++] = valueAt(source, x, y + dropAt(x, y));
  }
  return result;
}

/** The least-squares slope of the ridges nearby. Bare paper takes the slope of print further off. */
function slopesOf(ink: Plane, textHeight: number): Plane {
  const { data, width, height } = blur(blur(ink, 2, 1), 1, 0);
  const lean = blankPlane(width, height);
  const weight = blankPlane(width, height);
  for (let y = 1; y < height - 1; y++) {
    for (let at = y * width + 1; at < (y + 1) * width - 1; at++) {
      const rightward = (data[at + 1] ?? 0) - (data[at - 1] ?? 0);
      const downward = (data[at + width] ?? 0) - (data[at - width] ?? 0);
      lean.data[at] = -rightward * downward;
      weight.data[at] = downward * downward;
    }
  }
  const gather = (plane: Plane): Float32Array => {
    const near = blur(blur(plane, 2, 2 * textHeight), 1, textHeight);
    const far = blur(near, 10, 5 * textHeight).data;
    return near.data.map((value, at) => value + 0.15 * (far[at] ?? 0));
  };
  const weights = gather(weight);
  return {
    width,
    height,
    data: gather(lean).map((value, at) => clamp(value / ((weights[at] ?? 0) + 1e-4), -2, 2)),
  };
}

function followSlopes(slopes: Plane): Plane {
  const { width, height } = slopes;
  const drop = blankPlane(width, height);
  const middle = width >> 1;
  for (let y = 0; y < height; y++) {
    for (const direction of [-1, 1]) {
      let fallen = 0;
      for (let x = middle + direction; x >= 0 && x < width; x += direction) {
        fallen += direction * valueAt(slopes, x + 0.5 - direction / 2, y + 0.5 + fallen);
        drop.data[y * width + x] = fallen;
      }
    }
  }
  return drop;
}
