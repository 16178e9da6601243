import { step, typescript } from './run.mjs';

/** @returns {Promise<void>} Brings the draws that the app bundles up to date. */
export function buildSnapshot() {
  return step('Gathering past draws', () => typescript(['packages/feeds/src/snapshot/main.ts']));
}
