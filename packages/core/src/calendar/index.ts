export * from './days.ts';
export * from './draw-days.ts';
export * from './eastern.ts';
