import {defineScopedMessages} from '../../helpers/scopedMessages';

export const messages = defineScopedMessages('parentArea', {
  children: 'Children',
  protection: 'Protection',
  app: 'App',
  selectionDescription: 'Pick a few, then hand over',
  trialOfferedTitle: 'Try Plus for free',
  trialOfferedBody: '7 days of profiles and timers.',
  trialRunningTitle: 'Plus trial',
  trialUsedTitle: 'Get Plus',
  trialUsedBody: 'Pay once. Your profiles are kept.',
  purchasedTitle: 'Peekahoo Plus',
  purchasedBody: 'Everything is unlocked. Thank you!',
  plusValue:
    '{status, select, purchased {Unlocked} trialRunning {Trial} other {Not active}}',
});
