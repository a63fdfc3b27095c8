import {getLocales} from 'react-native-localize';
import type {LocaleProvider} from '../services/device';

const UNDETERMINED_LANGUAGE_TAG = 'und';

export const createLocaleProvider = (): LocaleProvider => ({
  getLanguageTag: () =>
    getLocales()[0]?.languageTag ?? UNDETERMINED_LANGUAGE_TAG,
});
