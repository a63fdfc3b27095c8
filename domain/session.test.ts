import {
  applyExtension,
  createSession,
  getDeadlineMs,
  getSessionState,
} from './session';

const createTimedSession = (sessionLimitMin, sleepTimerMin = null) =>
  createSession({settings: {sessionLimitMin, sleepTimerMin}}, 0);

test.each([
  ['viewing', 59_999],
  ['ending', 60_000],
  ['ending', 64_999],
  ['ended', 65_000],
])(
  'getSessionState returns %s at %i ms of a 1-minute limit',
  (expectedState, nowMs) => {
    expect(getSessionState(createTimedSession(1), nowMs, true)).toBe(
      expectedState,
    );
  },
);

test('getSessionState skips ending when the viewer is not visible', () => {
  expect(getSessionState(createTimedSession(1), 60_000, false)).toBe('ended');
});

test('getSessionState keeps an ended session ended before its deadline', () => {
  expect(
    getSessionState({...createTimedSession(1), state: 'ended'}, 0, true),
  ).toBe('ended');
});

test('getSessionState never ends a session without timers', () => {
  expect(getSessionState(createTimedSession(null), 1e12, true)).toBe('viewing');
});

test.each([
  [5, 20],
  [20, 5],
  [null, 5],
])(
  'getDeadlineMs returns the earlier of limit %s and sleep timer %s',
  (limitMin, sleepMin) => {
    expect(getDeadlineMs(createTimedSession(limitMin, sleepMin))).toBe(300_000);
  },
);

describe('safety rule 12: applyExtension', () => {
  test('moves a second deadline that falls inside the extension', () => {
    expect(
      getDeadlineMs(applyExtension(createTimedSession(1, 5), 10, 120_000)),
    ).toBe(720_000);
  });

  test('keeps a deadline after the extension', () => {
    expect(
      applyExtension(createTimedSession(1, 60), 5, 120_000).sleepEndsAtMs,
    ).toBe(3_600_000);
  });

  test('sets no deadline that was null', () => {
    expect(
      applyExtension(createTimedSession(1), 5, 120_000).sleepEndsAtMs,
    ).toBeNull();
  });
});
