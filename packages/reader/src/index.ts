export { MAX_PHOTO_BYTES, MAX_PHOTO_PIXELS } from './limits.ts';
export { createReader, type Reader, ReaderBusyError, type ReaderSettings } from './pool.ts';
export { unreadable } from './unreadable.ts';
