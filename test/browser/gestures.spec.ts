import {expect} from '@playwright/test';
import {test} from '../support/page';
import {
  expectSlideAtRest,
  getCurrentSlide,
  openTouchViewer,
} from '../support/touch';

const getGate = page => page.getByTestId('screen-PinGate');

const getPhotoWidth = async page =>
  (await getCurrentSlide(page).getByTestId('slide-photo').boundingBox()).width;

const spreadFingers = async touchscreen => {
  await Promise.all([
    touchscreen.pressFinger(0, 165, 300),
    touchscreen.pressFinger(1, 225, 300),
  ]);
  for (let step = 0; step < 3; step += 1) {
    await touchscreen.moveFingers({0: -40, 1: 40});
  }
};

const releaseFingers = async touchscreen => {
  await touchscreen.releaseFinger(0);
  await touchscreen.releaseFinger(1);
};

test.describe('swipe', () => {
  test('20 swipes at 10 a second move 20 pages', async ({page}) => {
    const touchscreen = await openTouchViewer(page);
    await touchscreen.swipeForward(20);
    await expectSlideAtRest(page, 20);
  });

  test('3 swipes move 3 pages while another finger rests', async ({page}) => {
    const touchscreen = await openTouchViewer(page);
    await touchscreen.pressFinger(1, 40, 600);
    await page.waitForTimeout(300);
    await touchscreen.swipeForward(3);
    await expectSlideAtRest(page, 3);
  });

  test('a rotation during the animation ends on the next slide', async ({
    page,
  }) => {
    const touchscreen = await openTouchViewer(page);
    await touchscreen.swipeForward(3);
    await page.setViewportSize({width: 844, height: 390});
    await expectSlideAtRest(page, 3);
  });

  test('the slide follows the finger', async ({page}) => {
    const touchscreen = await openTouchViewer(page);
    await touchscreen.pressFinger(0, 300, 400);
    await touchscreen.moveFingers({0: -120});
    await expect
      .poll(async () => (await getCurrentSlide(page).boundingBox()).x)
      .toBeCloseTo(-120);
  });

  test('a swipe after a long rest of the same finger moves one page', async ({
    page,
  }) => {
    const touchscreen = await openTouchViewer(page);
    await touchscreen.pressFinger(0, 300, 400);
    await page.waitForTimeout(1_000);
    await touchscreen.moveFingers({0: -120});
    await touchscreen.releaseFinger(0);
    await expectSlideAtRest(page, 1);
  });

  test('a swipe back on the first slide returns to it', async ({page}) => {
    const touchscreen = await openTouchViewer(page);
    await touchscreen.swipeBy(150);
    await expectSlideAtRest(page, 0);
  });

  test('a mouse drag moves one page', async ({page}) => {
    await openTouchViewer(page);
    await page.mouse.move(300, 400);
    await page.mouse.down();
    await page.mouse.move(100, 400, {steps: 5});
    await page.mouse.up();
    await expectSlideAtRest(page, 1);
  });
});

test.describe('pinch', () => {
  test('a pinch enlarges the photo and springs back on release', async ({
    page,
  }) => {
    const touchscreen = await openTouchViewer(page);
    await spreadFingers(touchscreen);
    await expect.poll(() => getPhotoWidth(page)).toBeGreaterThan(600);
    await releaseFingers(touchscreen);
    await expect.poll(() => getPhotoWidth(page)).toBe(390);
    await expectSlideAtRest(page, 0);
  });

  test('a swipe after a pinch moves one page', async ({page}) => {
    const touchscreen = await openTouchViewer(page);
    await spreadFingers(touchscreen);
    await releaseFingers(touchscreen);
    await touchscreen.swipeForward();
    await expectSlideAtRest(page, 1);
  });

  test('a pinched photo fills the screen after a rotation', async ({page}) => {
    const touchscreen = await openTouchViewer(page);
    await spreadFingers(touchscreen);
    await releaseFingers(touchscreen);
    await page.setViewportSize({width: 844, height: 390});
    await expect
      .poll(() =>
        getCurrentSlide(page).getByTestId('slide-photo').boundingBox(),
      )
      .toEqual({x: 0, y: 0, width: 844, height: 390});
  });
});

test.describe('exit hold', () => {
  test('a hold released after 2 of 3 seconds opens nothing', async ({page}) => {
    const touchscreen = await openTouchViewer(page);
    await touchscreen.pressFinger(0, 50, 50);
    await page.waitForTimeout(2_000);
    await touchscreen.releaseFinger(0);
    await page.waitForTimeout(2_000);
    await expect(getGate(page)).toHaveCount(0);
    await expect(page.getByTestId('exit-ring')).toHaveCount(0);
  });

  test('a full hold opens the gate although the finger drifts', async ({
    page,
  }) => {
    const touchscreen = await openTouchViewer(page);
    await touchscreen.pressFinger(0, 50, 50);
    await touchscreen.moveFingers({0: 24});
    await expect(page.getByTestId('exit-ring')).toHaveCSS('opacity', '1');
    await expect(getGate(page)).toBeVisible();
  });

  test('a mouse hold opens the gate again after a cancel', async ({page}) => {
    await openTouchViewer(page);
    await page.mouse.click(50, 50, {delay: 3_300});
    await page.getByRole('button', {name: 'Cancel'}).click();
    await expect(getGate(page)).toHaveCount(0);
    await page.mouse.click(50, 50, {delay: 3_300});
    await expect(getGate(page)).toBeVisible();
  });
});
