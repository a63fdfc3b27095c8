import {getLocales, type Locale} from 'react-native-localize';
import {createLocaleProvider} from './localeProvider';

jest.mock('react-native-localize', () => ({getLocales: jest.fn()}));

const createLocale = (languageCode: string, countryCode: string): Locale => ({
  languageCode,
  countryCode,
  languageTag: `${languageCode}-${countryCode}`,
  isRTL: false,
});

describe('getLanguageTag', () => {
  test('getLanguageTag returns the first tag when the device has two languages', () => {
    jest
      .mocked(getLocales)
      .mockReturnValue([createLocale('fr', 'CH'), createLocale('de', 'CH')]);

    expect(createLocaleProvider().getLanguageTag()).toBe('fr-CH');
  });

  test('getLanguageTag returns und when the device reports no language', () => {
    jest.mocked(getLocales).mockReturnValue([]);

    expect(createLocaleProvider().getLanguageTag()).toBe('und');
  });
});
