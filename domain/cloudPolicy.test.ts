import {isDownloadAllowed, isSkippedCloudItem} from './cloudPolicy';

test.each([
  [true, true, 'off'],
  [false, true, 'wifi'],
  [false, false, 'off'],
])(
  'isSkippedCloudItem returns %s when isCloudOnly is %s and cloudDownload is %s',
  (expected, isCloudOnly, cloudDownload) => {
    expect(isSkippedCloudItem({isCloudOnly}, cloudDownload)).toBe(expected);
  },
);

test.each([
  [true, 'wifi', 'wifi'],
  [false, 'wifi', 'cellular'],
  [false, 'wifi', 'none'],
  [false, 'off', 'wifi'],
])(
  'isDownloadAllowed returns %s when cloudDownload is %s and networkType is %s',
  (expected, cloudDownload, networkType) => {
    expect(isDownloadAllowed(cloudDownload, networkType)).toBe(expected);
  },
);
