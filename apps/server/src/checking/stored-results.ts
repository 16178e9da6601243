import { describeProblem, openResults, type Results, resultFolders } from '@lotto/feeds/store';
import { loadSettings } from '../settings.ts';

/** The result files that the server reads too. Rows that cannot be used are named on standard error. */
export function openStoredResults(): Results {
  const { DRAWS_DIR, DATA_DIR } = loadSettings();
  return openResults(resultFolders({ drawsDir: DRAWS_DIR, dataDir: DATA_DIR }), (problem) =>
    console.error(`lotto: ${describeProblem(problem)}`),
  );
}
