/** One channel of a picture, row after row. */
export interface Plane {
  data: Float32Array;
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

export function blankPlane(width: number, height: number): Plane {
  return { data: new Float32Array(width * height), width, height };
}

export function negative(plane: Plane): Plane {
  return { ...plane, data: plane.data.map((value) => 1 - value) };
}

export function clamp(value: number, low: number, high: number): number {
  return value < low ? low : Math.min(value, high);
}

/** Interpolates between pixels, whose centres lie at half steps. Beyond the border, the border repeats. */
export function valueAt({ data, width, height }: Plane, x: number, y: number): number {
  const column = clamp(x - 0.5, 0, width - 1);
  const row = clamp(y - 0.5, 0, height - 1);
  const left = column | 0;
  const top = row | 0;
  const above = top * width + left;
  const below = top + 1 < height ? above + width : above;
  const next = left + 1 < width ? 1 : 0;
  const across = column - left;
  const upper = (data[above] ?? 0) * (1 - across) + (data[above + next] ?? 0) * across;
  const lower = (data[below] ?? 0) * (1 - across) + (data[below + next] ?? 0) * across;
  return upper + (lower - upper) * (row - top);
}

/** Draws a plane whose column at `x` is the straight cut through `source` that `cutAt` gives. */
export function resample(
  source: Plane,
  width: number,
  height: number,
  cutAt: (x: number) => [top: Point, bottom: Point],
): Plane {
  const result = blankPlane(width, height);
  const [start, end] = cutAt(width / 2);
  // Shrinking must average what it skips, or thin strokes vanish.
  const tapsAcross = tapsFor(distance(start, cutAt(width / 2 + 1)[0]));
  const tapsDown = tapsFor(distance(start, end) / height);
  const weight = 1 / (tapsAcross * tapsDown);
  const { data } = result;
  for (let tap = 0; tap < width * tapsAcross; tap++) {
    const [top, bottom] = cutAt((tap + 0.5) / tapsAcross);
    const stepX = (bottom.x - top.x) / (height * tapsDown);
    const stepY = (bottom.y - top.y) / (height * tapsDown);
    let x = top.x + stepX / 2;
    let y = top.y + stepY / 2;
    for (let index = (tap / tapsAcross) | 0; index < data.length; index += width) {
      let sum = 0;
      for (let down = 0; down < tapsDown; down++, x += stepX, y += stepY) sum += valueAt(source, x, y);
      data[index] = (data[index] ?? 0) + sum * weight;
    }
  }
  return result;
}

function tapsFor(step: number): number {
  return clamp(Math.ceil(step / 1.6), 1, 4);
}

export function distance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

/** The value that `share` of the values lie below, judged from a few thousand of them. */
export function quantile(values: ArrayLike<number>, share: number): number {
  const stride = Math.floor(values.length / 4000) | 1;
  const picked = new Float32Array(Math.ceil(values.length / stride));
  for (let index = 0; index < picked.length; index++) picked[index] = values[index * stride] ?? 0;
  return picked.sort()[Math.min(picked.length - 1, Math.floor(share * picked.length))] ?? 0;
}

/** A half-open range of pixels. */
export interface Span {
  start: number;
  end: number;
}

export function spansAbove(values: ArrayLike<number>, threshold: number): Span[] {
  const spans: Span[] = [];
  let start = -1;
  for (let index = 0; index <= values.length; index++) {
    const above = index < values.length && (values[index] ?? 0) > threshold;
    if (above && start < 0) start = index;
    if (!above && start >= 0) {
      spans.push({ start, end: index });
      start = -1;
    }
  }
  return spans;
}
