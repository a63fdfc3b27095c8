import {millisecondsInDay} from 'date-fns/constants';
import {PRESETS} from '../../dev/presets';
import {createExcludedAsset} from '../../domain/exclusions';
import {createAssets, DEFAULT_ASSETS} from '../fixtures/assets';
import {
  getRenderedIds,
  hasText,
  openParentArea,
  pressButton,
  pressByTestId,
} from '../support/actions';
import {getVisibleScreen, launchApp, terminateApp} from '../support/app';
import {getStoredState} from '../support/store';
import {openViewer, swipeToEnd} from '../support/viewer';

const KOALA_ID = 'Zoo/koala.jpg';
const KOALA_CELL = `media-cell-${KOALA_ID}`;
const KOALA_EXCLUSION = createExcludedAsset(DEFAULT_ASSETS[0].item);

const launchAtPreview = async (preset, assets) => {
  const app = await launchApp(preset, assets);
  await openParentArea('Media sources', 'Preview and hide');
  return app;
};

describe('the preview grid', () => {
  test('lists exactly what the profile selects', async () => {
    await launchAtPreview({
      ...PRESETS.plus,
      defaultProfile: {
        sourceMode: 'albums',
        albumIds: ['Zoo'],
        filter: 'photo',
      },
    });

    expect(getRenderedIds('media-cell-')).toEqual([
      KOALA_ID,
      'Zoo/giraffe.jpg',
    ]);
  });

  test('shows the duration of a video', async () => {
    await launchAtPreview();

    expect(
      getVisibleScreen().getByTestId('media-cell-Zoo/panda.mp4'),
    ).toHaveTextContent(/0:08/);
  });

  test('marks a cloud-only item', async () => {
    await launchAtPreview({
      mediaLibrary: {isCloudOnlyById: {[KOALA_ID]: true}},
    });

    expect(getVisibleScreen().getByTestId(KOALA_CELL)).toHaveAccessibleName(
      /In the cloud/,
    );
  });

  test('omits a cloud-only item while downloads are off', async () => {
    await launchAtPreview({
      settings: {cloudDownload: 'off'},
      mediaLibrary: {isCloudOnlyById: {[KOALA_ID]: true}},
    });

    expect(getRenderedIds('media-cell-')).toEqual(
      DEFAULT_ASSETS.slice(1).map(({item}) => item.id),
    );
  });

  test('loads after a failed query is retried', async () => {
    const {device} = await launchAtPreview({
      mediaLibrary: {queryOutcome: 'error'},
    });
    device.mediaLibrary.queryOutcome = 'success';
    await pressButton('Try again');

    expect(getRenderedIds('media-cell-')).toHaveLength(DEFAULT_ASSETS.length);
  });

  test('reads as many items from 100,000 as from 1,000', async () => {
    const smallApp = await launchAtPreview({}, createAssets(1_000));
    await terminateApp();
    const largeApp = await launchAtPreview({}, createAssets(100_000));

    expect(largeApp.mediaLibrary.readItemCount).toBe(
      smallApp.mediaLibrary.readItemCount,
    );
  });
});

describe('tapping an item', () => {
  test('hides it from another profile after a restart', async () => {
    const app = await launchAtPreview(PRESETS.family);
    await pressByTestId(KOALA_CELL);
    await app.restartApp();
    await openViewer('Mia');

    expect(await swipeToEnd()).toEqual([
      'Farm/piglet.jpg',
      'Zoo/panda.mp4',
      'Farm/horses.mp4',
      'Zoo/giraffe.jpg',
    ]);
  });

  test('keeps it off the cover after the end of Plus', async () => {
    const app = await launchAtPreview({plus: 'trialRunning'});
    await pressByTestId(KOALA_CELL);
    await app.restartApp(({clock}) =>
      clock.advanceClock(8 * millisecondsInDay),
    );

    expect(getRenderedIds('profile-cover-')).toEqual(['Farm/piglet.jpg']);
  });

  test('twice brings it back', async () => {
    const {device} = await launchAtPreview();
    await pressByTestId(KOALA_CELL);
    await pressByTestId(KOALA_CELL);

    expect(getStoredState(device).excludedAssets).toEqual([]);
  });
});

describe('an excluded asset', () => {
  test('stays off the cover after its id has changed', async () => {
    await launchApp({
      excludedAssets: [{...KOALA_EXCLUSION, id: 'previous-id'}],
    });

    expect(getRenderedIds('profile-cover-')).toEqual(['Farm/piglet.jpg']);
  });

  test('is not counted on Home', async () => {
    await launchApp({excludedAssets: [KOALA_EXCLUSION]});

    expect(hasText('5 photos and videos')).toBe(true);
  });

  test('is no album cover', async () => {
    await launchApp({excludedAssets: [KOALA_EXCLUSION]});
    await openParentArea('Media sources', 'Albums');

    expect(getRenderedIds('album-cover-')).toEqual([
      'Farm/piglet.jpg',
      'Farm/piglet.jpg',
      'Home/kitten.jpg',
    ]);
  });

  test('is listed under Hidden items', async () => {
    await launchApp({excludedAssets: [KOALA_EXCLUSION]});
    await openParentArea('Media sources', 'Hidden items');

    expect(getRenderedIds('media-cell-')).toEqual([KOALA_ID]);
  });

  test('is reported under Hidden items when its id is gone', async () => {
    await launchApp({
      excludedAssets: [{...KOALA_EXCLUSION, id: 'previous-id'}],
    });
    await openParentArea('Media sources', 'Hidden items');

    expect(hasText(/^1 more hidden item/)).toBe(true);
  });
});
