import {useCallback} from 'react';
import {getExcludedIds} from '../domain/exclusions';
import type {AssetQuery} from '../domain/media';
import {useServices} from '../services/services';
import {selectExcludedAssets} from '../store/exclusions';
import {useStoreSelector} from '../store/hooks';
import {useLibraryData} from './useLibraryData';

/** The number of matching items, less excluded assets. Undefined until it is known. */
export const useItemCount = ({
  albumIds,
  type,
}: Pick<AssetQuery, 'albumIds' | 'type'>): number | undefined => {
  const {mediaLibrary} = useServices();
  const excludedAssets = useStoreSelector(selectExcludedAssets);

  const loadCount = useCallback(async () => {
    const query = {albumIds, assetIds: null, type};
    const page = await mediaLibrary.getAssets({
      ...query,
      after: null,
      limit: 0,
    });
    mediaLibrary.releaseSnapshot(page.next.snapshotId);
    const excludedIds = await mediaLibrary.filterAssetIds({
      ...query,
      assetIds: getExcludedIds(excludedAssets),
    });
    return page.totalCount - excludedIds.length;
  }, [mediaLibrary, albumIds, type, excludedAssets]);

  return useLibraryData(loadCount).data;
};
