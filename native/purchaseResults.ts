import {ErrorCode, type Purchase} from 'react-native-iap';
import type {PurchaseResult} from '../services/billing';
import {getErrorCode} from './getErrorCode';

export const UNAVAILABLE = {status: 'unavailable'} as const;

/**
 * The store's transaction or order id. On iOS `purchaseToken` is a signed
 * payload, which may differ between two queries for the same purchase.
 */
export const getToken = (purchase: Purchase): string => purchase.id;

const isRevoked = (purchase: Purchase): boolean =>
  'revocationDateIOS' in purchase &&
  typeof purchase.revocationDateIOS === 'number';

export const isPaid = (purchase: Purchase): boolean =>
  purchase.purchaseState === 'purchased' && !isRevoked(purchase);

export const isNoPurchase = (result: PurchaseResult): boolean =>
  result.status === 'cancelled' && result.reason === 'noPurchase';

export const convertPurchases = (purchases: Purchase[]): PurchaseResult => {
  const paidPurchase = purchases.find(isPaid);
  if (paidPurchase) {
    return {status: 'ok', token: getToken(paidPurchase)};
  }
  if (purchases.some(({purchaseState}) => purchaseState === 'pending')) {
    return {status: 'cancelled', reason: 'pending'};
  }
  if (purchases.some(({purchaseState}) => purchaseState === 'unknown')) {
    return UNAVAILABLE;
  }
  return {status: 'cancelled', reason: 'noPurchase'};
};

export const convertPurchaseError = (error: unknown): PurchaseResult => {
  switch (getErrorCode(error)) {
    case ErrorCode.UserCancelled:
      return {status: 'cancelled'};
    case ErrorCode.DeferredPayment:
    case ErrorCode.Pending:
      return {status: 'cancelled', reason: 'pending'};
    default:
      return UNAVAILABLE;
  }
};
