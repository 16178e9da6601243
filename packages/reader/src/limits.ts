/** Above the largest JPEG that a phone's camera writes. */
export const MAX_PHOTO_BYTES = 40 * 1024 * 1024;

/** Twice a 48-megapixel photo and more. A small file can claim a picture that fills all memory. */
export const MAX_PHOTO_PIXELS = 110_000_000;
