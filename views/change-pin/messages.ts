import {defineScopedMessages} from '../../helpers/scopedMessages';

export const messages = defineScopedMessages('changePin', {
  title: 'Change PIN',
  currentTitle: 'Enter your current PIN',
  currentHint: 'Then choose a new one.',
  newTitle: 'Choose a new PIN',
  doneTitle: 'PIN changed',
  doneBody: 'Use your new PIN from now on.',
  done: 'Done',
});
