import {isCheckpointDue} from '../../domain/checkpoint';
import type {EffectiveSettings} from '../../domain/effectiveSettings';
import {ALL_ASSETS_QUERY} from '../../domain/media';
import {
  applyExtension,
  createSession,
  getSessionState,
  type Session,
} from '../../domain/session';
import {getIsoTime, getTimestamp} from '../../services/clock';
import {selectCheckpoint, selectSession, setCheckpoint} from '../checkpoint';
import {selectIsAppActive} from '../device';
import {closeGate, selectIsGatePassed} from '../gate';
import {
  selectActiveProfile,
  selectEffectiveSettings,
  selectIsPlusActive,
} from '../selectors';
import {selectAppSettings, updateSettings} from '../settings';
import type {Thunk} from '../thunk';

const saveSession =
  (session: Session | null): Thunk =>
  (dispatch, _getState, {clock, persistence}) => {
    dispatch(setCheckpoint(session && {session, savedAt: getTimestamp(clock)}));
    persistence.flush();
  };

/** Stores the current remaining time, and any other pending change. */
export const saveCheckpoint = (): Thunk => (dispatch, getState) =>
  dispatch(saveSession(selectSession(getState())));

export const requestSessionPinning =
  (): Thunk =>
  (_dispatch, getState, {kioskMode}) => {
    const state = getState();
    if (
      selectSession(state) !== null &&
      selectAppSettings(state).appPinningEnabled
    ) {
      kioskMode.requestPinning();
    }
  };

const startSession =
  (profileId: string, settings: EffectiveSettings): Thunk =>
  (dispatch, getState, {clock}) => {
    if (selectSession(getState()) !== null) {
      return;
    }
    const identity = {profileId, settings, startedAt: getIsoTime(clock)};
    dispatch(closeGate());
    dispatch(updateSettings({activeProfileId: profileId}));
    dispatch(saveSession(createSession(identity, clock.getMonotonicTimeMs())));
    dispatch(requestSessionPinning());
  };

/** Does not check the profile's lock; screens dispatch `openProfile`. */
export const startProfileSession =
  (profileId: string): Thunk =>
  (dispatch, getState) =>
    dispatch(
      startSession(profileId, selectEffectiveSettings(getState(), profileId)),
    );

/** Shows only `assetIds`, with the active profile's display options and no other timer. */
export const startSelectionSession =
  (assetIds: string[], sessionLimitMin: number | null): Thunk =>
  (dispatch, getState) => {
    const state = getState();
    if (!selectIsGatePassed(state) || !selectIsPlusActive(state)) {
      return;
    }
    const profileId = selectActiveProfile(state).id;
    dispatch(
      startSession(profileId, {
        ...selectEffectiveSettings(state, profileId),
        query: {...ALL_ASSETS_QUERY, assetIds},
        sessionLimitMin,
        sleepTimerMin: null,
      }),
    );
  };

export const refreshSessionState =
  (): Thunk =>
  (dispatch, getState, {clock}) => {
    const checkpoint = selectCheckpoint(getState());
    if (checkpoint === null) {
      return;
    }
    const {session} = checkpoint;
    const nowMs = clock.getMonotonicTimeMs();
    const state = getSessionState(
      session,
      nowMs,
      selectIsAppActive(getState()),
    );
    if (state !== session.state) {
      dispatch(saveSession({...session, state}));
    } else if (isCheckpointDue(checkpoint, nowMs)) {
      dispatch(saveSession(session));
    }
  };

export const extendSession =
  (extensionMin: number): Thunk =>
  (dispatch, getState, {clock}) => {
    const session = selectSession(getState());
    if (session === null || !selectIsGatePassed(getState())) {
      return;
    }
    const nowMs = clock.getMonotonicTimeMs();
    dispatch(saveSession(applyExtension(session, extensionMin, nowMs)));
    dispatch(closeGate());
  };

export const endSession =
  (): Thunk =>
  (dispatch, getState, {kioskMode}) => {
    dispatch(updateSettings({hasExitedViewer: true}));
    dispatch(saveSession(null));
    if (selectAppSettings(getState()).appPinningEnabled) {
      kioskMode.releasePinning();
    }
  };
