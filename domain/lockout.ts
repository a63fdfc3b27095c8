import {getMinimumElapsedMs} from './time';

const LOCKOUT_ATTEMPT_THRESHOLD = 5;
const INITIAL_LOCKOUT_MS = 30_000;
const MAX_LOCKOUT_MS = 15 * 60_000;

export interface Lockout {
  failedAttempts: number;
  /** The remaining lockout duration at `measuredAtMs`. */
  remainingMs: number;
  /** A value of the monotonic clock; the wall clock never affects a lockout. */
  measuredAtMs: number;
}

export const NO_LOCKOUT: Lockout = {
  failedAttempts: 0,
  remainingMs: 0,
  measuredAtMs: 0,
};

export const getLockoutDurationMs = (failedAttempts: number): number => {
  if (failedAttempts < LOCKOUT_ATTEMPT_THRESHOLD) {
    return 0;
  }
  const doublingCount = failedAttempts - LOCKOUT_ATTEMPT_THRESHOLD;
  return Math.min(INITIAL_LOCKOUT_MS * 2 ** doublingCount, MAX_LOCKOUT_MS);
};

/** Replaces an invalid record, whose remaining time is unknown. */
export const createMaximumLockout = (nowMs: number): Lockout => ({
  failedAttempts: LOCKOUT_ATTEMPT_THRESHOLD,
  remainingMs: MAX_LOCKOUT_MS,
  measuredAtMs: nowMs,
});

export const addFailedAttempt = (lockout: Lockout, nowMs: number): Lockout => {
  const failedAttempts = lockout.failedAttempts + 1;
  return {
    failedAttempts,
    remainingMs: getLockoutDurationMs(failedAttempts),
    measuredAtMs: nowMs,
  };
};

export const advanceLockout = (lockout: Lockout, nowMs: number): Lockout => {
  const elapsedMs = getMinimumElapsedMs(lockout.measuredAtMs, nowMs);
  return {
    failedAttempts: lockout.failedAttempts,
    remainingMs: Math.max(0, lockout.remainingMs - elapsedMs),
    measuredAtMs: nowMs,
  };
};
