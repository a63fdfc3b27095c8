import {setTimeout as waitForMs} from 'node:timers/promises';
import {expect} from '@playwright/test';
import {openApp} from './page';

const FRAME_MS = 16;
const MOVE_STEP_COUNT = 3;
const SWIPE_DISTANCE = 150;
const SWIPE_INTERVAL_MS = 100;
// A finger that lifts while moving starts a fling in Chromium, which consumes the next tap.
const FLING_REST_MS = 100;

/** Real touch input through the Chrome DevTools Protocol. Each finger has a numeric id. */
export const createTouchscreen = async page => {
  const client = await page.context().newCDPSession(page);
  const fingers = new Map();
  let timestampMs = 0;
  let lastDispatch;

  // Like a real screen, this sends one event a frame without waiting for the page.
  const sendEvent = async (type, touchPoints = [...fingers.values()]) => {
    timestampMs = Math.max(timestampMs + FRAME_MS, Date.now());
    await waitForMs(timestampMs - Date.now());
    lastDispatch = client.send('Input.dispatchTouchEvent', {
      type,
      touchPoints,
      timestamp: timestampMs / 1000,
    });
  };

  const waitForDispatch =
    action =>
    async (...actionArguments) => {
      await action(...actionArguments);
      await lastDispatch;
    };

  const pressFinger = (id, x, y) => {
    fingers.set(id, {id, x, y});
    return sendEvent('touchStart');
  };

  /** `distances` maps a finger's id to its horizontal movement. */
  const moveFingers = async distances => {
    for (let step = 0; step < MOVE_STEP_COUNT; step += 1) {
      for (const finger of fingers.values()) {
        const x = finger.x + (distances[finger.id] ?? 0) / MOVE_STEP_COUNT;
        fingers.set(finger.id, {...finger, x});
      }
      await sendEvent('touchMove');
    }
  };

  const releaseFinger = id => {
    const finger = fingers.get(id);
    fingers.delete(id);
    return sendEvent('touchEnd', [finger]);
  };

  const swipeBy = async (distance, restMs = FLING_REST_MS) => {
    const {width, height} = page.viewportSize();
    await pressFinger(0, (width - distance) / 2, height / 2);
    await moveFingers({0: distance});
    timestampMs += restMs;
    await releaseFinger(0);
  };

  /** Swipes `count` times at 10 a second. */
  const repeatSwipe = async (distance, count = 1) => {
    for (let swipeIndex = 1; swipeIndex < count; swipeIndex += 1) {
      await swipeBy(distance, 0);
      timestampMs += SWIPE_INTERVAL_MS - (MOVE_STEP_COUNT + 2) * FRAME_MS;
    }
    await swipeBy(distance);
  };

  return {
    pressFinger: waitForDispatch(pressFinger),
    moveFingers: waitForDispatch(moveFingers),
    releaseFinger: waitForDispatch(releaseFinger),
    swipeBy: waitForDispatch(swipeBy),
    swipeForward: waitForDispatch(count => repeatSwipe(-SWIPE_DISTANCE, count)),
    swipeBack: waitForDispatch(count => repeatSwipe(SWIPE_DISTANCE, count)),
  };
};

/** Opens the default profile, changed by `profile`, with Plus and without the first-use hint. */
export const openTouchViewer = async (page, profile = {}, prepareLibrary) => {
  await openApp(page, {
    plus: 'purchased',
    settings: {hasExitedViewer: true},
    defaultProfile: profile,
  });
  await prepareLibrary?.();
  await page.getByTestId('profile-tile').tap();
  await getCurrentSlide(page).waitFor();
  return createTouchscreen(page);
};

export const getCurrentSlide = page =>
  page.locator('[data-testid^="media-slide-"]:not([aria-hidden="true"])');

/** Waits until the library's item at `index` is current and exactly fills the screen. */
export const expectSlideAtRest = async (page, index) => {
  const assetId = await page.evaluate(async assetIndex => {
    const query = {albumIds: null, assetIds: null, type: 'all'};
    const {mediaLibrary} = window.devControls.services;
    return (await mediaLibrary.filterAssetIds(query))[assetIndex];
  }, index);
  const slide = getCurrentSlide(page);

  await expect(slide).toHaveAttribute('data-testid', `media-slide-${assetId}`);
  await expect
    .poll(() => slide.boundingBox())
    .toEqual({x: 0, y: 0, ...page.viewportSize()});
};
