import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import {
  createExcludedAsset,
  createExclusionMatcher,
  type ExcludedAsset,
} from '../domain/exclusions';

const initialState: ExcludedAsset[] = [];

export const exclusionsSlice = createSlice({
  name: 'excludedAssets',
  initialState,
  reducers: {
    toggleExclusion: (
      excludedAssets,
      {payload: asset}: PayloadAction<ExcludedAsset>,
    ) => {
      const isSameAsset = createExclusionMatcher([asset]);
      return excludedAssets.some(isSameAsset)
        ? excludedAssets.filter(excludedAsset => !isSameAsset(excludedAsset))
        : [...excludedAssets, createExcludedAsset(asset)];
    },
  },
  selectors: {selectExcludedAssets: excludedAssets => excludedAssets},
});

export const {toggleExclusion} = exclusionsSlice.actions;
export const {selectExcludedAssets} = exclusionsSlice.selectors;

export const selectExclusionMatcher = createSelector(
  [selectExcludedAssets],
  createExclusionMatcher,
);
