import {createOnboardedDevice, PRESETS} from '../../dev/presets';
import {
  CORRUPT_STATE_KEY,
  STATE_KEY,
} from '../../store/persistence/storedState';
import {
  enterPin,
  getTileLabels,
  hasText,
  openParentArea,
  pressButton,
  pressByRole,
  setAppState,
} from '../support/actions';
import {
  advanceTime,
  getScreenName,
  launchApp,
  launchOnDevice,
} from '../support/app';
import {getStoredState} from '../support/store';

describe('safety rule 14: a read error', () => {
  const launchWithReadError = () => {
    const device = createOnboardedDevice(PRESETS.family);
    device.keyValueStorage.failsReads = true;
    return launchOnDevice(device);
  };

  test('blocks every write', async () => {
    const app = await launchWithReadError();
    jest.spyOn(app.keyValueStorage, 'setItem');
    await setAppState(app, 'background');
    await setAppState(app, 'active');
    await advanceTime(10_000);

    expect(app.keyValueStorage.setItem).not.toHaveBeenCalled();
  });

  test('opens the stored profiles after a successful retry', async () => {
    const {device} = await launchWithReadError();
    device.keyValueStorage.failsReads = false;
    await pressButton('Try again');

    expect(getTileLabels()).toHaveLength(4);
  });
});

test('safety rule 14: a read that takes 10 s opens the stored profiles', async () => {
  const device = createOnboardedDevice(PRESETS.family);
  const getItem = key =>
    new Promise(resolve =>
      setTimeout(resolve, 10_000, device.keyValueStorage.items[key]),
    );
  await launchOnDevice(device, undefined, {
    keyValueStorage: {getItem, setItem: async () => {}},
  });
  await advanceTime(10_000);

  expect(getTileLabels()).toHaveLength(4);
});

describe('safety rule 14: corrupt data', () => {
  const launchWithStoredValue = createValue => {
    const device = createOnboardedDevice();
    device.keyValueStorage.items[STATE_KEY] = createValue(
      getStoredState(device),
    );
    return launchOnDevice(device);
  };

  test.each([
    ['truncated JSON', state => JSON.stringify(state).slice(0, 50)],
    ['an empty string', () => ''],
    ['null', () => 'null'],
    [
      'a missing slice',
      state => JSON.stringify({...state, excludedAssets: undefined}),
    ],
    [
      'an invalid excluded asset',
      state => JSON.stringify({...state, excludedAssets: [{id: 'a'}]}),
    ],
    ['no default profile', state => JSON.stringify({...state, profiles: []})],
    [
      'a value out of range',
      state =>
        JSON.stringify({
          ...state,
          settings: {...state.settings, holdSeconds: 0},
        }),
    ],
    [
      'an unknown version',
      state =>
        JSON.stringify({...state, _persist: {version: 99, rehydrated: true}}),
    ],
  ])('%s shows the recovery screen', async (_name, createValue) => {
    await launchWithStoredValue(createValue);

    expect(hasText('The saved settings are damaged')).toBe(true);
  });

  test('the reset needs the gate', async () => {
    await launchWithStoredValue(() => '{');
    await pressButton('Reset settings');

    expect(getScreenName()).toBe('PinGate');
  });

  test('an accepted reset reaches Home and keeps the raw value', async () => {
    const app = await launchWithStoredValue(() => '{');
    await pressButton('Reset settings');
    await enterPin();
    await pressButton('Reset and show all photos');
    await app.restartApp();

    expect(getScreenName()).toBe('Home');
    expect(app.device.keyValueStorage.items[CORRUPT_STATE_KEY]).toBe('{');
  });
});

describe('safety rule 14: a failed write', () => {
  const launchWithFailedWrite = async () => {
    const app = await launchApp();
    await openParentArea('Viewing');
    app.device.keyValueStorage.failsWrites = true;
    await pressByRole('radio', 'Videos');
    return app;
  };

  test('is reported to the parent', async () => {
    await launchWithFailedWrite();

    expect(hasText('Changes aren’t saved yet')).toBe(true);
  });

  test('is stored by a retry', async () => {
    const {device} = await launchWithFailedWrite();
    device.keyValueStorage.failsWrites = false;
    await pressButton('Try again');

    expect(getStoredState(device).profiles[0].filter).toBe('video');
  });
});

test.each([
  ['missing', {items: {}}],
  ['unreadable', {failsReads: true}],
  ['invalid', {items: {pinCredential: '{}'}}],
])(
  'safety rule 10: a credential that is %s explains reinstalling',
  async (_name, secureStorage) => {
    const device = createOnboardedDevice();
    Object.assign(device.secureStorage, secureStorage);
    await launchOnDevice(device);

    expect(hasText(/reinstall the app to set a new PIN/)).toBe(true);
  },
);

test('safety rule 8: an invalid lockout record locks the keypad for 15 minutes', async () => {
  const device = createOnboardedDevice();
  device.secureStorage.items.lockout = '{';
  await launchOnDevice(device);
  await pressButton('Parents');

  expect(hasText(/Try again in 15:00/)).toBe(true);
});

test('safety rule 11: a tile needs the gate while no checkpoint can be written', async () => {
  const device = createOnboardedDevice(PRESETS.family);
  device.keyValueStorage.failsWrites = true;
  await launchOnDevice(device);
  await pressButton('Mia');

  expect(getScreenName()).toBe('PinGate');
});
