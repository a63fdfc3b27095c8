import {startTransition, useEffect, useState} from 'react';

/**
 * Becomes true, and stays true, once `isStarted` has held for `delayMs`. The
 * change is a transition, so rendering it yields to a picture that has just loaded.
 */
export const useDelayedFlag = (delayMs: number, isStarted = true): boolean => {
  const [isSet, setIsSet] = useState(false);

  useEffect(() => {
    if (!isStarted) {
      return;
    }
    const setFlag = () => startTransition(() => setIsSet(true));
    const timeoutId = setTimeout(setFlag, delayMs);
    return () => clearTimeout(timeoutId);
  }, [delayMs, isStarted]);

  return isSet;
};
