import {useState} from 'react';
import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {ConfirmDialog} from '../../components/ConfirmDialog';
import {commonMessages} from '../../components/messages';
import type {Profile} from '../../domain/profile';
import {useStoreDispatch} from '../../store/hooks';
import {deleteProfile} from '../../store/profiles';
import {messages} from './messages';

export const DeleteProfileButton = ({profile}: {profile: Profile}) => {
  const {formatMessage} = useIntl();
  const dispatch = useStoreDispatch();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button
        variant="dangerText"
        icon="delete"
        label={formatMessage(messages.delete)}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={formatMessage(messages.deleteQuestion, {name: profile.name})}
          body={formatMessage(messages.deleteConsequence)}
          confirmLabel={formatMessage(messages.deleteConfirm)}
          cancelLabel={formatMessage(commonMessages.cancel)}
          isDestructive
          onConfirm={() => dispatch(deleteProfile(profile.id))}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
};
