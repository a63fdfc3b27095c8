import type {MediaItem} from './media';

const FIRST_PAGE_SIZE = 4;
const MIN_PAGE_SIZE = 8;
const MAX_PAGE_SIZE = 64;

export interface PlaylistEntry {
  /** Unique and ascending. A second cycle repeats `item.id`, so this is the key. */
  sequence: number;
  item: MediaItem;
}

export const getEntryKey = (entry: PlaylistEntry): string =>
  String(entry.sequence);

interface PageDemand {
  /** Items of the snapshot that this cycle has read. */
  readCount: number;
  /** Entries that were requested and do not exist yet. */
  missingCount: number;
  /** Items read since the last page that added an entry. */
  skippedCount: number;
}

/** The first page is the smallest; pages grow through a run of skipped items. */
export const getPageSize = ({
  readCount,
  missingCount,
  skippedCount,
}: PageDemand): number =>
  readCount === 0
    ? FIRST_PAGE_SIZE
    : Math.min(
        Math.max(MIN_PAGE_SIZE, missingCount, skippedCount),
        MAX_PAGE_SIZE,
      );

/** An item that would follow itself at the start of a cycle moves to the end of `items`. */
export const appendItems = (
  entries: PlaylistEntry[],
  items: MediaItem[],
  firstSequence: number,
): PlaylistEntry[] => {
  const isRepeat = items[0]?.id === entries.at(-1)?.item.id;
  const orderedItems = isRepeat
    ? [...items.slice(1), ...items.slice(0, 1)]
    : items;

  return entries.concat(
    orderedItems.map((item, index) => ({
      sequence: firstSequence + index,
      item,
    })),
  );
};

export const replaceItem = (
  entries: PlaylistEntry[],
  item: MediaItem,
): PlaylistEntry[] =>
  entries.map(entry => (entry.item.id === item.id ? {...entry, item} : entry));

/**
 * The index of the entry with `sequence`. When that entry was removed, the
 * index of its successor, or of the last entry. 0 for an empty playlist.
 */
export const findEntryIndex = (
  entries: PlaylistEntry[],
  sequence: number,
): number => {
  let lowIndex = 0;
  let highIndex = entries.length - 1;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if ((entries[middleIndex]?.sequence ?? sequence) < sequence) {
      lowIndex = middleIndex + 1;
    } else {
      highIndex = middleIndex;
    }
  }
  return lowIndex;
};
