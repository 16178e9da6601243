import type { Reading } from '@lotto/core';
import { type Page, type ParseOptions, parsePage } from './grammar/index.ts';
import type { OcrEngine } from './ocr/engine.ts';
import { orient } from './orient.ts';
import { decodePhoto, type Photo, type Tone, toGrey } from './picture/decode.ts';
import { layOut, rotationOf } from './picture/layout.ts';
import { locatePrint } from './picture/locate.ts';
import { negative } from './picture/plane.ts';
import { lookAgain, readPage } from './read-page.ts';
import { unreadable } from './unreadable.ts';

/** A reading, with the text that it rests on. */
export interface Scan {
  reading: Reading;
  page: Page;
}

export async function readPhoto(
  engine: OcrEngine,
  bytes: Uint8Array,
  options: ParseOptions = {},
): Promise<Scan> {
  const photo = await decodePhoto(bytes);
  if ('cause' in photo) return { reading: unreadable(photo), page: { rows: [] } };
  return scan(engine, photo, 'brightest', 384, options);
}

async function scan(
  engine: OcrEngine,
  photo: Photo,
  tone: Tone,
  side: number,
  options: ParseOptions,
): Promise<Scan> {
  const grey = toGrey(photo, tone);
  const region = await locatePrint(engine, grey, side);
  if (!region) return { reading: parsePage({ rows: [] }, options).reading, page: { rows: [] } };
  const print = region.inverted ? negative(toGrey(photo, 'average')) : grey;
  const layout = await orient(engine, layOut(print, region));
  const page = await readPage(engine, layout);
  let parsed = parsePage(page, options);
  while (await lookAgain(engine, layout, page, parsed.secondLook)) parsed = parsePage(page, options);
  return { reading: { ...parsed.reading, rotation: rotationOf(layout) }, page };
}
