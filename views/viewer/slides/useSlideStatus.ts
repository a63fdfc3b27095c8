import {useCallback, useLayoutEffect, useState} from 'react';
import type {SlideStatus} from '../../../domain/slideshow';
import type {Playback} from '../usePlayback';

/**
 * Adds failure to `loadStatus` and reports the result while the slide is
 * current. A failed slide tries again when it next becomes current, or when
 * `loadStatus` changes.
 */
export const useSlideStatus = <Status extends SlideStatus>(
  loadStatus: Status,
  playback: Playback | null,
) => {
  const [hasFailed, setHasFailed] = useState(false);
  const status: Status | 'failed' = hasFailed ? 'failed' : loadStatus;
  const isCurrent = playback !== null;
  const reportStatus = playback?.setSlideStatus;

  useLayoutEffect(() => {
    if (isCurrent) {
      setHasFailed(false);
    }
  }, [isCurrent, loadStatus]);

  useLayoutEffect(() => reportStatus?.(status), [reportStatus, status]);

  return {status, handleError: useCallback(() => setHasFailed(true), [])};
};
