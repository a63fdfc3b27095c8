import {useIntl} from 'react-intl';
import {selectPermissionStatus} from '../store/device';
import {useStoreDispatch, useStoreSelector} from '../store/hooks';
import {
  changeLimitedSelection,
  requestFullAccess,
} from '../store/thunks/library';
import {LinkRow} from './forms/LinkRow';
import {SettingsGroup} from './forms/SettingsGroup';
import {commonMessages} from './messages';
import {Notice} from './Notice';

/** For gated screens only: its rows open system pickers without asking for the PIN. */
export const LibraryAccessNotice = () => {
  const {formatMessage} = useIntl();
  const dispatch = useStoreDispatch();
  const status = useStoreSelector(selectPermissionStatus);

  if (status === 'granted') {
    return null;
  }
  const messagePrefix = status === 'limited' ? 'limitedAccess' : 'noAccess';

  return (
    <>
      <Notice
        tone="warning"
        icon="info-circle"
        title={formatMessage(commonMessages[`${messagePrefix}Title`])}
        body={formatMessage(commonMessages[`${messagePrefix}Body`])}
      />
      <SettingsGroup>
        {status === 'limited' && (
          <LinkRow
            icon="check-square"
            title={formatMessage(commonMessages.changeSelection)}
            onPress={() => dispatch(changeLimitedSelection())}
          />
        )}
        <LinkRow
          icon="setting"
          title={formatMessage(
            status === 'undetermined'
              ? commonMessages.allowAccess
              : commonMessages.openSettings,
          )}
          onPress={() => dispatch(requestFullAccess())}
        />
      </SettingsGroup>
    </>
  );
};
