import {defineScopedMessages} from '../../helpers/scopedMessages';

export const messages = defineScopedMessages('pinGate', {
  title: 'Parents only',
  hint: 'Enter your PIN.',
  useBiometrics: 'Unlock with face, fingerprint or passcode',
});
