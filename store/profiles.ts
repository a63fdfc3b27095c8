import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Profile, ProfileChanges} from '../domain/profile';

/** Empty until onboarding adds the default profile. */
const initialState: Profile[] = [];

const findDefaultProfile = (profiles: Profile[]): Profile => {
  const defaultProfile = profiles.find(profile => profile.isDefault);
  if (defaultProfile === undefined) {
    throw new Error(`No default profile: profileCount=${profiles.length}`);
  }
  return defaultProfile;
};

export const profilesSlice = createSlice({
  name: 'profiles',
  initialState,
  reducers: {
    initializeProfiles: (_profiles, action: PayloadAction<Profile>) => [
      action.payload,
    ],
    addProfile: (profiles, action: PayloadAction<Profile>) => {
      profiles.push(action.payload);
    },
    updateProfile: (
      profiles,
      {payload}: PayloadAction<{id: string; changes: ProfileChanges}>,
    ) =>
      profiles.map(profile =>
        profile.id === payload.id ? {...profile, ...payload.changes} : profile,
      ),
    deleteProfile: (profiles, {payload: id}: PayloadAction<string>) =>
      profiles.filter(profile => profile.isDefault || profile.id !== id),
    removeAlbumIds: (
      profiles,
      {payload: albumIds}: PayloadAction<string[]>,
    ) => {
      for (const profile of profiles) {
        profile.albumIds = profile.albumIds.filter(
          id => !albumIds.includes(id),
        );
      }
    },
  },
  selectors: {
    selectProfiles: profiles => profiles,
    selectDefaultProfile: findDefaultProfile,
  },
});

export const {
  initializeProfiles,
  addProfile,
  updateProfile,
  deleteProfile,
  removeAlbumIds,
} = profilesSlice.actions;
export const {selectProfiles, selectDefaultProfile} = profilesSlice.selectors;
