import {startSelectionSession} from '../../../store/thunks/session';
import {createAssets} from '../../fixtures/assets';
import {openParentArea} from '../../support/actions';
import {launchApp, performAction} from '../../support/app';
import {
  dismissHint,
  getMountedAssetIds,
  launchViewer,
  swipeToEnd,
  collectShownAssetIds,
} from '../../support/viewer';

const ASSETS = createAssets(3);
const ALLOWED_IDS = ['asset-0', 'asset-2'];

const launchWithExclusion = (profile, excludedId = 'asset-1') => {
  const {creationTime, width, height} = ASSETS[1].item;
  return launchViewer({
    assets: ASSETS,
    excludedAssets: [{id: excludedId, creationTime, width, height}],
    profile,
  });
};

describe('exclusions', () => {
  test.each(['media-slide-', 'thumbnail-', 'ambient-'])(
    'no %s element shows an excluded asset',
    async prefix => {
      await launchWithExclusion({background: 'ambient'});
      expect(getMountedAssetIds(prefix)).toEqual(ALLOWED_IDS);
    },
  );

  test('an exclusion holds after the asset’s id has changed', async () => {
    await launchWithExclusion({}, 'previous-id');
    expect(await swipeToEnd()).toEqual(ALLOWED_IDS);
  });

  test('a random slideshow shows no excluded asset in three cycles', async () => {
    await launchWithExclusion({
      slideshowEnabled: true,
      slideshowRandom: true,
      slideshowIntervalSec: 3,
    });
    expect(new Set(await collectShownAssetIds(20_000))).toEqual(
      new Set(ALLOWED_IDS),
    );
  });
});

describe('selection', () => {
  test('a force-quit returns to the selected items only', async () => {
    const app = await launchApp({plus: 'purchased'}, ASSETS);
    await openParentArea();
    await performAction(() =>
      app.store.dispatch(startSelectionSession(ALLOWED_IDS, null)),
    );
    await app.restartApp();
    await dismissHint();
    expect(await swipeToEnd()).toEqual(ALLOWED_IDS);
  });
});
