export type { HistoryCoverage, HistoryGap } from './coverage.ts';
export { buildHistoryIndex, type HistoryIndex, updateHistoryIndex } from './history-index.ts';
export * from './search.ts';
