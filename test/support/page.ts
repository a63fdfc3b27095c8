import {test as baseTest, expect} from '@playwright/test';
import {DEVICE_STORAGE_KEY} from '../../dev/fakeDevice';
import {createOnboardedDevice, TEST_PIN} from '../../dev/presets';

/** Playwright's `test`, which also fails on a console error, a warning or an uncaught error. */
export const test = baseTest.extend({
  page: async ({page}, runTest) => {
    const problems = [];
    page.on('pageerror', error => problems.push(error.stack));
    page.on('console', message => {
      if (['error', 'warning'].includes(message.type())) {
        problems.push(message.text());
      }
    });
    await runTest(page);
    expect(problems).toEqual([]);
  },
});

/** Opens the preview on `device`. A later reload keeps what the app has stored. */
export const openOnDevice = async (page, device, parameters = {}) => {
  await page.addInitScript(
    ([key, json]) =>
      localStorage.setItem(key, localStorage.getItem(key) ?? json),
    [DEVICE_STORAGE_KEY, JSON.stringify(device)],
  );
  await page.goto(`/?${new URLSearchParams({frame: 'none', ...parameters})}`);
  await page.locator('.screen').first().waitFor();
};

export const openApp = (page, preset = {}, parameters = {}) =>
  openOnDevice(page, createOnboardedDevice(preset), parameters);

export const getTopScreen = page => page.locator('.screen:not([inert])');

export const tapButton = (page, name) => page.getByRole('button', {name}).tap();

export const tapPin = async (page, pin = TEST_PIN) => {
  for (const digit of pin) {
    await getTopScreen(page).getByTestId(`pin-key-${digit}`).tap();
  }
};

/** Calls a function of `window.devControls`. */
export const callDevControl = (page, name, argument) =>
  page.evaluate(
    ([controlName, value]) => window.devControls[controlName](value),
    [name, argument],
  );

/** Taps the row or tile whose label starts with `title`. */
export const tapRow = (page, title) =>
  tapButton(page, new RegExp(`^${title}(,|$)`));

/** Passes the gate from Home, then follows `rowTitles`. */
export const enterParentArea = async (page, ...rowTitles) => {
  await tapButton(page, 'Parents');
  await tapPin(page);
  for (const title of rowTitles) {
    await tapRow(page, title);
  }
};

/** Changes the state of one fake; see `FakeDevice`. */
export const updateFakeState = (page, fakeName, changes) =>
  page.evaluate(
    ([name, values]) => Object.assign(window.devControls.device[name], values),
    [fakeName, changes],
  );
