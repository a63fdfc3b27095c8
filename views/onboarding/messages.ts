import {defineScopedMessages} from '../../helpers/scopedMessages';

export const messages = defineScopedMessages('onboarding', {
  progress: 'Step {stepNumber} of {stepCount}',
  welcomeTitle: 'Hand over the phone.\nKeep your photos.',
  lookingTitle: 'Just looking',
  lookingBody: 'Nothing can be deleted, edited or shared.',
  keyTitle: 'You hold the key',
  keyBody: 'Leaving the viewer needs your PIN.',
  privateTitle: 'Private',
  privateBody: 'No ads, no tracking, no account.',
  getStarted: 'Get started',
  accessTitle: 'Let Peekahoo show your photos',
  askTitle: 'Your phone asks next',
  askBody: 'Allow all photos to use your albums.',
  localTitle: 'They stay on this phone',
  localBody: 'Peekahoo never uploads or changes them.',
  chooseTitle: 'You choose what’s shown',
  chooseBody: 'Hide any photo before you hand over.',
  pinTitle: 'Create your PIN',
});
