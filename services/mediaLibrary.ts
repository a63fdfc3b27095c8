import type {
  Album,
  AssetQuery,
  MediaItem,
  PermissionStatus,
} from '../domain/media';
import type {Unsubscribe} from './emitter';

export const DOWNLOAD_TIMEOUT_MS = 30_000;

/** A position in an immutable snapshot: newest first, without duplicates. */
export interface AssetCursor {
  snapshotId: string;
  /** The index of the first item to read. Any index is valid. */
  offset: number;
}

export interface AssetPageRequest extends AssetQuery {
  /** Null creates a snapshot, which the caller passes to `releaseSnapshot`. */
  after: AssetCursor | null;
  /** 0 reads only `totalCount`. On iOS each item costs one cloud-state probe. */
  limit: number;
}

export interface AssetPage {
  /**
   * Items removed from the library after the snapshot was created may be
   * omitted or still present; `filterAssetIds` gives the current state.
   */
  items: MediaItem[];
  /** The size of the snapshot, including cloud-only items. */
  totalCount: number;
  /** Follows this page. At the end, `offset` equals `totalCount`. */
  next: AssetCursor;
}

export interface ResolveOptions {
  signal: AbortSignal;
  /** `progress` runs from 0 to 1. */
  onProgress?: (progress: number) => void;
}

/** Read-only access to the photo library. Without access, queries return nothing. */
export interface MediaLibrary {
  /** False on Android, where the library holds only files on the phone. */
  readonly supportsCloudAssets: boolean;
  /** Never prompts. */
  getPermissionStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Resolves when the system's picker for limited access has closed. */
  presentLimitedPicker(): Promise<void>;
  openSystemSettings(): Promise<void>;
  /** Includes empty albums on iOS. An Android album is a directory, and exists only while it holds media. */
  listAlbums(): Promise<Album[]>;
  getAssets(request: AssetPageRequest): Promise<AssetPage>;
  releaseSnapshot(snapshotId: string): void;
  /** The subset of `assetIds` that matches the query now. Reads no items. */
  filterAssetIds(query: AssetQuery & {assetIds: string[]}): Promise<string[]>;
  /**
   * Downloads a cloud-only item. Rejects on failure, when `signal` aborts, and
   * after `DOWNLOAD_TIMEOUT_MS`.
   */
  resolveAsset(id: string, options: ResolveOptions): Promise<MediaItem>;
  addChangeListener(listener: () => void): Unsubscribe;
}
