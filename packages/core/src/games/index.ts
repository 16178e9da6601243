export * from './catalogue.ts';
export * from './operators.ts';
export { bestTier, parseTierKey, toCents } from './tiers.ts';
export * from './types.ts';
