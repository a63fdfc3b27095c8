import {createExclusionMatcher, removeExclusions} from './exclusions';

const asset = {id: 'a', creationTime: 1_000, width: 40, height: 30};
const isExcluded = createExclusionMatcher([asset]);

test('an exclusion matches the same id after a crop', () => {
  expect(isExcluded({...asset, width: 10})).toBe(true);
});

test('an exclusion matches the same creationTime and dimensions under a new id', () => {
  expect(isExcluded({...asset, id: 'b'})).toBe(true);
});

test.each(['creationTime', 'width', 'height'])(
  'an exclusion does not match another id with a different %s',
  key => {
    expect(isExcluded({...asset, id: 'b', [key]: 7})).toBe(false);
  },
);

test('an exclusion without creationTime does not match by dimensions', () => {
  const undatedAsset = {...asset, creationTime: 0};

  expect(
    createExclusionMatcher([undatedAsset])({...undatedAsset, id: 'b'}),
  ).toBe(false);
});

test('removeExclusions removes the exclusion of a cropped asset', () => {
  expect(removeExclusions([asset], {...asset, width: 10})).toEqual([]);
});

test('removeExclusions keeps the fingerprint when another asset has taken the id', () => {
  expect(removeExclusions([asset], {...asset, creationTime: 7})).toEqual([
    {...asset, id: null},
  ]);
});
