import {defineScopedMessages} from '../../helpers/scopedMessages';

export const messages = defineScopedMessages('viewing', {
  title: 'Viewing',
});
