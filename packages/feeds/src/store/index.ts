export { type Imported, withoutStamp } from './checks.ts';
export { digestOf, drawDigest, sliceDigest } from './digest.ts';
export {
  fileStamp,
  NOTICES,
  type ResultFolders,
  resultFolders,
  STARTER_DIR,
  type Subject,
} from './folders.ts';
export { GameResults } from './game-results.ts';
export { readNotices } from './notices.ts';
export { openResults, type Results, reportStrayFiles } from './results.ts';
export { describeProblem, type OnProblem, type Problem } from './rows.ts';
export { type Imports, type Saved, saveImported } from './save-imported.ts';
