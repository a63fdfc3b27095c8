import {getSlideTimeoutMs} from './slideshow';

test.each([
  [7_000, 'photo', 'visible'],
  [10_000, 'video', 'visible'],
  [10_000, 'photo', 'loading'],
  [2_000, 'video', 'failed'],
  [2_000, 'photo', 'waitingForWifi'],
  [null, 'photo', 'downloading'],
])(
  'getSlideTimeoutMs returns %s when a %s is %s and intervalSec is 7',
  (expected, type, status) => {
    expect(getSlideTimeoutMs(type, status, 7)).toBe(expected);
  },
);
