import { fileURLToPath } from 'node:url';
import { describeProblem, resultFolders } from '../store/index.ts';
import { buildSnapshot } from './build-snapshot.ts';

const OUT_DIR = fileURLToPath(new URL('../../../../apps/mobile/generated/draws', import.meta.url));

const folders = resultFolders({ drawsDir: process.env.DRAWS_DIR, dataDir: process.env.DATA_DIR || '.data' });
const { coverage } = await buildSnapshot(folders, OUT_DIR, (problem) =>
  console.warn(describeProblem(problem)),
);
const games = Object.values(coverage);
const total = games.reduce((sum, game) => sum + game.draws, 0);
console.log(
  `Snapshot: ${total.toLocaleString('en-CA')} draws of ${games.length} games, from ${folders.baseDir}`,
);
