import type {MediaItem} from './media';

export interface ExcludedAsset extends Pick<
  MediaItem,
  'creationTime' | 'width' | 'height'
> {
  /** Null after a rebuilt media index has given the id to another asset. */
  id: string | null;
}

/**
 * Identifies an asset after a rebuilt media index has changed its id.
 * Null when `creationTime` is unknown: dimensions alone match unrelated assets.
 */
const getFingerprint = ({creationTime, width, height}: ExcludedAsset) =>
  creationTime === 0 ? null : `${creationTime}:${width}x${height}`;

export const createExcludedAsset = ({
  id,
  creationTime,
  width,
  height,
}: ExcludedAsset): ExcludedAsset => ({id, creationTime, width, height});

/** Returns a constant-time predicate that matches by id or by fingerprint. */
export const createExclusionMatcher = (excludedAssets: ExcludedAsset[]) => {
  const ids = new Set(excludedAssets.map(asset => asset.id));
  const fingerprints = new Set(excludedAssets.map(getFingerprint));
  fingerprints.delete(null);

  return (asset: ExcludedAsset): boolean =>
    ids.has(asset.id) || fingerprints.has(getFingerprint(asset));
};

export const getExcludedIds = (excludedAssets: ExcludedAsset[]): string[] =>
  excludedAssets.flatMap(asset => asset.id ?? []);

/** An exclusion whose id now belongs to `asset`, but not its creation time, keeps its fingerprint. */
export const removeExclusions = (
  excludedAssets: ExcludedAsset[],
  asset: ExcludedAsset,
): ExcludedAsset[] => {
  const isMatch = createExclusionMatcher([asset]);

  return excludedAssets.flatMap(exclusion => {
    if (!isMatch(exclusion)) {
      return exclusion;
    }
    const isIdReused =
      getFingerprint(exclusion) !== null &&
      exclusion.creationTime !== asset.creationTime;
    return isIdReused ? {...exclusion, id: null} : [];
  });
};
