import {expect} from '@playwright/test';
import {createFreshDevice, PRESETS, TEST_PIN} from '../../dev/presets';
import {
  enterParentArea,
  openApp,
  openOnDevice,
  tapButton,
  tapPin,
  test,
} from '../support/page';
import {createTouchscreen, expectSlideAtRest} from '../support/touch';

const FIRST_VIDEO_INDEX = 7;

test('a new user gets from first launch through the viewer back to Home', async ({
  page,
}) => {
  await openOnDevice(page, createFreshDevice());
  const touchscreen = await createTouchscreen(page);
  await tapButton(page, 'Get started');
  await tapButton(page, 'Continue');
  await tapPin(page, TEST_PIN.repeat(2));
  await page.getByTestId('profile-tile').tap();
  await tapButton(page, 'Got it');
  await touchscreen.swipeForward(FIRST_VIDEO_INDEX);
  await expectSlideAtRest(page, FIRST_VIDEO_INDEX);
  await page.waitForFunction(
    () => document.querySelector('video')?.currentTime > 0.5,
  );
  await touchscreen.pressFinger(0, 50, 50);
  await page.getByText('Parents only').waitFor();
  await touchscreen.releaseFinger(0);
  await tapPin(page);
  await tapButton(page, 'Close');

  await expect(page.getByText('Ready to look?')).toBeVisible();
});

test('the preview grid loads more items as it scrolls', async ({page}) => {
  await openApp(page, {}, {itemCount: 100_000});
  await enterParentArea(page, 'Media sources', 'Preview and hide');
  await page.mouse.move(200, 400);

  await expect(async () => {
    await page.mouse.wheel(0, 500);
    expect(await page.getByTestId('media-cell-Zoo/koala.jpg#5').count()).toBe(
      1,
    );
  }).toPass({intervals: [100]});
});

test('the album picker scrolls to the last of 2,000 albums', async ({page}) => {
  await openApp(page, PRESETS.plus, {itemCount: 4_000, albumCount: 2_000});
  await enterParentArea(page, 'Media sources', 'Albums');
  await page.mouse.move(200, 400);

  await expect(async () => {
    await page.mouse.wheel(0, 100_000);
    expect(
      await page.getByRole('checkbox', {name: 'Album 2000,'}).count(),
    ).toBe(1);
  }).toPass({intervals: [100]});
});
