import type {Middleware} from '@reduxjs/toolkit';
import {PLUS_SETTING_KEYS} from '../domain/settings';
import {addProfile, deleteProfile, updateProfile} from './profiles';
import type {StoreState} from './rootReducer';
import {selectIsPlusActive} from './selectors';
import {updateSettings} from './settings';

const requiresPlus = (action: unknown): boolean => {
  if (updateProfile.match(action)) {
    return Object.keys(action.payload.changes).some(key => key !== 'filter');
  }
  if (updateSettings.match(action)) {
    return PLUS_SETTING_KEYS.some(key => key in action.payload);
  }
  return addProfile.match(action) || deleteProfile.match(action);
};

/** Drops every action that would change a Plus value while Plus is inactive. */
export const plusGuard: Middleware<object, StoreState> =
  store => next => action =>
    requiresPlus(action) && !selectIsPlusActive(store.getState())
      ? action
      : next(action);
