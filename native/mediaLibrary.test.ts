import {type EventSubscription, Platform} from 'react-native';
import {ALL_ASSETS_QUERY, type MediaItem} from '../domain/media';
import {createEmitter, type Unsubscribe} from '../services/emitter';
import {DOWNLOAD_TIMEOUT_MS} from '../services/mediaLibrary';
import {FakeClock} from '../test/fakes/FakeClock';
import {createMediaLibrary} from './mediaLibrary';
import NativeMediaLibrary from './specs/NativeMediaLibrary';

jest.mock('./specs/NativeMediaLibrary', () => ({
  createSnapshot: jest.fn(),
  readSnapshot: jest.fn(),
  releaseSnapshot: jest.fn(),
  filterAssetIds: jest.fn(),
  resolveAsset: jest.fn(),
  cancelResolveAsset: jest.fn(),
  onLibraryChange: jest.fn(),
  onDownloadProgress: jest.fn(),
}));

const nativeLibrary = jest.mocked(NativeMediaLibrary);

const SNAPSHOT_ID = 'snapshot-1';
const FIRST_PAGE_REQUEST = {...ALL_ASSETS_QUERY, after: null, limit: 4};
const ITEM: MediaItem = {
  id: 'asset-1',
  type: 'photo',
  uri: 'ph://asset-1',
  thumbnailUri: 'ph://asset-1',
  width: 4000,
  height: 3000,
  durationSec: 0,
  creationTime: 0,
  isCloudOnly: false,
};

const createSubscription = (remove: Unsubscribe) =>
  ({remove}) as EventSubscription;

const setUpLibrary = () => {
  const libraryChanges = createEmitter();
  const progressEvents = createEmitter<{requestId: string; progress: number}>();
  nativeLibrary.onLibraryChange.mockImplementation(handler =>
    createSubscription(libraryChanges.addListener(handler)),
  );
  nativeLibrary.onDownloadProgress.mockImplementation(handler =>
    createSubscription(progressEvents.addListener(handler)),
  );
  const library = createMediaLibrary(new FakeClock());

  /** `outcome` resolves with the item or with the error. */
  const startDownload = (controller = new AbortController()) => {
    const onProgress = jest.fn();
    const outcome = library
      .resolveAsset(ITEM.id, {signal: controller.signal, onProgress})
      .catch((error: unknown) => error);
    const requestId = nativeLibrary.resolveAsset.mock.lastCall?.[0] ?? '';
    const emitProgress = (progress: number) =>
      progressEvents.emit({requestId, progress});
    return {controller, emitProgress, onProgress, outcome, requestId};
  };

  return {library, emitLibraryChange: libraryChanges.emit, startDownload};
};

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  nativeLibrary.createSnapshot.mockResolvedValue(SNAPSHOT_ID);
  nativeLibrary.readSnapshot.mockResolvedValue({items: [ITEM], totalCount: 10});
  nativeLibrary.resolveAsset.mockReturnValue(new Promise(() => {}));
});

afterEach(() => jest.clearAllTimers());

describe('supportsCloudAssets', () => {
  test.each([
    [true, 'ios'],
    [false, 'android'],
  ] as const)(
    'supportsCloudAssets is %s when the platform is %s',
    (expected, platform) => {
      jest.replaceProperty(Platform, 'OS', platform);

      expect(setUpLibrary().library.supportsCloudAssets).toBe(expected);
    },
  );
});

describe('getAssets', () => {
  const getPageAt = (offset: number) =>
    setUpLibrary().library.getAssets({
      ...FIRST_PAGE_REQUEST,
      after: {snapshotId: SNAPSHOT_ID, offset},
    });

  test('getAssets creates a snapshot of the query when after is null', async () => {
    await setUpLibrary().library.getAssets({
      ...FIRST_PAGE_REQUEST,
      albumIds: ['album-1'],
      assetIds: ['asset-1'],
      type: 'video',
    });

    expect(nativeLibrary.createSnapshot).toHaveBeenCalledWith(
      ['album-1'],
      ['asset-1'],
      'video',
    );
  });

  test('getAssets advances the cursor by limit when the page omits items', async () => {
    expect(await setUpLibrary().library.getAssets(FIRST_PAGE_REQUEST)).toEqual({
      items: [ITEM],
      totalCount: 10,
      next: {snapshotId: SNAPSHOT_ID, offset: 4},
    });
  });

  test('getAssets reads the existing snapshot when after is set', async () => {
    await getPageAt(2);

    expect(nativeLibrary.createSnapshot).not.toHaveBeenCalled();
    expect(nativeLibrary.readSnapshot).toHaveBeenCalledWith(SNAPSHOT_ID, 2, 4);
  });

  test('getAssets returns totalCount as the next offset when the page is the last', async () => {
    const page = await getPageAt(8);

    expect(page.next.offset).toBe(10);
  });

  test('getAssets releases the snapshot when the first read fails', async () => {
    nativeLibrary.readSnapshot.mockRejectedValue(new Error('Read failed'));

    await expect(
      setUpLibrary().library.getAssets(FIRST_PAGE_REQUEST),
    ).rejects.toThrow('Read failed');

    expect(nativeLibrary.releaseSnapshot).toHaveBeenCalledWith(SNAPSHOT_ID);
  });

  test('getAssets keeps the snapshot when a later read fails', async () => {
    nativeLibrary.readSnapshot.mockRejectedValue(new Error('Read failed'));

    await expect(getPageAt(4)).rejects.toThrow('Read failed');

    expect(nativeLibrary.releaseSnapshot).not.toHaveBeenCalled();
  });
});

