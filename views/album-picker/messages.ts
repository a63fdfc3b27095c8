import {defineScopedMessages} from '../../helpers/scopedMessages';

export const messages = defineScopedMessages('albumPicker', {
  title: 'Albums for {name}',
  albumsGroup: 'Only these albums',
  untitledAlbum: 'Untitled album',
  selectedTotal: '{selection} selected',
  nothingSelected: 'No album selected, so nothing is shown',
  emptyTitle: 'No albums yet',
  emptyBody: 'Create an album in your phone’s photo app, and it appears here.',
  protectQuestion: 'Protect {names} with your PIN?',
  protectBody:
    '{count, plural, one {That profile shows} other {Those profiles show}} all photos, and your child could simply tap {count, plural, one {it} other {one}}.',
  protectConfirm: 'Yes, ask for the PIN',
  protectCancel: 'No, leave open',
  unlockQuestion: 'Open {name} without your PIN?',
  unlockBody: 'This profile now shows only the albums you choose.',
  unlockConfirm: 'Yes, no PIN needed',
  unlockCancel: 'No, keep asking',
});
