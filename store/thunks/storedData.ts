import {restoreSession} from '../../domain/checkpoint';
import {buildDefaultProfile} from '../../domain/profile';
import {getIsoTime, getTimestamp} from '../../services/clock';
import {closeGate, selectIsGatePassed} from '../gate';
import type {StoredState} from '../persistence/schema';
import {readStoredState} from '../persistence/storedState';
import {initializeProfiles} from '../profiles';
import {updateSettings} from '../settings';
import {type LoadFailure, setLoadStatus} from '../storage';
import type {Thunk} from '../thunk';
import {refreshPermissionStatus, removeDeletedAlbums} from './library';
import {loadLockout, readPinLength, savePin} from './pin';
import {reconcilePurchase} from './purchase';
import {requestSessionPinning} from './session';
import {syncTrialMirror} from './trial';

type ReadResult = {failure: LoadFailure} | {storedState: StoredState | null};

const readStoredData =
  (): Thunk<Promise<ReadResult>> =>
  async (dispatch, _getState, {keyValueStorage}) => {
    const storedState = await readStoredState(keyValueStorage).catch(
      () => 'readFailed' as const,
    );
    if (storedState === 'readFailed') {
      return {failure: 'readFailed'};
    }
    // Before onboarding, a credential belongs to an earlier installation.
    if (storedState === 'corrupt' || storedState?.settings.onboarded) {
      try {
        await Promise.all([dispatch(readPinLength()), dispatch(loadLockout())]);
      } catch {
        return {failure: 'credentialMissing'};
      }
    }
    return storedState === 'corrupt' ? {failure: 'corrupt'} : {storedState};
  };

const applyStoredState =
  (storedState: StoredState | null): Thunk<Promise<void>> =>
  async (dispatch, _getState, {clock, persistence}) => {
    const now = getTimestamp(clock);
    const checkpoint = storedState?.checkpoint
      ? {session: restoreSession(storedState.checkpoint, now), savedAt: now}
      : null;
    await persistence.start(storedState && {...storedState, checkpoint});
    await Promise.all([
      dispatch(syncTrialMirror()),
      dispatch(refreshPermissionStatus()),
    ]);
    dispatch(setLoadStatus('ready'));

    dispatch(requestSessionPinning());
    dispatch(reconcilePurchase());
    dispatch(removeDeletedAlbums());
  };

/** After a failure, nothing is written until a retry succeeds or the parent resets. */
export const loadStoredData = (): Thunk<Promise<void>> => async dispatch => {
  const result = await dispatch(readStoredData());
  if ('failure' in result) {
    dispatch(setLoadStatus(result.failure));
  } else {
    await dispatch(applyStoredState(result.storedState));
  }
};

const createInitialData =
  (): Thunk =>
  (dispatch, _getState, {clock}) => {
    const profile = buildDefaultProfile(getIsoTime(clock));
    dispatch(initializeProfiles(profile));
    dispatch(updateSettings({onboarded: true}));
  };

export const flushStoredData =
  (): Thunk<Promise<boolean>> =>
  (_dispatch, _getState, {persistence}) =>
    persistence.flush();

/** Rejects when the PIN cannot be stored. */
export const completeOnboarding =
  (pin: string): Thunk<Promise<void>> =>
  async dispatch => {
    await dispatch(savePin(pin));
    dispatch(createInitialData());
    await dispatch(flushStoredData());
  };

/** Replaces corrupt data with defaults. The PIN is kept. */
export const resetStoredData =
  (): Thunk<Promise<void>> => async (dispatch, getState) => {
    if (selectIsGatePassed(getState())) {
      dispatch(closeGate());
      dispatch(createInitialData());
      await dispatch(applyStoredState(null));
    }
  };
