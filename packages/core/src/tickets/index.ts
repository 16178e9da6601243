export * from './combinations.ts';
export * from './parse-lines.ts';
export * from './plays.ts';
export * from './raffle-numbers.ts';
