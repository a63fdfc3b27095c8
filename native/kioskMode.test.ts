import {Platform} from 'react-native';
import {createKioskMode} from './kioskMode';

jest.mock('./specs/NativeDeviceControl', () => ({}));

describe('createKioskMode', () => {
  test.each([
    ['guidedAccess', 'ios'],
    ['appPinning', 'android'],
  ] as const)(
    'createKioskMode sets type to %s when the platform is %s',
    (expected, platform) => {
      jest.replaceProperty(Platform, 'OS', platform);

      expect(createKioskMode().type).toBe(expected);
    },
  );
});
