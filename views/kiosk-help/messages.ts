import {defineScopedMessages} from '../../helpers/scopedMessages';

export const messages = defineScopedMessages('kioskHelp', {
  guidedAccess: 'Guided Access',
  appPinning: 'App pinning',
  activeTitle: '{name} is on',
  activeBody: 'Your child can’t leave the app.',
  inactiveTitle: '{name} is off',
  inactiveBody: 'Your child can still leave the app.',
  enableTitle: 'Turn it on',
  startTitle: 'Start it in Peekahoo',
  endTitle: 'End it',
  guidedAccessEnable: 'Settings › Accessibility › Guided Access',
  guidedAccessStart: 'Triple-click the side button or the Home button.',
  guidedAccessEnd: 'Triple-click again and enter your code.',
  appPinningEnable:
    'Search Settings for “App pinning”. Also turn on “Ask for PIN before unpinning”.',
  appPinningStart:
    'Use the switch above. Or open recent apps, tap Peekahoo’s icon, then Pin.',
  appPinningEnd:
    'Swipe up and hold, or hold Back and Overview. Then unlock your phone.',
  autoPin: 'Pin when the viewer opens',
  autoPinDescription: 'Unpins after you leave with your PIN',
});
