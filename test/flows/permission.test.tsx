import {enterPin, hasText, pressButton, setAppState} from '../support/actions';
import {getScreenName, launchApp} from '../support/app';

const launchWithPermission = permissionStatus =>
  launchApp({mediaLibrary: {permissionStatus}});

test('acceptance check 2: denied access shows the permission screen with a settings button', async () => {
  await launchWithPermission('denied');

  expect(getScreenName()).toBe('Permission');
  expect(hasText('Open Settings')).toBe(true);
});

test('returning from Settings with access granted opens Home', async () => {
  const app = await launchWithPermission('denied');
  await setAppState(app, 'background');
  app.device.mediaLibrary.permissionStatus = 'granted';
  await setAppState(app, 'active');

  expect(getScreenName()).toBe('Home');
});

test('a reset permission is requested again after the gate', async () => {
  await launchWithPermission('undetermined');
  await pressButton('Allow photo access');
  await enterPin();

  expect(getScreenName()).toBe('Home');
});

test('under limited access Home counts only the selected items', async () => {
  await launchWithPermission('limited');
  await pressButton('Continue');

  expect(getScreenName()).toBe('Home');
  expect(hasText('3 photos and videos')).toBe(true);
});

test('the permission screen follows a changed selection', async () => {
  await launchWithPermission('limited');
  await pressButton('Change selection');
  await enterPin();

  expect(hasText('4 photos and videos')).toBe(true);
});

describe.each([
  ['Open Settings', 'systemSettingsCount'],
  ['Change selection', 'limitedPickerCount'],
])('safety rule 4: %s', (buttonName, counterName) => {
  test('opens nothing before the PIN', async () => {
    const {mediaLibrary} = await launchWithPermission('limited');
    await pressButton(buttonName);

    expect(mediaLibrary[counterName]).toBe(0);
  });

  test('opens after the PIN', async () => {
    const {mediaLibrary} = await launchWithPermission('limited');
    await pressButton(buttonName);
    await enterPin();

    expect(mediaLibrary[counterName]).toBe(1);
  });
});
