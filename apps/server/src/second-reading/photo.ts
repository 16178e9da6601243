import { MAX_PHOTO_PIXELS } from '@lotto/reader';
import sharp from 'sharp';

/** Larger pictures are shrunk by the service anyway. */
const LONG_SIDE = 1568;

/** A small, upright JPEG with no metadata: phones embed where a photo was taken, and the model ignores EXIF. */
export function photoToSend(photo: Uint8Array, rotation = 0): Promise<Buffer> {
  return sharp(photo, { autoOrient: true, limitInputPixels: MAX_PHOTO_PIXELS })
    .rotate(Math.round(rotation / 90) * 90)
    .resize(LONG_SIDE, LONG_SIDE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 90 })
    .toBuffer();
}
