import { dilate, pool } from './filters.ts';
import { type Plane, type Span, spansAbove } from './plane.ts';

/** A printed row on the level ink. */
export interface Band {
  /** From the top of its digits and capitals to their foot. */
  body: Span;
  /** As far up and down as it can reach without meeting another row. */
  room: Span;
  /** The runs of columns that hold ink, left to right. */
  marks: Span[];
  /** Bare paper runs above and below it. */
  standsClear: boolean;
}

/** Rows are parted where the ink falls to this share of the weaker one. */
const VALLEY = 0.55;

/** Every row of ink, top to bottom. Nothing decides here what is text, so no row can be overlooked. */
export function findBands(ink: Plane, textHeight: number): Band[] {
  // Smeared sideways, a row is solid from top to foot whatever its characters are.
  const cell = Math.max(2, Math.round(textHeight / 3));
  const smeared = dilate(pool(ink, cell, 1, 'max'), 1, 0);
  const profile = pool(smeared, smeared.width, 1, 'mean').data.map((mean) => (mean * ink.width) / textHeight);
  const bodies = spansAbove(profile, 0.25)
    .flatMap((span) => splitAtValleys(profile, span))
    .map((span) => bodyOf(profile, span))
    .filter(({ start, end }) => end - start >= Math.max(4, 0.33 * textHeight));
  return bodies
    .map((body, index) => {
      const above = lowestBetween(profile, body.start - 1, bodies[index - 1]?.end ?? 0, -1);
      const below = lowestBetween(profile, body.end, (bodies[index + 1]?.start ?? ink.height) - 1, 1);
      const between = Math.max(profile[above] ?? 0, profile[below] ?? 0);
      return {
        body,
        room: { start: above, end: below + 1 },
        marks: marksOf(ink, body),
        standsClear: between < 0.12 * peakOf(profile, body.start, body.end),
      };
    })
    .filter(({ marks }) => marks.length > 0);
}

function peakOf(profile: Float32Array, start: number, end: number): number {
  return profile.subarray(start, end).reduce((most, value) => Math.max(most, value), 0);
}

function splitAtValleys(profile: Float32Array, { start, end }: Span): Span[] {
  let [cut, deepest] = [-1, VALLEY];
  for (let y = start + 1; y < end - 1; y++) {
    const value = profile[y] ?? 0;
    if (value > (profile[y - 1] ?? 0) || value > (profile[y + 1] ?? 0)) continue;
    const depth = value / Math.min(peakOf(profile, start, y), peakOf(profile, y + 1, end));
    if (depth < deepest) [cut, deepest] = [y, depth];
  }
  if (cut < 0) return [{ start, end }];
  return [
    ...splitAtValleys(profile, { start, end: cut }),
    ...splitAtValleys(profile, { start: cut + 1, end }),
  ];
}

function bodyOf(profile: Float32Array, { start, end }: Span): Span {
  const strong = spansAbove(profile.subarray(start, end), 0.36 * peakOf(profile, start, end));
  return { start: start + (strong[0]?.start ?? 0), end: start + (strong.at(-1)?.end ?? 0) };
}

/** The emptiest height on the way from `from` to `to`, and the furthest of equals. */
function lowestBetween(profile: Float32Array, from: number, to: number, direction: 1 | -1): number {
  let lowest = from;
  for (let y = from; (to - y) * direction >= 0; y += direction) {
    if ((profile[y] ?? 0) <= (profile[lowest] ?? 0)) lowest = y;
  }
  return lowest;
}

function marksOf({ data, width }: Plane, body: Span): Span[] {
  const inset = Math.round(0.1 * (body.end - body.start));
  const columns = new Float32Array(width);
  for (let y = body.start + inset; y < body.end - inset; y++) {
    for (let x = 0; x < width; x++) columns[x] = (columns[x] ?? 0) + (data[y * width + x] ?? 0);
  }
  return spansAbove(columns, 0.3);
}

export function heightOf({ body }: Band): number {
  return body.end - body.start;
}

export function extentOf({ marks }: Band): Span {
  return { start: marks[0]?.start ?? 0, end: marks.at(-1)?.end ?? 0 };
}
