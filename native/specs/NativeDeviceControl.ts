import {type TurboModule, TurboModuleRegistry} from 'react-native';

export interface Spec extends TurboModule {
  /** Milliseconds since boot, including device sleep. */
  getMonotonicTimeMs(): number;
  setKeepAwake(isEnabled: boolean): void;
  /** Guided Access on iOS, app pinning on Android. */
  isKioskModeActive(): Promise<boolean>;
  /** No effect on iOS, where only the user can start Guided Access. */
  startKioskMode(): void;
  stopKioskMode(): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeDeviceControl');
