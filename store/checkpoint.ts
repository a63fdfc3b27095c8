import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Checkpoint} from '../domain/checkpoint';

/** The running session is held as its own checkpoint, so every change is stored. */
export const checkpointSlice = createSlice({
  name: 'checkpoint',
  initialState: null as Checkpoint | null,
  reducers: {
    setCheckpoint: (_checkpoint, action: PayloadAction<Checkpoint | null>) =>
      action.payload,
  },
  selectors: {
    selectCheckpoint: checkpoint => checkpoint,
    selectSession: checkpoint => checkpoint?.session ?? null,
  },
});

export const {setCheckpoint} = checkpointSlice.actions;
export const {selectCheckpoint, selectSession} = checkpointSlice.selectors;
