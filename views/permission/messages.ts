import {defineScopedMessages} from '../../helpers/scopedMessages';

export const messages = defineScopedMessages('permission', {
  deniedTitle: 'Peekahoo can’t see your photos',
  deniedBody:
    'Allow photo access in Settings. Photos are only shown, never changed, and they stay on this phone.',
  undeterminedBody:
    'Peekahoo needs your permission. Photos are only shown, never changed, and they stay on this phone.',
  limitedTitle: 'Only the photos you selected',
  limitedBody:
    'Peekahoo shows just your selection. To use albums, allow all photos in Settings.',
});
