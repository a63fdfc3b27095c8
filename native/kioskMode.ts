import {Platform} from 'react-native';
import type {KioskMode} from '../services/device';
import NativeDeviceControl from './specs/NativeDeviceControl';

export const createKioskMode = (): KioskMode => ({
  type: Platform.OS === 'ios' ? 'guidedAccess' : 'appPinning',
  isActive: () => NativeDeviceControl.isKioskModeActive(),
  requestPinning: () => NativeDeviceControl.startKioskMode(),
  releasePinning: () => NativeDeviceControl.stopKioskMode(),
});
