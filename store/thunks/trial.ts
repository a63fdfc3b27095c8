import {getTrialDaysLeft} from '../../domain/entitlement';
import {getIsoTime} from '../../services/clock';
import {selectTrialDaysLeft, updateDevice} from '../device';
import {recordTrialStart, selectEntitlement} from '../entitlement';
import type {Thunk} from '../thunk';

export const refreshTrialDaysLeft =
  (): Thunk =>
  (dispatch, getState, {clock}) => {
    const {trialStartedAt} = selectEntitlement(getState());
    const trialDaysLeft = getTrialDaysLeft(
      trialStartedAt,
      clock.getWallTimeMs(),
    );
    if (trialDaysLeft !== selectTrialDaysLeft(getState())) {
      dispatch(updateDevice({trialDaysLeft}));
    }
  };

/** Copies `trialStartedAt` between the store and the Keychain, whichever lacks it. */
export const syncTrialMirror =
  (): Thunk<Promise<void>> =>
  async (dispatch, getState, {secureStorage}) => {
    try {
      const mirroredStartedAt = await secureStorage.getItem('trialStartedAt');
      const {trialStartedAt} = selectEntitlement(getState());
      if (mirroredStartedAt !== null) {
        dispatch(recordTrialStart(mirroredStartedAt));
      } else if (trialStartedAt !== null) {
        await secureStorage.setItem('trialStartedAt', trialStartedAt);
      }
    } catch {
      // The mirror matters only after a reinstall; the next launch repeats the sync.
    }
    dispatch(refreshTrialDaysLeft());
  };

export const startTrial =
  (): Thunk<Promise<void>> =>
  async (dispatch, _getState, {clock, persistence}) => {
    dispatch(recordTrialStart(getIsoTime(clock)));
    dispatch(refreshTrialDaysLeft());
    await Promise.all([persistence.flush(), dispatch(syncTrialMirror())]);
  };
