export interface PhotoSize {
  width: number;
  height: number;
}

/** The device's own copies of ticket photos. */
export interface PhotoStore {
  /** Keeps an upright, shrunken JPEG with no metadata, since phones embed their location. */
  keep(id: string, sourceUri: string): Promise<void>;
  bytes(id: string): Promise<Uint8Array<ArrayBuffer>>;
  /** An address that an Image can show, or undefined if the photo is gone. */
  uri(id: string): Promise<string | undefined>;
  remove(id: string): Promise<void>;
  ids(): Promise<string[]>;
}

export const JPEG_QUALITY = 0.88;
const LONG_SIDE = 2200;

export function shrunkSize({ width, height }: PhotoSize): PhotoSize {
  const scale = Math.min(1, LONG_SIDE / Math.max(width, height));
  return { width: Math.round(width * scale) || 1, height: Math.round(height * scale) || 1 };
}

export class PhotoError extends Error {
  override name = 'PhotoError';
  constructor(readonly code: 'notAnImage' | 'heic' | 'tooLarge') {
    super(code);
  }
}
