import {createAssets, createAssetsFromPaths} from '../../fixtures/assets';
import {
  advanceClock,
  hasText,
  pressButton,
  setAppState,
} from '../../support/actions';
import {advanceTime} from '../../support/app';
import {
  getButtonLabels,
  getCurrentAssetId,
  getPlayerProps,
  holdExit,
  launchViewer,
  swipeBack,
  swipeForward,
  collectShownAssetIds,
} from '../../support/viewer';

const launchSlideshow = ({profile, ...preset} = {}) =>
  launchViewer({
    assets: createAssets(3),
    profile: {slideshowEnabled: true, slideshowIntervalSec: 3, ...profile},
    ...preset,
  });

/** Asserts that the current slide stays for `durationMs`, within a second, and then `nextId` shows. */
const expectAdvanceAfter = async (durationMs, nextId) => {
  expect(await collectShownAssetIds(durationMs - 500)).toHaveLength(1);
  await collectShownAssetIds(1_250);
  expect(getCurrentAssetId()).toBe(nextId);
};

describe('order', () => {
  test('a new cycle starts after the last item', async () => {
    await launchSlideshow();
    expect(await collectShownAssetIds(14_000)).toEqual([
      'asset-0',
      'asset-1',
      'asset-2',
      'asset-0',
      'asset-1',
    ]);
  });

  test('random order shows every item before it repeats one', async () => {
    await launchSlideshow({
      assets: createAssets(6),
      profile: {slideshowRandom: true},
    });
    const shownIds = await collectShownAssetIds(18_000);
    expect(new Set(shownIds.slice(0, 6)).size).toBe(6);
  });

  test('a swipe back in random order shows the previous item', async () => {
    await launchSlideshow({
      assets: createAssets(50),
      profile: {slideshowRandom: true},
    });
    const shownIds = await collectShownAssetIds(7_000);
    await swipeBack();
    expect(getCurrentAssetId()).toBe(shownIds.at(-2));
  });

  test('a single video plays again after its end', async () => {
    await launchSlideshow({assets: createAssetsFromPaths(['only.mp4'])});
    await collectShownAssetIds(10_500);
    expect(hasText('0:02')).toBe(true);
  });
});

describe('interval', () => {
  test('the interval counts from when the photo is visible', async () => {
    await launchSlideshow();
    await advanceTime(5_000);
    await expectAdvanceAfter(3_000, 'asset-1');
  });

  test.each([
    ['to the next item', swipeForward, 'asset-2'],
    ['that stays on the item', swipeBack, 'asset-1'],
  ])('a swipe %s restarts the interval', async (_result, swipe, nextId) => {
    await launchSlideshow();
    await collectShownAssetIds(2_000);
    await swipe();
    await expectAdvanceAfter(3_000, nextId);
  });

  test.each([
    ['Pause slideshow', () => pressButton('Pause slideshow')],
    ['the gate', holdExit],
    ['the background', app => setAppState(app, 'background')],
  ])('%s pauses the slideshow', async (_cause, pauseSlideshow) => {
    const app = await launchSlideshow();
    await pauseSlideshow(app);
    expect(await collectShownAssetIds(12_000)).toEqual(['asset-0']);
  });

  test('Start slideshow resumes a paused slideshow', async () => {
    await launchSlideshow();
    await pressButton('Pause slideshow');
    await pressButton('Start slideshow');
    await expectAdvanceAfter(3_000, 'asset-1');
  });

  test('there is no slideshow when slideshowEnabled is false', async () => {
    await launchSlideshow({profile: {slideshowEnabled: false}});
    expect(await collectShownAssetIds(5_000)).toEqual(['asset-0']);
    expect(getButtonLabels()).not.toContain('Start slideshow');
  });
});

describe('other items', () => {
  test.each([
    ['video.mp4', 8_000],
    ['corrupt.jpg', 2_000],
    ['corrupt.mp4', 2_000],
    ['stalled.mp4', 11_000],
  ])('the slideshow leaves %s after %i ms', async (id, durationMs) => {
    await launchSlideshow({assets: createAssetsFromPaths([id, 'next.jpg'])});
    await expectAdvanceAfter(durationMs, 'next.jpg');
  });

  test.each([
    ['cellular', 2_000],
    ['wifi', 32_000],
  ])(
    'the slideshow leaves an unavailable cloud item on %s after %i ms',
    async (networkType, durationMs) => {
      await launchSlideshow({
        system: {networkType},
        mediaLibrary: {
          isCloudOnlyById: {'asset-0': true},
          downloadOutcome: 'timeout',
        },
      });
      await expectAdvanceAfter(durationMs, 'asset-1');
    },
  );

  test('the slideshow leaves a photo that never loads', async () => {
    await launchSlideshow();
    await advanceTime(10_500);
    expect(getCurrentAssetId()).toBe('asset-1');
  });

  test('a video in a quiet slideshow does not loop', async () => {
    await launchSlideshow({
      assets: createAssetsFromPaths(['video.mp4']),
      profile: {quietMode: true},
    });
    expect(getPlayerProps().repeat).toBe(false);
  });
});

describe('keep-awake', () => {
  test.each([
    [true, {slideshowEnabled: true}],
    [true, {filter: 'video'}],
    [false, {filter: 'photo'}],
  ])('keepAwake.isEnabled is %s for %j', async (expected, profile) => {
    const app = await launchViewer({profile});
    expect(app.keepAwake.isEnabled).toBe(expected);
  });

  test('the screen may sleep once the session has ended', async () => {
    const app = await launchSlideshow({profile: {sessionLimitMin: 1}});
    await advanceClock(app, 66_000);
    expect(app.keepAwake.isEnabled).toBe(false);
  });
});

test('a slideshow whose items have all become skipped shows the empty state', async () => {
  const {device} = await launchSlideshow({settings: {cloudDownload: 'off'}});
  device.mediaLibrary.isCloudOnlyById = {
    'asset-0': true,
    'asset-1': true,
    'asset-2': true,
  };
  await collectShownAssetIds(12_000);
  expect(hasText(/No media here yet/)).toBe(true);
});

test('the slideshow button resumes a video that the child paused', async () => {
  await launchSlideshow({assets: createAssetsFromPaths(['a.mp4', 'b.jpg'])});
  await pressButton('Pause');
  await pressButton('Start slideshow');
  expect(getPlayerProps().paused).toBe(false);
});
