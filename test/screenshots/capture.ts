import path from 'node:path';
import {expect} from '@playwright/test';
import {test} from '../support/page';
import {PROJECT_DIRECTORY} from '../support/playwrightConfig';

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build/screenshots');
const LAYOUT_DELAY_MS = 250;

const VIEWPORTS = {
  phone: {width: 390, height: 844},
  small: {width: 320, height: 568},
  landscape: {width: 844, height: 390},
  tablet: {width: 820, height: 1180},
};

/** The app reads the device language when it becomes active. */
const setDeviceLanguage = languageTag => {
  const {device, services, setAppState} = window.devControls;
  const appState = services.appLifecycle.getAppState();
  device.system.languageTag = languageTag;
  setAppState('active');
  setAppState(appState);
};

/** Approximates the system's 200% text size, which the web renderer ignores. */
const doubleTextSize = () => {
  const elements = [
    ...document.querySelectorAll('[dir="auto"], [dir="auto"] > span'),
  ].filter(
    element =>
      !element.closest('[aria-hidden="true"], [data-testid^="pin-key"]'),
  );
  const sizes = elements.map(element => {
    const {fontSize, lineHeight} = getComputedStyle(element);
    return {
      fontSize: `${2 * parseFloat(fontSize)}px`,
      lineHeight: `${2 * parseFloat(lineHeight)}px`,
    };
  });
  elements.forEach((element, index) =>
    Object.assign(element.style, sizes[index]),
  );
};

const findClippedTexts = () =>
  [
    ...document.querySelectorAll(
      '.screen:not([inert]) div[dir="auto"], .screen:not([inert]) h1[dir="auto"]',
    ),
  ]
    .filter(element => !element.closest('[aria-hidden="true"]'))
    .filter(
      element =>
        element.scrollWidth > element.clientWidth + 1 ||
        element.getBoundingClientRect().right > window.innerWidth + 1,
    )
    .map(element => element.textContent);

const captureVariant = async (page, variant, name) => {
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  await page.screenshot({
    path: path.join(OUTPUT_DIRECTORY, variant, `${name}.png`),
  });
  expect.soft(await page.evaluate(findClippedTexts), variant).toEqual([]);
};

/** Declares one test per state, which reaches it and captures every variant. */
export const captureStates = states => {
  for (const [name, reachState] of Object.entries(states)) {
    test(name, async ({page}) => {
      await reachState(page);
      for (const language of ['en', 'de']) {
        await page.evaluate(setDeviceLanguage, language);
        for (const [viewportName, viewport] of Object.entries(VIEWPORTS)) {
          await page.setViewportSize(viewport);
          for (const colorScheme of ['dark', 'light']) {
            await page.emulateMedia({colorScheme});
            await captureVariant(
              page,
              `${viewportName}-${colorScheme}-${language}`,
              name,
            );
          }
        }
      }
      await page.setViewportSize(VIEWPORTS.phone);
      await page.waitForTimeout(LAYOUT_DELAY_MS);
      await page.evaluate(doubleTextSize);
      await captureVariant(page, 'large-text-light-de', name);
    });
  }
};
