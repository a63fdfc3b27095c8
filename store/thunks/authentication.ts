import type {GateIntent} from '../../domain/gate';
import type {
  AuthenticationPrompt,
  AuthenticationResult,
} from '../../services/device';
import {closeGate, selectGate, updateGate} from '../gate';
import {selectIsBiometricsActive} from '../selectors';
import {updateSettings} from '../settings';
import type {Thunk} from '../thunk';
import {recordGateInput, runSystemSheet} from './gate';
import {changeLimitedSelection, requestFullAccess} from './library';
import {type PinResult, verifyPin} from './pin';
import {endSession, startProfileSession} from './session';

/** Has no effect when the gate that `intent` belongs to has closed in the meantime. */
const passGate =
  (intent: GateIntent | undefined): Thunk<Promise<void>> =>
  async (dispatch, getState) => {
    const gate = selectGate(getState());
    if (gate === null || gate.intent !== intent || gate.isPassed) {
      return;
    }
    dispatch(updateGate({isPassed: true}));
    dispatch(recordGateInput());

    // The other intents only show a screen; see `selectModalScreen`.
    switch (intent.type) {
      case 'exitViewer':
        dispatch(endSession());
        break;
      case 'openProfile':
        dispatch(startProfileSession(intent.profileId));
        break;
      case 'requestFullAccess':
        await dispatch(requestFullAccess()).finally(() =>
          dispatch(closeGate()),
        );
        break;
      case 'changeLimitedSelection':
        // iOS presents the picker on the gate's screen, which must outlive it.
        await dispatch(changeLimitedSelection()).finally(() =>
          dispatch(closeGate()),
        );
        break;
    }
  };

export const passGateWithPin =
  (pin: string): Thunk<Promise<PinResult>> =>
  async (dispatch, getState) => {
    const intent = selectGate(getState())?.intent;
    const result = await dispatch(verifyPin(pin));
    if (result === 'correct') {
      dispatch(passGate(intent));
    }
    return result;
  };

const showBiometricPrompt =
  (
    prompt: AuthenticationPrompt,
    signal: AbortSignal,
  ): Thunk<Promise<AuthenticationResult>> =>
  (dispatch, _getState, {deviceAuthenticator}) =>
    dispatch(
      runSystemSheet(() => deviceAuthenticator.authenticate(prompt, signal)),
    );

export const passGateWithBiometrics =
  (prompt: AuthenticationPrompt, signal: AbortSignal): Thunk<Promise<void>> =>
  async (dispatch, getState) => {
    if (!selectIsBiometricsActive(getState())) {
      return;
    }
    const intent = selectGate(getState())?.intent;
    if ((await dispatch(showBiometricPrompt(prompt, signal))) === 'ok') {
      await dispatch(passGate(intent));
    }
  };

/** Turns biometrics on only after one successful prompt. */
export const enableBiometrics =
  (
    prompt: AuthenticationPrompt,
    signal: AbortSignal,
  ): Thunk<Promise<AuthenticationResult>> =>
  async dispatch => {
    const result = await dispatch(showBiometricPrompt(prompt, signal));
    if (result === 'ok') {
      dispatch(updateSettings({biometricsEnabled: true}));
    }
    return result;
  };
