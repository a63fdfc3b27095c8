import {type Clock, TICK_INTERVAL_MS} from '../../services/clock';
import {createEmitter} from '../../services/emitter';

const INITIAL_UPTIME_MS = 3_600_000;

/** Both clocks are offsets from `Date.now()`, so they follow Jest's fake timers. */
export const createClockState = () => ({
  wallOffsetMs: 0,
  monotonicOffsetMs: INITIAL_UPTIME_MS - Date.now(),
});

export class FakeClock implements Clock {
  private readonly ticks = createEmitter();

  constructor(private readonly state = createClockState()) {
    setInterval(this.ticks.emit, TICK_INTERVAL_MS);
  }

  addTickListener = this.ticks.addListener;

  getWallTimeMs() {
    return Date.now() + this.state.wallOffsetMs;
  }

  getMonotonicTimeMs() {
    return Date.now() + this.state.monotonicOffsetMs;
  }

  /** Moves both clocks in one step, as device sleep does, and emits one tick. */
  advanceClock(durationMs: number) {
    this.state.monotonicOffsetMs += durationMs;
    this.shiftWallClock(durationMs);
  }

  shiftWallClock(offsetMs: number) {
    this.state.wallOffsetMs += offsetMs;
    this.ticks.emit();
  }

  /** Restarts the monotonic clock at 0, as a reboot does. */
  resetMonotonicClock() {
    this.state.monotonicOffsetMs = -Date.now();
  }
}
