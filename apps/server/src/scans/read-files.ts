import { readFile, stat } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import type { Reading } from '@lotto/core';
import { MAX_PHOTO_BYTES, type Reader, unreadable } from '@lotto/reader';
import type { ParseOptions } from '@lotto/reader/grammar';

export interface FileReading {
  file: string;
  reading: Reading;
  /** Why the file could not be opened. */
  error?: string;
}

/** Enough to keep every worker busy, and few enough that a folder of photos is never all in memory. */
const READ_AHEAD = 4;

const FILE_ERRORS: Record<string, string> = {
  ENOENT: 'There is no such file.',
  EISDIR: 'This is a folder. Name the photos in it.',
  EACCES: 'There is no permission to open this file.',
};

async function readOne(reader: Reader, file: string, options: ParseOptions): Promise<FileReading> {
  try {
    if (file === '-') return { file, reading: await reader.read(await buffer(process.stdin), options) };
    if ((await stat(file)).size > MAX_PHOTO_BYTES)
      return { file, reading: unreadable({ cause: 'tooLarge' }) };
    return { file, reading: await reader.read(await readFile(file), options) };
  } catch (error) {
    const { code = '', message } = error as NodeJS.ErrnoException;
    return { file, reading: unreadable(), error: FILE_ERRORS[code] ?? message };
  }
}

/** Reads several photos at once, and yields them in the order given. */
export async function* readFiles(
  reader: Reader,
  files: string[],
  options: ParseOptions,
): AsyncGenerator<FileReading> {
  const started: Promise<FileReading>[] = [];
  for (const file of files) {
    started.push(readOne(reader, file, options));
    if (started.length > READ_AHEAD) yield* started.splice(0, 1);
  }
  yield* started;
}
