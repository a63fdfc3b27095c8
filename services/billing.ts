import type {Unsubscribe} from './emitter';

export type ProductResult =
  {status: 'ok'; price: string} | {status: 'unavailable'};

export type PurchaseResult =
  | {status: 'ok'; token: string}
  | {status: 'cancelled'; reason?: 'pending' | 'noPurchase'}
  | {status: 'unavailable'};

/** The stores' billing for the one non-consumable product. No method rejects. */
export interface Billing {
  getProduct(): Promise<ProductResult>;
  purchase(): Promise<PurchaseResult>;
  /** May prompt for the store account. */
  restore(): Promise<PurchaseResult>;
  /** Like `restore`, but never prompts. */
  getOwnedPurchase(): Promise<PurchaseResult>;
  /** Acknowledges a purchase. Call it only after `token` is stored. Idempotent. */
  finishPurchase(token: string): Promise<void>;
  /** Reports purchases that complete outside `purchase`, such as Ask to Buy. */
  addPurchaseListener(listener: (token: string) => void): Unsubscribe;
}
