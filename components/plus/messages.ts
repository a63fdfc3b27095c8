import {defineScopedMessages} from '../../helpers/scopedMessages';

export const messages = defineScopedMessages('purchase', {
  buy: 'Buy Plus',
  buyForPrice: 'Buy Plus · {price}',
  restore: 'Restore purchase',
  unavailable: 'Store unavailable, try again later',
  cancelled: 'Purchase cancelled',
  cancelledBody: 'Nothing was charged.',
  pending: 'Waiting for approval',
  pendingBody: 'Plus unlocks by itself once the purchase is approved.',
  noPurchase: 'No purchase found',
  noPurchaseBody:
    'Check that you’re signed in to the store account that bought Plus.',
  trialDaysLeft:
    '{count, plural, one {# day} other {# days}} left. Nothing is charged.',
});
