import type {AppState, NetworkType} from '../domain/device';
import type {Unsubscribe} from './emitter';

export interface AppLifecycle {
  getAppState(): AppState;
  addChangeListener(listener: (appState: AppState) => void): Unsubscribe;
}

export interface NetworkMonitor {
  /** Reports the current type soon after subscribing, then every change. */
  addChangeListener(listener: (networkType: NetworkType) => void): Unsubscribe;
}

export interface LocaleProvider {
  /** The BCP 47 tag of the device's first language. */
  getLanguageTag(): string;
}

export type HapticEffect = 'tick' | 'success' | 'error';

export interface Haptics {
  playEffect(effect: HapticEffect): void;
}

export interface KeepAwake {
  setEnabled(isEnabled: boolean): void;
}

/** The system feature that keeps a child inside the app. */
export interface KioskMode {
  readonly type: 'guidedAccess' | 'appPinning';
  /** Android has no change event, so callers poll this. Never rejects. */
  isActive(): Promise<boolean>;
  /** Shows the app pinning prompt, which the user may decline. No effect on iOS. */
  requestPinning(): void;
  releasePinning(): void;
}

export interface AuthenticationPrompt {
  title: string;
  cancelLabel: string;
}

export type AuthenticationResult = 'ok' | 'cancelled' | 'unavailable';

/** Biometrics or the device passcode. No method rejects. */
export interface DeviceAuthenticator {
  /** True when the device can be relied on to show a prompt. */
  isAvailable(): Promise<boolean>;
  /** When `signal` aborts before the prompt appears, resolves `cancelled` without one. */
  authenticate(
    prompt: AuthenticationPrompt,
    signal: AbortSignal,
  ): Promise<AuthenticationResult>;
}
