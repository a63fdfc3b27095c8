import {millisecondsInDay} from 'date-fns/constants';
import {PRESETS} from '../../dev/presets';
import {
  flushPendingWork,
  launchStore,
  launchStoreOnDevice,
} from '../../test/support/store';
import {selectSession} from '../checkpoint';
import {openGate, openProfile} from './gate';
import {extendSession, startSelectionSession} from './session';

const launchSession = async (preset = PRESETS.family) => {
  const app = await launchStore(preset);
  app.store.dispatch(openProfile('Mia'));
  return {...app, session: selectSession(app.store.getState())};
};

test('a second tile does not replace a running session', async () => {
  const {store, session} = await launchSession();
  store.dispatch(openProfile('Jonas'));

  expect(selectSession(store.getState())).toBe(session);
});

test('extendSession has no effect before the gate is passed', async () => {
  const {store, session} = await launchSession();
  store.dispatch(openGate({type: 'extendSession'}));
  store.dispatch(extendSession(30));

  expect(selectSession(store.getState())).toBe(session);
});

test('startSelectionSession has no effect before the gate is passed', async () => {
  const {store} = await launchStore(PRESETS.plus);
  store.dispatch(startSelectionSession(['Home/kitten.jpg'], null));

  expect(selectSession(store.getState())).toBeNull();
});

test('safety rule 2: a session keeps its settings when the trial ends', async () => {
  const {store, clock} = await launchSession({
    ...PRESETS.family,
    plus: 'trialRunning',
  });
  clock.shiftWallClock(8 * millisecondsInDay);

  expect(selectSession(store.getState()).settings).toMatchObject({
    sessionLimitMin: 20,
    query: {albumIds: ['Zoo', 'Farm']},
  });
});

test('safety rule 11: a forced power-off and an earlier wall clock return no used time', async () => {
  const {clock, device} = await launchSession();
  clock.advanceClock(15 * 60_000);
  await flushPendingWork();
  const rebootedDevice = {
    ...structuredClone(device),
    clock: {monotonicOffsetMs: -Date.now(), wallOffsetMs: -millisecondsInDay},
  };
  const {store} = await launchStoreOnDevice(rebootedDevice);

  expect(selectSession(store.getState()).limitEndsAtMs).toBe(5 * 60_000);
});
