export { DOUBTED, parsePage } from './parse-page.ts';
export { distinctDoubts } from './review.ts';
export { crossCheck } from './tickets/cross-checks.ts';
export type * from './types.ts';
