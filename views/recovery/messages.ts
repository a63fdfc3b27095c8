import {defineScopedMessages} from '../../helpers/scopedMessages';

export const messages = defineScopedMessages('recovery', {
  readFailedTitle: 'Peekahoo couldn’t open its settings',
  readFailedBody: 'Nothing has been changed. Try again, or restart the phone.',
  credentialMissingTitle: 'Peekahoo couldn’t read your PIN',
  credentialMissingBody:
    'Try again. If this keeps happening, reinstall the app to set a new PIN. Your photos aren’t affected.',
  corruptTitle: 'The saved settings are damaged',
  corruptBody:
    'Your photos are safe. Nothing is shown until a parent resets the settings.',
  resetSettings: 'Reset settings',
  renderErrorTitle: 'Something went wrong',
  renderErrorBody: 'Your photos are safe. Try again, or ask a parent.',
});
