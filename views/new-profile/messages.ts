import {defineScopedMessages} from '../../helpers/scopedMessages';

export const messages = defineScopedMessages('newProfile', {
  title: 'New profile',
  nextStep: 'Next you choose albums and timers.',
  save: 'Save',
});
