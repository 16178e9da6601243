export { fetchHistory } from './history.ts';
export { ALL_OPERATORS, SOURCE_SETTINGS, type Source, type SourceSettings, sourcesFor } from './sources.ts';
