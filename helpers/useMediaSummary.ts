import {useCallback} from 'react';
import {getExcludedIds} from '../domain/exclusions';
import type {AssetQuery, MediaItem} from '../domain/media';
import type {AssetPage, MediaLibrary} from '../services/mediaLibrary';
import {useServices} from '../services/services';
import {selectExcludedAssets} from '../store/exclusions';
import {useStoreSelector} from '../store/hooks';
import {selectSkipMatcher} from '../store/skipSelectors';
import {useLibraryData} from './useLibraryData';

const COVER_PAGE_SIZE = 32;
const MAX_COVER_SEARCH_COUNT = 500;

const findCover = async (
  mediaLibrary: MediaLibrary,
  query: AssetQuery,
  firstPage: AssetPage,
  isAllowed: (item: MediaItem) => boolean,
) => {
  const searchCount = Math.min(firstPage.totalCount, MAX_COVER_SEARCH_COUNT);
  let page = firstPage;
  while (!page.items.some(isAllowed) && page.next.offset < searchCount) {
    page = await mediaLibrary.getAssets({
      ...query,
      after: page.next,
      limit: COVER_PAGE_SIZE,
    });
  }
  return page.items.find(isAllowed) ?? null;
};

/** The newest item that a child may see, and the item count less excluded assets. */
export const useMediaSummary = ({
  albumIds,
  type,
}: Pick<AssetQuery, 'albumIds' | 'type'>) => {
  const {mediaLibrary} = useServices();
  const excludedAssets = useStoreSelector(selectExcludedAssets);
  const isSkipped = useStoreSelector(selectSkipMatcher);

  const loadSummary = useCallback(async () => {
    const query = {albumIds, assetIds: null, type};
    const isAllowed = (item: MediaItem) => !isSkipped(item);

    const firstPage = await mediaLibrary.getAssets({
      ...query,
      after: null,
      limit: 1,
    });
    try {
      const [cover, excludedIds] = await Promise.all([
        findCover(mediaLibrary, query, firstPage, isAllowed),
        mediaLibrary.filterAssetIds({
          ...query,
          assetIds: getExcludedIds(excludedAssets),
        }),
      ]);
      return {cover, itemCount: firstPage.totalCount - excludedIds.length};
    } finally {
      mediaLibrary.releaseSnapshot(firstPage.next.snapshotId);
    }
  }, [mediaLibrary, albumIds, type, excludedAssets, isSkipped]);

  return useLibraryData(loadSummary).data;
};
