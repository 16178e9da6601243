export type StorageErrorCode = 'openElsewhere' | 'diskFull' | 'newerDatabase' | 'invalidRecord' | 'failed';

/** Whatever the code, the write that met it changed nothing. */
export class StorageError extends Error {
  override name = 'StorageError';
  constructor(
    readonly code: StorageErrorCode,
    message: string = code,
  ) {
    super(message);
  }
}

// expo-sqlite passes on only the text of an error. A browser's full quota reaches SQLite as an I/O error.
const CAUSES: [RegExp, StorageErrorCode][] = [
  [/NoModificationAllowedError|Access Handles cannot be created|Invalid VFS state/, 'openElsewhere'],
  [/disk is full|QuotaExceeded|disk I\/O error/, 'diskFull'],
];

export function throwAsStorageError(error: unknown): never {
  const message = String(error);
  throw new StorageError(CAUSES.find(([pattern]) => pattern.test(message))?.[1] ?? 'failed', message);
}
