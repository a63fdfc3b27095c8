import {useCallback} from 'react';
import type {AssetQuery, MediaItem} from '../domain/media';
import type {MediaLibrary} from '../services/mediaLibrary';
import {useServices} from '../services/services';
import {useStoreSelector} from '../store/hooks';
import {selectSkipMatcher} from '../store/skipSelectors';
import {useLibraryData} from './useLibraryData';

const SEARCH_PAGE_SIZE = 32;
const MAX_SEARCH_COUNT = 500;

const findCover = async (
  mediaLibrary: MediaLibrary,
  query: AssetQuery,
  isSkipped: (item: MediaItem) => boolean,
) => {
  let page = await mediaLibrary.getAssets({...query, after: null, limit: 1});
  const searchCount = Math.min(page.totalCount, MAX_SEARCH_COUNT);
  try {
    while (page.items.every(isSkipped) && page.next.offset < searchCount) {
      page = await mediaLibrary.getAssets({
        ...query,
        after: page.next,
        limit: SEARCH_PAGE_SIZE,
      });
    }
    return page.items.find(item => !isSkipped(item));
  } finally {
    mediaLibrary.releaseSnapshot(page.next.snapshotId);
  }
};

/** The newest matching item that a child may see. */
export const useCover = ({
  albumIds,
  type,
}: Pick<AssetQuery, 'albumIds' | 'type'>): MediaItem | undefined => {
  const {mediaLibrary} = useServices();
  const isSkipped = useStoreSelector(selectSkipMatcher);
  const loadCover = useCallback(
    () => findCover(mediaLibrary, {albumIds, assetIds: null, type}, isSkipped),
    [mediaLibrary, albumIds, type, isSkipped],
  );

  return useLibraryData(loadCover).data;
};
