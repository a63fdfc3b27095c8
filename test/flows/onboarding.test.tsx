import {
  createFreshDevice,
  createOnboardedDevice,
  TEST_PIN,
} from '../../dev/presets';
import {
  enterPin,
  getTileLabels,
  hasText,
  pressButton,
  pressByRole,
  pressByTestId,
  pressHardwareBack,
} from '../support/actions';
import {getScreenName, launchOnDevice} from '../support/app';

const launchAtPinStep = async (device = createFreshDevice()) => {
  const app = await launchOnDevice(device);
  await pressByTestId('onboarding-next');
  await pressByTestId('onboarding-next');
  return app;
};

test('acceptance check 1: entering the PIN twice leads to Home with one default profile', async () => {
  await launchAtPinStep();
  await enterPin(TEST_PIN.repeat(2));

  expect(getTileLabels()).toEqual(['Family']);
});

test('the PIN step says that only reinstalling resets the PIN', async () => {
  await launchAtPinStep();

  expect(hasText(/only be reset by reinstalling/)).toBe(true);
});

test('a mismatch restarts PIN creation with a message', async () => {
  await launchAtPinStep();
  await enterPin(`${TEST_PIN}0000`);

  expect(hasText('Create your PIN')).toBe(true);
  expect(hasText(/didn’t match/)).toBe(true);
});

test('a 6-digit PIN opens the gate', async () => {
  await launchAtPinStep();
  await pressByRole('radio', '6 digits');
  await enterPin('908070'.repeat(2));
  await pressButton('Parents');
  await enterPin('908070');

  expect(getScreenName()).toBe('ParentArea');
});

test('a failed credential write keeps onboarding open with a message', async () => {
  const {device} = await launchAtPinStep();
  device.secureStorage.failsWrites = true;
  await enterPin(TEST_PIN.repeat(2));

  expect(hasText(/PIN couldn’t be saved/)).toBe(true);
});

test('declining photo access leads to the permission screen after the PIN', async () => {
  const device = createFreshDevice();
  device.mediaLibrary.promptResult = 'denied';
  await launchAtPinStep(device);
  await enterPin(TEST_PIN.repeat(2));

  expect(getScreenName()).toBe('Permission');
});

test('hardware back returns to the previous step', async () => {
  await launchAtPinStep();
  await pressHardwareBack();

  expect(hasText('Let Peekahoo show your photos')).toBe(true);
});

test('a restart after onboarding opens Home', async () => {
  const app = await launchAtPinStep();
  await enterPin(TEST_PIN.repeat(2));
  await app.restartApp();

  expect(getScreenName()).toBe('Home');
});

test('safety rule 10: onboarding replaces the credential and lockout of an earlier installation', async () => {
  const device = createOnboardedDevice();
  device.keyValueStorage.items = {};
  device.secureStorage.items.lockout = JSON.stringify({
    failedAttempts: 12,
    remainingMs: 900_000,
    measuredAtMs: 3_600_000,
  });
  const app = await launchAtPinStep(device);
  await enterPin('5678'.repeat(2));
  await app.restartApp();
  await pressButton('Parents');
  await enterPin('5678');

  expect(getScreenName()).toBe('ParentArea');
});

test('safety rule 15: the credential is absent from app storage and the store', async () => {
  const {device, store} = await launchAtPinStep();
  await enterPin(TEST_PIN.repeat(2));
  await pressButton('Parents');
  await enterPin();
  const {pinHash, pinSalt} = JSON.parse(
    device.secureStorage.items.pinCredential,
  );

  expect(
    JSON.stringify([device.keyValueStorage, store.getState()]),
  ).not.toMatch(new RegExp(`${pinHash}|${pinSalt}|pinLength|"${TEST_PIN}"`));
});
