import {defineScopedMessages} from '../../helpers/scopedMessages';

export const messages = defineScopedMessages('profiles', {
  title: 'Profiles',
  protected: '{source} · PIN needed',
  footnote:
    'Each profile has its own tile, albums, timers and display options.',
  keptFootnote:
    '{count, plural, one {# more profile is kept and comes} other {# more profiles are kept and come}} back with Plus.',
});
