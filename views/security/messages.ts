import {defineScopedMessages} from '../../helpers/scopedMessages';

export const messages = defineScopedMessages('security', {
  title: 'Security',
  gateGroup: 'Parent gate',
  changePinDescription: '4 or 6 digits',
  biometrics: 'Face, fingerprint or passcode',
  biometricsDescription: 'Anyone who can unlock this phone gets through',
  biometricsUnavailableTitle: 'Not available on this phone',
  biometricsUnavailableBody:
    'It needs a screen lock and, on Android, version 11 or later.',
  viewerGroup: 'Leaving the viewer',
  holdDuration: 'Hold duration',
  holdFootnote:
    'Hold the viewer’s top left corner for this long, then enter your PIN.',
});
