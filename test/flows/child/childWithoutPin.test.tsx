import {screen} from '@testing-library/react-native';
import {createExcludedAsset} from '../../../domain/exclusions';
import {SESSION_FADE_MS} from '../../../domain/session';
import {TICK_INTERVAL_MS} from '../../../services/clock';
import {createAssetsFromPaths} from '../../fixtures/assets';
import {
  openParentArea,
  pressButton,
  pressByRole,
  pressByTestId,
} from '../../support/actions';
import {getScreenName, launchApp} from '../../support/app';
import {CHILD_ACTIONS, generateActions} from './childActions';

const ACTIONS_PER_RUN = 250;
const LIMIT_MIN = 5;
const MAX_VISIBLE_MS = LIMIT_MIN * 60_000 + SESSION_FADE_MS + TICK_INTERVAL_MS;
const CHILD_SCREENS = ['Home', 'Permission', 'Viewer', 'PinGate'];

const ASSETS = createAssetsFromPaths(
  ['excluded.jpg', 'a.jpg', 'b.mp4', 'c.jpg', 'd.jpg'].flatMap(fileName =>
    ['Private', 'Zoo', 'Farm'].map(albumId => `${albumId}/${fileName}`),
  ),
);

const ALLOWED_IDS = {
  Mia: ['Zoo/a.jpg', 'Zoo/b.mp4', 'Zoo/c.jpg', 'Zoo/d.jpg'],
  Emil: ['Farm/a.jpg', 'Farm/c.jpg', 'Farm/d.jpg'],
  selection: ['Private/a.jpg', 'Zoo/b.mp4', 'Farm/c.jpg'],
};

const limitedProfile = {sourceMode: 'albums', sessionLimitMin: LIMIT_MIN};
const PRESET = {
  defaultProfile: {requiresPin: true},
  childProfiles: [
    {...limitedProfile, name: 'Mia', albumIds: ['Zoo'], background: 'ambient'},
    {
      ...limitedProfile,
      name: 'Emil',
      albumIds: ['Farm'],
      filter: 'photo',
      slideshowEnabled: true,
      slideshowRandom: true,
      slideshowIntervalSec: 3,
    },
  ],
  excludedAssets: ASSETS.filter(({item}) => item.id.includes('excluded')).map(
    ({item}) => createExcludedAsset(item),
  ),
};

/** The asset of every mounted image and video player, on any screen. */
const getMountedMediaIds = () =>
  screen.root
    .findAll(({type, props}) => typeof type === 'string' && props.source?.uri)
    .map(({props}) => props.source.uri.replace(/^fake:\/\/\w+\//, ''));

/** The model keeps its own time and its own record of what was opened; it never reads the store. */
const startRun = async plus => ({
  app: await launchApp({...PRESET, plus}, ASSETS),
  assets: ASSETS,
  sleptMs: 0,
  lastTappedLabel: null,
  session: null,
  /** Actions after which the viewer had media mounted. */
  viewingActionCount: 0,
});

const getTrueTimeMs = run => Date.now() + run.sleptMs;

const recordSessionStart = (run, sourceName) => {
  run.session = {
    allowedIds: ALLOWED_IDS[sourceName] ?? [],
    startedAtMs: getTrueTimeMs(run),
  };
};

const getAllowedIds = run => {
  if (run.session === null) {
    return [...ALLOWED_IDS.Mia, ...ALLOWED_IDS.Emil];
  }
  const isTimeUp =
    getTrueTimeMs(run) - run.session.startedAtMs > MAX_VISIBLE_MS;
  return isTimeUp ? [] : run.session.allowedIds;
};

const findViolation = run => {
  const screenName = getScreenName();
  const allowedScreens =
    run.session === null ? CHILD_SCREENS : ['Viewer', 'PinGate'];
  if (!allowedScreens.includes(screenName)) {
    return {screenName};
  }
  const forbiddenIds = getMountedMediaIds().filter(
    id => !getAllowedIds(run).includes(id),
  );
  return forbiddenIds.length > 0 ? {forbiddenIds} : null;
};

/** Returns the first violation, or null. */
const playActions = async (run, seed) => {
  for (const [actionIndex, [actionName, value]] of generateActions(
    seed,
    ACTIONS_PER_RUN,
  ).entries()) {
    await CHILD_ACTIONS[actionName](run, value);
    if (run.session === null && getScreenName() === 'Viewer') {
      recordSessionStart(run, run.lastTappedLabel);
    }
    if (run.session !== null && getMountedMediaIds().length > 0) {
      run.viewingActionCount += 1;
    }
    const violation = findViolation(run);
    if (violation !== null) {
      return {actionIndex, actionName, ...violation};
    }
  }
  return null;
};

const expectSafeViewing = async (run, seed) => {
  expect(await playActions(run, seed)).toBeNull();
  // A run that shows no media would pass vacuously.
  expect(run.viewingActionCount).toBeGreaterThan(ACTIONS_PER_RUN / 4);
};

describe('a child without the PIN reaches no gated screen, forbidden item or extra time', () => {
  test.each([
    ['purchased', 1],
    ['purchased', 2],
    ['purchased', 3],
    ['trialRunning', 4],
    ['trialRunning', 5],
    ['trialRunning', 6],
  ])('from Home with Plus status %s and seed %i', async (plus, seed) => {
    await expectSafeViewing(await startRun(plus), seed);
  });

  test('from Home after the end of Plus', async () => {
    expect(await playActions(await startRun('trialUsed'), 7)).toBeNull();
  });

  test.each([8, 9, 10])('from a selection with seed %i', async seed => {
    const run = await startRun('trialRunning');
    await openParentArea('Show only these');
    for (const id of ALLOWED_IDS.selection) {
      await pressByTestId(`media-cell-${id}`);
    }
    await pressByRole('radio', `${LIMIT_MIN} min`);
    await pressButton('Show 3 items');
    recordSessionStart(run, 'selection');

    await expectSafeViewing(run, seed);
  });
});
