import {defineScopedMessages} from '../../helpers/scopedMessages';

export const messages = defineScopedMessages('language', {
  title: 'Language',
  system: 'System',
  systemFootnote:
    'System means German if your phone is set to German, and English otherwise.',
  de: 'Deutsch',
  en: 'English',
});
