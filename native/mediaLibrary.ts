import {Linking, Platform} from 'react-native';
import type {MediaItem} from '../domain/media';
import {type Clock, startTimeout} from '../services/clock';
import {
  type AssetCursor,
  type AssetPage,
  type AssetPageRequest,
  DOWNLOAD_TIMEOUT_MS,
  type MediaLibrary,
  type ResolveOptions,
} from '../services/mediaLibrary';
import NativeMediaLibrary from './specs/NativeMediaLibrary';

const readPage = async (
  {snapshotId, offset}: AssetCursor,
  limit: number,
): Promise<AssetPage> => {
  const {items, totalCount} = await NativeMediaLibrary.readSnapshot(
    snapshotId,
    offset,
    limit,
  );
  // `items` omits deleted assets, so the cursor advances by `limit`.
  const nextOffset = Math.min(offset + limit, totalCount);
  return {items, totalCount, next: {snapshotId, offset: nextOffset}};
};

const getAssets = async ({
  albumIds,
  assetIds,
  type,
  after,
  limit,
}: AssetPageRequest): Promise<AssetPage> => {
  if (after !== null) {
    return readPage(after, limit);
  }
  const snapshotId = await NativeMediaLibrary.createSnapshot(
    albumIds,
    assetIds,
    type,
  );
  try {
    return await readPage({snapshotId, offset: 0}, limit);
  } catch (error) {
    // The caller never receives `snapshotId`, so it cannot release it.
    NativeMediaLibrary.releaseSnapshot(snapshotId);
    throw error;
  }
};

const downloadAsset = (
  clock: Clock,
  requestId: string,
  assetId: string,
  {signal, onProgress}: ResolveOptions,
) =>
  new Promise<MediaItem>((resolve, reject) => {
    if (signal.aborted) {
      reject(new Error(`resolveAsset was cancelled: id=${assetId}`));
      return;
    }

    // PhotoKit may never answer a cancelled request, so this rejects at once.
    const cancelRequest = (message: string) => {
      removeListeners();
      NativeMediaLibrary.cancelResolveAsset(requestId);
      reject(new Error(message));
    };
    const handleAbort = () =>
      cancelRequest(`resolveAsset was cancelled: id=${assetId}`);

    signal.addEventListener('abort', handleAbort);
    const cancelTimeout = startTimeout(clock, DOWNLOAD_TIMEOUT_MS, () =>
      cancelRequest(
        `resolveAsset timed out: id=${assetId}, timeoutMs=${DOWNLOAD_TIMEOUT_MS}`,
      ),
    );
    const progressSubscription = NativeMediaLibrary.onDownloadProgress(
      event => {
        if (event.requestId === requestId) {
          onProgress?.(event.progress);
        }
      },
    );
    const removeListeners = () => {
      signal.removeEventListener('abort', handleAbort);
      cancelTimeout();
      progressSubscription.remove();
    };

    NativeMediaLibrary.resolveAsset(requestId, assetId)
      .finally(removeListeners)
      .then(resolve, reject);
  });

export const createMediaLibrary = (clock: Clock): MediaLibrary => {
  let requestCount = 0;

  return {
    supportsCloudAssets: Platform.OS === 'ios',
    getPermissionStatus: () => NativeMediaLibrary.getPermissionStatus(),
    requestPermission: () => NativeMediaLibrary.requestPermission(),
    presentLimitedPicker: () => NativeMediaLibrary.presentLimitedPicker(),
    openSystemSettings: () => Linking.openSettings(),
    listAlbums: () => NativeMediaLibrary.listAlbums(),
    getAssets,
    releaseSnapshot: snapshotId =>
      NativeMediaLibrary.releaseSnapshot(snapshotId),
    filterAssetIds: ({albumIds, assetIds, type}) =>
      NativeMediaLibrary.filterAssetIds(albumIds, assetIds, type),
    resolveAsset: (id, options) => {
      requestCount += 1;
      return downloadAsset(clock, `request-${requestCount}`, id, options);
    },
    addChangeListener: listener => {
      const subscription = NativeMediaLibrary.onLibraryChange(listener);
      return () => subscription.remove();
    },
  };
};
