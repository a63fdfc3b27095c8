import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import {
  createExcludedAsset,
  createExclusionMatcher,
  type ExcludedAsset,
  removeExclusions,
} from '../domain/exclusions';

const initialState: ExcludedAsset[] = [];

export const exclusionsSlice = createSlice({
  name: 'excludedAssets',
  initialState,
  reducers: {
    toggleExclusion: (
      excludedAssets,
      {payload: asset}: PayloadAction<ExcludedAsset>,
    ) =>
      createExclusionMatcher(excludedAssets)(asset)
        ? removeExclusions(excludedAssets, asset)
        : [...excludedAssets, createExcludedAsset(asset)],
  },
  selectors: {selectExcludedAssets: excludedAssets => excludedAssets},
});

export const {toggleExclusion} = exclusionsSlice.actions;
export const {selectExcludedAssets} = exclusionsSlice.selectors;

export const selectExclusionMatcher = createSelector(
  [selectExcludedAssets],
  createExclusionMatcher,
);
