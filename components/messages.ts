import {defineScopedMessages} from '../helpers/scopedMessages';

export const commonMessages = defineScopedMessages('common', {
  appName: 'Peekahoo',
  back: 'Back',
  close: 'Close',
  cancel: 'Cancel',
  continue: 'Continue',
  retry: 'Try again',
  loading: 'Loading',
  decrease: 'Decrease {label}',
  increase: 'Increase {label}',
  libraryErrorTitle: 'Couldn’t load your photos',
  libraryErrorBody: 'The photo library didn’t answer.',
  on: 'On',
  off: 'Off',
  parents: 'Parents',
  plus: 'Plus',
  needsPlus: 'Needs Plus',
  allPhotos: 'All photos',
  openSettings: 'Open Settings',
  allowAccess: 'Allow photo access',
  changeSelection: 'Change selection',
  minutes: '{count, plural, one {# minute} other {# minutes}}',
  minutesShort: '{count, number} min',
  seconds: '{count, plural, one {# second} other {# seconds}}',
  itemCount: '{count, plural, one {# item} other {# items}}',
  albumCount: '{count, plural, =0 {No albums} one {# album} other {# albums}}',
  mediaCount:
    '{filter, select, photo {{count, plural, one {# photo} other {# photos}}} video {{count, plural, one {# video} other {# videos}}} other {{count, plural, one {# photo or video} other {# photos and videos}}}}',
  limitedAccessTitle: 'Access is limited',
  limitedAccessBody:
    'Peekahoo sees only the photos you selected. To use albums, allow all photos in Settings.',
  noAccessTitle: 'No access to photos',
  noAccessBody: 'Nothing can be shown until you allow it.',
  writeFailureTitle: 'Changes aren’t saved yet',
  writeFailureBody:
    'This phone may be out of space. Free some up, then try again.',
});
