import {defineScopedMessages} from '../../helpers/scopedMessages';

export const messages = defineScopedMessages('viewer', {
  exit: 'Leave the viewer',
  hintTitle: 'The way out is hidden here',
  hintBody:
    'Hold this corner for {count, plural, one {# second} other {# seconds}}, then enter your PIN.',
  hintKiosk:
    '{type, select, appPinning {App pinning} other {Guided Access}} keeps your child in the app. Find it under Parents.',
  hintDismiss: 'Got it',
  slides: 'Photos and videos',
  slide: '{type, select, video {Video} other {Photo}} {position, number}',
  thumbnail:
    'Show {type, select, video {video} other {photo}} {position, number}',
  play: 'Play',
  pause: 'Pause',
  mute: 'Mute',
  unmute: 'Unmute',
  scrubber: 'Video position',
  startSlideshow: 'Start slideshow',
  pauseSlideshow: 'Pause slideshow',
  remainingTime: '{count, plural, one {# minute} other {# minutes}} left',
  downloading: 'Loading from iCloud',
  waitingForWifi: 'Available on Wi-Fi',
  failed: 'Couldn’t load',
  swipeOn: 'Swipe for the next picture.',
  empty: 'No media here yet —\nask a parent',
  queryFailed: 'The photos didn’t open this time.',
  timeUpTitle: 'Time’s up',
  timeUpBody: 'The owl is having a rest.\nSee you next time!',
  moreTime: 'More time',
});
