import type { Subscription } from '@lotto/core/premium';
import type { FastifyRequest } from 'fastify';
import { ApiError } from '../http/index.ts';

export interface PurchaseKey {
  purchaseId: string;
  sandbox: boolean;
}

/** A subscription as its store sees it now. */
export interface Purchase extends PurchaseKey, Subscription {
  /** The account that the app named when it was bought. */
  buyerId?: string;
  /** An earlier purchase whose place this one takes. */
  replaces?: string;
  /** Present while the store would refund the purchase unless told that it was delivered. */
  acknowledge?(): Promise<void>;
}

/**
 * Receipts and notifications only say which purchase to ask about. What is stored is always the
 * store's present answer, so an old receipt or a late or repeated notification does no harm.
 */
export interface Store {
  /** Each of these three gives undefined for what is not this app's Premium. */
  readReceipt(receipt: string): Promise<PurchaseKey | undefined>;
  readNotification(request: FastifyRequest): Promise<PurchaseKey | undefined>;
  lookUp(key: PurchaseKey): Promise<Purchase | undefined>;
}

export function forgedNotification(): ApiError {
  return new ApiError(403, 'notFromStore', 'The notification is not signed by the store for this app.');
}

export function storeUnavailable(): ApiError {
  return new ApiError(503, 'storeUnavailable', 'The store cannot be reached. The purchase is not lost.', 30);
}
