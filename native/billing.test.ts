import {Platform} from 'react-native';
import type {NetworkType} from '../domain/device';
import {createEmitter} from '../services/emitter';
import {FakeClock} from '../test/fakes/FakeClock';
import {
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  iapMock,
  initConnection,
  MOCK_PRICE,
  requestPurchase,
  restorePurchases,
} from '../test/mocks/reactNativeIap';
import {createBilling} from './billing';

jest.mock('react-native-iap', () => require('../test/mocks/reactNativeIap'));

const TOKEN = 'transaction-1';
const OK = {status: 'ok', token: TOKEN};
const CANCELLED = {status: 'cancelled'};
const PENDING = {status: 'cancelled', reason: 'pending'};
const NO_PURCHASE = {status: 'cancelled', reason: 'noPurchase'};
const UNAVAILABLE = {status: 'unavailable'};

const createUnsettledPromise = () => new Promise<never>(() => {});
const flushPromises = () => jest.advanceTimersByTimeAsync(0);

const setUpBilling = (networkType: NetworkType = 'wifi') => {
  const networkChanges = createEmitter<NetworkType>();
  const billing = createBilling(new FakeClock(), {
    addChangeListener: networkChanges.addListener,
  });
  networkChanges.emit(networkType);
  return billing;
};

const setUpBillingWithListener = () => {
  const billing = setUpBilling();
  const listener = jest.fn();
  const removeListener = billing.addPurchaseListener(listener);
  return {billing, listener, removeListener};
};

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  iapMock.resetStore();
});

afterEach(() => jest.clearAllTimers());

