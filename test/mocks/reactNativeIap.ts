/**
 * A module mock of react-native-iap. It simulates the App Store or Google Play,
 * according to `Platform.OS`, and tests control it through `iapMock`:
 *
 *     jest.mock('react-native-iap', () => require('./mocks/reactNativeIap'));
 *     beforeEach(() => iapMock.resetStore());
 */
import {Platform} from 'react-native';
import type {Purchase, PurchaseOptions} from 'react-native-iap';
import {createEmitter} from '../../services/emitter';

export const MOCK_PRICE = '$4.99';

const PLUS_PRODUCT_ID = 'app.peekahoo.plus';

export const ErrorCode = {
  AlreadyOwned: 'already-owned',
  DeferredPayment: 'deferred-payment',
  DuplicatePurchase: 'duplicate-purchase',
  InitConnection: 'init-connection',
  NetworkError: 'network-error',
  NotPrepared: 'not-prepared',
  Pending: 'pending',
  UserCancelled: 'user-cancelled',
} as const;

type PurchaseOutcome = 'success' | 'cancelled' | 'pending' | 'error';

interface Transaction {
  id: string;
  productId: string;
  status: 'pending' | 'paid' | 'refunded';
  isFinished: boolean;
}

interface StoreState {
  isAvailable: boolean;
  isSignInCancelled: boolean;
  purchaseOutcome: PurchaseOutcome;
  transactions: Transaction[];
}

const createStoreState = (): StoreState => ({
  isAvailable: true,
  isSignInCancelled: false,
  purchaseOutcome: 'success',
  transactions: [],
});

/** The state that ends with the app's process. */
const createConnection = () => ({
  isOpen: false,
  updates: createEmitter<Purchase>(),
  errors: createEmitter<{code: string}>(),
});

let store = createStoreState();
let connection = createConnection();

const createError = (code: string) =>
  Object.assign(new Error(`Store call failed: code=${code}`), {code});

const assertConnectionOpen = () => {
  if (!connection.isOpen) {
    throw createError(ErrorCode.NotPrepared);
  }
};

const convertTransaction = ({
  id,
  productId,
  status,
  isFinished,
}: Transaction): Purchase => {
  const fields = {
    id,
    transactionId: id,
    productId,
    purchaseToken: `token-${id}`,
    purchaseState: status === 'pending' ? 'pending' : 'purchased',
    transactionDate: 0,
    quantity: 1,
    isAutoRenewing: false,
  } as const;
  return Platform.OS === 'ios'
    ? {
        ...fields,
        store: 'apple',
        revocationDateIOS: status === 'refunded' ? Date.now() : null,
      }
    : {...fields, store: 'google', isAcknowledgedAndroid: isFinished};
};

const addTransaction = (overrides: Partial<Transaction> = {}) => {
  const transaction: Transaction = {
    id: `transaction-${store.transactions.length + 1}`,
    productId: PLUS_PRODUCT_ID,
    status: 'paid',
    isFinished: false,
    ...overrides,
  };
  store.transactions.push(transaction);
  return transaction;
};

const listTransactions = (...statuses: Transaction['status'][]) =>
  store.transactions.filter(({status}) => statuses.includes(status));

const listUnfinishedTransactions = () =>
  listTransactions('paid').filter(({isFinished}) => !isFinished);

const emitUpdate = (transaction: Transaction) => {
  if (connection.isOpen) {
    connection.updates.emit(convertTransaction(transaction));
  }
};

const emitError = (code: string) => connection.errors.emit(createError(code));

const PURCHASE_SIMULATIONS: Record<PurchaseOutcome, () => void> = {
  success: () => emitUpdate(addTransaction()),
  cancelled: () => emitError(ErrorCode.UserCancelled),
  error: () => emitError(ErrorCode.NetworkError),
  pending: () => {
    const transaction = addTransaction({status: 'pending'});
    if (Platform.OS === 'ios') {
      emitError(ErrorCode.DeferredPayment);
    } else {
      emitUpdate(transaction);
    }
  },
};

