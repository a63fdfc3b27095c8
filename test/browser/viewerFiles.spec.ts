import {readFileSync} from 'node:fs';
import path from 'node:path';
import {expect} from '@playwright/test';
import {createAssets} from '../fixtures/assets';
import {test} from '../support/page';
import {
  expectSlideAtRest,
  getCurrentSlide,
  openTouchViewer,
} from '../support/touch';

const MIME_TYPES = {
  '.gif': 'image/gif',
  '.jpg': 'image/jpeg',
  '.mp4': 'video/mp4',
  '.png': 'image/png',
};

/** Opens the viewer on a fixture whose dimensions and date are reported as 0. */
const openFixture = (page, fileName, profile = {}) => {
  const mimeType = MIME_TYPES[path.extname(fileName)];
  const filePath = path.join(__dirname, '../fixtures/media', fileName);
  const uri = `data:${mimeType};base64,${readFileSync(filePath, 'base64')}`;
  const [asset] = createAssets(1, () => ({
    id: fileName,
    type: mimeType.startsWith('video') ? 'video' : 'photo',
    uri,
    thumbnailUri: uri,
    width: 0,
    height: 0,
    creationTime: 0,
  }));

  return openTouchViewer(page, {quietMode: true, ...profile}, () =>
    page.evaluate(
      value => window.devControls.services.mediaLibrary.addAsset(value),
      asset,
    ),
  );
};

/** The number of coloured pixels in the screen's middle row and column. */
const measurePicture = async page =>
  page.evaluate(
    async base64 => {
      const image = new Image();
      image.src = `data:image/png;base64,${base64}`;
      await image.decode();
      const {width, height} = image;
      const context = new OffscreenCanvas(width, height).getContext('2d', {
        willReadFrequently: true,
      });
      context.drawImage(image, 0, 0);
      const countPixels = (...rectangle) =>
        context
          .getImageData(...rectangle)
          .data.filter(
            (red, index, data) =>
              index % 4 === 0 && red + data[index + 2] > 128,
          ).length;

      return {
        width: countPixels(0, height / 2, width, 1),
        height: countPixels(width / 2, 0, 1, height),
      };
    },
    (await page.screenshot()).toString('base64'),
  );

test.describe('ordinary files', () => {
  for (const [fileName, photoFit, width, height] of [
    ['rotated.jpg', 'fit', 390, 780],
    ['panorama.png', 'fit', 390, 13],
    ['panorama.png', 'fill', 390, 844],
    ['tiny.png', 'fit', 390, 390],
  ]) {
    test(`${fileName} is drawn at ${width}x${height} when photoFit is ${photoFit}`, async ({
      page,
    }) => {
      await openFixture(page, fileName, {photoFit});
      await expect.poll(() => measurePicture(page)).toEqual({width, height});
    });
  }

  test('an animated GIF shows more than one frame', async ({page}) => {
    await openFixture(page, 'animated.gif');
    await page.waitForTimeout(1_000);
    const firstFrame = await page.screenshot();
    await expect
      .poll(async () => firstFrame.equals(await page.screenshot()))
      .toBe(false);
  });

  for (const fileName of ['broken.jpg', 'broken.mp4']) {
    test(`${fileName} fails alone`, async ({page}) => {
      const touchscreen = await openFixture(page, fileName);
      await expect(getCurrentSlide(page)).toContainText('Couldn’t load');
      await touchscreen.swipeForward();
      await expectSlideAtRest(page, 1);
      await expect(
        getCurrentSlide(page).getByTestId('slide-photo'),
      ).toBeVisible();
    });
  }
});
