import {useEffect} from 'react';
import {FADE_MS} from './Fade';
import {useDelayedFlag} from './useDelayedFlag';
import type {Pager} from './usePager';

const LOOKAHEAD_COUNT = 10;

/**
 * Keeps the playlist loaded ahead of the current entry. Returns false, and loads
 * nothing, while the first slide fades in, so that no other work delays its picture.
 */
export const usePreloading = ({playlist, index}: Pager): boolean => {
  const {entries, status, loadThrough} = playlist;
  const isPreloading = useDelayedFlag(FADE_MS, entries.length > 0);

  useEffect(() => {
    if (isPreloading && status === 'ready') {
      loadThrough(index + LOOKAHEAD_COUNT);
    }
  }, [isPreloading, status, index, loadThrough]);

  return isPreloading;
};
