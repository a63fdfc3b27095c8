import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Entitlement} from '../domain/entitlement';

const initialState: Entitlement = {
  plusPurchased: false,
  purchaseToken: null,
  trialStartedAt: null,
  trialUsed: false,
};

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState,
  reducers: {
    recordTrialStart: (entitlement, action: PayloadAction<string>) => {
      if (!entitlement.trialUsed) {
        entitlement.trialUsed = true;
        entitlement.trialStartedAt = action.payload;
      }
    },
    recordPurchase: (entitlement, action: PayloadAction<string>) => {
      entitlement.plusPurchased = true;
      entitlement.purchaseToken = action.payload;
    },
    revokePurchase: (entitlement, action: PayloadAction<string>) => {
      if (entitlement.purchaseToken === action.payload) {
        entitlement.plusPurchased = false;
        entitlement.purchaseToken = null;
      }
    },
  },
  selectors: {selectEntitlement: entitlement => entitlement},
});

export const {recordTrialStart, recordPurchase, revokePurchase} =
  entitlementSlice.actions;
export const {selectEntitlement} = entitlementSlice.selectors;
