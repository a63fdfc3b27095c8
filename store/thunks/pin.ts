import {
  addFailedAttempt,
  advanceLockout,
  createMaximumLockout,
  NO_LOCKOUT,
} from '../../domain/lockout';
import {
  createPinCredential,
  isMatchingPin,
  type PinLength,
} from '../../domain/pin';
import {selectLockout, setLockout} from '../lockout';
import {
  readLockout,
  readPinCredential,
  writeLockout,
  writePinCredential,
} from '../persistence/secureRecords';
import type {Thunk} from '../thunk';

export type PinResult = 'correct' | 'incorrect' | 'lockedOut' | 'storageError';

export const readPinLength =
  (): Thunk<Promise<PinLength>> =>
  async (_dispatch, _getState, {secureStorage}) =>
    (await readPinCredential(secureStorage)).pinLength;

/** Replaces the credential and clears the lockout. Rejects on a storage error. */
export const savePin =
  (pin: string): Thunk<Promise<void>> =>
  async (dispatch, _getState, {secureStorage}) => {
    // The credential is written last, so a rejection means the PIN is unchanged.
    await writeLockout(secureStorage, NO_LOCKOUT);
    await writePinCredential(secureStorage, createPinCredential(pin));
    dispatch(setLockout(NO_LOCKOUT));
  };

export const loadLockout =
  (): Thunk<Promise<void>> =>
  async (dispatch, _getState, {secureStorage, clock}) => {
    const nowMs = clock.getMonotonicTimeMs();
    const storedLockout =
      (await readLockout(secureStorage)) ?? createMaximumLockout(nowMs);
    const lockout = advanceLockout(storedLockout, nowMs);
    dispatch(setLockout(lockout));
    if (storedLockout.remainingMs > 0) {
      // A reading from an earlier boot could restart the lockout at a later launch.
      await writeLockout(secureStorage, lockout);
    }
  };

export const verifyPin =
  (pin: string): Thunk<Promise<PinResult>> =>
  async (dispatch, getState, {secureStorage, clock}) => {
    const nowMs = clock.getMonotonicTimeMs();
    const lockout = advanceLockout(selectLockout(getState()), nowMs);
    if (lockout.remainingMs > 0) {
      return 'lockedOut';
    }
    try {
      const credential = await readPinCredential(secureStorage);
      // Stored as failed first, so a force-quit cannot discard the attempt.
      const lockoutAfterFailure = addFailedAttempt(lockout, nowMs);
      await writeLockout(secureStorage, lockoutAfterFailure);
      if (!isMatchingPin(pin, credential)) {
        dispatch(setLockout(lockoutAfterFailure));
        return 'incorrect';
      }
      await writeLockout(secureStorage, NO_LOCKOUT);
      dispatch(setLockout(NO_LOCKOUT));
      return 'correct';
    } catch {
      return 'storageError';
    }
  };
