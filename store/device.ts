import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {AppState, NetworkType} from '../domain/device';
import type {PermissionStatus} from '../domain/media';

/** The latest readings of the platform. None of them is stored. */
interface DeviceState {
  appState: AppState;
  networkType: NetworkType;
  languageTag: string;
  permissionStatus: PermissionStatus;
  /** Increments when the library's contents or the access to it change. */
  libraryVersion: number;
  /** Follows the wall clock; 0 unless the trial is running. */
  trialDaysLeft: number;
}

const initialState: DeviceState = {
  appState: 'background',
  networkType: 'none',
  languageTag: 'en',
  permissionStatus: 'undetermined',
  libraryVersion: 0,
  trialDaysLeft: 0,
};

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    updateDevice: (device, action: PayloadAction<Partial<DeviceState>>) => {
      Object.assign(device, action.payload);
    },
    incrementLibraryVersion: device => {
      device.libraryVersion += 1;
    },
  },
  selectors: {
    selectAppState: device => device.appState,
    selectIsAppActive: device => device.appState === 'active',
    selectNetworkType: device => device.networkType,
    selectLanguageTag: device => device.languageTag,
    selectPermissionStatus: device => device.permissionStatus,
    selectLibraryVersion: device => device.libraryVersion,
    selectTrialDaysLeft: device => device.trialDaysLeft,
  },
});

export const {updateDevice, incrementLibraryVersion} = deviceSlice.actions;
export const {
  selectAppState,
  selectIsAppActive,
  selectNetworkType,
  selectLanguageTag,
  selectPermissionStatus,
  selectLibraryVersion,
  selectTrialDaysLeft,
} = deviceSlice.selectors;
