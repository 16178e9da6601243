import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { type Draw, GAME_CODES, isMainGameCode } from '@lotto/core';
import { groupBySlice, type SnapshotManifest, sliceId } from '@lotto/core/draw-feed';
import { buildHistoryIndex } from '@lotto/core/history';
import writeFileAtomic from 'write-file-atomic';
import {
  digestOf,
  drawDigest,
  type OnProblem,
  openResults,
  type ResultFolders,
  STARTER_DIR,
  sliceDigest,
} from '../store/index.ts';

const MANIFEST_FILE = 'manifest.json';

/** Writes the app's snapshot into `outDir`, which it owns: slices, history indexes and a manifest. */
export async function buildSnapshot(
  folders: ResultFolders,
  outDir: string,
  onProblem?: OnProblem,
): Promise<SnapshotManifest> {
  const results = openResults(folders, onProblem);
  const files = new Map<string, Buffer>();
  const slices: SnapshotManifest['slices'] = [];
  const coverage: SnapshotManifest['coverage'] = {};

  for (const gameCode of GAME_CODES) {
    const draws = results.draws(gameCode);
    const [first, last] = [draws[0], draws.at(-1)];
    if (!first || !last) continue;
    coverage[gameCode] = { from: first.date, to: last.date, draws: draws.length };
    if (isMainGameCode(gameCode)) {
      files.set(`${gameCode}-history.jsonl`, Buffer.from(JSON.stringify(buildHistoryIndex(gameCode, draws))));
    }
    for (const { slice, items } of groupBySlice(draws)) {
      slices.push({ ...slice, digest: sliceDigest(items.map(drawDigest)) });
      files.set(`${sliceId(slice)}.jsonl`, Buffer.from(toJsonLines(items)));
    }
  }

  const manifest: SnapshotManifest = {
    id: digestOf(JSON.stringify(slices)),
    starterOnly: folders.baseDir === STARTER_DIR && !holdsHistory(coverage),
    slices,
    coverage,
  };
  files.set(MANIFEST_FILE, Buffer.from(JSON.stringify(manifest)));
  await replaceFiles(outDir, files);
  return manifest;
}

/** A few recent imports on top of the starter draws do not make a history. */
function holdsHistory(coverage: SnapshotManifest['coverage']): boolean {
  return Object.values(coverage).some(({ draws }) => draws >= 100);
}

function toJsonLines(draws: Draw[]): string {
  return draws.map((draw) => JSON.stringify(draw)).join('\n');
}

/** Leaves unchanged files untouched, so that whatever is built from them stays fresh. */
async function replaceFiles(dir: string, files: Map<string, Buffer>): Promise<void> {
  await mkdir(dir, { recursive: true });
  for (const [name, bytes] of files) {
    const file = join(dir, name);
    if (!existsSync(file) || !bytes.equals(await readFile(file))) await writeFileAtomic(file, bytes);
  }
  for (const name of await readdir(dir)) {
    if (!files.has(name)) await rm(join(dir, name));
  }
}
