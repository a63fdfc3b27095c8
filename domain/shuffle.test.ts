import fc from 'fast-check';
import {createShuffle} from './shuffle';

const createRange = count => Array.from({length: count}, (_, index) => index);

test('createShuffle returns each index once for any random values', () => {
  const randomValues = fc.infiniteStream(
    fc.double({min: 0, max: 1, maxExcluded: true, noNaN: true}),
  );
  fc.assert(
    fc.property(fc.nat(200), randomValues, (count, values) => {
      const getIndex = createShuffle(count, () => values.next().value);
      const indices = createRange(count).map(getIndex);
      expect(indices.sort((first, second) => first - second)).toEqual(
        createRange(count),
      );
    }),
    {seed: 1},
  );
});

test('createShuffle returns the same index when a position is read again', () => {
  const getIndex = createShuffle(100_000, Math.random);
  const firstRead = getIndex(3);
  getIndex(50);
  expect(getIndex(3)).toBe(firstRead);
});

test('createShuffle draws 4 random values for 4 of 100000 positions', () => {
  const getRandom = jest.fn(() => 0.5);
  createShuffle(100_000, getRandom)(3);
  expect(getRandom).toHaveBeenCalledTimes(4);
});

test('createShuffle can draw the last index first', () => {
  expect(createShuffle(1_000, () => 0.9999)(0)).toBe(999);
});
