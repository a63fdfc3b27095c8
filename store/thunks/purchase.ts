import type {PurchaseResult} from '../../services/billing';
import {
  recordPurchase,
  revokePurchase,
  selectEntitlement,
} from '../entitlement';
import type {Thunk} from '../thunk';
import {runSystemSheet} from './gate';

/** After a failed write the transaction stays unfinished, so the store delivers it again. */
export const completePurchase =
  (token: string): Thunk<Promise<void>> =>
  async (dispatch, _getState, {billing, persistence}) => {
    dispatch(recordPurchase(token));
    if (await persistence.flush()) {
      await billing.finishPurchase(token);
    }
  };

export type BillingOperation = 'purchase' | 'restore';

export const runBillingOperation =
  (operation: BillingOperation): Thunk<Promise<PurchaseResult>> =>
  async (dispatch, _getState, {billing}) => {
    const result = await dispatch(runSystemSheet(() => billing[operation]()));
    if (result.status === 'ok') {
      await dispatch(completePurchase(result.token));
    }
    return result;
  };

/** Applies purchases and refunds that happened while the app was not in use. */
export const reconcilePurchase =
  (): Thunk<Promise<void>> =>
  async (dispatch, getState, {billing}) => {
    // Read before the query, so a purchase made during it is never revoked.
    const {purchaseToken} = selectEntitlement(getState());
    const result = await billing.getOwnedPurchase();
    if (result.status === 'ok') {
      await dispatch(completePurchase(result.token));
    } else if (
      result.status === 'cancelled' &&
      result.reason === 'noPurchase' &&
      purchaseToken !== null
    ) {
      dispatch(revokePurchase(purchaseToken));
    }
  };
