import {SESSION_FADE_MS} from '../../domain/session';
import {type Clock, TICK_INTERVAL_MS} from '../../services/clock';
import type {Unsubscribe} from '../../services/emitter';

/**
 * Reports, at once and on every tick, how far the session's fade will be at the
 * next tick, from 0 to 1.
 */
export const addFadeListener = (
  clock: Clock,
  startMs: number,
  listener: (progress: number) => void,
): Unsubscribe => {
  const reportProgress = () => {
    const elapsedMs = clock.getMonotonicTimeMs() + TICK_INTERVAL_MS - startMs;
    listener(Math.min(1, elapsedMs / SESSION_FADE_MS));
  };
  reportProgress();
  return clock.addTickListener(reportProgress);
};
