import type {AppState} from '../domain/device';
import {TICK_INTERVAL_MS} from '../services/clock';
import {createEmitter} from '../services/emitter';
import {createClock} from './clock';
import NativeDeviceControl from './specs/NativeDeviceControl';

jest.mock('./specs/NativeDeviceControl', () => ({
  getMonotonicTimeMs: jest.fn(),
}));

const setUpClock = () => {
  const appStateChanges = createEmitter<AppState>();
  const clock = createClock({
    getAppState: () => 'active',
    addChangeListener: appStateChanges.addListener,
  });
  const listener = jest.fn();
  clock.addTickListener(listener);
  return {clock, listener, emitAppState: appStateChanges.emit};
};

beforeEach(() => jest.useFakeTimers());

afterEach(() => jest.clearAllTimers());

describe('safety rule 11: deadlines follow monotonic time', () => {
  test('getMonotonicTimeMs returns the native time since boot', () => {
    jest.mocked(NativeDeviceControl.getMonotonicTimeMs).mockReturnValue(1234);

    expect(setUpClock().clock.getMonotonicTimeMs()).toBe(1234);
  });

  test('createClock restarts the interval when the app becomes active', () => {
    const {emitAppState} = setUpClock();
    jest.advanceTimersByTime(100);

    emitAppState('active');
    const activatedAtMs = Date.now();
    jest.advanceTimersToNextTimer();

    expect(Date.now() - activatedAtMs).toBe(TICK_INTERVAL_MS);
  });
});

describe('addTickListener', () => {
  test('addTickListener calls the listener once per TICK_INTERVAL_MS', () => {
    const {listener} = setUpClock();

    jest.advanceTimersByTime(3 * TICK_INTERVAL_MS);

    expect(listener).toHaveBeenCalledTimes(3);
  });

  test('addTickListener uses one interval when there are two listeners', () => {
    setUpClock().clock.addTickListener(jest.fn());

    expect(jest.getTimerCount()).toBe(1);
  });
});
