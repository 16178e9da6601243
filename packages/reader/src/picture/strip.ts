import { type Band, extentOf, heightOf } from './bands.ts';
import { type Layout, toPhoto } from './layout.ts';
import { clamp, type Plane, quantile, resample, type Span } from './plane.ts';

/** One way of drawing a row for the recogniser. Different views make different mistakes. */
export interface View {
  height: 32 | 48;
  /** Strip pixels that the height of a digit takes. */
  tall: number;
  /** Strip pixels across for the same length. The recogniser's time grows with it. */
  wide: number;
}

export interface Strip {
  picture: Plane;
  /** The columns of the strip where the paper shows a gap between words. */
  spaces: number[];
}

/** In text heights. */
const WIDEST_GAP = 0.75;
const WORD_GAP = 0.62;
const SIDE_MARGIN = 0.35;

/** Cuts a row from the photo itself: level, evenly lit, with long gaps shortened and other rows wiped. */
export function cutStrip(layout: Layout, band: Band, view: View, maxWidth = 1600): Strip {
  const height = heightOf(band);
  const { columns, spaces } = keptColumns(band, layout.flipped);
  const scale = view.wide / height;
  const width = clamp(8 * Math.ceil((columns.length * scale) / 8), 16, maxWidth);
  const step = Math.min(columns.length / width, 1 / scale);
  const direction = layout.flipped ? -1 : 1;
  const sheetX = (x: number): number => {
    const along = Math.min(x * step, columns.length - 1);
    return (columns[Math.floor(along)] ?? 0) + direction * ((along % 1) - 0.5) + 0.5;
  };
  const middle = (band.body.start + band.body.end) / 2;
  const reach = (direction * height * view.height) / view.tall / 2;
  const picture = resample(layout.grey, width, view.height, (x) => [
    toPhoto(layout, sheetX(x), middle - reach),
    toPhoto(layout, sheetX(x), middle + reach),
  ]);

  const { data } = picture;
  for (let x = 0; x < width; x++) {
    const column = sheetX(x + 0.5);
    const top = layout.flat.toSheetY(column, middle - reach);
    const bottom = layout.flat.toSheetY(column, middle + reach);
    for (let y = 0; y < view.height; y++) {
      const share = (y + 0.5) / view.height;
      const paper = layout.sheet.paperAt(column, top + share * (bottom - top));
      data[y * width + x] = (data[y * width + x] ?? 0) / paper;
    }
  }
  const white = quantile(data, 0.7);
  const range = Math.max(0.05, white - quantile(data, 0.02));
  for (let y = 0; y < view.height; y++) {
    const level = middle + reach * ((2 * y + 1) / view.height - 1);
    const own = clamp(Math.min(level - band.room.start, band.room.end - level) + 0.5, 0, 1);
    for (let at = y * width; at < (y + 1) * width; at++) {
      data[at] = 1 - own * clamp((white - (data[at] ?? 0)) / range, 0, 1);
    }
  }
  return { picture, spaces: spaces.map((along) => along / step) };
}

/** The sheet's columns in reading order, without the middle of each long gap. */
function keptColumns(band: Band, flipped: boolean): { columns: number[]; spaces: number[] } {
  const height = heightOf(band);
  const half = Math.ceil((WIDEST_GAP * height) / 2);
  const margin = Math.ceil(SIDE_MARGIN * height);
  const columns: number[] = [];
  const spaces: number[] = [];
  const keep = ({ start, end }: Span): void => {
    for (let x = Math.max(start, (columns.at(-1) ?? -Infinity) + 1); x < end; x++) columns.push(x);
  };
  const extent = extentOf(band);
  keep({ start: extent.start - margin, end: extent.start });
  band.marks.forEach((mark, index) => {
    const gap = (band.marks[index + 1]?.start ?? mark.end) - mark.end;
    keep({ start: Math.max(mark.start - half, extent.start), end: mark.end + Math.min(half, gap >> 1) });
    if (gap > WORD_GAP * height) spaces.push(columns.length);
  });
  keep({ start: extent.end, end: extent.end + margin });
  if (!flipped) return { columns, spaces };
  return { columns: columns.reverse(), spaces: spaces.map((along) => columns.length - along) };
}
