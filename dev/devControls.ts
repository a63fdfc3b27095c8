import type {AppState, NetworkType} from '../domain/device';
import type {PermissionStatus} from '../domain/media';
import type {DownloadOutcome} from '../test/fakes/simulateDownload';
import type {BillingStatus} from './FakeBilling';
import type {FakeDevice, FakeServices} from './fakeDevice';
import type {PreviewNavigator} from './PreviewNavigator';

/** What the control panel and the browser tests can do to the simulated phone. */
export const createDevControls = (
  device: FakeDevice,
  services: FakeServices & {navigator: PreviewNavigator},
) => {
  const {
    appLifecycle,
    billing,
    clock,
    mediaLibrary,
    navigator,
    networkMonitor,
  } = services;

  return {
    device,
    services,
    advanceClock: (durationMs: number) => clock.advanceClock(durationMs),
    shiftWallClock: (offsetMs: number) => clock.shiftWallClock(offsetMs),
    setAppState: (state: AppState) => appLifecycle.setAppState(state),
    setNetworkType: (type: NetworkType) => networkMonitor.setNetworkType(type),
    setPermissionStatus: (status: PermissionStatus) =>
      mediaLibrary.setPermissionStatus(status),
    removeAlbum: (id: string) => mediaLibrary.removeAlbum(id),
    removeAsset: (id: string) => mediaLibrary.removeAsset(id),
    approvePurchase: () => billing.approvePurchase(),
    pressHardwareBack: () => navigator.pressHardwareBack(),
    setBillingStatus: (status: BillingStatus) => {
      device.billing.status = status;
    },
    setDownloadOutcome: (outcome: DownloadOutcome) => {
      device.mediaLibrary.downloadOutcome = outcome;
    },
    setCloudOnly: (id: string) => {
      device.mediaLibrary.isCloudOnlyById[id] = true;
    },
    setKioskActive: (isActive: boolean) => {
      device.system.isKioskActive = isActive;
    },
    setPlatform: (platform: 'ios' | 'android') => {
      device.system.kioskType =
        platform === 'ios' ? 'guidedAccess' : 'appPinning';
      device.mediaLibrary.supportsCloudAssets = platform === 'ios';
    },
  };
};

declare global {
  interface Window {
    devControls: ReturnType<typeof createDevControls>;
  }
}
