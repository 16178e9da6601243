export { type ResultStore, Round } from './round.ts';
export { newSourceState, type SourceState } from './state.ts';
