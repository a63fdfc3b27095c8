// Hermes has no Intl.PluralRules.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/de.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import type {PropsWithChildren} from 'react';
import {createIntl, RawIntlProvider} from 'react-intl';
import {GERMAN_MESSAGES} from '../i18n/de';
import {useStoreSelector} from '../store/hooks';
import {selectResolvedLocale} from '../store/selectors';

// Shared by all screens, so each message is parsed once.
const INTL_BY_LOCALE = {
  en: createIntl({locale: 'en'}),
  de: createIntl({locale: 'de', messages: GERMAN_MESSAGES}),
};

export const LocalizationProvider = ({children}: PropsWithChildren) => {
  const locale = useStoreSelector(selectResolvedLocale);

  return (
    <RawIntlProvider value={INTL_BY_LOCALE[locale]}>{children}</RawIntlProvider>
  );
};
