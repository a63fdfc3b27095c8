import type {AppState} from '../domain/device';
import type {Clock} from '../services/clock';
import type {AppLifecycle} from '../services/device';

/**
 * react-native-keychain's keys stay usable for 5 s after an authentication.
 * Keystore truncates the elapsed time to whole seconds, which adds up to 1 s.
 */
const AUTH_WINDOW_MS = 6_000;

/**
 * Tracks the period in which Android's Keystore may accept an earlier
 * authentication instead of prompting. Unlocking the device is one, and any
 * return to the foreground may follow an unlock.
 */
export const createKeystoreAuthWindow = (
  clock: Clock,
  appLifecycle: AppLifecycle,
) => {
  const getExpiryTimeMs = (appState: AppState) =>
    appState === 'active'
      ? clock.getMonotonicTimeMs() + AUTH_WINDOW_MS
      : Infinity;

  let expiryTimeMs = getExpiryTimeMs(appLifecycle.getAppState());
  appLifecycle.addChangeListener(appState => {
    expiryTimeMs = getExpiryTimeMs(appState);
  });

  return {
    recordAuthentication: (): void => {
      expiryTimeMs = getExpiryTimeMs(appLifecycle.getAppState());
    },
    /** Also resolves when `signal` aborts. */
    waitUntilExpired: (signal: AbortSignal) =>
      new Promise<void>(resolve => {
        const checkExpiry = () => {
          if (signal.aborted || clock.getMonotonicTimeMs() >= expiryTimeMs) {
            removeTickListener();
            signal.removeEventListener('abort', checkExpiry);
            resolve();
          }
        };
        const removeTickListener = clock.addTickListener(checkExpiry);
        signal.addEventListener('abort', checkExpiry);
        checkExpiry();
      }),
  };
};
