import type {Timestamp} from '../domain/time';
import type {Unsubscribe} from './emitter';

export const TICK_INTERVAL_MS = 250;

export interface Clock {
  /** Unix time. The user can change it. */
  getWallTimeMs(): number;
  /** Time since boot, including device sleep. The user cannot change it. */
  getMonotonicTimeMs(): number;
  /** Calls `listener` every `TICK_INTERVAL_MS` while JavaScript runs. */
  addTickListener(listener: () => void): Unsubscribe;
}

export const getTimestamp = (clock: Clock): Timestamp => ({
  wallTimeMs: clock.getWallTimeMs(),
  monotonicTimeMs: clock.getMonotonicTimeMs(),
});

export const getIsoTime = (clock: Clock): string =>
  new Date(clock.getWallTimeMs()).toISOString();

/** Like `setTimeout`, but counts device sleep and ignores wall clock changes. */
export const startTimeout = (
  clock: Clock,
  timeoutMs: number,
  onTimeout: () => void,
): Unsubscribe => {
  const deadlineMs = clock.getMonotonicTimeMs() + timeoutMs;
  const cancelTimeout = clock.addTickListener(() => {
    if (clock.getMonotonicTimeMs() >= deadlineMs) {
      cancelTimeout();
      onTimeout();
    }
  });
  return cancelTimeout;
};
