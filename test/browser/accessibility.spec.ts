import {expect} from '@playwright/test';
import {PRESETS} from '../../dev/presets';
import {enterParentArea, getTopScreen, openApp, test} from '../support/page';
import {openTouchViewer} from '../support/touch';

/** The markup of each control that lacks a role, a label, a state or a 48 px target. */
const findInaccessibleControls = async page => {
  const controls = getTopScreen(page).locator(
    '[tabindex="0"]:not([aria-hidden="true"], [aria-hidden="true"] *)',
  );
  await controls.first().waitFor();

  return controls.evaluateAll(elements =>
    elements
      .filter(element => {
        const {width, height} = element.getBoundingClientRect();
        const needsState = ['checkbox', 'radio', 'switch'].includes(
          element.role,
        );
        return (
          !element.role ||
          !element.ariaLabel ||
          (needsState && !element.ariaChecked) ||
          Math.min(width, height) < 48
        );
      })
      .map(element => element.cloneNode().outerHTML),
  );
};

const PARENT_ROUTES = [
  [],
  ['Show only these'],
  ['Profiles', 'Mia'],
  ['Profiles', 'Mia', 'Albums'],
  ['Media sources'],
  ['Security'],
  ['Security', 'Change PIN'],
  ['Language'],
];

for (const rowTitles of PARENT_ROUTES) {
  test(`every control of ${['Parents', ...rowTitles].join(' > ')} is accessible`, async ({
    page,
  }) => {
    await openApp(page, PRESETS.family);
    await enterParentArea(page, ...rowTitles);

    expect(await findInaccessibleControls(page)).toEqual([]);
  });
}

test('every control of Home is accessible', async ({page}) => {
  await openApp(page, PRESETS.family);

  expect(await findInaccessibleControls(page)).toEqual([]);
});

test('every control of the viewer is accessible', async ({page}) => {
  await openTouchViewer(page, {filter: 'video', slideshowEnabled: true});
  await page.getByTestId('video-scrubber').waitFor();

  expect(await findInaccessibleControls(page)).toEqual([]);
});
