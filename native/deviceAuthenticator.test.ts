import {Platform} from 'react-native';
import * as Keychain from 'react-native-keychain';
import type {AppState} from '../domain/device';
import {createEmitter} from '../services/emitter';
import {FakeClock} from '../test/fakes/FakeClock';
import {createDeviceAuthenticator} from './deviceAuthenticator';

jest.mock('react-native-keychain', () => ({
  ACCESS_CONTROL: {
    BIOMETRY_ANY_OR_DEVICE_PASSCODE: 'BiometryAnyOrDevicePasscode',
  },
  ACCESSIBLE: {
    WHEN_PASSCODE_SET_THIS_DEVICE_ONLY:
      'AccessibleWhenPasscodeSetThisDeviceOnly',
  },
  ERROR_CODE: {AUTH_CANCELED: 'E_AUTH_CANCELED'},
  STORAGE_TYPE: {
    AES_GCM: 'KeystoreAESGCM',
    AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth',
  },
  getGenericPassword: jest.fn(),
  isPasscodeAuthAvailable: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

const keychain = jest.mocked(Keychain);

const AUTH_WINDOW_MS = 6_000;
const PROMPT = {title: 'Open the parent area', cancelLabel: 'Use PIN'};
const ITEM = {
  service: 'app.peekahoo.deviceAuthentication',
  storage: Keychain.STORAGE_TYPE.AES_GCM,
  username: 'parent',
  password: 'authenticated',
};
const PROMPT_OPTIONS = {
  service: ITEM.service,
  accessControl: 'BiometryAnyOrDevicePasscode',
  authenticationPrompt: {title: 'Open the parent area', cancel: 'Use PIN'},
};

const setUpAuthenticator = () => {
  const appStateChanges = createEmitter<AppState>();
  let currentAppState: AppState = 'active';
  const authenticator = createDeviceAuthenticator(new FakeClock(), {
    getAppState: () => currentAppState,
    addChangeListener: appStateChanges.addListener,
  });
  const controller = new AbortController();

  return {
    controller,
    isAvailable: () => authenticator.isAvailable(),
    authenticate: () => authenticator.authenticate(PROMPT, controller.signal),
    setAppState: (appState: AppState) => {
      currentAppState = appState;
      appStateChanges.emit(appState);
    },
  };
};

const setUpAfterAuthWindow = async () => {
  const context = setUpAuthenticator();
  await jest.advanceTimersByTimeAsync(AUTH_WINDOW_MS);
  return context;
};

const setPlatform = (os: 'ios' | 'android', apiLevel = 30) => {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
};

beforeEach(() => {
  jest.useFakeTimers();
  keychain.isPasscodeAuthAvailable.mockReset().mockResolvedValue(true);
  keychain.resetGenericPassword.mockReset().mockResolvedValue(true);
  keychain.setGenericPassword.mockReset().mockResolvedValue(ITEM);
  keychain.getGenericPassword.mockReset().mockResolvedValue(ITEM);
});

afterEach(() => jest.clearAllTimers());

describe.each([
  {os: 'ios', promptingCall: keychain.getGenericPassword},
  {os: 'android', promptingCall: keychain.setGenericPassword},
] as const)('safety rule 9: authentication on $os', ({os, promptingCall}) => {
  beforeEach(() => setPlatform(os));

  test('isAvailable returns true when a screen lock is set', async () => {
    expect(await setUpAuthenticator().isAvailable()).toBe(true);
  });

  test('isAvailable returns false when the check rejects', async () => {
    keychain.isPasscodeAuthAvailable.mockRejectedValue(
      new Error('Check failed'),
    );

    expect(await setUpAuthenticator().isAvailable()).toBe(false);
  });

  test('authenticate returns ok when the prompt is passed', async () => {
    const {authenticate} = await setUpAfterAuthWindow();

    expect(await authenticate()).toBe('ok');
  });

  test('authenticate writes its own item with access control', async () => {
    const {authenticate} = await setUpAfterAuthWindow();

    await authenticate();

    expect(keychain.setGenericPassword.mock.calls).toEqual([
      [ITEM.username, ITEM.password, expect.objectContaining(PROMPT_OPTIONS)],
    ]);
  });

  test('authenticate returns unavailable when no screen lock is set', async () => {
    keychain.isPasscodeAuthAvailable.mockResolvedValue(false);

    expect(await setUpAuthenticator().authenticate()).toBe('unavailable');
  });

  test.each([
    ['cancelled', 'E_AUTH_CANCELED'],
    ['unavailable', 'E_AUTH_ERROR'],
    ['unavailable', 'E_BIOMETRIC_LOCKOUT'],
  ])(
    'authenticate returns %s when the prompt rejects with %s',
    async (expected, code) => {
      const {authenticate} = await setUpAfterAuthWindow();
      promptingCall.mockRejectedValue({code});

      expect(await authenticate()).toBe(expected);
    },
  );

  test('authenticate returns unavailable when the Keychain returns no item', async () => {
    const {authenticate} = await setUpAfterAuthWindow();
    promptingCall.mockResolvedValue(false);

    expect(await authenticate()).toBe('unavailable');
  });

  test('authenticate returns cancelled without a prompt when signal is aborted', async () => {
    const {authenticate, controller} = await setUpAfterAuthWindow();
    controller.abort();

    expect(await authenticate()).toBe('cancelled');
    expect(promptingCall).not.toHaveBeenCalled();
  });
});

describe('safety rule 9: iOS prompts on every read', () => {
  beforeEach(() => setPlatform('ios'));

  test('authenticate reads the item once per call without waiting', async () => {
    const {authenticate} = setUpAuthenticator();

    await authenticate();
    await authenticate();

    expect(keychain.getGenericPassword.mock.calls).toEqual([
      [PROMPT_OPTIONS],
      [PROMPT_OPTIONS],
    ]);
  });

  test('authenticate returns unavailable when the write rejects', async () => {
    keychain.setGenericPassword.mockRejectedValue({code: 'E_PASSCODE_NOT_SET'});

    expect(await setUpAuthenticator().authenticate()).toBe('unavailable');
  });
});

describe('safety rule 9: Android counts only a call that must have prompted', () => {
  const getPromptCount = () =>
    keychain.setGenericPassword.mock.calls.length +
    keychain.getGenericPassword.mock.calls.length;

  /** The time until the next prompt, in steps of 250 ms; Infinity after a minute. */
  const measurePromptDelayMs = async () => {
    const initialCount = getPromptCount();
    await jest.advanceTimersByTimeAsync(0);
    for (let delayMs = 0; delayMs < 60_000; delayMs += 250) {
      if (getPromptCount() > initialCount) {
        return delayMs;
      }
      await jest.advanceTimersByTimeAsync(250);
    }
    return Infinity;
  };

  beforeEach(() => setPlatform('android'));

  test('authenticate returns unavailable when the API level is 29', async () => {
    setPlatform('android', 29);

    expect(await setUpAuthenticator().authenticate()).toBe('unavailable');
  });

  test('authenticate returns unavailable when the storage is unauthenticated', async () => {
    const {authenticate} = await setUpAfterAuthWindow();
    keychain.setGenericPassword.mockResolvedValue({
      ...ITEM,
      storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
    });

    expect(await authenticate()).toBe('unavailable');
  });

  test('authenticate returns ok when the previous key was invalidated', async () => {
    const {authenticate} = await setUpAfterAuthWindow();
    keychain.setGenericPassword.mockRejectedValue({code: 'E_AUTH_INVALIDATED'});
    keychain.resetGenericPassword.mockImplementation(async () => {
      keychain.setGenericPassword.mockResolvedValue(ITEM);
      return true;
    });

    expect(await authenticate()).toBe('ok');
  });

  test('authenticate prompts at once when the window has expired', async () => {
    const {authenticate} = await setUpAfterAuthWindow();

    authenticate();

    expect(await measurePromptDelayMs()).toBe(0);
  });

  test('authenticate waits for the window when the app has just launched', async () => {
    setUpAuthenticator().authenticate();

    expect(await measurePromptDelayMs()).toBe(AUTH_WINDOW_MS);
  });

  test('authenticate waits for the rest of the window when the app became active 2 s ago', async () => {
    const {authenticate, setAppState} = await setUpAfterAuthWindow();
    setAppState('background');
    setAppState('active');
    await jest.advanceTimersByTimeAsync(2_000);

    authenticate();

    expect(await measurePromptDelayMs()).toBe(AUTH_WINDOW_MS - 2_000);
  });

  test('authenticate restarts the wait when the app becomes active during it', async () => {
    const {authenticate, setAppState} = setUpAuthenticator();
    authenticate();
    await jest.advanceTimersByTimeAsync(4_000);

    setAppState('background');
    setAppState('active');

    expect(await measurePromptDelayMs()).toBe(AUTH_WINDOW_MS);
  });

  test('authenticate does not prompt while the app is in the background', async () => {
    const {authenticate, setAppState} = await setUpAfterAuthWindow();
    setAppState('background');

    authenticate();

    expect(await measurePromptDelayMs()).toBe(Infinity);
  });

  test('authenticate waits for the window when the previous call succeeded', async () => {
    const {authenticate} = await setUpAfterAuthWindow();
    await authenticate();

    authenticate();

    expect(await measurePromptDelayMs()).toBe(AUTH_WINDOW_MS);
  });

  test('authenticate prompts at once when the previous call was cancelled', async () => {
    const {authenticate} = await setUpAfterAuthWindow();
    keychain.setGenericPassword.mockRejectedValueOnce({
      code: 'E_AUTH_CANCELED',
    });
    await authenticate();

    authenticate();

    expect(await measurePromptDelayMs()).toBe(0);
  });

  test('authenticate waits for the window when it overlaps a call that succeeds', async () => {
    const {authenticate} = await setUpAfterAuthWindow();

    const firstCall = authenticate();
    authenticate();
    await firstCall;

    expect(await measurePromptDelayMs()).toBe(AUTH_WINDOW_MS);
  });

  test('authenticate returns cancelled without a prompt when signal aborts during the wait', async () => {
    const {authenticate, controller} = setUpAuthenticator();
    const result = authenticate();
    await jest.advanceTimersByTimeAsync(1_000);

    controller.abort();

    expect(await result).toBe('cancelled');
    expect(getPromptCount()).toBe(0);
  });
});