describe.each(['ios', 'android'] as const)('billing on %s', platform => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', platform);
  });

  describe('getProduct', () => {
    test('getProduct returns the price when the store is available', async () => {
      expect(await setUpBilling().getProduct()).toEqual({
        status: 'ok',
        price: MOCK_PRICE,
      });
    });

    test('getProduct returns unavailable when the store omits the product', async () => {
      fetchProducts.mockResolvedValueOnce([]);

      expect(await setUpBilling().getProduct()).toEqual(UNAVAILABLE);
    });

    test('getProduct returns unavailable when displayPrice is empty', async () => {
      fetchProducts.mockResolvedValueOnce([
        {id: 'app.peekahoo.plus', displayPrice: ''},
      ]);

      expect(await setUpBilling().getProduct()).toEqual(UNAVAILABLE);
    });

    test('getProduct returns unavailable when the query takes 30 s', async () => {
      fetchProducts.mockImplementationOnce(createUnsettledPromise);

      const result = setUpBilling().getProduct();
      await jest.advanceTimersByTimeAsync(30_000);

      expect(await result).toEqual(UNAVAILABLE);
    });
  });

  describe('connection', () => {
    test.each([
      'getProduct',
      'purchase',
      'restore',
      'getOwnedPurchase',
    ] as const)(
      '%s returns unavailable when the connection fails',
      async method => {
        iapMock.setStoreAvailable(false);

        expect(await setUpBilling()[method]()).toEqual(UNAVAILABLE);
      },
    );

    test('purchase returns ok when a failed connection has recovered', async () => {
      const billing = setUpBilling();
      iapMock.setStoreAvailable(false);
      await billing.purchase();

      iapMock.setStoreAvailable(true);

      expect(await billing.purchase()).toEqual(OK);
    });

    test('purchase reconnects when an open connection was lost', async () => {
      const billing = setUpBilling();
      await billing.getProduct();

      iapMock.setStoreAvailable(false);
      iapMock.setStoreAvailable(true);

      expect(await billing.purchase()).toEqual(OK);
    });

    test('purchase returns unavailable when connecting takes 30 s', async () => {
      initConnection.mockImplementationOnce(createUnsettledPromise);

      const result = setUpBilling().purchase();
      await jest.advanceTimersByTimeAsync(30_000);

      expect(await result).toEqual(UNAVAILABLE);
    });
  });

  describe('purchase', () => {
    test.each([
      [OK, 'success'],
      [CANCELLED, 'cancelled'],
      [PENDING, 'pending'],
      [UNAVAILABLE, 'error'],
    ] as const)(
      'purchase returns %j when the outcome is %s',
      async (expected, outcome) => {
        iapMock.setPurchaseOutcome(outcome);

        expect(await setUpBilling().purchase()).toEqual(expected);
      },
    );

    test.each([
      [PENDING, 'pending'],
      [UNAVAILABLE, 'already-owned'],
      [UNAVAILABLE, 'billing-unavailable'],
      [UNAVAILABLE, 'iap-not-available'],
      [UNAVAILABLE, 'item-unavailable'],
      [UNAVAILABLE, 'not-prepared'],
      [UNAVAILABLE, 'service-disconnected'],
      [UNAVAILABLE, 'service-error'],
      [UNAVAILABLE, 'service-timeout'],
      [UNAVAILABLE, 'sku-not-found'],
    ])(
      'purchase returns %j when nothing is owned and the error code is %s',
      async (expected, code) => {
        requestPurchase.mockImplementationOnce(async () =>
          iapMock.emitError(code),
        );

        expect(await setUpBilling().purchase()).toEqual(expected);
      },
    );

    test('purchase requests app.peekahoo.plus as a one-time product', async () => {
      await setUpBilling().purchase();

      expect(requestPurchase).toHaveBeenCalledWith({
        type: 'in-app',
        request: {
          apple: {sku: 'app.peekahoo.plus'},
          google: {skus: ['app.peekahoo.plus']},
        },
      });
    });

    test('purchase returns ok when the product is already owned', async () => {
      iapMock.addPurchase();

      expect(await setUpBilling().purchase()).toEqual(OK);
    });

    test('purchase returns ok when an owned product reports duplicate-purchase', async () => {
      iapMock.addPurchase();
      requestPurchase.mockImplementationOnce(async () =>
        iapMock.emitError('duplicate-purchase'),
      );

      expect(await setUpBilling().purchase()).toEqual(OK);
    });

    test('purchase returns unavailable when requestPurchase rejects', async () => {
      requestPurchase.mockRejectedValueOnce(new Error('Dispatch failed'));

      expect(await setUpBilling().purchase()).toEqual(UNAVAILABLE);
    });

    test('purchase returns unavailable when the sheet closes without an event', async () => {
      requestPurchase.mockResolvedValueOnce();

      expect(await setUpBilling().purchase()).toEqual(UNAVAILABLE);
    });

    test('purchase returns ok when the event arrives and requestPurchase never settles', async () => {
      requestPurchase.mockImplementationOnce(createUnsettledPromise);
      iapMock.addPurchase({status: 'pending'});
      const result = setUpBilling().purchase();
      await jest.advanceTimersByTimeAsync(120_000);

      iapMock.approvePendingPurchases();

      expect(await result).toEqual(OK);
    });

    test('purchase returns unavailable when the store does not answer for 10 minutes', async () => {
      requestPurchase.mockImplementationOnce(createUnsettledPromise);

      const result = setUpBilling().purchase();
      await jest.advanceTimersByTimeAsync(600_000);

      expect(await result).toEqual(UNAVAILABLE);
    });

    test('purchase shows one sheet when two calls overlap', async () => {
      const billing = setUpBilling();

      await Promise.all([billing.purchase(), billing.purchase()]);

      expect(requestPurchase).toHaveBeenCalledTimes(1);
    });
  });

  describe('restore', () => {
    test('restore returns ok when the account has a purchase', async () => {
      iapMock.addPurchase();

      expect(await setUpBilling().restore()).toEqual(OK);
    });

    test('restore returns noPurchase when the account has none', async () => {
      expect(await setUpBilling().restore()).toEqual(NO_PURCHASE);
    });

    test('restore returns noPurchase when only another product is owned', async () => {
      iapMock.addPurchase({productId: 'app.peekahoo.other'});

      expect(await setUpBilling().restore()).toEqual(NO_PURCHASE);
    });

    test('restore returns cancelled when the sign-in is cancelled', async () => {
      iapMock.setSignInCancelled(true);

      expect(await setUpBilling().restore()).toEqual(CANCELLED);
    });

    test('restore returns unavailable when the error code is sync-error', async () => {
      restorePurchases.mockRejectedValueOnce({code: 'sync-error'});

      expect(await setUpBilling().restore()).toEqual(UNAVAILABLE);
    });

    test('restore returns unavailable when the device is offline', async () => {
      expect(await setUpBilling('none').restore()).toEqual(UNAVAILABLE);
    });
  });

  describe('safety rule 16: a failed store query changes nothing', () => {
    test('getOwnedPurchase returns ok when the device is offline and the purchase is cached', async () => {
      iapMock.addPurchase();

      expect(await setUpBilling('none').getOwnedPurchase()).toEqual(OK);
    });

    test('getOwnedPurchase returns noPurchase when the purchase was refunded', async () => {
      iapMock.addPurchase();
      iapMock.refundPurchases();

      expect(await setUpBilling().getOwnedPurchase()).toEqual(NO_PURCHASE);
    });

    test('getOwnedPurchase returns ok when the product was bought again after a refund', async () => {
      iapMock.addPurchase({status: 'refunded'});
      const token = iapMock.addPurchase();

      expect(await setUpBilling().getOwnedPurchase()).toEqual({
        status: 'ok',
        token,
      });
    });

    test('getOwnedPurchase returns unavailable when the query rejects', async () => {
      getAvailablePurchases.mockRejectedValueOnce(new Error('Query failed'));

      expect(await setUpBilling().getOwnedPurchase()).toEqual(UNAVAILABLE);
    });

    test('getOwnedPurchase returns unavailable when the list is empty offline', async () => {
      expect(await setUpBilling('none').getOwnedPurchase()).toEqual(
        UNAVAILABLE,
      );
    });

    test('getOwnedPurchase returns ok when a purchase completes during the query', async () => {
      iapMock.addPurchase({status: 'pending'});
      getAvailablePurchases.mockImplementationOnce(async () => {
        iapMock.approvePendingPurchases();
        return [];
      });

      expect(await setUpBilling().getOwnedPurchase()).toEqual(OK);
    });

    test('getOwnedPurchase does not prompt for a sign-in', async () => {
      await setUpBilling().getOwnedPurchase();

      expect(restorePurchases).not.toHaveBeenCalled();
    });
  });

  describe('safety rule 16: a purchase is stored before it is finished', () => {
    test('purchase leaves the transaction unfinished', async () => {
      await setUpBilling().purchase();

      expect(iapMock.getUnfinishedCount()).toBe(1);
    });

    test('finishPurchase finishes the transaction as a non-consumable', async () => {
      const billing = setUpBilling();
      await billing.purchase();

      await billing.finishPurchase(TOKEN);

      expect(finishTransaction).toHaveBeenCalledWith({
        purchase: expect.objectContaining({id: TOKEN}),
        isConsumable: false,
      });
    });

    test('finishPurchase finishes a transaction from an earlier launch', async () => {
      await setUpBilling().purchase();
      iapMock.resetConnection();

      await setUpBilling().finishPurchase(TOKEN);

      expect(iapMock.getUnfinishedCount()).toBe(0);
    });

    test('finishPurchase finishes once when two calls overlap', async () => {
      const token = iapMock.addPurchase({isFinished: false});
      const billing = setUpBilling();

      await Promise.all([
        billing.finishPurchase(token),
        billing.finishPurchase(token),
      ]);

      expect(finishTransaction).toHaveBeenCalledTimes(1);
    });

    test.each([
      ['is already finished', {isFinished: true}],
      ['is pending', {isFinished: false, status: 'pending'}],
      ['has another token', {isFinished: false, id: 'other-transaction'}],
    ] as const)(
      'finishPurchase does nothing when the transaction %s',
      async (_, transaction) => {
        iapMock.addPurchase(transaction);

        await setUpBilling().finishPurchase(TOKEN);

        expect(finishTransaction).not.toHaveBeenCalled();
      },
    );

    test('finishPurchase retries when the previous attempt failed', async () => {
      const token = iapMock.addPurchase({isFinished: false});
      const billing = setUpBilling();
      finishTransaction.mockRejectedValueOnce(new Error('Finish failed'));
      await billing.finishPurchase(token);

      await billing.finishPurchase(token);

      expect(iapMock.getUnfinishedCount()).toBe(0);
    });

    test('finishPurchase retries when the previous attempt resolved without effect', async () => {
      const token = iapMock.addPurchase({isFinished: false});
      const billing = setUpBilling();
      finishTransaction.mockResolvedValueOnce();
      await billing.finishPurchase(token);

      await billing.finishPurchase(token);

      expect(iapMock.getUnfinishedCount()).toBe(0);
    });
  });

  describe('safety rule 16: a purchase that completes later is reported', () => {
    test('addPurchaseListener reports a pending purchase when it is approved', async () => {
      const {billing, listener} = setUpBillingWithListener();
      iapMock.setPurchaseOutcome('pending');
      await billing.purchase();

      iapMock.approvePendingPurchases();

      expect(listener.mock.calls).toEqual([[TOKEN]]);
    });

    test('addPurchaseListener reports a purchase that completes after the timeout', async () => {
      const {billing, listener} = setUpBillingWithListener();
      requestPurchase.mockImplementationOnce(createUnsettledPromise);
      iapMock.addPurchase({status: 'pending'});
      billing.purchase();
      await jest.advanceTimersByTimeAsync(600_000);

      iapMock.approvePendingPurchases();

      expect(listener.mock.calls).toEqual([[TOKEN]]);
    });

    test('addPurchaseListener does not repeat the result of purchase', async () => {
      const {billing, listener} = setUpBillingWithListener();

      await billing.purchase();

      expect(listener).not.toHaveBeenCalled();
    });

    test('addPurchaseListener reports nothing after the listener is removed', async () => {
      const {listener, removeListener} = setUpBillingWithListener();
      iapMock.addPurchase({status: 'pending'});
      await flushPromises();

      removeListener();
      iapMock.approvePendingPurchases();

      expect(listener).not.toHaveBeenCalled();
    });
  });
});

describe('safety rule 16: differences between the stores', () => {
  test('addPurchaseListener reports a transaction that iOS redelivers at launch', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    iapMock.addPurchase({isFinished: false});

    const {listener} = setUpBillingWithListener();
    await flushPromises();

    expect(listener.mock.calls).toEqual([[TOKEN]]);
  });

  test.each([
    [UNAVAILABLE, 'ios'],
    [NO_PURCHASE, 'android'],
  ] as const)(
    'getOwnedPurchase returns %j when the list is empty on %s',
    async (expected, platform) => {
      jest.replaceProperty(Platform, 'OS', platform);

      expect(await setUpBilling().getOwnedPurchase()).toEqual(expected);
    },
  );
});
