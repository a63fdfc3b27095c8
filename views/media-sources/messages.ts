import {defineScopedMessages} from '../../helpers/scopedMessages';

export const messages = defineScopedMessages('mediaSources', {
  title: 'Media sources',
  allProfiles: 'For every profile',
  cloudDownload: 'Cloud download',
  wifiOnly: 'Wi-Fi only',
  wifiFootnote:
    'Photos and videos that are only in iCloud load when you’re on Wi-Fi.',
  offFootnote: 'Photos and videos that are only in iCloud are skipped.',
  localOnlyTitle: 'Only photos stored on this phone appear',
  localOnlyBody:
    'To show one from Google Photos or another cloud, download it to the phone first.',
});
