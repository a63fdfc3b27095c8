import type {MediaItem} from './media';

export type ExcludedAsset = Pick<
  MediaItem,
  'id' | 'creationTime' | 'width' | 'height'
>;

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
