import type { Reading } from '@lotto/core';
import { fileTypeFromBuffer } from 'file-type';
import sharp from 'sharp';
import { MAX_PHOTO_BYTES, MAX_PHOTO_PIXELS } from '../limits.ts';
import { blankPlane, type Plane } from './plane.ts';

/** Upright by its EXIF orientation, three bytes a pixel. */
export interface Photo {
  rgb: Uint8Array;
  width: number;
  height: number;
}

export type Unreadable = NonNullable<Reading['unreadable']>;

const LONG_SIDE = 2048;
const READABLE_TYPES = new Set(['jpg', 'png', 'apng', 'webp', 'avif', 'gif', 'tif']);

// Each photo is seen once, and none may be kept.
sharp.cache(false);

export async function decodePhoto(bytes: Uint8Array): Promise<Photo | Unreadable> {
  if (bytes.length === 0) return { cause: 'empty' };
  if (bytes.length > MAX_PHOTO_BYTES) return { cause: 'tooLarge' };
  try {
    const type = await fileTypeFromBuffer(bytes);
    if (!type) return { cause: 'notAnImage' };
    const format = type.ext.toUpperCase();
    if (!type.mime.startsWith('image/')) return { cause: 'notAnImage', format };
    if (!READABLE_TYPES.has(type.ext)) return { cause: 'unsupportedFormat', format };

    const image = sharp(bytes, { limitInputPixels: false, failOn: 'error', autoOrient: true });
    const { width, height } = await image.metadata();
    if (width * height > MAX_PHOTO_PIXELS) return { cause: 'tooLarge' };
    const { data, info } = await image
      .resize(LONG_SIDE, LONG_SIDE, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .toColourspace('srgb')
      .raw()
      .toBuffer({ resolveWithObject: true });
    return { rgb: data, width: info.width, height: info.height };
  } catch {
    return { cause: 'corrupt' };
  }
}

/**
 * Thermal print is dark in every channel and a coloured watermark is not, so `brightest` wipes the
 * watermark. `average` keeps coloured text, as screenshots have.
 */
export type Tone = 'brightest' | 'average';

/** From 0 for black to 1 for white. */
export function toGrey({ rgb, width, height }: Photo, tone: Tone): Plane {
  const grey = blankPlane(width, height);
  const { data } = grey;
  const brightest = tone === 'brightest';
  for (let pixel = 0, at = 0; pixel < data.length; pixel++, at += 3) {
    const red = rgb[at] ?? 0;
    const green = rgb[at + 1] ?? 0;
    const blue = rgb[at + 2] ?? 0;
    data[pixel] = brightest ? Math.max(red, green, blue) * (1 / 255) : (red + green + blue) * (1 / 765);
  }
  return grey;
}
