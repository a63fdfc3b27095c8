import fc from 'fast-check';
import {
  appendItems,
  findEntryIndex,
  getPageSize,
  replaceItem,
} from './playlist';

const createItems = (...ids) => ids.map(id => ({id}));

test.each([
  [4, {readCount: 0, missingCount: 100, skippedCount: 0}],
  [8, {readCount: 4, missingCount: 1, skippedCount: 0}],
  [30, {readCount: 4, missingCount: 30, skippedCount: 0}],
  [64, {readCount: 5_000, missingCount: 1, skippedCount: 5_000}],
])('getPageSize returns %i for %j', (expected, demand) => {
  expect(getPageSize(demand)).toBe(expected);
});

test('appendItems numbers the new entries from firstSequence', () => {
  expect(appendItems([], createItems('a', 'b'), 7)).toEqual([
    {sequence: 7, item: {id: 'a'}},
    {sequence: 8, item: {id: 'b'}},
  ]);
});

test('appendItems does not let an item follow itself', () => {
  const firstCycle = appendItems([], createItems('a', 'b'), 0);
  const entries = appendItems(firstCycle, createItems('b', 'a'), 2);
  expect(entries.map(entry => entry.item.id)).toEqual(['a', 'b', 'a', 'b']);
});

test('replaceItem replaces the item in every cycle', () => {
  const entries = appendItems([], createItems('a', 'b', 'a'), 0);
  const replaced = replaceItem(entries, {id: 'a', uri: 'local'});
  expect(replaced.map(entry => entry.item.uri)).toEqual([
    'local',
    undefined,
    'local',
  ]);
});

test('findEntryIndex returns the entry, else its successor, else the last entry', () => {
  fc.assert(
    fc.property(
      fc.uniqueArray(fc.nat(50), {minLength: 1}),
      fc.nat(50),
      (sequences, target) => {
        sequences.sort((first, second) => first - second);
        const entries = sequences.map(sequence => ({sequence}));
        const expected =
          sequences.find(sequence => sequence >= target) ?? sequences.at(-1);
        expect(sequences[findEntryIndex(entries, target)]).toBe(expected);
      },
    ),
    {seed: 1},
  );
});

test('findEntryIndex returns 0 when entries is empty', () => {
  expect(findEntryIndex([], 5)).toBe(0);
});
