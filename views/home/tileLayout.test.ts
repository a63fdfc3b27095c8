import {getTileSize} from './tileLayout';

const PHONE_AREA = {width: 358, height: 600};

test.each([
  [358, 1],
  [358, 2],
  [173, 4],
  [173, 12],
])(
  'getTileSize returns width %i for %i tiles on a phone',
  (expectedWidth, tileCount) => {
    expect(getTileSize(tileCount, PHONE_AREA).width).toBe(expectedWidth);
  },
);

test('getTileSize fits three columns of 12 tiles on a tablet', () => {
  expect(getTileSize(12, {width: 788, height: 990}).width).toBe(254);
});
