import {getGenericPassword, setGenericPassword} from 'react-native-keychain';
import {createSecureStorage} from './secureStorage';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
      'AccessibleAfterFirstUnlockThisDeviceOnly',
  },
  STORAGE_TYPE: {AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth'},
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

const secureStorage = createSecureStorage();

beforeEach(() => {
  const items = new Map<string, {username: string; password: string}>();
  jest
    .mocked(setGenericPassword)
    .mockImplementation(async (username, password, {service = ''} = {}) => {
      items.set(service, {username, password});
      return {service, storage: 'keychain'};
    });
  jest
    .mocked(getGenericPassword)
    .mockImplementation(async ({service = ''} = {}) => {
      const item = items.get(service);
      return item ? {...item, service, storage: 'keychain'} : false;
    });
});

describe('safety rule 15: secrets live in the Keychain', () => {
  test('getItem returns the value of its own key when another key was written later', async () => {
    await secureStorage.setItem('pinCredential', 'credential');
    await secureStorage.setItem('lockout', 'attempts');

    expect(await secureStorage.getItem('pinCredential')).toBe('credential');
  });

  test('setItem writes an item that stays on this device and needs no prompt', async () => {
    await secureStorage.setItem('pinCredential', 'credential');

    expect(setGenericPassword).toHaveBeenLastCalledWith(
      'pinCredential',
      'credential',
      {
        service: 'app.peekahoo.pinCredential',
        accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
        storage: 'KeystoreAESGCM_NoAuth',
      },
    );
  });
});

describe('safety rule 14: a failure is distinct from a missing item', () => {
  test('getItem returns null when the item is missing', async () => {
    expect(await secureStorage.getItem('pinCredential')).toBeNull();
  });

  test('getItem rejects when the item is unreadable', async () => {
    jest
      .mocked(getGenericPassword)
      .mockRejectedValue(new Error('Decryption failed'));

    await expect(secureStorage.getItem('pinCredential')).rejects.toThrow(
      'Decryption failed',
    );
  });

  test('setItem rejects when setGenericPassword returns false', async () => {
    jest.mocked(setGenericPassword).mockResolvedValue(false);

    await expect(secureStorage.setItem('lockout', 'attempts')).rejects.toThrow(
      'key=lockout',
    );
  });
});
