import type { Billing } from './billing-types';

/** Browsers have no store. Only the demo's server puts one on the page. */
export const billing: Billing | undefined = (globalThis as { standIns?: { billing: Billing } }).standIns
  ?.billing;
