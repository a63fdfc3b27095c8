import {Platform} from 'react-native';
import {
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  getPendingTransactionsIOS,
  type Purchase,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
} from 'react-native-iap';
import type {ProductResult, PurchaseResult} from '../services/billing';
import {
  convertPurchaseError,
  convertPurchases,
  getToken,
  isNoPurchase,
  isPaid,
  UNAVAILABLE,
} from './purchaseResults';

// The asynchronous functions here need an open store connection and may reject.

const PLUS_PRODUCT_ID = 'app.peekahoo.plus';

const ALREADY_OWNED_CODES = [
  ErrorCode.AlreadyOwned,
  ErrorCode.DuplicatePurchase,
];

const isPlusPurchase = (purchase: Purchase): boolean =>
  purchase.productId === PLUS_PRODUCT_ID;

const isAcknowledged = (purchase: Purchase): boolean =>
  'isAcknowledgedAndroid' in purchase &&
  purchase.isAcknowledgedAndroid === true;

/** Includes refunded purchases on iOS. */
const listPurchases = async (): Promise<Purchase[]> => {
  const purchases = await getAvailablePurchases({
    onlyIncludeActiveItemsIOS: false,
  });
  return purchases.filter(isPlusPurchase);
};

const listUnfinishedPurchases = async (): Promise<Purchase[]> => {
  if (Platform.OS === 'ios') {
    return getPendingTransactionsIOS();
  }
  const purchases = await listPurchases();
  return purchases.filter(purchase => !isAcknowledged(purchase));
};

/** Reports the outcomes that the store sends as events, for the life of the app. */
export const addOutcomeListener = (
  listener: (result: PurchaseResult) => void,
): void => {
  purchaseUpdatedListener(purchase => {
    if (isPlusPurchase(purchase)) {
      listener(convertPurchases([purchase]));
    }
  });
  purchaseErrorListener(error => {
    // These errors carry no purchase; `requestPlus` queries it.
    if (!ALREADY_OWNED_CODES.includes(error.code)) {
      listener(convertPurchaseError(error));
    }
  });
};

export const fetchPlusProduct = async (): Promise<ProductResult> => {
  const products = await fetchProducts({
    skus: [PLUS_PRODUCT_ID],
    type: 'in-app',
  });
  // Android reports an unknown product as one with an empty price.
  const price = products?.[0]?.displayPrice;
  return price ? {status: 'ok', price} : UNAVAILABLE;
};

/**
 * Shows the payment sheet and queries the purchase after it closes. This covers
 * an owned product, for which the store may send no event.
 */
export const requestPlus = async (): Promise<PurchaseResult> => {
  await requestPurchase({
    type: 'in-app',
    request: {apple: {sku: PLUS_PRODUCT_ID}, google: {skus: [PLUS_PRODUCT_ID]}},
  });
  const result = convertPurchases(await listPurchases());
  return isNoPurchase(result) ? UNAVAILABLE : result;
};

export const restorePlus = async (): Promise<PurchaseResult> => {
  await restorePurchases();
  return convertPurchases(await listPurchases());
};

/**
 * Both stores answer from a local cache, so an empty list offline is no
 * evidence of a refund. StoreKit cannot report a failed query at all, but it
 * keeps a refunded purchase in the list.
 */
export const queryOwnedPlus = async (
  isOnline: boolean,
): Promise<PurchaseResult> => {
  const purchases = await listPurchases();
  const isEmptyListReliable = Platform.OS === 'android' && isOnline;
  return purchases.length > 0 || isEmptyListReliable
    ? convertPurchases(purchases)
    : UNAVAILABLE;
};

/**
 * Asks the store what is unfinished on every call, because on Android
 * `finishTransaction` resolves even when the acknowledgement fails.
 */
export const finishPlus = async (token: string): Promise<void> => {
  const purchases = await listUnfinishedPurchases();
  const purchase = purchases.find(candidate => getToken(candidate) === token);
  if (purchase && isPaid(purchase)) {
    await finishTransaction({purchase, isConsumable: false});
  }
};