export const purchaseUpdatedListener = (
  listener: (purchase: Purchase) => void,
) => ({
  remove: connection.updates.addListener(listener),
});

export const purchaseErrorListener = (
  listener: (error: {code: string}) => void,
) => ({
  remove: connection.errors.addListener(listener),
});

export const initConnection = jest.fn(async () => {
  if (!store.isAvailable) {
    if (Platform.OS === 'android') {
      throw createError(ErrorCode.InitConnection);
    }
    return false;
  }
  const shouldRedeliver = Platform.OS === 'ios' && !connection.isOpen;
  connection.isOpen = true;
  if (shouldRedeliver) {
    listUnfinishedTransactions().forEach(emitUpdate);
  }
  return true;
});

export const fetchProducts = jest.fn(async ({skus}: {skus: string[]}) => {
  assertConnectionOpen();
  return skus
    .filter(sku => sku === PLUS_PRODUCT_ID)
    .map(id => ({id, displayPrice: MOCK_PRICE}));
});

/** Resolves without a result; the outcome is an event. */
export const requestPurchase = jest.fn(async () => {
  assertConnectionOpen();
  const isOwned = listTransactions('paid').some(
    ({productId}) => productId === PLUS_PRODUCT_ID,
  );
  // For an owned product, iOS suppresses the event as a duplicate.
  if (!isOwned) {
    PURCHASE_SIMULATIONS[store.purchaseOutcome]();
  } else if (Platform.OS === 'android') {
    emitError(ErrorCode.AlreadyOwned);
  }
});

export const restorePurchases = jest.fn(async () => {
  assertConnectionOpen();
  if (store.isSignInCancelled) {
    throw createError(ErrorCode.UserCancelled);
  }
});

export const getAvailablePurchases = jest.fn(
  async (options?: PurchaseOptions) => {
    assertConnectionOpen();
    if (Platform.OS === 'android') {
      return listTransactions('paid', 'pending').map(convertTransaction);
    }
    return options?.onlyIncludeActiveItemsIOS === false
      ? listTransactions('paid', 'refunded').map(convertTransaction)
      : listTransactions('paid').map(convertTransaction);
  },
);

export const getPendingTransactionsIOS = jest.fn(async () => {
  assertConnectionOpen();
  return Platform.OS === 'ios'
    ? listUnfinishedTransactions().map(convertTransaction)
    : [];
});

export const finishTransaction = jest.fn(
  async ({purchase}: {purchase: Purchase}) => {
    assertConnectionOpen();
    const transaction = store.transactions.find(({id}) => id === purchase.id);
    if (transaction) {
      transaction.isFinished = true;
    }
  },
);

export const iapMock = {
  /** An available store without purchases, in which a purchase succeeds. */
  resetStore: () => {
    store = createStoreState();
    connection = createConnection();
  },
  /** Drops the connection and listeners and keeps the purchases, as an app restart does. */
  resetConnection: () => {
    connection = createConnection();
  },
  /** False also closes an open connection. */
  setStoreAvailable: (isAvailable: boolean) => {
    store.isAvailable = isAvailable;
    connection.isOpen &&= isAvailable;
  },
  setPurchaseOutcome: (outcome: PurchaseOutcome) => {
    store.purchaseOutcome = outcome;
  },
  setSignInCancelled: (isCancelled: boolean) => {
    store.isSignInCancelled = isCancelled;
  },
  /** Adds an earlier purchase, by default paid and finished. Returns its id. */
  addPurchase: (overrides: Partial<Transaction> = {}) =>
    addTransaction({isFinished: true, ...overrides}).id,
  approvePendingPurchases: () => {
    for (const transaction of listTransactions('pending')) {
      transaction.status = 'paid';
      emitUpdate(transaction);
    }
  },
  /** Neither store sends an event for a refund. */
  refundPurchases: () => {
    for (const transaction of listTransactions('paid')) {
      transaction.status = 'refunded';
    }
  },
  emitError,
  getUnfinishedCount: () => listUnfinishedTransactions().length,
};
