export * from './check-ticket.ts';
export { type PrizeRow, prizeTable } from './prize-table.ts';
export * from './settle.ts';
export { goldBallValue, raffleListPart } from './side-draws.ts';
export * from './types.ts';
export { isAmountPending, type PrizeTotals, prizeTotals } from './verdict.ts';
