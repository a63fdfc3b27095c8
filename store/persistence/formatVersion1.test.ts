import {createFakeDevice} from '../../dev/fakeDevice';
import {TEST_PIN} from '../../dev/presets';
import fixture from '../../test/fixtures/storedFormatV1.json';
import {getStoredState, launchStoreOnDevice} from '../../test/support/store';
import {verifyPin} from '../thunks/pin';

// The fixture is what a released app stored. Never edit it; add a migration.
const launchOnFixture = () => {
  jest.useFakeTimers({now: fixture.state.checkpoint.savedAt.wallTimeMs});
  const device = createFakeDevice();
  device.billing.status = 'unavailable';
  device.keyValueStorage.items = {state: JSON.stringify(fixture.state)};
  device.secureStorage.items = {
    pinCredential: JSON.stringify(fixture.pinCredential),
    lockout: JSON.stringify(fixture.lockout),
    trialStartedAt: fixture.trialStartedAt,
  };
  return launchStoreOnDevice(device);
};

test('every value of format version 1 reaches the store', async () => {
  const {store} = await launchOnFixture();

  expect(store.getState()).toMatchObject({
    ...fixture.state,
    lockout: fixture.lockout,
  });
});

test('format version 1 is written back unchanged', async () => {
  const {device} = await launchOnFixture();

  expect(getStoredState(device)).toEqual(fixture.state);
});

test('a credential of format version 1 verifies its PIN', async () => {
  const {store, clock} = await launchOnFixture();
  clock.advanceClock(fixture.lockout.remainingMs);

  expect(await store.dispatch(verifyPin(TEST_PIN))).toBe('correct');
});
