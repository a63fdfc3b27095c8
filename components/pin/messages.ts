import {defineScopedMessages} from '../../helpers/scopedMessages';

export const messages = defineScopedMessages('pin', {
  deleteDigit: 'Delete last digit',
  progress: '{enteredCount} of {pinLength} digits entered',
  lengthLabel: 'PIN length',
  lengthOption: '{count} digits',
  confirmTitle: 'Enter it once more',
  confirmHint: 'Just to rule out a typo.',
  mismatch: 'The PINs didn’t match. Start again.',
  resetWarning:
    'Remember it well. A forgotten PIN can only be reset by reinstalling the app.',
  saveFailed: 'The PIN couldn’t be saved. Try again.',
  incorrect: 'Wrong PIN. Try again.',
  lockedOut: 'Too many tries. Try again in {time}.',
  storageError: 'The PIN couldn’t be checked. Try again.',
});
