import {PRESETS} from '../../dev/presets';
import {
  deferCall,
  flushPendingWork,
  getStoredState,
  launchStore,
} from '../../test/support/store';
import {selectIsPlusActive} from '../selectors';
import {reconcilePurchase, runBillingOperation} from './purchase';

describe('safety rule 16', () => {
  test('the purchase is stored before the transaction is finished', async () => {
    const {store, billing, device} = await launchStore();
    const storedAtFinish = [];
    billing.finishPurchase = async () =>
      storedAtFinish.push(getStoredState(device).entitlement.plusPurchased);
    await store.dispatch(runBillingOperation('purchase'));

    expect(storedAtFinish).toEqual([true]);
  });

  test('a failed write leaves the transaction unfinished', async () => {
    const {store, device} = await launchStore();
    device.keyValueStorage.failsWrites = true;
    await store.dispatch(runBillingOperation('purchase'));

    expect(device.billing.isFinished).toBe(false);
  });

  test('an unfinished transaction is finished at the next foreground', async () => {
    const {store, device, appLifecycle} = await launchStore();
    device.keyValueStorage.failsWrites = true;
    await store.dispatch(runBillingOperation('purchase'));
    device.keyValueStorage.failsWrites = false;
    appLifecycle.setAppState('active');
    await flushPendingWork();

    expect(device.billing.isFinished).toBe(true);
  });

  test('a purchase that completed while the app was not running unlocks Plus at launch', async () => {
    const {store} = await launchStore({billing: {isOwned: true}});

    expect(selectIsPlusActive(store.getState())).toBe(true);
  });

  test('a failed store query keeps Plus', async () => {
    const {store} = await launchStore({
      ...PRESETS.plus,
      billing: {isOwned: false, status: 'unavailable'},
    });

    expect(selectIsPlusActive(store.getState())).toBe(true);
  });

  test('a query that started before a purchase does not revoke it', async () => {
    const {store, billing} = await launchStore();
    const resolveQuery = deferCall(billing, 'getOwnedPurchase');
    store.dispatch(reconcilePurchase());
    billing.approvePurchase();
    resolveQuery({status: 'cancelled', reason: 'noPurchase'});
    await flushPendingWork();

    expect(selectIsPlusActive(store.getState())).toBe(true);
  });
});

test('a refund ends Plus', async () => {
  const {store} = await launchStore({
    ...PRESETS.plus,
    billing: {isOwned: false},
  });

  expect(selectIsPlusActive(store.getState())).toBe(false);
});
