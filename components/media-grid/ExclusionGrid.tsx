import {useCallback} from 'react';
import type {MediaItem} from '../../domain/media';
import {selectExclusionMatcher, toggleExclusion} from '../../store/exclusions';
import {useStoreDispatch, useStoreSelector} from '../../store/hooks';
import {type GridContent, MediaGrid} from './MediaGrid';

/** A grid in which a tap excludes an item or includes it again. */
export const ExclusionGrid = (content: GridContent) => {
  const dispatch = useStoreDispatch();
  const isExcluded = useStoreSelector(selectExclusionMatcher);
  const toggleItem = useCallback(
    (item: MediaItem) => dispatch(toggleExclusion(item)),
    [dispatch],
  );

  return (
    <MediaGrid
      {...content}
      mode="exclude"
      isChecked={item => !isExcluded(item)}
      onToggle={toggleItem}
    />
  );
};
