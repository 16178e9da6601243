import { type Band, extentOf } from './bands.ts';
import { type Plane, quantile } from './plane.ts';

/** Nearly all of a barcode's edges run one way; in text about a third do. */
export function isBarcode({ data, width }: Plane, band: Band): boolean {
  if (band.marks.length < 10) return false;
  const { start, end } = extentOf(band);
  let [xx, yy, xy] = [0, 0, 0];
  for (let y = band.body.start + 2; y < band.body.end - 2; y++) {
    for (let at = y * width + start + 1; at < y * width + end - 1; at++) {
      const rightward = (data[at + 1] ?? 0) - (data[at - 1] ?? 0);
      const downward = (data[at + width] ?? 0) - (data[at - width] ?? 0);
      xx += rightward * rightward;
      yy += downward * downward;
      xy += rightward * downward;
    }
  }
  return Math.hypot(xx - yy, 2 * xy) >= 0.88 * (xx + yy);
}

/** A solid or dashed line, a fold or the paper's edge: thin wherever it has ink. */
export function isRule({ data, width }: Plane, { body, marks }: Band, textHeight: number): boolean {
  const thicknesses: number[] = [];
  for (const { start, end } of marks) {
    for (let x = start; x < end; x++) {
      let [top, foot] = [body.start, body.end];
      while (top < foot && (data[top * width + x] ?? 0) < 0.15) top++;
      while (foot > top && (data[(foot - 1) * width + x] ?? 0) < 0.15) foot--;
      thicknesses.push(foot - top);
    }
  }
  return quantile(thicknesses, 0.8) < 0.33 * textHeight;
}
