import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {DEFAULT_PROFILE_ID} from '../domain/profile';
import {type AppSettings, BASIC_HOLD_SECONDS} from '../domain/settings';
import {recordPurchase} from './entitlement';
import {deleteProfile} from './profiles';

const initialState: AppSettings = {
  onboarded: false,
  activeProfileId: DEFAULT_PROFILE_ID,
  language: 'system',
  cloudDownload: 'wifi',
  biometricsEnabled: false,
  holdSeconds: BASIC_HOLD_SECONDS,
  appPinningEnabled: false,
  hasExitedViewer: false,
  isBasicModeConfirmed: false,
  isLimitedAccessConfirmed: false,
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    updateSettings: (settings, action: PayloadAction<Partial<AppSettings>>) => {
      Object.assign(settings, action.payload);
    },
  },
  extraReducers: builder => {
    builder.addCase(deleteProfile, (settings, {payload: profileId}) => {
      if (settings.activeProfileId === profileId) {
        settings.activeProfileId = DEFAULT_PROFILE_ID;
      }
    });
    // A refund ends Plus again, which needs a new confirmation.
    builder.addCase(recordPurchase, settings => {
      settings.isBasicModeConfirmed = false;
    });
  },
  selectors: {selectAppSettings: settings => settings},
});

export const {updateSettings} = settingsSlice.actions;
export const {selectAppSettings} = settingsSlice.selectors;
