import {useIntl} from 'react-intl';
import {ConfirmDialog} from '../../components/ConfirmDialog';
import type {Profile} from '../../domain/profile';
import {useStoreDispatch} from '../../store/hooks';
import {updateProfile} from '../../store/profiles';
import {messages} from './messages';

interface ProtectProfilesDialogProps {
  profiles: Profile[];
  onClose: () => void;
}

export const ProtectProfilesDialog = ({
  profiles,
  onClose,
}: ProtectProfilesDialogProps) => {
  const {formatMessage} = useIntl();
  const dispatch = useStoreDispatch();

  const protectProfiles = () => {
    for (const {id} of profiles) {
      dispatch(updateProfile({id, changes: {requiresPin: true}}));
    }
    onClose();
  };

  return (
    <ConfirmDialog
      title={formatMessage(messages.protectQuestion, {
        names: profiles.map(profile => profile.name).join(', '),
      })}
      body={formatMessage(messages.protectBody, {count: profiles.length})}
      confirmLabel={formatMessage(messages.protectConfirm)}
      cancelLabel={formatMessage(messages.protectCancel)}
      onConfirm={protectProfiles}
      onCancel={onClose}
    />
  );
};
