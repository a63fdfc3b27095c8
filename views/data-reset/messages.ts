import {defineScopedMessages} from '../../helpers/scopedMessages';

export const messages = defineScopedMessages('dataReset', {
  title: 'Reset settings',
  question: 'Start again with fresh settings?',
  consequence:
    'Profiles, timers and your list of hidden items are cleared, so all photos will be shown. Your PIN and your photos stay as they are, and Plus can be restored.',
  confirm: 'Reset and show all photos',
});
