import fc from 'fast-check';
import {
  addFailedAttempt,
  advanceLockout,
  getLockoutDurationMs,
  NO_LOCKOUT,
} from './lockout';

const createLockout = nowMs =>
  addFailedAttempt({...NO_LOCKOUT, failedAttempts: 4}, nowMs);

test.each([
  [0, 4],
  [30_000, 5],
  [60_000, 6],
  [480_000, 9],
  [900_000, 10],
  [900_000, 5_000],
])(
  'getLockoutDurationMs returns %i when failedAttempts is %i',
  (expectedMs, failedAttempts) => {
    expect(getLockoutDurationMs(failedAttempts)).toBe(expectedMs);
  },
);

test('advanceLockout subtracts the elapsed monotonic time', () => {
  expect(advanceLockout(createLockout(100_000), 110_000).remainingMs).toBe(
    20_000,
  );
});

test('advanceLockout subtracts only the uptime after a reboot', () => {
  expect(advanceLockout(createLockout(100_000), 4_000).remainingMs).toBe(
    26_000,
  );
});

test('advanceLockout never lengthens a lockout', () => {
  fc.assert(
    fc.property(fc.nat(), fc.nat(), (startMs, nowMs) => {
      expect(
        advanceLockout(createLockout(startMs), nowMs).remainingMs,
      ).toBeLessThanOrEqual(30_000);
    }),
    {seed: 1},
  );
});
