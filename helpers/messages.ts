import {defineScopedMessages} from './scopedMessages';

export const messages = defineScopedMessages('biometricPrompt', {
  title: 'Confirm that you’re a parent',
  cancel: 'Cancel',
});
