import { blankPlane, type Plane } from './plane.ts';

export type Pooling = 'mean' | 'max';

/** Replaces each block of pixels with one. */
export function pool(source: Plane, across: number, down: number, pooling: Pooling): Plane {
  const result = blankPlane(Math.ceil(source.width / across), Math.ceil(source.height / down));
  const { data, width, height } = source;
  const weight = 1 / (across * down);
  for (let y = 0; y < height; y++) {
    let cell = ((y / down) | 0) * result.width;
    for (let left = 0; left < width; left += across, cell++) {
      const end = y * width + Math.min(width, left + across);
      let value = result.data[cell] ?? 0;
      if (pooling === 'max')
        for (let at = y * width + left; at < end; at++) value = Math.max(value, data[at] ?? 0);
      else for (let at = y * width + left; at < end; at++) value += (data[at] ?? 0) * weight;
      result.data[cell] = value;
    }
  }
  return result;
}

/** Filters `count` values that lie `stride` apart. */
type LineFilter = (
  from: Float32Array,
  to: Float32Array,
  first: number,
  stride: number,
  count: number,
  radius: number,
) => void;

function separable(filter: LineFilter): (source: Plane, across: number, down: number) => Plane {
  return (source, across, down) => {
    const { width, height } = source;
    const wide = blankPlane(width, height);
    for (let y = 0; y < height; y++) filter(source.data, wide.data, y * width, 1, width, across);
    if (down === 0) return wide;
    const result = blankPlane(width, height);
    for (let x = 0; x < width; x++) filter(wide.data, result.data, x, width, height, down);
    return result;
  };
}

/** The mean within the given radii, taking zero beyond the border. */
export const blur = separable((from, to, first, stride, count, radius) => {
  let sum = 0;
  for (let step = -radius; step < count; step++) {
    if (step + radius < count) sum += from[first + (step + radius) * stride] ?? 0;
    if (step > radius) sum -= from[first + (step - radius - 1) * stride] ?? 0;
    if (step >= 0) to[first + step * stride] = sum / (2 * radius + 1);
  }
});

function extreme(sign: 1 | -1): LineFilter {
  return (from, to, first, stride, count, radius) => {
    for (let step = 0; step < count; step++) {
      const last = first + Math.min(count - 1, step + radius) * stride;
      let best = Number.NEGATIVE_INFINITY;
      for (let at = first + Math.max(0, step - radius) * stride; at <= last; at += stride) {
        const value = sign * (from[at] ?? 0);
        if (value > best) best = value;
      }
      to[first + step * stride] = sign * best;
    }
  };
}

/** The largest value within the given radii. */
export const dilate = separable(extreme(1));

/** The smallest value within the given radii. */
export const erode = separable(extreme(-1));

/** The pixel indexes of each connected patch above the threshold. */
export function patchesAbove({ data, width }: Plane, threshold: number): number[][] {
  const seen = new Uint8Array(data.length);
  const patches: number[][] = [];
  const visit = (patch: number[], index: number): void => {
    if (seen[index] || (data[index] ?? 0) <= threshold) return;
    seen[index] = 1;
    patch.push(index);
  };
  for (let seed = 0; seed < data.length; seed++) {
    if ((data[seed] ?? 0) <= threshold || seen[seed]) continue;
    const patch: number[] = [];
    visit(patch, seed);
    for (const index of patch) {
      const x = index % width;
      if (x > 0) visit(patch, index - 1);
      if (x < width - 1) visit(patch, index + 1);
      if (index >= width) visit(patch, index - width);
      if (index + width < data.length) visit(patch, index + width);
    }
    patches.push(patch);
  }
  return patches;
}
