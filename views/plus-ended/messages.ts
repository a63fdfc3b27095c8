import {defineScopedMessages} from '../../helpers/scopedMessages';

export const messages = defineScopedMessages('plusEnded', {
  title: 'Plus has ended',
  heading: 'Choose what your child sees',
  body: 'Album choices and timers are paused. Your profiles are kept.',
  withPlus: 'With Plus',
  withoutPlus: 'Without Plus',
  pinProtected: 'Opens only with your PIN',
  showAll: 'Show all photos',
});
