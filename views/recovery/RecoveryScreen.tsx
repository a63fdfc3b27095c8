import {useTransition} from 'react';
import {useIntl} from 'react-intl';
import {ActionLayout, ButtonStack} from '../../components/ActionLayout';
import {Button} from '../../components/Button';
import {commonMessages} from '../../components/messages';
import {OwlMessage} from '../../components/OwlMessage';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {useStoreDispatch, useStoreSelector} from '../../store/hooks';
import {selectLoadStatus} from '../../store/storage';
import {openGate} from '../../store/thunks/gate';
import {loadStoredData} from '../../store/thunks/storedData';
import {messages} from './messages';

export const RecoveryScreen = () => {
  const {formatMessage} = useIntl();
  const dispatch = useStoreDispatch();
  const status = useStoreSelector(selectLoadStatus);
  const [isRetrying, startRetry] = useTransition();

  if (status === 'loading' || status === 'ready') {
    return <Screen />;
  }
  return (
    <Screen>
      <ScrollContent>
        <ActionLayout>
          <OwlMessage
            owl="curious"
            title={formatMessage(messages[`${status}Title`])}
            body={formatMessage(messages[`${status}Body`])}
          />
          <ButtonStack>
            {status === 'corrupt' ? (
              <Button
                icon="lock"
                label={formatMessage(messages.resetSettings)}
                onPress={() => dispatch(openGate({type: 'resetData'}))}
              />
            ) : (
              <Button
                label={formatMessage(commonMessages.retry)}
                isBusy={isRetrying}
                onPress={() => startRetry(() => dispatch(loadStoredData()))}
              />
            )}
          </ButtonStack>
        </ActionLayout>
      </ScrollContent>
    </Screen>
  );
};
