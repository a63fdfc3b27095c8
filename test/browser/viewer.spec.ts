import {expect} from '@playwright/test';
import {callDevControl, tapButton, tapPin, test} from '../support/page';
import {expectSlideAtRest, openTouchViewer} from '../support/touch';

const getVideoProperty = (page, name) =>
  page.locator('video').evaluate((video, key) => video[key], name);

const openPlayingVideo = async (page, profile) => {
  const touchscreen = await openTouchViewer(page, {
    filter: 'video',
    ...profile,
  });
  await expect
    .poll(() => getVideoProperty(page, 'currentTime'))
    .toBeGreaterThan(0.2);
  return touchscreen;
};

const expectThumbnailCentered = (page, position) =>
  expect
    .poll(async () => {
      const name = new RegExp(`^Show \\w+ ${position}$`);
      const {x, width} = await page.getByRole('button', {name}).boundingBox();
      return x + width / 2;
    })
    .toBeCloseTo(page.viewportSize().width / 2, 0);

const endSession = async page => {
  await callDevControl(page, 'advanceClock', 66_000);
  await page.getByRole('heading', {name: 'Time’s up'}).waitFor();
};

const extendSession = async page => {
  await tapButton(page, 'More time');
  await tapPin(page);
  await tapButton(page, 'Keep watching');
};

test.describe('video', () => {
  test('a tap on a playing video pauses it', async ({page}) => {
    await openPlayingVideo(page);
    await page.touchscreen.tap(195, 420);
    await expect(page.locator('video')).toHaveJSProperty('paused', true);
  });

  test('Mute silences the video', async ({page}) => {
    await openPlayingVideo(page);
    await tapButton(page, 'Mute');
    await expect(page.locator('video')).toHaveJSProperty('muted', true);
  });

  test('a drag on the scrubber seeks without changing the slide', async ({
    page,
  }) => {
    const touchscreen = await openPlayingVideo(page);
    await tapButton(page, 'Pause');
    const source = await getVideoProperty(page, 'src');
    const track = await page.getByTestId('video-scrubber').boundingBox();

    await touchscreen.pressFinger(0, track.x + track.width - 10, track.y + 28);
    await touchscreen.moveFingers({0: 10 - track.width / 2});
    await touchscreen.releaseFinger(0);

    const durationSec = await getVideoProperty(page, 'duration');
    await expect
      .poll(() => getVideoProperty(page, 'currentTime'))
      .toBeCloseTo(durationSec / 2, 0);
    expect(await getVideoProperty(page, 'src')).toBe(source);
  });

  test('a swipe plays the next video in the only player', async ({page}) => {
    const touchscreen = await openPlayingVideo(page);
    await touchscreen.swipeForward();
    await expect(page.locator('video')).toHaveAttribute('src', /mountain-pan/);
    await expect(page.locator('video')).toHaveJSProperty('paused', false);
  });

  test('a slideshow continues when the video ends', async ({page}) => {
    await openPlayingVideo(page, {slideshowEnabled: true});
    await page.locator('video').evaluate(video => {
      video.currentTime = video.duration - 0.5;
    });
    await expect(page.locator('video')).toHaveAttribute('src', /mountain-pan/, {
      timeout: 5_000,
    });
  });
});

test.describe('thumbnail strip', () => {
  test('a tap on a distant thumbnail shows its slide', async ({page}) => {
    await page.setViewportSize({width: 1024, height: 768});
    await openTouchViewer(page);
    await tapButton(page, /^Show \w+ 8$/);
    await expectSlideAtRest(page, 7);
  });

  test('the current thumbnail is centred after 15 swipes', async ({page}) => {
    const touchscreen = await openTouchViewer(page);
    await touchscreen.swipeForward(15);
    await expectThumbnailCentered(page, 16);
  });

  test('the current thumbnail is centred after a rotation', async ({page}) => {
    const touchscreen = await openTouchViewer(page);
    await touchscreen.swipeForward(5);
    await page.setViewportSize({width: 844, height: 390});
    await expectThumbnailCentered(page, 6);
  });
});

test.describe('position', () => {
  test('the slide stays when an earlier item is removed', async ({page}) => {
    const touchscreen = await openTouchViewer(page);
    await touchscreen.swipeForward(3);
    await expectSlideAtRest(page, 3);
    await callDevControl(page, 'removeAsset', 'Holiday/autumn-mountains.jpg');
    await expectSlideAtRest(page, 2);
  });

  test('an extension continues at the same slide', async ({page}) => {
    const touchscreen = await openTouchViewer(page, {sessionLimitMin: 1});
    await touchscreen.swipeForward(15);
    await endSession(page);
    await extendSession(page);
    await expectSlideAtRest(page, 15);
    await expectThumbnailCentered(page, 16);
  });

  test('a drag that the end of the session interrupts leaves no offset', async ({
    page,
  }) => {
    const touchscreen = await openTouchViewer(page, {sessionLimitMin: 1});
    await touchscreen.pressFinger(0, 300, 400);
    await touchscreen.moveFingers({0: -90});
    await page.waitForTimeout(200);
    await endSession(page);
    await touchscreen.releaseFinger(0);
    await extendSession(page);
    await expectSlideAtRest(page, 0);
  });
});
