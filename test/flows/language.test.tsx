import {
  getTileLabels,
  hasText,
  openParentArea,
  pressByRole,
  pressTopBarBack,
} from '../support/actions';
import {launchApp} from '../support/app';

describe('acceptance check 11', () => {
  test('a French device gets English', async () => {
    await launchApp({system: {languageTag: 'fr-FR'}});

    expect(hasText('Ready to look?')).toBe(true);
  });

  test('choosing German switches the open screen at once', async () => {
    await launchApp({system: {languageTag: 'fr-FR'}});
    await openParentArea('Language');
    await pressByRole('radio', 'Deutsch');

    expect(hasText('Sprache')).toBe(true);
  });
});

test('choosing German changes the top bar title of the screen beneath', async () => {
  await launchApp();
  await openParentArea('Language');
  await pressByRole('radio', 'Deutsch');
  await pressTopBarBack();

  expect(hasText('Eltern')).toBe(true);
});

test('a German device shows the default profile under its German name', async () => {
  await launchApp({system: {languageTag: 'de-AT'}});

  expect(getTileLabels()).toEqual(['Familie']);
});
