import {type Clock, TICK_INTERVAL_MS} from '../services/clock';
import type {AppLifecycle} from '../services/device';
import {createEmitter} from '../services/emitter';
import NativeDeviceControl from './specs/NativeDeviceControl';

export const createClock = (appLifecycle: AppLifecycle): Clock => {
  const ticks = createEmitter();
  const startInterval = () => setInterval(() => ticks.emit(), TICK_INTERVAL_MS);
  let intervalId = startInterval();

  // iOS timers target a wall-clock date, so setting the clock back in Settings
  // delays the next tick by the same amount.
  appLifecycle.addChangeListener(appState => {
    if (appState === 'active') {
      clearInterval(intervalId);
      intervalId = startInterval();
    }
  });

  return {
    getWallTimeMs: () => Date.now(),
    getMonotonicTimeMs: () => NativeDeviceControl.getMonotonicTimeMs(),
    addTickListener: ticks.addListener,
  };
};
