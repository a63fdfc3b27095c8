import {createSelector} from '@reduxjs/toolkit';
import {getEffectiveSettings} from '../domain/effectiveSettings';
import {
  isRestrictedProfile,
  localizeProfile,
  type Profile,
} from '../domain/profile';
import {type Locale, resolveLocale} from '../domain/settings';
import {selectLanguageTag, selectTrialDaysLeft} from './device';
import {selectEntitlement} from './entitlement';
import {selectDefaultProfile, selectProfiles} from './profiles';
import type {StoreState} from './rootReducer';
import {selectAppSettings} from './settings';

export const selectResolvedLocale = (state: StoreState): Locale =>
  resolveLocale(selectAppSettings(state).language, selectLanguageTag(state));

export type PlusStatus =
  'trialOffered' | 'trialRunning' | 'trialUsed' | 'purchased';

export const selectPlusStatus = (state: StoreState): PlusStatus => {
  const {plusPurchased, trialUsed} = selectEntitlement(state);
  if (plusPurchased) {
    return 'purchased';
  }
  if (selectTrialDaysLeft(state) > 0) {
    return 'trialRunning';
  }
  return trialUsed ? 'trialUsed' : 'trialOffered';
};

export const selectIsPlusActive = (state: StoreState): boolean =>
  ['purchased', 'trialRunning'].includes(selectPlusStatus(state));

/** True while the end of Plus would widen the visible media without the parent's consent. */
export const selectNeedsPlusEndReview = (state: StoreState): boolean =>
  !selectIsPlusActive(state) &&
  !selectAppSettings(state).isBasicModeConfirmed &&
  selectProfiles(state).some(isRestrictedProfile);

export const selectIsBiometricsActive = (state: StoreState): boolean =>
  selectIsPlusActive(state) && selectAppSettings(state).biometricsEnabled;

export const selectUsableProfiles = createSelector(
  [selectProfiles, selectIsPlusActive, selectResolvedLocale],
  (profiles, isPlusActive, locale) =>
    profiles
      .filter(profile => isPlusActive || profile.isDefault)
      .map(profile => localizeProfile(profile, locale)),
);

/** Falls back to the default profile when `profileId` is deleted or needs Plus. */
const selectUsableProfile = (state: StoreState, profileId: string): Profile =>
  selectUsableProfiles(state).find(profile => profile.id === profileId) ??
  selectDefaultProfile(state);

export const selectActiveProfile = (state: StoreState): Profile =>
  selectUsableProfile(state, selectAppSettings(state).activeProfileId);

/** True when opening the profile needs the gate. Its tile then shows no cover. */
export const selectIsProfileLocked = (
  state: StoreState,
  profileId: string,
): boolean =>
  selectIsPlusActive(state)
    ? selectUsableProfile(state, profileId).requiresPin
    : selectNeedsPlusEndReview(state);

export const selectEffectiveSettings = createSelector(
  [selectUsableProfile, selectAppSettings, selectIsPlusActive],
  getEffectiveSettings,
);
