import type {NetworkType} from './device';
import type {MediaItem} from './media';
import type {CloudDownloadSetting} from './settings';

export const isSkippedCloudItem = (
  item: MediaItem,
  cloudDownload: CloudDownloadSetting,
): boolean => item.isCloudOnly && cloudDownload === 'off';

export const isDownloadAllowed = (
  cloudDownload: CloudDownloadSetting,
  networkType: NetworkType,
): boolean => cloudDownload === 'wifi' && networkType === 'wifi';
