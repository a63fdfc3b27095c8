import {
  createSystemState,
  FakeAppLifecycle,
  FakeDeviceAuthenticator,
  FakeHaptics,
  FakeKeepAwake,
  FakeKioskMode,
  FakeNetworkMonitor,
} from '../test/fakes/deviceFakes';
import {createClockState, FakeClock} from '../test/fakes/FakeClock';
import {
  createMediaLibraryState,
  type FakeAsset,
  FakeMediaLibrary,
} from '../test/fakes/FakeMediaLibrary';
import {createStorageState, FakeStorage} from '../test/fakes/FakeStorage';
import {createBillingState, FakeBilling} from './FakeBilling';

/** The `localStorage` key under which the preview keeps its `FakeDevice`. */
export const DEVICE_STORAGE_KEY = 'peekahoo.device';

/** Everything that outlives the app's process, as JSON that the fakes mutate. */
export const createFakeDevice = () => ({
  billing: createBillingState(),
  clock: createClockState(),
  keyValueStorage: createStorageState(),
  mediaLibrary: createMediaLibraryState(),
  secureStorage: createStorageState(),
  system: createSystemState(),
});

export type FakeDevice = ReturnType<typeof createFakeDevice>;

/** Every service except `navigator`. */
export const createFakeServices = (device: FakeDevice, assets: FakeAsset[]) => {
  const clock = new FakeClock(device.clock);

  return {
    appLifecycle: new FakeAppLifecycle(),
    billing: new FakeBilling(device.billing, device.system, clock),
    clock,
    deviceAuthenticator: new FakeDeviceAuthenticator(device.system),
    haptics: new FakeHaptics(),
    keepAwake: new FakeKeepAwake(),
    keyValueStorage: new FakeStorage(device.keyValueStorage),
    kioskMode: new FakeKioskMode(device.system),
    localeProvider: {getLanguageTag: () => device.system.languageTag},
    mediaLibrary: new FakeMediaLibrary(assets, clock, device.mediaLibrary),
    networkMonitor: new FakeNetworkMonitor(device.system),
    secureStorage: new FakeStorage(device.secureStorage),
  };
};

export type FakeServices = ReturnType<typeof createFakeServices>;
