import {useIntl} from 'react-intl';
import {ActionLayout, ButtonStack} from '../../components/ActionLayout';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {commonMessages} from '../../components/messages';
import {OwlMessage} from '../../components/OwlMessage';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {ALL_ASSETS_QUERY} from '../../domain/media';
import {useItemCount} from '../../helpers/useItemCount';
import {selectPermissionStatus} from '../../store/device';
import {useStoreDispatch, useStoreSelector} from '../../store/hooks';
import {updateSettings} from '../../store/settings';
import {openGate} from '../../store/thunks/gate';
import {messages} from './messages';

const NoAccessContent = ({canPrompt}: {canPrompt: boolean}) => {
  const {formatMessage} = useIntl();
  const dispatch = useStoreDispatch();

  return (
    <ActionLayout>
      <OwlMessage
        owl="curious"
        title={formatMessage(messages.deniedTitle)}
        body={formatMessage(
          canPrompt ? messages.undeterminedBody : messages.deniedBody,
        )}
      />
      <ButtonStack>
        <Button
          label={formatMessage(
            canPrompt
              ? commonMessages.allowAccess
              : commonMessages.openSettings,
          )}
          onPress={() => dispatch(openGate({type: 'requestFullAccess'}))}
        />
      </ButtonStack>
    </ActionLayout>
  );
};

const LimitedAccessContent = () => {
  const {formatMessage} = useIntl();
  const dispatch = useStoreDispatch();
  const count = useItemCount(ALL_ASSETS_QUERY);

  return (
    <ActionLayout>
      <OwlMessage
        owl="awake"
        title={formatMessage(messages.limitedTitle)}
        body={formatMessage(messages.limitedBody)}>
        <AppText variant="bodyBold" isCentered>
          {count !== undefined
            ? formatMessage(commonMessages.mediaCount, {
                filter: 'all',
                count,
              })
            : ' '}
        </AppText>
      </OwlMessage>
      <ButtonStack>
        <Button
          label={formatMessage(commonMessages.continue)}
          onPress={() =>
            dispatch(updateSettings({isLimitedAccessConfirmed: true}))
          }
        />
        <Button
          variant="secondary"
          label={formatMessage(commonMessages.changeSelection)}
          onPress={() => dispatch(openGate({type: 'changeLimitedSelection'}))}
        />
        <Button
          variant="text"
          label={formatMessage(commonMessages.openSettings)}
          onPress={() => dispatch(openGate({type: 'requestFullAccess'}))}
        />
      </ButtonStack>
    </ActionLayout>
  );
};

export const PermissionScreen = () => {
  const status = useStoreSelector(selectPermissionStatus);

  return (
    <Screen>
      <ScrollContent>
        {status === 'limited' ? (
          <LimitedAccessContent />
        ) : (
          <NoAccessContent canPrompt={status === 'undetermined'} />
        )}
      </ScrollContent>
    </Screen>
  );
};
