import type { RowView } from './grammar/index.ts';
import type { OcrEngine } from './ocr/engine.ts';
import type { Band } from './picture/bands.ts';
import type { Layout } from './picture/layout.ts';
import { cutStrip, type View } from './picture/strip.ts';

export const FIRST_VIEW: View = { height: 32, tall: 24, wide: 21 };
export const OTHER_VIEWS: View[] = [
  { height: 48, tall: 32, wide: 27 },
  { height: 48, tall: 27, wide: 33 },
];

export async function readRow(
  engine: OcrEngine,
  layout: Layout,
  band: Band,
  view: View,
): Promise<Required<RowView>> {
  const { picture, spaces } = cutStrip(layout, band, view);
  const row = { text: '', confidences: [] as number[] };
  let previousX = Infinity;
  let spaced = false;
  for (const { character, confidence, x } of await engine.recognise(picture)) {
    if (character === ' ') {
      spaced = row.text !== '';
      continue;
    }
    // The recogniser often drops spaces that the paper plainly shows.
    if (spaced || spaces.some((space) => space > previousX && space <= x)) {
      row.text += ' ';
      row.confidences.push(1);
    }
    row.text += character;
    row.confidences.push(confidence);
    [previousX, spaced] = [x, false];
  }
  return row;
}
