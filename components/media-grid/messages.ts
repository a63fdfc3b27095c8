import {defineScopedMessages} from '../../helpers/scopedMessages';

export const messages = defineScopedMessages('mediaGrid', {
  photo: 'Photo',
  video: 'Video',
  cloudOnly: 'In the cloud',
  hidden: 'Hidden',
});
