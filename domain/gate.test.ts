import {shouldCloseGate} from './gate';

const gate = {
  isPassed: true,
  lastInputAtMs: 0,
  systemSheetCount: 0,
  resumePendingSinceMs: null,
};

test.each([
  [false, false, 59_999],
  [true, false, 60_000],
  [false, true, 119_999],
  [true, true, 120_000],
])(
  'shouldCloseGate returns %s when isPassed is %s after %i ms idle',
  (expected, isPassed, nowMs) => {
    expect(shouldCloseGate({...gate, isPassed}, 'active', nowMs)).toBe(
      expected,
    );
  },
);

test.each([
  [false, 'inactive'],
  [true, 'background'],
])('shouldCloseGate returns %s when appState is %s', (expected, appState) => {
  expect(shouldCloseGate(gate, appState, 0)).toBe(expected);
});

test('shouldCloseGate returns false while a system sheet is open', () => {
  expect(
    shouldCloseGate({...gate, systemSheetCount: 1}, 'background', 600_000),
  ).toBe(false);
});

test.each([
  [false, 1_999],
  [true, 2_000],
])(
  'shouldCloseGate returns %s at %i ms after a sheet ended in the background',
  (expected, nowMs) => {
    expect(
      shouldCloseGate({...gate, resumePendingSinceMs: 0}, 'background', nowMs),
    ).toBe(expected);
  },
);
