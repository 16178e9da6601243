export type { Provenance, StoredDraw } from './claims.ts';
export { type Change, publicDraw, type Reconciled, reconcile } from './reconcile.ts';
