import {PRESETS} from '../../dev/presets';
import {
  advanceClock,
  enterPin,
  openParentArea,
  pressButton,
  pressByRole,
  pressByTestId,
  pressHardwareBack,
  pressTopBarClose,
  setAppState,
} from '../support/actions';
import {getScreenName, launchApp, performAction} from '../support/app';
import {deferCall} from '../support/store';

test('the close button returns to Home', async () => {
  await launchApp();
  await openParentArea();
  await pressTopBarClose();

  expect(getScreenName()).toBe('Home');
});

test('hardware back on a pushed screen returns to the hub', async () => {
  await launchApp();
  await openParentArea('Language');
  await pressHardwareBack();

  expect(getScreenName()).toBe('ParentArea');
});

describe.each([
  ['ParentArea', () => openParentArea()],
  ['ChangePin', () => openParentArea('Security', 'Change PIN')],
  ['PlusEnded', () => pressByTestId('profile-tile').then(() => enterPin())],
])('safety rule 7: %s', (screenName, openScreen) => {
  let app;
  beforeEach(async () => {
    app = await launchApp(PRESETS.plusEnded);
    await openScreen();
  });

  test('stays open for 119 s idle', async () => {
    await advanceClock(app, 119_000);

    expect(getScreenName()).toBe(screenName);
  });

  test('closes after 120 s idle', async () => {
    await advanceClock(app, 120_000);

    expect(getScreenName()).toBe('Home');
  });

  test('closes in the background', async () => {
    await setAppState(app, 'background');

    expect(getScreenName()).toBe('Home');
  });
});

test('safety rule 7: input restarts the idle timeout', async () => {
  const app = await launchApp();
  await openParentArea('Language');
  await advanceClock(app, 100_000);
  await pressByRole('radio', 'English');
  await advanceClock(app, 100_000);

  expect(getScreenName()).toBe('Language');
});

describe('safety rule 7: a store sheet', () => {
  let app;
  let closeSheet;
  beforeEach(async () => {
    app = await launchApp();
    await openParentArea('Plus');
    const resolvePurchase = deferCall(app.billing, 'purchase');
    closeSheet = () =>
      performAction(() => resolvePurchase({status: 'cancelled'}));
    await pressButton(/^Buy Plus/);
  });

  test('is not interrupted by the idle timeout', async () => {
    await advanceClock(app, 180_000);

    expect(getScreenName()).toBe('Plus');
  });

  test('closes the screen with it when the idle timeout elapsed meanwhile', async () => {
    await advanceClock(app, 180_000);
    await closeSheet();

    expect(getScreenName()).toBe('Home');
  });

  test('keeps the screen when its result arrives just before the app is active again', async () => {
    await setAppState(app, 'background');
    await closeSheet();
    await setAppState(app, 'active');

    expect(getScreenName()).toBe('Plus');
  });

  test('closes the screen when the app stays in the background after it', async () => {
    await setAppState(app, 'background');
    await closeSheet();
    await advanceClock(app, 5_000);
    await setAppState(app, 'active');

    expect(getScreenName()).toBe('Home');
  });

  test('that never appeared does not let input revive an idle screen', async () => {
    await advanceClock(app, 180_000);
    await pressButton('Start 7-day trial');

    expect(getScreenName()).toBe('Home');
    expect(app.store.getState().entitlement.trialUsed).toBe(false);
  });

  test('that never appeared does not keep the parent area usable after the background', async () => {
    await setAppState(app, 'background');
    await setAppState(app, 'active');
    await pressHardwareBack();

    expect(getScreenName()).toBe('Home');
  });
});
