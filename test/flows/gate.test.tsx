import {millisecondsInDay} from 'date-fns/constants';
import {
  advanceClock,
  enterPin,
  enterWrongPins,
  hasText,
  openParentArea,
  pressButton,
  pressByRole,
  pressHardwareBack,
  pressTopBarClose,
  setAppState,
} from '../support/actions';
import {
  advanceTime,
  getScreenName,
  getVisibleScreen,
  launchApp,
} from '../support/app';

const launchAtGate = async () => {
  const app = await launchApp();
  await pressButton('Parents');
  return app;
};

describe('PIN gate', () => {
  test('the correct PIN opens the parent area', async () => {
    await launchAtGate();
    await enterPin();

    expect(getScreenName()).toBe('ParentArea');
  });

  test('a wrong PIN is reported by text and vibration', async () => {
    const {haptics} = await launchAtGate();
    await enterWrongPins(1);

    expect(hasText('Wrong PIN. Try again.')).toBe(true);
    expect(haptics.lastEffect).toBe('error');
  });

  test('the delete key removes the last digit', async () => {
    await launchAtGate();
    await enterPin('9');
    await pressButton('Delete last digit');
    await enterPin();

    expect(getScreenName()).toBe('ParentArea');
  });

  test('hardware back returns to Home', async () => {
    await launchAtGate();
    await pressHardwareBack();

    expect(getScreenName()).toBe('Home');
  });
});

describe('safety rule 8: lockout', () => {
  test('the correct PIN is ignored after five failures', async () => {
    await launchAtGate();
    await enterWrongPins(5);
    await enterPin();

    expect(getVisibleScreen().getByTestId('pin-key-1')).toBeDisabled();
  });

  test('the countdown is live', async () => {
    await launchAtGate();
    await enterWrongPins(5);
    await advanceTime(3_500);

    expect(hasText('Too many tries. Try again in 0:27.')).toBe(true);
  });

  test('the keypad works again after 30 s', async () => {
    const app = await launchAtGate();
    await enterWrongPins(5);
    await advanceClock(app, 30_000);
    await enterPin();

    expect(getScreenName()).toBe('ParentArea');
  });

  test('the sixth failure doubles the lockout', async () => {
    const app = await launchAtGate();
    await enterWrongPins(5);
    await advanceClock(app, 30_000);
    await enterWrongPins(1);

    expect(hasText(/Try again in 1:00/)).toBe(true);
  });

  test('the correct PIN resets the counter', async () => {
    await launchAtGate();
    await enterWrongPins(4);
    await enterPin();
    await pressTopBarClose();
    await pressButton('Parents');
    await enterWrongPins(1);

    expect(getVisibleScreen().getByTestId('pin-key-1')).toBeEnabled();
  });

  test.each([
    ['a restart', () => {}],
    ['a reboot', ({clock}) => clock.resetMonotonicClock()],
    [
      'a later wall clock',
      ({clock}) => clock.shiftWallClock(millisecondsInDay),
    ],
    [
      'an earlier wall clock',
      ({clock}) => clock.shiftWallClock(-millisecondsInDay),
    ],
  ])(
    '%s does not change the remaining lockout',
    async (_name, changeDevice) => {
      const app = await launchAtGate();
      await enterWrongPins(5);
      await app.restartApp(changeDevice);
      await pressButton('Parents');

      expect(hasText(/Try again in 0:30/)).toBe(true);
    },
  );

  test('Change PIN and the gate share one counter', async () => {
    const app = await launchApp();
    await openParentArea('Security', 'Change PIN');
    await enterWrongPins(3);
    await setAppState(app, 'background');
    await setAppState(app, 'active');
    await pressButton('Parents');
    await enterWrongPins(2);

    expect(hasText(/Too many tries/)).toBe(true);
  });
});

describe('Change PIN', () => {
  test('a wrong current PIN does not reach the new PIN', async () => {
    await launchApp();
    await openParentArea('Security', 'Change PIN');
    await enterWrongPins(1);

    expect(hasText('Enter your current PIN')).toBe(true);
  });

  test('a new 6-digit PIN opens the gate after a restart', async () => {
    const app = await launchApp();
    await openParentArea('Security', 'Change PIN');
    await enterPin();
    await pressByRole('radio', '6 digits');
    await enterPin('246810'.repeat(2));
    await app.restartApp();
    await pressButton('Parents');
    await enterPin('246810');

    expect(getScreenName()).toBe('ParentArea');
  });

  test('the old PIN is rejected afterwards', async () => {
    const app = await launchApp();
    await openParentArea('Security', 'Change PIN');
    await enterPin();
    await enterPin('2468'.repeat(2));
    await app.restartApp();
    await openParentArea();

    expect(getScreenName()).toBe('PinGate');
  });
});
