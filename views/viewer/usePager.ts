import {useCallback, useEffect, useState} from 'react';
import type {EffectiveSettings} from '../../domain/effectiveSettings';
import {findEntryIndex} from '../../domain/playlist';
import {usePlaylist} from '../../helpers/playlist/usePlaylist';
import {useStoreSelector} from '../../store/hooks';
import {selectSkipMatcher} from '../../store/skipSelectors';
import {useSwipeGesture} from './carousel/useSwipeGesture';

const PAGE_RETRY_INTERVAL_MS = 3_000;

export type Pager = ReturnType<typeof usePager>;

/** The session's playlist, the current entry, and the gesture that changes it. */
export const usePager = ({query, slideshowRandom}: EffectiveSettings) => {
  const isSkipped = useStoreSelector(selectSkipMatcher);
  const playlist = usePlaylist({query, isRandom: slideshowRandom, isSkipped});
  const {entries, status, retryLoad} = playlist;

  // A sequence, unlike an index, keeps the current item when others are removed.
  const [sequence, setSequence] = useState(0);
  const index = findEntryIndex(entries, sequence);
  const swipe = useSwipeGesture({
    index,
    pageCount: entries.length,
    isGrowing: !playlist.isComplete && status !== 'failed',
    onIndexChange: useCallback(
      (nextIndex: number) =>
        setSequence(current => entries[nextIndex]?.sequence ?? current),
      [entries],
    ),
  });

  const hasPageFailed = status === 'failed' && entries.length > 0;
  useEffect(() => {
    if (!hasPageFailed) {
      return;
    }
    const intervalId = setInterval(retryLoad, PAGE_RETRY_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [hasPageFailed, retryLoad]);

  return {playlist, index, entry: entries[index], swipe};
};
