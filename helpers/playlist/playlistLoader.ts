import type {AssetQuery, MediaItem} from '../../domain/media';
import {
  appendItems,
  getPageSize,
  type PlaylistEntry,
  replaceItem,
} from '../../domain/playlist';
import {createEmitter} from '../../services/emitter';
import type {MediaLibrary} from '../../services/mediaLibrary';
import {
  findMatchingIds,
  openSnapshotReader,
  type SnapshotReader,
} from './snapshotReader';

export interface PlaylistOptions {
  query: AssetQuery;
  isRandom: boolean;
  isSkipped: (item: MediaItem) => boolean;
}

interface PlaylistState {
  entries: PlaylistEntry[];
  /** `loading` lasts until the first entry or the end. A failed page keeps `entries`. */
  status: 'loading' | 'ready' | 'failed';
  /** The current cycle has read the whole snapshot. */
  isComplete: boolean;
}

const INITIAL_STATE: PlaylistState = {
  entries: [],
  status: 'loading',
  isComplete: false,
};

/** Grows a playlist on demand between `open` and `close`, one library request at a time. */
export const createPlaylistLoader = (
  mediaLibrary: MediaLibrary,
  {query, isRandom, isSkipped}: PlaylistOptions,
) => {
  const changes = createEmitter();
  let state = INITIAL_STATE;
  let reader: SnapshotReader | null = null;
  let requestedCount = 1;
  let nextSequence = 0;
  let cycleStartSequence = 0;
  let skippedCount = 0;
  let hasLibraryChanged = false;
  let isOpen = false;
  let isRunning = false;

  const updateState = (update: Partial<PlaylistState>) => {
    state = {...state, ...update};
    changes.emit();
  };

  const resetPlaylist = () => {
    reader?.release();
    reader = null;
    requestedCount = 1;
    updateState(INITIAL_STATE);
  };

  const loadPage = async (source: SnapshotReader) => {
    const pageSize = getPageSize({
      readCount: source.getReadCount(),
      missingCount: requestedCount - state.entries.length,
      skippedCount,
    });
    const page = await source.readPage(pageSize);
    const items = page.filter(item => !isSkipped(item));
    skippedCount = items.length === 0 ? skippedCount + pageSize : 0;

    const isEmptyCycle =
      source.isExhausted() &&
      items.length === 0 &&
      nextSequence === cycleStartSequence;
    if (isEmptyCycle && state.entries.length > 0) {
      // Every item of the previous cycle is skipped now.
      resetPlaylist();
    } else if (items.length > 0 || source.isExhausted()) {
      const entries = appendItems(state.entries, items, nextSequence);
      nextSequence += items.length;
      updateState({entries, status: 'ready', isComplete: source.isExhausted()});
    }
  };

  const removeDisallowedEntries = async () => {
    const items = state.entries.map(entry => entry.item);
    const ids = await findMatchingIds(mediaLibrary, query, items).catch(
      // An entry that cannot be verified is not shown.
      () => new Set<string>(),
    );
    const entries = state.entries.filter(entry => ids.has(entry.item.id));
    if (entries.length === 0) {
      resetPlaylist();
    } else if (entries.length < state.entries.length) {
      updateState({entries});
    }
  };

  const hasPendingWork = () =>
    hasLibraryChanged ||
    (!state.isComplete && state.entries.length < requestedCount);

  const runNextStep = async () => {
    const isStale = hasLibraryChanged;
    hasLibraryChanged = false;
    if (reader === null) {
      reader = await openSnapshotReader(mediaLibrary, query, isRandom);
    } else if (isStale) {
      reader.markStale();
      await removeDisallowedEntries();
    } else {
      await loadPage(reader);
    }
  };

  const runPendingWork = async () => {
    if (isRunning) {
      return;
    }
    isRunning = true;
    try {
      while (isOpen && hasPendingWork()) {
        await runNextStep();
      }
    } catch {
      updateState({status: 'failed'});
    }
    isRunning = false;
    if (!isOpen) {
      resetPlaylist();
    }
  };

  const loadThrough = (index: number) => {
    requestedCount = Math.max(requestedCount, index + 1);
    runPendingWork();
  };

  return {
    getState: () => state,
    addChangeListener: changes.addListener,
    open: () => {
      isOpen = true;
      runPendingWork();
    },
    /** Releases the snapshot once the running request has settled. */
    close: () => {
      isOpen = false;
      runPendingWork();
    },
    handleLibraryChange: () => {
      hasLibraryChanged = true;
      runPendingWork();
    },
    actions: {
      /** Appends pages until `index` exists or the snapshot ends. */
      loadThrough,
      retryLoad: () => {
        if (state.status === 'failed') {
          updateState({status: state.entries.length > 0 ? 'ready' : 'loading'});
          runPendingWork();
        }
      },
      /** Continues a complete playlist with the same items again. */
      startNextCycle: () => {
        if (state.isComplete && state.entries.length > 0) {
          reader?.rewind();
          cycleStartSequence = nextSequence;
          updateState({isComplete: false});
          loadThrough(state.entries.length);
        }
      },
      /** Replaces a cloud-only item with its downloaded version. */
      updateItem: (item: MediaItem) =>
        updateState({entries: replaceItem(state.entries, item)}),
    },
  };
};
