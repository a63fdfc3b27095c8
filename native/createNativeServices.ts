import 'react-native-get-random-values';
import type {Services} from '../services/services';
import {createAppLifecycle} from './appLifecycle';
import {createBilling} from './billing';
import {createClock} from './clock';
import {createDeviceAuthenticator} from './deviceAuthenticator';
import {createHaptics} from './haptics';
import {createKeepAwake} from './keepAwake';
import {createKeyValueStorage} from './keyValueStorage';
import {createKioskMode} from './kioskMode';
import {createLocaleProvider} from './localeProvider';
import {createMediaLibrary} from './mediaLibrary';
import {createNavigator} from './navigation/navigator';
import {createNetworkMonitor} from './networkMonitor';
import {createSecureStorage} from './secureStorage';

export const createNativeServices = (): Services => {
  const appLifecycle = createAppLifecycle();
  const clock = createClock(appLifecycle);
  const networkMonitor = createNetworkMonitor();

  return {
    appLifecycle,
    billing: createBilling(clock, networkMonitor),
    clock,
    deviceAuthenticator: createDeviceAuthenticator(clock, appLifecycle),
    haptics: createHaptics(),
    keepAwake: createKeepAwake(),
    keyValueStorage: createKeyValueStorage(),
    kioskMode: createKioskMode(),
    localeProvider: createLocaleProvider(),
    mediaLibrary: createMediaLibrary(clock),
    navigator: createNavigator(),
    networkMonitor,
    secureStorage: createSecureStorage(),
  };
};
