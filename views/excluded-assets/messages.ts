import {defineScopedMessages} from '../../helpers/scopedMessages';

export const messages = defineScopedMessages('excludedAssets', {
  title: 'Hidden items',
  instruction: 'These are hidden from every profile. Tap one to show it again.',
  missing:
    '{count, plural, one {# more hidden item has been moved or deleted and isn’t listed. It stays} other {# more hidden items have been moved or deleted and aren’t listed. They stay}} hidden.',
  emptyTitle: 'No hidden items here',
  emptyBody:
    'Open “Preview and hide” and tap anything your child shouldn’t see.',
});
