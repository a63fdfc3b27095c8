import {Platform} from 'react-native';
import {
  ACCESS_CONTROL,
  ACCESSIBLE,
  ERROR_CODE,
  getGenericPassword,
  isPasscodeAuthAvailable,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type {Clock} from '../services/clock';
import type {
  AppLifecycle,
  AuthenticationPrompt,
  AuthenticationResult,
  DeviceAuthenticator,
} from '../services/device';
import {getErrorCode} from './getErrorCode';
import {createKeystoreAuthWindow} from './keystoreAuthWindow';

const SERVICE_NAME = 'app.peekahoo.deviceAuthentication';

/** Earlier levels cannot offer strong biometrics and the screen lock together. */
const MIN_ANDROID_API_LEVEL = 30;

type Authenticate = DeviceAuthenticator['authenticate'];

const isAvailable = async (): Promise<boolean> => {
  if (Platform.OS === 'android' && Platform.Version < MIN_ANDROID_API_LEVEL) {
    return false;
  }
  return isPasscodeAuthAvailable().catch(() => false);
};

const getItemOptions = ({title, cancelLabel}: AuthenticationPrompt) => ({
  service: SERVICE_NAME,
  accessControl: ACCESS_CONTROL.BIOMETRY_ANY_OR_DEVICE_PASSCODE,
  authenticationPrompt: {title, cancel: cancelLabel},
});

/** The item holds no secret: it exists so that accessing it prompts. */
const writeItem = (prompt: AuthenticationPrompt) =>
  setGenericPassword('parent', 'authenticated', {
    ...getItemOptions(prompt),
    accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
    storage: STORAGE_TYPE.AES_GCM,
  });

const convertError = (error: unknown): AuthenticationResult =>
  getErrorCode(error) === ERROR_CODE.AUTH_CANCELED
    ? 'cancelled'
    : 'unavailable';

/** On iOS the write replaces the item silently and the read prompts. */
const authenticateOnIos: Authenticate = async (prompt, signal) => {
  await writeItem(prompt);
  if (signal.aborted) {
    return 'cancelled';
  }
  const item = await getGenericPassword(getItemOptions(prompt));
  return item ? 'ok' : 'unavailable';
};

/** On Android the write prompts, and a read directly after it would not. */
const showAndroidPrompt = async (
  prompt: AuthenticationPrompt,
): Promise<AuthenticationResult> => {
  const item = await writeItem(prompt);
  return item && item.storage === STORAGE_TYPE.AES_GCM ? 'ok' : 'unavailable';
};

/**
 * Every call recreates the item, so a key that a screen lock change has
 * invalidated is never used.
 */
export const createDeviceAuthenticator = (
  clock: Clock,
  appLifecycle: AppLifecycle,
): DeviceAuthenticator => {
  const authWindow = createKeystoreAuthWindow(clock, appLifecycle);
  let previousCall: Promise<unknown> = Promise.resolve();

  const authenticateOnAndroid: Authenticate = async (prompt, signal) => {
    await resetGenericPassword({service: SERVICE_NAME});
    await authWindow.waitUntilExpired(signal);
    if (signal.aborted) {
      return 'cancelled';
    }
    const result = await showAndroidPrompt(prompt).catch(convertError);
    if (result !== 'cancelled') {
      authWindow.recordAuthentication();
    }
    return result;
  };

  const authenticateOnDevice: Authenticate = async (prompt, signal) => {
    if (!(await isAvailable())) {
      return 'unavailable';
    }
    return Platform.OS === 'ios'
      ? authenticateOnIos(prompt, signal)
      : authenticateOnAndroid(prompt, signal);
  };

  return {
    isAvailable,
    authenticate: (prompt, signal) => {
      // Calls run in sequence, so that one prompt never satisfies two of them.
      const call = previousCall
        .then(() => authenticateOnDevice(prompt, signal))
        .catch(convertError);
      previousCall = call;
      return call;
    },
  };
};
