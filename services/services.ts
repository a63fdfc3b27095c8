import {createContext, useContext} from 'react';
import type {Billing} from './billing';
import type {Clock} from './clock';
import type {
  AppLifecycle,
  DeviceAuthenticator,
  Haptics,
  KeepAwake,
  KioskMode,
  LocaleProvider,
  NetworkMonitor,
} from './device';
import type {MediaLibrary} from './mediaLibrary';
import type {Navigator} from './navigator';
import type {KeyValueStorage, SecureStorage} from './storage';

/** Everything the app needs from the platform. Each entry point builds one. */
export interface Services {
  appLifecycle: AppLifecycle;
  billing: Billing;
  clock: Clock;
  deviceAuthenticator: DeviceAuthenticator;
  haptics: Haptics;
  keepAwake: KeepAwake;
  keyValueStorage: KeyValueStorage;
  kioskMode: KioskMode;
  localeProvider: LocaleProvider;
  mediaLibrary: MediaLibrary;
  navigator: Navigator;
  networkMonitor: NetworkMonitor;
  secureStorage: SecureStorage;
}

export const ServicesContext = createContext<Services | null>(null);

export const useServices = (): Services => {
  const services = useContext(ServicesContext);
  if (services === null) {
    throw new Error('useServices was called outside ServicesContext');
  }
  return services;
};
