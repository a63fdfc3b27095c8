import {defineScopedMessages} from '../../helpers/scopedMessages';

export const messages = defineScopedMessages('plus', {
  tagline: 'Pay once. No subscription.',
  profilesTitle: 'A profile for each child',
  profilesBody: 'Each with their own albums.',
  timersTitle: 'Time limit and sleep timer',
  timersBody: 'A calm ending, without arguments.',
  slideshowTitle: 'Slideshow and quiet mode',
  slideshowBody: 'With an ambient background.',
  parentsTitle: 'Faster for parents',
  parentsBody: 'Unlock with face or fingerprint, and show just a few photos.',
  startTrial: 'Start {count}-day trial',
  trialFootnote: 'The trial ends by itself and charges nothing.',
  trialRunningTitle: 'Your trial is running',
  trialUsedTitle: 'Your trial has ended',
  trialUsedBody: 'Your profiles and settings are kept.',
  purchasedTitle: 'Plus is yours',
  purchasedBody: 'Everything is unlocked for good. Thank you!',
});
