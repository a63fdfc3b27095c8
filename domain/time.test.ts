import {formatDuration} from './time';

test.each([
  ['0:00', -3],
  ['0:07', 7.9],
  ['15:00', 900],
  ['1:01:05', 3_665],
])('formatDuration returns %s for %d seconds', (expectedText, durationSec) => {
  expect(formatDuration(durationSec)).toBe(expectedText);
});
