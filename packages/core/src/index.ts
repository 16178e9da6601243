export * from './calendar/index.ts';
export * from './check/index.ts';
export * from './games/index.ts';
export * from './model/index.ts';
export * from './odds/index.ts';
export * from './tickets/index.ts';
export * from './validation/index.ts';
