import type {AppState, NetworkType} from '../../domain/device';
import type {
  AppLifecycle,
  AuthenticationResult,
  DeviceAuthenticator,
  HapticEffect,
  Haptics,
  KeepAwake,
  KioskMode,
  NetworkMonitor,
} from '../../services/device';
import {createEmitter} from '../../services/emitter';

export interface SystemState {
  languageTag: string;
  networkType: NetworkType;
  authenticationResult: AuthenticationResult;
  kioskType: KioskMode['type'];
  isKioskActive: boolean;
  /** The user's answer to the app pinning prompt. */
  acceptsPinning: boolean;
}

export const createSystemState = (): SystemState => ({
  languageTag: 'en-US',
  networkType: 'wifi',
  authenticationResult: 'ok',
  kioskType: 'guidedAccess',
  isKioskActive: false,
  acceptsPinning: true,
});

export class FakeAppLifecycle implements AppLifecycle {
  private appState: AppState = 'active';
  private readonly changes = createEmitter<AppState>();

  addChangeListener = this.changes.addListener;

  getAppState() {
    return this.appState;
  }

  setAppState(appState: AppState) {
    this.appState = appState;
    this.changes.emit(appState);
  }
}

export class FakeNetworkMonitor implements NetworkMonitor {
  private readonly changes = createEmitter<NetworkType>();

  constructor(private readonly state: SystemState) {}

  addChangeListener(listener: (networkType: NetworkType) => void) {
    listener(this.state.networkType);
    return this.changes.addListener(listener);
  }

  setNetworkType(networkType: NetworkType) {
    this.state.networkType = networkType;
    this.changes.emit(networkType);
  }
}

export class FakeDeviceAuthenticator implements DeviceAuthenticator {
  promptCount = 0;

  constructor(private readonly state: SystemState) {}

  async isAvailable() {
    return this.state.authenticationResult !== 'unavailable';
  }

  async authenticate() {
    this.promptCount += 1;
    return this.state.authenticationResult;
  }
}

export class FakeKioskMode implements KioskMode {
  constructor(private readonly state: SystemState) {}

  get type() {
    return this.state.kioskType;
  }

  async isActive() {
    return this.state.isKioskActive;
  }

  requestPinning() {
    this.state.isKioskActive ||= this.state.acceptsPinning;
  }

  releasePinning() {
    this.state.isKioskActive = false;
  }
}

export class FakeHaptics implements Haptics {
  lastEffect: HapticEffect | null = null;

  playEffect(effect: HapticEffect) {
    this.lastEffect = effect;
  }
}

export class FakeKeepAwake implements KeepAwake {
  isEnabled = false;

  setEnabled(isEnabled: boolean) {
    this.isEnabled = isEnabled;
  }
}
