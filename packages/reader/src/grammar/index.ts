export { parsePage } from './parse-page.ts';
export { weighSecondOpinion } from './second-opinion.ts';
export type * from './types.ts';
