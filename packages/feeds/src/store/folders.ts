import { existsSync, statSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import type { GameCode } from '@lotto/core';

export const STARTER_DIR = fileURLToPath(new URL('../../starter', import.meta.url));
const DIR_BESIDE_CHECKOUT = fileURLToPath(new URL('../../../../../shared/draws', import.meta.url));

export const NOTICES = 'jackpots';

/** What one file of a results folder holds: a game's draws, or the jackpot notices. */
export type Subject = GameCode | typeof NOTICES;

export interface ResultFolders {
  /** The history. It is only ever read. */
  baseDir: string;
  /** What was imported since, laid over the history. */
  importedDir: string;
}

export function resultFolders({ drawsDir, dataDir }: { drawsDir?: string; dataDir: string }): ResultFolders {
  if (drawsDir && !statSync(drawsDir, { throwIfNoEntry: false })?.isDirectory()) {
    throw new Error(`DRAWS_DIR must be a folder of result files, and ${resolve(drawsDir)} is not a folder.`);
  }
  const defaultDir = existsSync(DIR_BESIDE_CHECKOUT) ? DIR_BESIDE_CHECKOUT : STARTER_DIR;
  return { baseDir: resolve(drawsDir || defaultDir), importedDir: resolve(dataDir, 'imported') };
}

export function fileOf(dir: string, subject: Subject): string {
  return join(dir, `${subject}.jsonl`);
}

/** Changes whenever either of the subject's files does, and costs no reading. */
export function fileStamp({ baseDir, importedDir }: ResultFolders, subject: Subject): string {
  return [baseDir, importedDir]
    .map((dir) => {
      const stats = statSync(fileOf(dir, subject), { throwIfNoEntry: false });
      return stats ? [dir, stats.ino, stats.size, stats.mtimeMs].join() : 'absent';
    })
    .join(';');
}
