import {TICK_INTERVAL_MS} from '../../services/clock';
import {
  enterPin,
  hasText,
  openParentArea,
  pressByRole,
  pressTopBarBack,
  pressTopBarClose,
} from '../support/actions';
import {advanceTime, getVisibleScreen, launchApp} from '../support/app';
import {getCurrentAssetId, holdExit, openViewer} from '../support/viewer';

const activateKioskMode = ({device}) => {
  device.system.isKioskActive = true;
  return advanceTime(TICK_INTERVAL_MS);
};

test('the hub row follows Guided Access live', async () => {
  const app = await launchApp();
  await openParentArea();
  await activateKioskMode(app);

  expect(
    getVisibleScreen().getByLabelText('Guided Access, On'),
  ).toBeOnTheScreen();
});

test('the help screen follows Guided Access live', async () => {
  const app = await launchApp();
  await openParentArea('Guided Access');
  await activateKioskMode(app);

  expect(hasText('Guided Access is on')).toBe(true);
});

test('the viewer requests no pinning by default', async () => {
  const {device} = await launchApp({system: {kioskType: 'appPinning'}});
  await openViewer();

  expect(device.system.isKioskActive).toBe(false);
});

describe('with the app pinning switch on', () => {
  let app;
  beforeEach(async () => {
    app = await launchApp({system: {kioskType: 'appPinning'}});
    await openParentArea('App pinning');
    await pressByRole('switch', /^Pin when the viewer opens/);
    await pressTopBarBack();
    await pressTopBarClose();
  });

  test('opening the viewer pins the app', async () => {
    await openViewer();

    expect(app.device.system.isKioskActive).toBe(true);
  });

  test('the hold alone keeps the app pinned', async () => {
    await openViewer();
    await holdExit();

    expect(app.device.system.isKioskActive).toBe(true);
  });

  test('the gated exit releases the pinning', async () => {
    await openViewer();
    await holdExit();
    await enterPin();

    expect(app.device.system.isKioskActive).toBe(false);
  });

  test('a restored session pins the app again', async () => {
    await openViewer();
    await app.restartApp(({kioskMode}) => kioskMode.releasePinning());

    expect(app.device.system.isKioskActive).toBe(true);
  });

  test('declining the prompt does not block viewing', async () => {
    app.device.system.acceptsPinning = false;
    await openViewer();

    expect(getCurrentAssetId()).toBe('Zoo/koala.jpg');
  });
});
