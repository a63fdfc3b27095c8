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
    excludeAsset: (excludedAssets, action: PayloadAction<ExcludedAsset>) => {
      excludedAssets.push(createExcludedAsset(action.payload));
    },
    includeAsset: (excludedAssets, action: PayloadAction<ExcludedAsset>) => {
      const isSameAsset = createExclusionMatcher([action.payload]);
      return excludedAssets.filter(asset => !isSameAsset(asset));
    },
  },
  selectors: {selectExcludedAssets: excludedAssets => excludedAssets},
});

export const {excludeAsset, includeAsset} = exclusionsSlice.actions;
export const {selectExcludedAssets} = exclusionsSlice.selectors;

export const selectExclusionMatcher = createSelector(
  [selectExcludedAssets],
  createExclusionMatcher,
);
