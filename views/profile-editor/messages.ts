import {defineScopedMessages} from '../../helpers/scopedMessages';

export const messages = defineScopedMessages('profileEditor', {
  requiresPin: 'Ask for PIN to open',
  requiresPinDescription: 'The tile shows a lock instead of a photo',
  delete: 'Delete profile',
  deleteQuestion: 'Delete “{name}”?',
  deleteConsequence:
    'Its settings are removed. No photos or videos are deleted.',
  deleteConfirm: 'Delete',
  defaultFootnote: 'This is the default profile, so it can’t be deleted.',
});
