import {resolveLocale} from './settings';

test.each([
  ['de', 'system', 'de'],
  ['de', 'system', 'de-CH'],
  ['en', 'system', 'fr-FR'],
  ['en', 'system', 'en-DE'],
  ['en', 'en', 'de-DE'],
  ['de', 'de', 'fr-FR'],
])(
  'resolveLocale returns %s for language %s on a %s device',
  (expectedLocale, language, languageTag) => {
    expect(resolveLocale(language, languageTag)).toBe(expectedLocale);
  },
);
