import {Platform} from 'react-native';
import {createFakeServices} from '../../dev/fakeDevice';
import {createOnboardedDevice} from '../../dev/presets';
import {createBilling} from '../../native/billing';
import {iapMock} from '../mocks/reactNativeIap';
import {hasText, openParentArea, pressButton} from '../support/actions';
import {
  getVisibleScreen,
  launchApp,
  launchOnDevice,
  performAction,
} from '../support/app';

jest.mock('react-native-iap', () => require('../mocks/reactNativeIap'));

describe.each(['ios', 'android'])(
  'the Plus screen over the billing adapter on %s',
  platform => {
    beforeEach(async () => {
      jest.replaceProperty(Platform, 'OS', platform);
      iapMock.resetStore();
      const device = createOnboardedDevice();
      const {clock, networkMonitor} = createFakeServices(device, []);
      await launchOnDevice(device, [], {
        billing: createBilling(clock, networkMonitor),
      });
      await openParentArea('Plus');
    });

    test.each([
      ['success', 'Plus is yours'],
      ['cancelled', 'Purchase cancelled'],
      ['pending', 'Waiting for approval'],
      ['error', 'Store unavailable, try again later'],
    ])('the purchase outcome %s shows %j', async (outcome, expectedText) => {
      iapMock.setPurchaseOutcome(outcome);
      await pressButton(/^Buy Plus/);

      expect(hasText(expectedText)).toBe(true);
    });

    test('a purchase leaves no unfinished transaction', async () => {
      await pressButton(/^Buy Plus/);

      expect(iapMock.getUnfinishedCount()).toBe(0);
    });

    test('safety rule 16: a later approval unlocks Plus by itself', async () => {
      iapMock.setPurchaseOutcome('pending');
      await pressButton(/^Buy Plus/);
      await performAction(iapMock.approvePendingPurchases);

      expect(hasText('Plus is yours')).toBe(true);
    });

    test('restore with a prior purchase unlocks Plus', async () => {
      iapMock.addPurchase();
      await pressButton('Restore purchase');

      expect(hasText('Plus is yours')).toBe(true);
    });

    test('restore without a prior purchase says so', async () => {
      await pressButton('Restore purchase');

      expect(hasText('No purchase found')).toBe(true);
    });

    test('restore with the store unavailable says so', async () => {
      iapMock.setStoreAvailable(false);
      await pressButton('Restore purchase');

      expect(hasText('Store unavailable, try again later')).toBe(true);
    });
  },
);

describe('a slow store', () => {
  const getBuyButton = () =>
    getVisibleScreen().getByRole('button', {name: /^Buy Plus/});

  test('Buy is busy while the price loads', async () => {
    await launchApp({billing: {delayMs: 5_000}});
    await openParentArea('Plus');

    expect(getBuyButton()).toBeBusy();
  });

  test('Buy is disabled while a purchase is in progress', async () => {
    const {device} = await launchApp();
    await openParentArea('Plus');
    device.billing.delayMs = 5_000;
    await pressButton(/^Buy Plus/);

    expect(getBuyButton()).toBeDisabled();
  });
});
