import {defineScopedMessages} from '../../helpers/scopedMessages';

export const messages = defineScopedMessages('assetSelection', {
  title: 'Show only these',
  instruction: 'Tap the photos and videos your child may see now.',
  emptyTitle: 'Nothing to choose from',
  emptyBody: 'Photos and videos on this phone appear here.',
  start:
    '{count, plural, =0 {Select items to start} one {Show # item} other {Show # items}}',
});
