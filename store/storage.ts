import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export type LoadFailure = 'readFailed' | 'credentialMissing' | 'corrupt';
export type LoadStatus = 'loading' | 'ready' | LoadFailure;

interface StorageState {
  loadStatus: LoadStatus;
  hasWriteFailure: boolean;
}

const initialState: StorageState = {
  loadStatus: 'loading',
  hasWriteFailure: false,
};

export const storageSlice = createSlice({
  name: 'storage',
  initialState,
  reducers: {
    setLoadStatus: (storage, action: PayloadAction<LoadStatus>) => {
      storage.loadStatus = action.payload;
    },
    setWriteFailure: (storage, action: PayloadAction<boolean>) => {
      storage.hasWriteFailure = action.payload;
    },
  },
  selectors: {
    selectLoadStatus: storage => storage.loadStatus,
    selectHasWriteFailure: storage => storage.hasWriteFailure,
  },
});

export const {setLoadStatus, setWriteFailure} = storageSlice.actions;
export const {selectLoadStatus, selectHasWriteFailure} = storageSlice.selectors;
