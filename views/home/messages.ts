import {defineScopedMessages} from '../../helpers/scopedMessages';

export const messages = defineScopedMessages('home', {
  singleTitle: 'Ready to look?',
  multipleTitle: 'Who’s looking?',
  startHint: 'Tap the picture to start.',
  lockedHint: 'Ask a parent to open this.',
  limitedAccess: 'Only the photos you selected are shown.',
});
