import type { OcrEngine } from './ocr/engine.ts';
import { type Layout, turnedOver } from './picture/layout.ts';
import { clamp } from './picture/plane.ts';
import { cutStrip, type View } from './picture/strip.ts';

const VIEW: View = { height: 48, tall: 32, wide: 28 };
const CLASSIFIER_WIDTH = 192;
const SURE = 12;

/** Turns the layout the right way up. Rows vote until the answer is plain. */
export async function orient(engine: OcrEngine, layout: Layout): Promise<Layout> {
  let odds = 0;
  for (const band of layout.bands.filter(({ marks }) => marks.length > 3).slice(0, 12)) {
    const { picture } = cutStrip(layout, band, VIEW, CLASSIFIER_WIDTH);
    const upsideDown = clamp(await engine.upsideDown(picture), 0.02, 0.98);
    odds += Math.log(upsideDown / (1 - upsideDown));
    if (Math.abs(odds) > SURE) break;
  }
  return odds > 0 ? turnedOver(layout) : layout;
}
