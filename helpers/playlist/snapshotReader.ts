import type {AssetQuery, MediaItem} from '../../domain/media';
import {createShuffle} from '../../domain/shuffle';
import type {MediaLibrary} from '../../services/mediaLibrary';

/** Reads one library snapshot page by page, newest first or in random order. */
export interface SnapshotReader {
  getReadCount(): number;
  isExhausted(): boolean;
  /** A rejected read does not advance the position. */
  readPage(limit: number): Promise<MediaItem[]>;
  /** After a library change: later pages omit items that no longer match the query. */
  markStale(): void;
  /** Returns to the start, with a new shuffle for random order. */
  rewind(): void;
  release(): void;
}

/** The ids of those `items` that match `query` now. */
export const findMatchingIds = async (
  mediaLibrary: MediaLibrary,
  query: AssetQuery,
  items: MediaItem[],
): Promise<Set<string>> => {
  const assetIds = [...new Set(items.map(item => item.id))];
  return new Set(await mediaLibrary.filterAssetIds({...query, assetIds}));
};

export const openSnapshotReader = async (
  mediaLibrary: MediaLibrary,
  query: AssetQuery,
  isRandom: boolean,
): Promise<SnapshotReader> => {
  const {
    totalCount,
    next: {snapshotId},
  } = await mediaLibrary.getAssets({...query, after: null, limit: 0});
  let getShuffledIndex = createShuffle(totalCount, Math.random);
  let readCount = 0;
  let isStale = false;

  const readRange = async (offset: number, limit: number) => {
    const after = {snapshotId, offset};
    return (await mediaLibrary.getAssets({...query, after, limit})).items;
  };

  const readShuffledRange = async (offset: number, limit: number) => {
    const reads = Array.from({length: limit}, (_, index) =>
      readRange(getShuffledIndex(offset + index), 1),
    );
    return (await Promise.all(reads)).flat();
  };

  return {
    getReadCount: () => readCount,
    isExhausted: () => readCount >= totalCount,
    readPage: async limit => {
      const count = Math.min(limit, totalCount - readCount);
      const readItems = isRandom ? readShuffledRange : readRange;
      const items = await readItems(readCount, count);
      const matchingIds = isStale
        ? await findMatchingIds(mediaLibrary, query, items)
        : null;
      readCount += count;
      return items.filter(item => matchingIds?.has(item.id) ?? true);
    },
    markStale: () => {
      isStale = true;
    },
    rewind: () => {
      getShuffledIndex = createShuffle(totalCount, Math.random);
      readCount = 0;
    },
    release: () => mediaLibrary.releaseSnapshot(snapshotId),
  };
};
