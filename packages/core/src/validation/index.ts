export * from './completeness.ts';
export * from './draw.ts';
export * from './draw-schema.ts';
export * from './errors.ts';
export { entryProblem, grandNumberProblem, lineProblem } from './numbers.ts';
export * from './ticket.ts';
export * from './ticket-schema.ts';
