import {useLayoutEffect, useState} from 'react';
import type {Clock} from '../services/clock';
import {useServices} from '../services/services';

const getRemainingSeconds = (clock: Clock, deadlineMs: number) =>
  Math.max(0, Math.ceil((deadlineMs - clock.getMonotonicTimeMs()) / 1000));

/** Counts down to a value of the monotonic clock, re-rendering once a second. */
export const useRemainingSeconds = (deadlineMs: number): number => {
  const {clock} = useServices();
  const [remainingSeconds, setRemainingSeconds] = useState(() =>
    getRemainingSeconds(clock, deadlineMs),
  );

  useLayoutEffect(() => {
    const updateSeconds = () =>
      setRemainingSeconds(getRemainingSeconds(clock, deadlineMs));
    updateSeconds();
    return clock.addTickListener(updateSeconds);
  }, [clock, deadlineMs]);

  return remainingSeconds;
};
