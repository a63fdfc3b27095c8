import {createSelector} from '@reduxjs/toolkit';
import {isSkippedCloudItem} from '../domain/cloudPolicy';
import type {MediaItem} from '../domain/media';
import {selectExclusionMatcher} from './exclusions';
import type {StoreState} from './rootReducer';
import {selectAppSettings} from './settings';

/** Matches cloud-only items while downloads are off. */
export const selectCloudSkipMatcher = createSelector(
  [(state: StoreState) => selectAppSettings(state).cloudDownload],
  cloudDownload => (item: MediaItem) => isSkippedCloudItem(item, cloudDownload),
);

/** Matches the items that no child sees, whichever profile is open. */
export const selectSkipMatcher = createSelector(
  [selectExclusionMatcher, selectCloudSkipMatcher],
  (isExcluded, isCloudSkipped) => (item: MediaItem) =>
    isExcluded(item) || isCloudSkipped(item),
);
