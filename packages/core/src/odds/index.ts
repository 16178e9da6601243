export * from './ticket-odds.ts';
export * from './tier-odds.ts';
