export const MEDIA_FILTERS = ['all', 'photo', 'video'] as const;
export type MediaFilter = (typeof MEDIA_FILTERS)[number];

export type PermissionStatus =
  'undetermined' | 'granted' | 'limited' | 'denied';

export interface MediaItem {
  id: string;
  type: 'photo' | 'video';
  /** The source for `Image` (photo) or the video player (video). */
  uri: string;
  /** A still image for either type. Loading it never uses the network. */
  thumbnailUri: string;
  /** Pixels after rotation; 0 when unknown. */
  width: number;
  height: number;
  durationSec: number;
  /** Unix time in milliseconds; 0 when unknown. */
  creationTime: number;
  isCloudOnly: boolean;
}

export interface Album {
  id: string;
  /** Empty when the platform reports no name. */
  title: string;
  count: number;
  /** The newest item; null when the album is empty. */
  cover: Omit<MediaItem, 'isCloudOnly'> | null;
}

/** An item matches when it passes all three restrictions. */
export interface AssetQuery {
  /** The union of these albums; null is the whole library and [] is nothing. */
  albumIds: string[] | null;
  /** Only these assets; null is no restriction. */
  assetIds: string[] | null;
  type: MediaFilter;
}

export const ALL_ASSETS_QUERY: AssetQuery = {
  albumIds: null,
  assetIds: null,
  type: 'all',
};
