import {fireEvent} from '@testing-library/react-native';
import {PRESETS} from '../../dev/presets';
import {
  enterPin,
  getRenderedIds,
  getTileLabels,
  hasText,
  openParentArea,
  pressButton,
  pressByRole,
  pressRow,
} from '../support/actions';
import {
  getScreenName,
  getVisibleScreen,
  launchApp,
  performAction,
} from '../support/app';
import {getStoredState} from '../support/store';

const typeName = name =>
  performAction(() =>
    fireEvent.changeText(getVisibleScreen().getByLabelText('Name'), name),
  );

const getStoredNames = ({device}) =>
  getStoredState(device).profiles.map(profile => profile.name);

describe('new profile', () => {
  let app;
  beforeEach(async () => {
    app = await launchApp(PRESETS.plus);
    await openParentArea('Profiles', 'New profile');
  });

  test.each([
    ['  Mia ', 'Mia'],
    ['さくら 🦊', 'さくら 🦊'],
    ['<b>{name}</b>', '<b>{name}</b>'],
  ])('the name %j gives the tile %j', async (name, expectedLabel) => {
    await typeName(name);
    await pressButton('Save');
    await app.restartApp();

    expect(getTileLabels()).toEqual(['Family', expectedLabel]);
  });

  test('Save opens the editor', async () => {
    await typeName('Mia');
    await pressButton('Save');

    expect(getScreenName()).toBe('ProfileEditor');
  });

  test.each([
    ['', 'Enter a name.'],
    ['   ', 'Enter a name.'],
    ['a'.repeat(21), 'That name is too long. Use 20 characters at most.'],
  ])('the name %j is refused with %j', async (name, expectedMessage) => {
    await typeName(name);
    await pressButton('Save');

    expect(hasText(expectedMessage)).toBe(true);
    expect(getStoredNames(app)).toEqual(['Family']);
  });

  test('Cancel stores nothing', async () => {
    await typeName('Mia');
    await pressButton('Cancel');

    expect(getStoredNames(app)).toEqual(['Family']);
  });
});

describe('profile editor', () => {
  let app;
  beforeEach(async () => {
    app = await launchApp({...PRESETS.plus, childProfiles: [{name: 'Mia'}]});
    await openParentArea('Profiles', 'Mia');
  });

  test('a new name is stored at once', async () => {
    await typeName('Mila ');

    expect(getStoredNames(app)).toEqual(['Family', 'Mila']);
  });

  test('clearing the field restores the original name', async () => {
    await typeName('M');
    await typeName('');

    expect(getStoredNames(app)).toEqual(['Family', 'Mia']);
  });

  test('a colour is stored at once', async () => {
    await pressByRole('radio', 'Green');

    expect(getStoredState(app.device).profiles[1].color).toBe('#1B8560');
  });

  test('a cancelled deletion keeps the profile', async () => {
    await pressButton('Delete profile');
    await pressButton('Cancel');

    expect(getStoredNames(app)).toEqual(['Family', 'Mia']);
  });

  test('a confirmed deletion returns to the list without the profile', async () => {
    await pressButton('Delete profile');
    await pressButton('Delete');

    expect(getScreenName()).toBe('Profiles');
    expect(getStoredNames(app)).toEqual(['Family']);
  });
});

test('the default profile has no delete button', async () => {
  await launchApp(PRESETS.plus);
  await openParentArea('Profiles', 'Family');

  expect(hasText('Delete profile')).toBe(false);
});

test('each tile takes its cover from its own media', async () => {
  await launchApp({
    ...PRESETS.plus,
    childProfiles: [
      {name: 'Mia', sourceMode: 'albums', albumIds: ['Farm']},
      {name: 'Emil', filter: 'video'},
    ],
  });

  expect(getRenderedIds('profile-cover-')).toEqual([
    'Zoo/koala.jpg',
    'Farm/piglet.jpg',
    'Zoo/panda.mp4',
  ]);
});

describe('safety rule 3: a profile with requiresPin', () => {
  beforeEach(() =>
    launchApp({...PRESETS.plus, defaultProfile: {requiresPin: true}}),
  );

  test('shows no cover', () => {
    expect(getRenderedIds('profile-cover-')).toEqual([]);
  });

  test('opens the gate first', async () => {
    await pressRow('Family');

    expect(getScreenName()).toBe('PinGate');
  });

  test('opens the viewer after the PIN', async () => {
    await pressRow('Family');
    await enterPin();

    expect(getScreenName()).toBe('Viewer');
  });
});

test('the tile shows no count while cloud-only items are skipped', async () => {
  await launchApp({settings: {cloudDownload: 'off'}});

  expect(hasText(/photos and videos/)).toBe(false);
});
