import {defineScopedMessages} from '../../helpers/scopedMessages';

export const messages = defineScopedMessages('mediaPreview', {
  instruction:
    'This is what {name} sees. Tap an item to hide it from every profile. It stays in your library.',
  emptyTitle: 'Nothing to show',
  emptyBody: 'This profile’s albums and filter select no photos or videos.',
});
