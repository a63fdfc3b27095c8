import type {AssetQuery} from './media';
import {
  BASIC_VIEWER_OPTIONS,
  type Profile,
  type ViewerOptions,
} from './profile';
import {
  type AppSettings,
  BASIC_HOLD_SECONDS,
  type CloudDownloadSetting,
} from './settings';

/** Everything the viewer reads. It is fixed for the length of a session. */
export interface EffectiveSettings extends ViewerOptions {
  query: AssetQuery;
  holdSeconds: number;
  cloudDownload: CloudDownloadSetting;
}

/** The only function that applies the basic-version fallbacks. */
export const getEffectiveSettings = (
  profile: Profile,
  settings: Pick<AppSettings, 'holdSeconds' | 'cloudDownload'>,
  isPlusActive: boolean,
): EffectiveSettings => {
  const options = isPlusActive ? profile : BASIC_VIEWER_OPTIONS;
  const usesAlbums = isPlusActive && profile.sourceMode === 'albums';

  return {
    query: {
      albumIds: usesAlbums ? profile.albumIds : null,
      assetIds: null,
      type: profile.filter,
    },
    holdSeconds: isPlusActive ? settings.holdSeconds : BASIC_HOLD_SECONDS,
    cloudDownload: settings.cloudDownload,
    showThumbnails: options.showThumbnails && !options.quietMode,
    quietMode: options.quietMode,
    photoFit: options.photoFit,
    background: options.background,
    startMuted: options.startMuted,
    slideshowEnabled: options.slideshowEnabled,
    slideshowIntervalSec: options.slideshowIntervalSec,
    slideshowRandom: options.slideshowEnabled && options.slideshowRandom,
    sessionLimitMin: options.sessionLimitMin,
    sleepTimerMin: options.sleepTimerMin,
  };
};
