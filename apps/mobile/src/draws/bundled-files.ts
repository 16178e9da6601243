import type { SnapshotManifest } from '@lotto/core/draw-feed';
import { readAsset } from './read-asset';

// A context, unlike an import, lets the app bundle before any snapshot has been built.
const files = require.context('../../generated/draws', false, /\.jsonl?$/);
const MANIFEST = './manifest.json';

export function bundledManifest(): SnapshotManifest | undefined {
  return files.keys().includes(MANIFEST) ? files<SnapshotManifest>(MANIFEST) : undefined;
}

export async function readBundledFile(name: string): Promise<string> {
  return readAsset(files(`./${name}`));
}
