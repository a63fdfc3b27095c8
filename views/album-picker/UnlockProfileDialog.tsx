import {useIntl} from 'react-intl';
import {ConfirmDialog} from '../../components/ConfirmDialog';
import {useProfileUpdate} from '../../components/profile/useProfileUpdate';
import type {Profile} from '../../domain/profile';
import {messages} from './messages';

interface UnlockProfileDialogProps {
  profile: Profile;
  onClose: () => void;
}

/** A new profile inherits the default profile's lock, which its own albums make unnecessary. */
export const UnlockProfileDialog = ({
  profile,
  onClose,
}: UnlockProfileDialogProps) => {
  const {formatMessage} = useIntl();
  const applyChanges = useProfileUpdate(profile.id);

  const unlockProfile = () => {
    applyChanges({requiresPin: false});
    onClose();
  };

  return (
    <ConfirmDialog
      title={formatMessage(messages.unlockQuestion, {name: profile.name})}
      body={formatMessage(messages.unlockBody)}
      confirmLabel={formatMessage(messages.unlockConfirm)}
      cancelLabel={formatMessage(messages.unlockCancel)}
      onConfirm={unlockProfile}
      onCancel={onClose}
    />
  );
};
