import {PRESETS} from '../../dev/presets';
import {createExcludedAsset} from '../../domain/exclusions';
import {DEFAULT_ASSETS} from '../fixtures/assets';
import {
  advanceClock,
  getRenderedIds,
  hasText,
  openParentArea,
  pressButton,
  pressByRole,
  pressByTestId,
} from '../support/actions';
import {getScreenName, getVisibleScreen, launchApp} from '../support/app';
import {getCurrentAssetId, swipeToEnd} from '../support/viewer';

const SELECTED_IDS = ['Farm/piglet.jpg', 'Home/kitten.jpg'];

describe('a selection of two items', () => {
  let app;
  beforeEach(async () => {
    app = await launchApp({
      ...PRESETS.family,
      settings: {activeProfileId: 'Mia', hasExitedViewer: true},
    });
    await openParentArea('Show only these');
    for (const id of SELECTED_IDS) {
      await pressByTestId(`media-cell-${id}`);
    }
  });

  test('starts the viewer on just those', async () => {
    await pressButton('Show 2 items');

    expect(await swipeToEnd()).toEqual(SELECTED_IDS);
  });

  test('returns after a force-quit', async () => {
    await pressButton('Show 2 items');
    await app.restartApp();

    expect(await swipeToEnd()).toEqual(SELECTED_IDS);
  });

  test('ends after the chosen time limit', async () => {
    await pressByRole('radio', '5 min');
    await pressButton('Show 2 items');
    await advanceClock(app, 305_000);

    expect(hasText('Time’s up')).toBe(true);
  });

  test('ignores the time limit of the active profile', async () => {
    await pressButton('Show 2 items');
    await advanceClock(app, 3_600_000);

    expect(getCurrentAssetId()).toBe(SELECTED_IDS[0]);
  });
});

test('an empty selection cannot start', async () => {
  await launchApp(PRESETS.plus);
  await openParentArea('Show only these');

  expect(
    getVisibleScreen().getByRole('button', {name: 'Select items to start'}),
  ).toBeDisabled();
});

test('excluded assets are not offered', async () => {
  await launchApp({
    ...PRESETS.plus,
    excludedAssets: DEFAULT_ASSETS.slice(1).map(({item}) =>
      createExcludedAsset(item),
    ),
  });
  await openParentArea('Show only these');

  expect(getRenderedIds('media-cell-')).toEqual(['Zoo/koala.jpg']);
});

test('the row leads to the Plus screen in the basic version', async () => {
  await launchApp();
  await openParentArea('Show only these');

  expect(getScreenName()).toBe('Plus');
});
