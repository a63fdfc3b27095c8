import {getProfileInitial, getProfileNameError} from './profileName';

const FAMILY_EMOJI = '👨‍👩‍👧‍👦';

test.each([
  'M',
  'さくら',
  'ليلى',
  FAMILY_EMOJI.repeat(20),
  'e\u0301'.repeat(20),
  ` ${'a'.repeat(20)} `,
])('getProfileNameError accepts %j', name => {
  expect(getProfileNameError(name)).toBeNull();
});

test.each(['', ' \t\u00a0'])(
  'getProfileNameError returns empty for %j',
  name => {
    expect(getProfileNameError(name)).toBe('empty');
  },
);

test('getProfileNameError returns tooLong for 21 characters', () => {
  expect(getProfileNameError('a'.repeat(21))).toBe('tooLong');
});

test.each([
  ['É', ' émil'],
  [FAMILY_EMOJI, `${FAMILY_EMOJI} Us`],
  ['', ''],
])('getProfileInitial returns %j for %j', (expectedInitial, name) => {
  expect(getProfileInitial(name)).toBe(expectedInitial);
});
