import {combineSlices} from '@reduxjs/toolkit';
import {checkpointSlice} from './checkpoint';
import {deviceSlice} from './device';
import {entitlementSlice} from './entitlement';
import {exclusionsSlice} from './exclusions';
import {gateSlice} from './gate';
import {lockoutSlice} from './lockout';
import {profilesSlice} from './profiles';
import {settingsSlice} from './settings';
import {storageSlice} from './storage';

export const rootReducer = combineSlices(
  checkpointSlice,
  deviceSlice,
  entitlementSlice,
  exclusionsSlice,
  gateSlice,
  lockoutSlice,
  profilesSlice,
  settingsSlice,
  storageSlice,
);

export type StoreState = ReturnType<typeof rootReducer>;
