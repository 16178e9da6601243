export * from './combinations.ts';
export * from './plays.ts';
export * from './raffle-numbers.ts';