describe('filterAssetIds', () => {
  test('filterAssetIds passes albumIds, assetIds and type in that order', async () => {
    await setUpLibrary().library.filterAssetIds({
      albumIds: ['album-1'],
      assetIds: ['asset-1'],
      type: 'photo',
    });

    expect(nativeLibrary.filterAssetIds).toHaveBeenCalledWith(
      ['album-1'],
      ['asset-1'],
      'photo',
    );
  });
});

describe('resolveAsset', () => {
  test('resolveAsset returns the item when the download succeeds', async () => {
    nativeLibrary.resolveAsset.mockResolvedValue(ITEM);

    expect(await setUpLibrary().startDownload().outcome).toBe(ITEM);
  });

  test('resolveAsset rejects when the download fails', async () => {
    const error = new Error('Download failed');
    nativeLibrary.resolveAsset.mockRejectedValue(error);

    expect(await setUpLibrary().startDownload().outcome).toBe(error);
  });

  test('resolveAsset rejects when the download takes 30 s', async () => {
    const {outcome} = setUpLibrary().startDownload();

    jest.advanceTimersByTime(DOWNLOAD_TIMEOUT_MS);

    expect(await outcome).toEqual(
      new Error('resolveAsset timed out: id=asset-1, timeoutMs=30000'),
    );
  });

  test('resolveAsset rejects when signal aborts and the native request never settles', async () => {
    const {controller, outcome} = setUpLibrary().startDownload();

    controller.abort();

    expect(await outcome).toEqual(
      new Error('resolveAsset was cancelled: id=asset-1'),
    );
  });

  test('resolveAsset reports only its own progress when two requests overlap', () => {
    const {startDownload} = setUpLibrary();
    const firstDownload = startDownload();
    const secondDownload = startDownload();

    firstDownload.emitProgress(0.25);
    secondDownload.emitProgress(0.5);

    expect(firstDownload.onProgress.mock.calls).toEqual([[0.25]]);
  });

  test('resolveAsset reports no progress after signal aborts', () => {
    const {controller, emitProgress, onProgress} =
      setUpLibrary().startDownload();

    controller.abort();
    emitProgress(0.5);

    expect(onProgress).not.toHaveBeenCalled();
  });

  test('resolveAsset cancels nothing after the download has finished', async () => {
    nativeLibrary.resolveAsset.mockResolvedValue(ITEM);
    const {controller, outcome} = setUpLibrary().startDownload();
    await outcome;

    jest.advanceTimersByTime(DOWNLOAD_TIMEOUT_MS);
    controller.abort();

    expect(nativeLibrary.cancelResolveAsset).not.toHaveBeenCalled();
  });
});

describe('safety rule 17: an abandoned download stops using the network', () => {
  test('resolveAsset cancels the native request when signal aborts', () => {
    const {controller, requestId} = setUpLibrary().startDownload();

    controller.abort();

    expect(nativeLibrary.cancelResolveAsset.mock.calls).toEqual([[requestId]]);
  });

  test('resolveAsset cancels the native request when it times out', () => {
    const {requestId} = setUpLibrary().startDownload();

    jest.advanceTimersByTime(DOWNLOAD_TIMEOUT_MS);

    expect(nativeLibrary.cancelResolveAsset.mock.calls).toEqual([[requestId]]);
  });

  test('resolveAsset starts no native request when signal is already aborted', () => {
    const controller = new AbortController();
    controller.abort();

    setUpLibrary().startDownload(controller);

    expect(nativeLibrary.resolveAsset).not.toHaveBeenCalled();
  });
});

describe('addChangeListener', () => {
  test('addChangeListener reports changes until the listener is removed', () => {
    const {library, emitLibraryChange} = setUpLibrary();
    const listener = jest.fn();
    const removeListener = library.addChangeListener(listener);

    emitLibraryChange();
    removeListener();
    emitLibraryChange();

    expect(listener).toHaveBeenCalledTimes(1);
  });
});
