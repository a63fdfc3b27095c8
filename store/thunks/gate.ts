import {
  type GateIntent,
  shouldCloseGate,
  shouldCloseGateOnInput,
} from '../../domain/gate';
import {selectAppState} from '../device';
import {
  closeGate,
  selectGate,
  selectIsGateOpen,
  setGate,
  updateGate,
} from '../gate';
import {selectIsProfileLocked, selectNeedsPlusEndReview} from '../selectors';
import {selectHasWriteFailure} from '../storage';
import type {Thunk} from '../thunk';
import {startProfileSession} from './session';

/** Shows the PIN gate. `intent` runs after the parent has passed it. */
export const openGate =
  (intent: GateIntent): Thunk =>
  (dispatch, getState, {clock}) => {
    if (selectIsGateOpen(getState())) {
      return;
    }
    dispatch(
      setGate({
        // The copy gives each opening its own identity; see `passGate`.
        intent: {...intent},
        isPassed: false,
        lastInputAtMs: clock.getMonotonicTimeMs(),
        systemSheetCount: 0,
        wasBackgrounded: false,
        resumePendingSinceMs: null,
      }),
    );
  };

export const openProfile =
  (profileId: string): Thunk =>
  (dispatch, getState) => {
    // Without a stored checkpoint, a force-quit would restart the timers.
    const needsGate =
      selectIsProfileLocked(getState(), profileId) ||
      selectHasWriteFailure(getState());
    if (selectNeedsPlusEndReview(getState())) {
      dispatch(openGate({type: 'reviewPlusEnd'}));
    } else if (needsGate) {
      dispatch(openGate({type: 'openProfile', profileId}));
    } else {
      dispatch(startProfileSession(profileId));
    }
  };

export const closeExpiredGate =
  (): Thunk =>
  (dispatch, getState, {clock}) => {
    const gate = selectGate(getState());
    const appState = selectAppState(getState());
    if (
      gate !== null &&
      shouldCloseGate(gate, appState, clock.getMonotonicTimeMs())
    ) {
      dispatch(closeGate());
    }
  };

/** Restarts the idle timeout. Returns false when the gate closed instead; the input must be dropped. */
export const recordGateInput =
  (): Thunk<boolean> =>
  (dispatch, getState, {clock}) => {
    const gate = selectGate(getState());
    if (gate === null) {
      return true;
    }
    const nowMs = clock.getMonotonicTimeMs();
    const isAccepted = !shouldCloseGateOnInput(gate, nowMs);
    dispatch(isAccepted ? updateGate({lastInputAtMs: nowMs}) : closeGate());
    return isAccepted;
  };

/** Keeps the gate open while `showSheet` has a store sheet, picker or prompt on screen. */
export const runSystemSheet =
  <Result>(showSheet: () => Promise<Result>): Thunk<Promise<Result>> =>
  async (dispatch, getState, {clock}) => {
    const intent = selectGate(getState())?.intent;
    const addToSheetCount = (delta: number) => {
      const gate = selectGate(getState());
      if (gate !== null && gate.intent === intent) {
        dispatch(updateGate({systemSheetCount: gate.systemSheetCount + delta}));
      }
    };

    dispatch(updateGate({wasBackgrounded: false}));
    addToSheetCount(1);
    try {
      return await showSheet();
    } finally {
      addToSheetCount(-1);
      if (selectAppState(getState()) === 'background') {
        dispatch(
          updateGate({resumePendingSinceMs: clock.getMonotonicTimeMs()}),
        );
      }
      dispatch(closeExpiredGate());
    }
  };
