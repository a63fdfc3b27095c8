import {defineScopedMessages} from '../../helpers/scopedMessages';

export const messages = defineScopedMessages('extensionPicker', {
  title: 'How much more time?',
  confirm: 'Keep watching',
});
