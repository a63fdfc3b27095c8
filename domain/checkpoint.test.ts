import fc from 'fast-check';
import {restoreSession} from './checkpoint';
import {createSession, getDeadlineMs} from './session';

const savedAt = {wallTimeMs: 1e12, monotonicTimeMs: 5_000_000};
const session = createSession(
  {settings: {sessionLimitMin: 10, sleepTimerMin: null}},
  savedAt.monotonicTimeMs,
);

const getRemainingMs = now =>
  getDeadlineMs(restoreSession({session, savedAt}, now)) - now.monotonicTimeMs;

describe('safety rule 11: restoreSession', () => {
  test('subtracts the wall time across a reboot', () => {
    expect(
      getRemainingMs({wallTimeMs: 1e12 + 240_000, monotonicTimeMs: 1_000}),
    ).toBe(360_000);
  });

  test('subtracts the monotonic time when the wall clock was set back', () => {
    expect(getRemainingMs({wallTimeMs: 0, monotonicTimeMs: 5_240_000})).toBe(
      360_000,
    );
  });

  test('ends an elapsed session without a fade', () => {
    const now = {wallTimeMs: 1e12 + 601_000, monotonicTimeMs: 0};

    expect(restoreSession({session, savedAt}, now).state).toBe('ended');
  });

  test('adds no time for any pair of clock readings', () => {
    const timestamps = fc.record({
      wallTimeMs: fc.integer().map(offsetMs => 1e12 + offsetMs),
      monotonicTimeMs: fc.nat(10_000_000),
    });

    fc.assert(
      fc.property(timestamps, now => {
        expect(getRemainingMs(now)).toBeLessThanOrEqual(600_000);
      }),
      {seed: 1},
    );
  });
});
