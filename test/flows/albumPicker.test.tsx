import {PRESETS} from '../../dev/presets';
import {createAssets} from '../fixtures/assets';
import {
  hasText,
  openParentArea,
  pressButton,
  pressByRole,
  pressRow,
} from '../support/actions';
import {getScreenName, getVisibleScreen, launchApp} from '../support/app';
import {getStoredState} from '../support/store';

const launchAtPicker = async (preset, assets) => {
  const app = await launchApp({...PRESETS.plus, ...preset}, assets);
  await openParentArea('Media sources', 'Albums');
  return app;
};

const toggleAlbum = title => pressByRole('checkbox', new RegExp(`^${title},`));

test('checked albums are stored', async () => {
  const {device} = await launchAtPicker();
  await toggleAlbum('Zoo');
  await toggleAlbum('Farm');

  expect(getStoredState(device).profiles[0]).toMatchObject({
    sourceMode: 'albums',
    albumIds: ['Zoo', 'Farm'],
  });
});

test('the total counts an item in two albums once', async () => {
  await launchAtPicker(
    {},
    createAssets(3, () => ({albumIds: ['Zoo', 'Farm']})),
  );
  await toggleAlbum('Zoo');
  await toggleAlbum('Farm');

  expect(hasText('3 photos and videos selected')).toBe(true);
});

test('safety rule 1: unchecking the last album selects nothing', async () => {
  await launchAtPicker();
  await toggleAlbum('Zoo');
  await toggleAlbum('Zoo');

  expect(hasText('No album selected, so nothing is shown')).toBe(true);
});

test('"All photos" selects the whole library again', async () => {
  await launchAtPicker();
  await toggleAlbum('Zoo');
  await pressByRole('radio', /^All photos/);

  expect(hasText('6 photos and videos selected')).toBe(true);
});

test('an album leads to the Plus screen in the basic version', async () => {
  await launchAtPicker({plus: 'trialOffered'});
  await pressRow('Zoo');

  expect(getScreenName()).toBe('Plus');
});

test('a slow listing shows a progress indicator', async () => {
  await launchAtPicker({mediaLibrary: {queryOutcome: 'delay'}});

  expect(getVisibleScreen().getByLabelText('Loading')).toBeOnTheScreen();
});

test('a failed listing can be retried', async () => {
  const {device} = await launchAtPicker({
    mediaLibrary: {queryOutcome: 'error'},
  });
  device.mediaLibrary.queryOutcome = 'success';
  await pressButton('Try again');

  expect(getVisibleScreen().getAllByRole('checkbox')).toHaveLength(3);
});

test('a library without albums says so', async () => {
  await launchAtPicker({}, createAssets(3));

  expect(hasText('No albums yet')).toBe(true);
});

test('limited access explains why there are no albums', async () => {
  await launchAtPicker({
    settings: {isLimitedAccessConfirmed: true},
    mediaLibrary: {permissionStatus: 'limited'},
  });

  expect(hasText('Access is limited')).toBe(true);
});

test('2,000 albums mount fewer than 40 rows', async () => {
  await launchAtPicker(
    {},
    createAssets(2_000, index => ({albumIds: [`Album ${index}`]})),
  );

  expect(getVisibleScreen().getAllByRole('checkbox').length).toBeLessThan(40);
});

describe('safety rule 3: limiting a profile to albums', () => {
  const preset = {
    childProfiles: [{name: 'Mia'}],
    settings: {activeProfileId: 'Mia'},
  };

  test.each([
    ['Yes, ask for the PIN', true],
    ['No, leave open', false],
  ])(
    '%j sets requiresPin of the wider profile to %s',
    async (buttonName, expectedValue) => {
      const {device} = await launchAtPicker(preset);
      await toggleAlbum('Zoo');
      await pressButton(buttonName);

      expect(getStoredState(device).profiles[0].requiresPin).toBe(
        expectedValue,
      );
    },
  );

  test('asks nothing when the wider profile is protected', async () => {
    await launchAtPicker({...preset, defaultProfile: {requiresPin: true}});
    await toggleAlbum('Zoo');

    expect(hasText(/^Protect/)).toBe(false);
  });
});

test('safety rule 3: widening a profile beside a limited one asks to protect it', async () => {
  const limited = {sourceMode: 'albums', albumIds: ['Zoo']};
  await launchAtPicker({
    defaultProfile: limited,
    childProfiles: [{name: 'Mia', ...limited}],
  });
  await pressByRole('radio', /^All photos/);

  expect(hasText('Protect Family with your PIN?')).toBe(true);
});

test('limiting a locked child profile offers to unlock it', async () => {
  const {device} = await launchAtPicker({
    defaultProfile: {requiresPin: true},
    childProfiles: [{name: 'Mia', requiresPin: true}],
    settings: {activeProfileId: 'Mia'},
  });
  await toggleAlbum('Zoo');
  await pressButton('Yes, no PIN needed');

  expect(getStoredState(device).profiles[1].requiresPin).toBe(false);
});
