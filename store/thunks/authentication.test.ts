import {TEST_PIN} from '../../dev/presets';
import {
  deferCall,
  flushPendingWork,
  launchStore,
} from '../../test/support/store';
import {closeGate, selectIsGatePassed} from '../gate';
import {passGateWithBiometrics, passGateWithPin} from './authentication';
import {openGate} from './gate';

const launchAtGate = async preset => {
  const app = await launchStore(preset);
  app.store.dispatch(openGate({type: 'openParentArea'}));
  return app;
};

describe('safety rule 8: passGateWithPin', () => {
  test('stores a correct PIN as a failed attempt first', async () => {
    const {store, secureStorage} = await launchAtGate();
    deferCall(secureStorage, 'setItem');
    store.dispatch(passGateWithPin(TEST_PIN));
    await flushPendingWork();

    expect(secureStorage.setItem.mock.calls).toEqual([
      ['lockout', expect.stringContaining('"failedAttempts":1')],
    ]);
    expect(selectIsGatePassed(store.getState())).toBe(false);
  });

  test('verifies nothing when the attempt cannot be stored', async () => {
    const {store, device} = await launchAtGate();
    device.secureStorage.failsWrites = true;

    expect(await store.dispatch(passGateWithPin(TEST_PIN))).toBe(
      'storageError',
    );
    expect(selectIsGatePassed(store.getState())).toBe(false);
  });
});

test('a biometric result for a closed gate does not pass the next gate', async () => {
  const {store, deviceAuthenticator} = await launchAtGate({
    plus: 'purchased',
    settings: {biometricsEnabled: true},
  });
  const resolvePrompt = deferCall(deviceAuthenticator, 'authenticate');
  store.dispatch(passGateWithBiometrics());
  store.dispatch(closeGate());
  store.dispatch(openGate({type: 'openParentArea'}));
  resolvePrompt('ok');
  await flushPendingWork();

  expect(selectIsGatePassed(store.getState())).toBe(false);
});
