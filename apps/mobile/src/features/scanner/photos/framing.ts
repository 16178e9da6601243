import type { PhotoArea } from '@lotto/core';
import type { PhotoSize } from './photo-store-type';

const WHOLE: PhotoArea = { left: 0, top: 0, width: 1, height: 1 };
/** Room around a crop, as a share of its longer side, so that the player sees where it is. */
const MARGIN = 0.14;

export interface Framing {
  height: number;
  /** Where to place the photo before turning it about its own centre. */
  image: PhotoSize & { left: number; top: number };
}

/** Fits a part of a photo, turned upright, into a box. */
export function frameArea(
  photo: PhotoSize,
  area: PhotoArea | undefined,
  rotation: number,
  box: PhotoSize,
): Framing {
  const { left, top, width, height } = area ?? WHOLE;
  const cos = Math.cos((rotation * Math.PI) / 180);
  const sin = Math.sin((rotation * Math.PI) / 180);
  const sides = [width * photo.width, height * photo.height] as const;
  const [across, down] = Math.abs(sin) > Math.abs(cos) ? [sides[1], sides[0]] : sides;
  const margin = area ? MARGIN * Math.max(across, down) : 0;
  const scale = Math.min(box.width / (across + margin), box.height / (down + margin));
  const shownHeight = (down + margin) * scale;
  const x = (left + width / 2 - 0.5) * photo.width * scale;
  const y = (top + height / 2 - 0.5) * photo.height * scale;
  const image = { width: photo.width * scale, height: photo.height * scale };
  return {
    height: shownHeight,
    image: {
      ...image,
      left: (box.width - image.width) / 2 - (x * cos - y * sin),
      top: (shownHeight - image.height) / 2 - (x * sin + y * cos),
    },
  };
}
