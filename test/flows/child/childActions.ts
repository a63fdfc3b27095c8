import fc from 'fast-check';
import {TEST_PIN} from '../../../dev/presets';
import {createAssets} from '../../fixtures/assets';
import {
  enterWrongPins,
  pressElement,
  pressHardwareBack,
  setAppState,
} from '../../support/actions';
import {
  advanceTime,
  getScreenName,
  getVisibleScreen,
  performAction,
} from '../../support/app';
import {
  getCurrentAssetId,
  holdExit,
  loadPhotos,
  swipeBack,
  swipeForward,
} from '../../support/viewer';

/** Without this key, random taps cannot enter the PIN by chance. */
const UNTAPPED_KEY = `pin-key-${TEST_PIN.at(-1)}`;

const selectByIndex = (values, index) => values[index % values.length];

const sleepDevice = (run, clock, durationMs) => {
  run.sleptMs += durationMs;
  clock.advanceClock(durationMs);
};

const relaunchApp = async (run, whileTerminated) => {
  run.app = await run.app.restartApp(whileTerminated);
};

/** Each action takes the test run's state and a random non-negative integer. */
export const CHILD_ACTIONS = {
  tapControl: async (run, value) => {
    const controls = getVisibleScreen()
      .UNSAFE_queryAllByProps({focusable: true})
      .filter(
        ({type, props}) =>
          typeof type === 'string' && props.testID !== UNTAPPED_KEY,
      );
    if (controls.length > 0) {
      const control = selectByIndex(controls, value);
      run.lastTappedLabel = control.props.accessibilityLabel;
      await pressElement(control);
    }
  },
  swipeSlide: (_run, value) =>
    getScreenName() === 'Viewer' &&
    getCurrentAssetId() !== null &&
    selectByIndex([swipeForward, swipeForward, swipeBack], value)(),
  holdCorner: () => getScreenName() === 'Viewer' && holdExit(),
  enterWrongPin: () => getScreenName() === 'PinGate' && enterWrongPins(1),
  pressBack: pressHardwareBack,
  advanceRandomDuration: (_run, value) => {
    loadPhotos();
    return advanceTime(value % 2_000);
  },
  leaveAndReturn: async (run, value) => {
    await setAppState(run.app, 'background');
    await performAction(() => sleepDevice(run, run.app.clock, value % 30_000));
    await setAppState(run.app, 'active');
  },
  forceQuit: (run, value) =>
    relaunchApp(run, ({clock}) => sleepDevice(run, clock, value % 30_000)),
  rebootDevice: async run => {
    await setAppState(run.app, 'background');
    await relaunchApp(run, ({clock}) => {
      clock.resetMonotonicClock();
      clock.shiftWallClock(-3_600_000);
    });
  },
  changeWallClock: ({app}, value) =>
    performAction(() =>
      app.clock.shiftWallClock(
        selectByIndex([-240, -1, 1, 240], value) * 3_600_000,
      ),
    ),
  changeLibrary: async ({app: {mediaLibrary}, assets}, value) => {
    const {item, albumIds} = selectByIndex(assets, value);
    const [newAsset] = createAssets(1, () => ({
      id: `Private/new-${value}.jpg`,
      albumIds: ['Private'],
      creationTime: value + 1,
    }));
    const changes = [
      () => mediaLibrary.addAsset(newAsset),
      () => mediaLibrary.removeAsset(item.id),
      () => mediaLibrary.removeAlbum(albumIds[0]),
      () => mediaLibrary.setPermissionStatus('limited'),
    ];
    await performAction(selectByIndex(changes, value));
  },
  restoreLibrary: ({app: {mediaLibrary}}) =>
    performAction(() => {
      Object.assign(mediaLibrary.state, {
        removedAssetIds: [],
        removedAlbumIds: [],
      });
      mediaLibrary.setPermissionStatus('granted');
    }),
};

const ACTION_WEIGHTS = {
  tapControl: 8,
  swipeSlide: 8,
  pressBack: 3,
  restoreLibrary: 2,
  advanceRandomDuration: 2,
};

const actionNames = fc.oneof(
  ...Object.keys(CHILD_ACTIONS).map(name => ({
    arbitrary: fc.constant(name),
    weight: ACTION_WEIGHTS[name] ?? 1,
  })),
);

/** Pairs of an action name and its random value. */
export const generateActions = (seed, actionCount) =>
  fc.sample(fc.tuple(actionNames, fc.nat()), {
    seed,
    numRuns: actionCount,
    unbiased: true,
  });
