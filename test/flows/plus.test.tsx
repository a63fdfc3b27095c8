import {millisecondsInDay} from 'date-fns/constants';
import {PRESETS, TEST_PIN} from '../../dev/presets';
import {
  enterPin,
  getRenderedIds,
  getTileLabels,
  hasText,
  openParentArea,
  pressButton,
  pressByTestId,
  pressRow,
  pressTopBarBack,
} from '../support/actions';
import {
  getScreenName,
  getVisibleScreen,
  launchApp,
  performAction,
} from '../support/app';
import {getStoredState} from '../support/store';

describe('acceptance check 5: Profiles in the basic version', () => {
  test('shows the Plus lock', async () => {
    await launchApp();
    await openParentArea('Profiles');

    expect(
      getVisibleScreen().getByRole('button', {name: 'New profile, Needs Plus'}),
    ).toBeOnTheScreen();
  });

  test('leads from New profile to the Plus screen', async () => {
    await launchApp();
    await openParentArea('Profiles', 'New profile');

    expect(getScreenName()).toBe('Plus');
  });
});

test.each([
  ['Viewing', 8],
  ['Timers', 2],
  ['Security', 2],
])(
  '%s has %i locked rows and no switch without Plus',
  async (rowTitle, expectedCount) => {
    await launchApp();
    await openParentArea(rowTitle);

    expect(
      getVisibleScreen().getAllByRole('button', {name: /Needs Plus$/}),
    ).toHaveLength(expectedCount);
    expect(getVisibleScreen().queryByRole('switch')).toBeNull();
  },
);

describe('acceptance check 6 and safety rule 13: the trial', () => {
  let app;
  beforeEach(async () => {
    app = await launchApp();
    await openParentArea('Plus');
    await pressButton('Start 7-day trial');
  });

  test('unlocks Plus features', async () => {
    await pressTopBarBack();
    await pressRow('Timers');

    expect(getVisibleScreen().getAllByRole('switch')).toHaveLength(2);
  });

  test('shows its remaining days', async () => {
    await performAction(() =>
      app.clock.shiftWallClock(6.5 * millisecondsInDay),
    );

    expect(hasText(/^1 day left/)).toBe(true);
  });

  test.each([7, 8, -1])(
    'ends in the open app when the clock moves by %i days',
    async dayCount => {
      await performAction(() =>
        app.clock.shiftWallClock(dayCount * millisecondsInDay),
      );

      expect(hasText('Your trial has ended')).toBe(true);
      expect(hasText('Start 7-day trial')).toBe(false);
    },
  );

  test('is not offered again after a reinstall that keeps the Keychain', async () => {
    await app.restartApp(({clock}) => {
      app.device.keyValueStorage.items = {};
      clock.advanceClock(8 * millisecondsInDay);
    });
    await pressByTestId('onboarding-next');
    await pressByTestId('onboarding-next');
    await enterPin(TEST_PIN.repeat(2));
    await openParentArea('Plus');

    expect(hasText('Your trial has ended')).toBe(true);
  });
});

describe('acceptance check 7: an expired trial', () => {
  const preset = {
    plus: 'trialUsed',
    childProfiles: [{name: 'Mia', quietMode: true, sessionLimitMin: 7}],
  };

  test('shows only the default profile', async () => {
    await launchApp(preset);

    expect(getTileLabels()).toEqual(['Family']);
  });

  test('shows both profiles unchanged after a purchase', async () => {
    const app = await launchApp(preset);
    const {profiles} = getStoredState(app.device);
    await openParentArea('Plus');
    await pressButton('Buy Plus · €4.99');
    await app.restartApp();

    expect(getTileLabels()).toEqual(['Family', 'Mia']);
    expect(getStoredState(app.device).profiles).toEqual(profiles);
  });
});

describe('safety rule 2: the end of Plus', () => {
  const launchAtReview = async () => {
    const app = await launchApp(PRESETS.plusEnded);
    await pressByTestId('profile-tile');
    await enterPin();
    return app;
  };

  test.each([{sourceMode: 'albums'}, {requiresPin: true}])(
    'hides the cover when a profile has %j',
    async restriction => {
      await launchApp({
        plus: 'trialUsed',
        childProfiles: [{name: 'Mia', ...restriction}],
      });

      expect(getRenderedIds('profile-cover-')).toEqual([]);
    },
  );

  test('shows a child the gate and no sales prompt', async () => {
    await launchApp(PRESETS.plusEnded);
    expect(hasText(/Plus/)).toBe(false);
    await pressByTestId('profile-tile');

    expect(getScreenName()).toBe('PinGate');
  });

  test('compares the selected albums with the whole library', async () => {
    await launchAtReview();

    expect(hasText('5 items')).toBe(true);
    expect(hasText('6 items')).toBe(true);
  });

  test('"Show all photos" brings the cover back', async () => {
    await launchAtReview();
    await pressButton('Show all photos');

    expect(getRenderedIds('profile-cover-')).toEqual(['Zoo/koala.jpg']);
  });

  test('"Show all photos" changes no profile', async () => {
    const {device} = await launchAtReview();
    const {profiles} = getStoredState(device);
    await pressButton('Show all photos');

    expect(getStoredState(device).profiles).toEqual(profiles);
  });

  test('a purchase returns to Home with every profile', async () => {
    await launchAtReview();
    await pressButton(/^Buy Plus/);

    expect(getTileLabels()).toHaveLength(4);
  });
});
