import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Gate} from '../domain/gate';

export const gateSlice = createSlice({
  name: 'gate',
  initialState: null as Gate | null,
  reducers: {
    setGate: (_gate, action: PayloadAction<Gate>) => action.payload,
    updateGate: (gate, action: PayloadAction<Partial<Gate>>) => {
      if (gate !== null) {
        Object.assign(gate, action.payload);
      }
    },
    closeGate: () => null,
  },
  selectors: {
    selectGate: gate => gate,
    selectIsGateOpen: gate => gate !== null,
    selectIsGatePassed: gate => gate?.isPassed ?? false,
  },
});

export const {setGate, updateGate, closeGate} = gateSlice.actions;
export const {selectGate, selectIsGateOpen, selectIsGatePassed} =
  gateSlice.selectors;
