import {
  getDeadlineMs,
  getSessionState,
  mapDeadlines,
  type Session,
} from './session';
import {getMinimumElapsedMs, type Timestamp} from './time';

const CHECKPOINT_INTERVAL_MS = 5_000;

/** The remaining time is a deadline minus `savedAt.monotonicTimeMs`. */
export interface Checkpoint {
  session: Session;
  savedAt: Timestamp;
}

/**
 * Moves the deadlines to the current monotonic clock after a relaunch. The
 * larger of the two clocks' elapsed times counts, so neither a reboot nor a
 * wall clock change adds viewing time.
 */
export const restoreSession = (
  {session, savedAt}: Checkpoint,
  now: Timestamp,
): Session => {
  const elapsedMs = Math.max(
    now.wallTimeMs - savedAt.wallTimeMs,
    getMinimumElapsedMs(savedAt.monotonicTimeMs, now.monotonicTimeMs),
  );
  const restored = mapDeadlines(session, deadlineMs => {
    const remainingMs = deadlineMs - savedAt.monotonicTimeMs - elapsedMs;
    return now.monotonicTimeMs + remainingMs;
  });

  return {
    ...restored,
    state: getSessionState(restored, now.monotonicTimeMs, false),
  };
};

/** A forced power-off sends no lifecycle event, so a running timer is also stored periodically. */
export const isCheckpointDue = (
  {session, savedAt}: Checkpoint,
  nowMs: number,
): boolean =>
  session.state === 'viewing' &&
  getDeadlineMs(session) !== null &&
  nowMs - savedAt.monotonicTimeMs >= CHECKPOINT_INTERVAL_MS;
