import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {type Lockout, NO_LOCKOUT} from '../domain/lockout';

/** Mirrors the record in `SecureStorage`, measured on the current boot's clock. */
export const lockoutSlice = createSlice({
  name: 'lockout',
  initialState: NO_LOCKOUT,
  reducers: {
    setLockout: (_lockout, action: PayloadAction<Lockout>) => action.payload,
  },
  selectors: {
    selectLockout: lockout => lockout,
    selectLockoutEndsAtMs: lockout =>
      lockout.measuredAtMs + lockout.remainingMs,
  },
});

export const {setLockout} = lockoutSlice.actions;
export const {selectLockout, selectLockoutEndsAtMs} = lockoutSlice.selectors;
