import { existsSync, readFileSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import type { SourceState } from '@lotto/feeds/polling';
import writeFileAtomic from 'write-file-atomic';

export type SourceStates = Record<string, SourceState | undefined>;

const fileIn = (dataDir: string): string => join(dataDir, 'import-status.json');

/** A copy of the job's state for `lotto status`, which does not open the database. */
export async function writeStateFile(dataDir: string, states: SourceStates): Promise<void> {
  await mkdir(dataDir, { recursive: true });
  await writeFileAtomic(fileIn(dataDir), JSON.stringify(states));
}

export function readStateFile(dataDir: string): SourceStates {
  return existsSync(fileIn(dataDir)) ? JSON.parse(readFileSync(fileIn(dataDir), 'utf8')) : {};
}
