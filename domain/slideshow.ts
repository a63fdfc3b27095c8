import type {MediaItem} from './media';

/** How long a slideshow shows "Couldn't load" or "Available on Wi-Fi". */
const PLACEHOLDER_TIMEOUT_MS = 2_000;
/** How long a slideshow waits for a file to load or for a video to progress. */
const STALL_TIMEOUT_MS = 10_000;

export type SlideStatus =
  'waitingForWifi' | 'downloading' | 'loading' | 'visible' | 'failed';

/**
 * The time without activity after which a slideshow leaves a slide. Null for a
 * download, which ends by its own timeout.
 */
export const getSlideTimeoutMs = (
  type: MediaItem['type'],
  status: SlideStatus,
  intervalSec: number,
): number | null => {
  switch (status) {
    case 'downloading':
      return null;
    case 'waitingForWifi':
    case 'failed':
      return PLACEHOLDER_TIMEOUT_MS;
    case 'loading':
      return STALL_TIMEOUT_MS;
    case 'visible':
      return type === 'photo' ? intervalSec * 1000 : STALL_TIMEOUT_MS;
  }
};
