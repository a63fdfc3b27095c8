import {initConnection} from 'react-native-iap';
import type {Billing, PurchaseResult} from '../services/billing';
import type {Clock} from '../services/clock';
import type {NetworkMonitor} from '../services/device';
import {createEmitter} from '../services/emitter';
import {convertPurchaseError, UNAVAILABLE} from './purchaseResults';
import {
  addOutcomeListener,
  fetchPlusProduct,
  finishPlus,
  queryOwnedPlus,
  requestPlus,
  restorePlus,
} from './storeOperations';
import {waitWithTimeout} from './waitWithTimeout';

const QUERY_TIMEOUT_MS = 30_000;

/** Allows for signing in and adding a payment method. */
const INTERACTION_TIMEOUT_MS = 600_000;

export const createBilling = (
  clock: Clock,
  networkMonitor: NetworkMonitor,
): Billing => {
  const outcomes = createEmitter<PurchaseResult>();
  const finishingTokens = new Set<string>();
  let activePurchase: Promise<PurchaseResult> | null = null;
  let isOnline = false;

  addOutcomeListener(outcomes.emit);
  networkMonitor.addChangeListener(networkType => {
    isOnline = networkType !== 'none';
  });

  /** `initConnection` reuses an open connection and replaces a lost one. */
  const connectToStore = (): Promise<boolean> =>
    waitWithTimeout(clock, QUERY_TIMEOUT_MS, initConnection()).catch(
      () => false,
    );

  const runOperation = async <Result>(
    operation: () => Promise<Result>,
    timeoutMs = QUERY_TIMEOUT_MS,
  ): Promise<Result | typeof UNAVAILABLE> => {
    if (!(await connectToStore())) {
      return UNAVAILABLE;
    }
    return waitWithTimeout(clock, timeoutMs, operation()).catch(
      () => UNAVAILABLE,
    );
  };

  /** Either the event or the request's own result can be missing; the first counts. */
  const waitForPurchase = () =>
    new Promise<PurchaseResult>(resolve => {
      const removeListener = outcomes.addListener(resolve);
      requestPlus()
        .catch(convertPurchaseError)
        .then(resolve)
        .finally(removeListener);
    });

  /** A purchase that completes during the query overrides its stale result. */
  const getOwnedPurchase = () =>
    new Promise<PurchaseResult>(resolve => {
      const removeListener = outcomes.addListener(result => {
        if (result.status === 'ok') {
          resolve(result);
        }
      });
      runOperation(() => queryOwnedPlus(isOnline))
        .then(resolve)
        .finally(removeListener);
    });

  return {
    getProduct: () => runOperation(fetchPlusProduct),
    purchase: async () => {
      activePurchase ??= runOperation(waitForPurchase, INTERACTION_TIMEOUT_MS);
      const result = await activePurchase;
      activePurchase = null;
      return result;
    },
    restore: async () => {
      // Offline, Google Play answers from its cache instead of failing.
      if (!isOnline) {
        return UNAVAILABLE;
      }
      return runOperation(
        () => restorePlus().catch(convertPurchaseError),
        INTERACTION_TIMEOUT_MS,
      );
    },
    getOwnedPurchase,
    finishPurchase: async token => {
      if (finishingTokens.has(token)) {
        return;
      }
      finishingTokens.add(token);
      await runOperation(() => finishPlus(token));
      finishingTokens.delete(token);
    },
    addPurchaseListener: listener => {
      const removeListener = outcomes.addListener(result => {
        if (result.status === 'ok' && activePurchase === null) {
          listener(result.token);
        }
      });
      // The store sends events, redeliveries included, only once connected.
      connectToStore();
      return removeListener;
    },
  };
};
