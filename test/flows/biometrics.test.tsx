import {PRESETS} from '../../dev/presets';
import {
  enterWrongPins,
  hasText,
  openParentArea,
  pressButton,
  pressByRole,
} from '../support/actions';
import {getScreenName, getVisibleScreen, launchApp} from '../support/app';

const ENABLED = {plus: 'purchased', settings: {biometricsEnabled: true}};
const SWITCH_NAME = /Anyone who can unlock this phone/;

describe('safety rule 9: biometrics', () => {
  test.each([
    ['by default', PRESETS.plus],
    ['without Plus', {...ENABLED, plus: 'trialUsed'}],
  ])('the gate shows no prompt %s', async (_name, preset) => {
    const {deviceAuthenticator} = await launchApp(preset);
    await pressButton('Parents');

    expect(deviceAuthenticator.promptCount).toBe(0);
  });

  test('after the switch is turned on, the gate passes without the PIN', async () => {
    const app = await launchApp(PRESETS.plus);
    await openParentArea('Security');
    await pressByRole('switch', SWITCH_NAME);
    await app.restartApp();
    await pressButton('Parents');

    expect(getScreenName()).toBe('ParentArea');
  });

  test('a cancelled prompt leaves the switch off', async () => {
    await launchApp({
      ...PRESETS.plus,
      system: {authenticationResult: 'cancelled'},
    });
    await openParentArea('Security');
    await pressByRole('switch', SWITCH_NAME);

    expect(
      getVisibleScreen().getByRole('switch', {name: SWITCH_NAME}),
    ).not.toBeChecked();
  });

  test('a phone without a screen lock gets an explanation', async () => {
    await launchApp({
      ...PRESETS.plus,
      system: {authenticationResult: 'unavailable'},
    });
    await openParentArea('Security');
    await pressByRole('switch', SWITCH_NAME);

    expect(hasText(/needs a screen lock/)).toBe(true);
  });

  test('the PIN works after a cancelled prompt', async () => {
    await launchApp({...ENABLED, system: {authenticationResult: 'cancelled'}});
    await openParentArea();

    expect(getScreenName()).toBe('ParentArea');
  });
});

test('safety rule 8: biometrics pass the gate while the keypad is locked', async () => {
  const {device} = await launchApp({
    ...ENABLED,
    system: {authenticationResult: 'cancelled'},
  });
  await pressButton('Parents');
  await enterWrongPins(5);
  device.system.authenticationResult = 'ok';
  await pressButton(/Unlock with face/);

  expect(getScreenName()).toBe('ParentArea');
});
